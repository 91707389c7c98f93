import { viewOf } from '@/src/utils/byteSource';

import { canDecode, decodeSamples, describeDecoding, isDecoded, locateTrace } from '..';
import { EVERY_FORM, openWritten, VALUES_BY_FORMAT } from './testing';

describe.each(EVERY_FORM)('format $formatCode, $byteOrder-endian', (form) => {
  const samples = VALUES_BY_FORMAT[form.formatCode];
  const spec = { ...form, revision: 2, padding: 3, samplesPerTrace: 7, traces: [{}, { samples }] };

  test('decodes to the values written, at any step', async () => {
    const segy = await openWritten(spec);
    for (const step of [1, 3]) {
      const out = new Float64Array(Math.ceil(7 / step));
      decodeSamples(
        viewOf(segy.bytes),
        (await locateTrace(segy, 1)).samplesStart,
        out.length,
        segy.layout,
        out,
        step,
      );
      expect([...out]).toEqual(samples.filter((_, index) => index % step === 0));
    }
    expect([describeDecoding(segy.layout).severity, canDecode(segy.layout)]).toEqual(['pass', false]);
  });

  test('is decoded unasked only if it is IEEE float or a signed integer of 8, 16 or 32 bits', async () => {
    const { layout } = await openWritten(spec, { decode: false });
    const isDefault = [2, 3, 5, 8].includes(form.formatCode);
    expect([isDecoded(layout), canDecode(layout)]).toEqual([isDefault, !isDefault]);
    expect(describeDecoding(layout).message).toContain(
      isDefault ? 'is decoded' : `Sample format ${form.formatCode} not decoded`,
    );
  });
});

test.each([
  [1, 'c276a000', -118.625],
  [1, '41100000', 1],
  [1, '46000001', 1],
  [1, '40000000', 0],
  [1, '00100000', 16 ** -65],
  [1, '7fffffff', (1 - 16 ** -6) * 16 ** 63],
  [7, 'fffffe', -2],
  [15, 'fffffe', 16777214],
  [9, 'fffffffffffffffe', -2],
])('format %i reads the bytes %s as %d', (decodedAs, hex, value) => {
  const bytes = Uint8Array.from(Buffer.from(hex, 'hex'));
  const out = new Float64Array(1);
  decodeSamples(viewOf(bytes), 0, 1, { decodedAs, byteOrder: 'big', bytesPerSample: bytes.length }, out);
  expect(out[0]).toBe(value);
});

test.each([{ formatCode: 4 }, { formatCode: 99 }, { formatCode: 6, bytesPerSample: 1 }])(
  'asking does not decode %o',
  async (form) => {
    const traces = Array.from({ length: 9 }, (_, trace) => ({ header: { 1: trace + 1 } }));
    const { layout } = await openWritten({ ...form, samplesPerTrace: 50, traces });
    expect([layout.decodedAs, canDecode(layout)]).toEqual([null, false]);
    expect(describeDecoding(layout).severity).toBe('fail');
  },
);
