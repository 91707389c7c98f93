import { readFileSync } from 'node:fs';

import { SAMPLE_WRITERS } from '.';

const committed = (name: string) => readFileSync(`assets/samples/${name}`);

describe.each(Object.keys(SAMPLE_WRITERS))('%s', (name) => {
  test('is what `npm run samples` writes', () => {
    const file = committed(name);
    const written = Buffer.from(SAMPLE_WRITERS[name]());
    expect(written.length).toBe(file.length);
    expect(written.subarray(0, 3600)).toEqual(file.subarray(0, 3600));

    const isFloat = file.readInt16BE(3224) === 5;
    const size = isFloat ? 4 : 2;
    const stride = 240 + size * file.readInt16BE(3220);
    const sample = (bytes: Buffer, at: number) => (isFloat ? bytes.readFloatBE(at) : bytes.readInt16BE(at));
    let changedHeaders = 0;
    let largestDifference = 0;
    for (let trace = 3600; trace < file.length; trace += stride) {
      changedHeaders += Math.abs(file.compare(written, trace, trace + 240, trace, trace + 240));
      for (let at = trace + 240; at < trace + stride; at += size) {
        largestDifference = Math.max(largestDifference, Math.abs(sample(file, at) - sample(written, at)));
      }
    }
    expect(changedHeaders).toBe(0);
    // Engines differ in the last bit of Math.exp, which can round a sample the other way. Peaks are in thousands.
    expect(largestDifference).toBeLessThanOrEqual(1);
  });
});
