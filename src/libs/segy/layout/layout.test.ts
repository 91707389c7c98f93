import { gzipSync } from 'node:zlib';

import { writeFileHeader, writeTrace } from '@/src/libs/synthetic';
import { viewOf } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';

import { isDecoded, openSegy, readTraceHeader } from '..';
import { joined, noise, repeatingSource, scan, stackBytes, stackTraces, withHeader } from '../testing';

const STRIDE = 240 + 30 * 4;
const layoutOf = async (bytes) => (await scan(bytes)).segy.layout;
const withLengths = (lengthOf) =>
  stackTraces().map((trace, index) => ({ ...trace, samples: noise(lengthOf(index), index) }));

/** The layout, once the file has proved to hold the standard 48 traces in their places. */
async function wholeLayout(bytes) {
  const { segy, inventory } = await scan(bytes);
  expect([...inventory.crossline]).toEqual(stackTraces().map(({ header }) => header[193]));
  expect(segy.layout).toMatchObject({ traceCount: 48, trailingBytes: 0 });
  return { ...segy.layout, said: segy.layout.notes.join(' ') };
}

test('a plain file needs no explaining', async () => {
  expect(await wholeLayout(stackBytes())).toMatchObject({
    revision: 1,
    byteOrder: 'big',
    sampleIntervalUs: 4000,
    notes: [],
  });
});

describe('byte order', () => {
  test.each([
    [{ revision: 2 }, 'constant'],
    [{ revision: 0, binary: { 3297: 0x01020304 } }, 'constant'],
    [{ revision: 1 }, 'format code'],
    [{ revision: 2, binary: { 3297: 0x04030201 } }, 'format code'],
    [{ formatCode: 99 }, 'only fit the file'],
  ])('little-endian with %j is told by the %s', async (spec, why) => {
    const layout = await wholeLayout(stackBytes({ byteOrder: 'little', ...spec }));
    expect(layout).toMatchObject({ byteOrder: 'little', said: expect.stringContaining(why) });
  });
});

test.each([
  [0, 0, 0],
  [1, 0, 1],
  [2, 1, 2],
  [0, 1, 1],
  [0, 0x10, 1],
  [0, 100, 1],
  [0, 2, 2],
  [0x73, 0x77, 0],
])('revision bytes %d %d are revision %d', async (first, second, revision) => {
  const layout = await wholeLayout(stackBytes({ binary: { 3501: ['u1', first], 3502: ['u1', second] } }));
  expect(layout.revision).toBe(revision);
});

describe('extended text', () => {
  const pages = [['((ACME: Notes))'], ['More'], ['((  seg: endTEXt ))']];
  test.each([
    ['counted', 3, 1],
    ['counted in a revision 0 file', 3, 0],
    ['ended by EndText', -1, 2],
    ['not counted at all', 0, 1],
    ['miscounted', 1, 1],
  ])('%s', async (_, stated, revision) => {
    const layout = await wholeLayout(stackBytes({ revision, extendedText: pages, binary: { 3505: stated } }));
    expect(layout.extTextHeaders).toBe(3);
  });

  test.each([1, 2, -1, 8224, -300])('a count of %d with no text behind it does no harm', async (stated) => {
    expect((await wholeLayout(stackBytes({ binary: { 3505: stated } }))).extTextHeaders).toBe(0);
  });

  test('a false count swallows no traces, even where its length is a whole number of them', async () => {
    await wholeLayout(stackBytes({ samplesPerTrace: 40, traces: stackTraces({}, 40), binary: { 3505: 1 } }));
  });

  test('a blank record is still a record', async () => {
    const bytes = stackBytes({ samplesPerTrace: 40, traces: stackTraces({}, 40), extendedText: [[]] }).fill(
      0,
      3600,
      6800,
    );
    expect((await wholeLayout(bytes)).extTextHeaders).toBe(1);
  });

  test('a layout stanza is reported, not applied', async () => {
    const { said } = await wholeLayout(
      stackBytes({ revision: 2.1, extendedText: [['((SEG:Layout:text/xml))']] }),
    );
    expect(said).toMatch(/redefines the trace header layout/);
  });
});

describe('revision 2', () => {
  test.each([
    [2, ['i4', 2]],
    [2, ['i4', 2 << 16]],
    [2.1, ['i2', 2]],
    [2.1, ['i4', 2]],
  ])('%d with additional headers counted as %j', async (revision, count) => {
    const layout = await wholeLayout(stackBytes({ revision, extraHeaders: 2, binary: { 3507: count } }));
    expect(layout).toMatchObject({ extraHeaders: 2, hasExtension: true });
  });

  test.each([[{}], [{ 3529: -1 }], [{ 3529: -1, 3513: ['u8', 48] }], [{ 3529: 0 }]])(
    'trailers with %j',
    async (binary) => {
      const layout = await wholeLayout(stackBytes({ revision: 2, trailer: [['One'], ['Two']], binary }));
      expect(layout.trailerRecords).toBe(2);
    },
  );

  test('a trailer as long as a whole number of traces is not taken for them', async () => {
    await wholeLayout(
      stackBytes({ revision: 2, samplesPerTrace: 40, traces: stackTraces({}, 40), trailer: [['End']] }),
    );
  });

  test('a declared trailer that was cut off takes no traces with it', async () => {
    const bytes = stackBytes({ revision: 2, trailer: [['End']] }).subarray(0, 3600 + 40 * STRIDE + 7);
    expect(await layoutOf(bytes)).toMatchObject({ traceCount: 40, trailerRecords: 0, trailingBytes: 7 });
  });

  test('an uncounted trailer after traces of varying length', async () => {
    const traces = withLengths((index) => 20 + (index % 7));
    const layout = await wholeLayout(
      stackBytes({ revision: 2, traces, trailer: [['End']], binary: { 3529: -1 } }),
    );
    expect(layout.trailerRecords).toBe(1);
  });

  test('a first-trace offset that would skip real traces is not used', async () => {
    const { said } = await wholeLayout(
      stackBytes({ revision: 2, binary: { 3521: ['u8', 3600 + 2 * STRIDE] } }),
    );
    expect(said).toContain('was not used');
  });

  test('a first-trace offset skips padding', async () => {
    expect((await wholeLayout(stackBytes({ revision: 2, padding: 496 }))).firstTraceOffset).toBe(4096);
  });

  test('its fields are ignored in older files', async () => {
    const rubbish = { 3269: 51488, 3273: ['f8', 7.5], 3507: ['i4', 1], 3521: ['u8', 3960], 3529: 1 };
    const layout = await wholeLayout(stackBytes({ binary: rubbish }));
    expect(layout).toMatchObject({ samplesPerTrace: 30, sampleIntervalUs: 4000, extraHeaders: 0 });
  });

  test('an extended count that does not fit gives way', async () => {
    expect((await wholeLayout(stackBytes({ revision: 2, binary: { 3269: 51488 } }))).samplesPerTrace).toBe(
      30,
    );
  });

  test('long traces and a fractional interval', async () => {
    const traces = stackTraces({ inlines: 1, crosslines: 2 }, 70_000);
    const bytes = stackBytes({
      revision: 2,
      formatCode: 8,
      samplesPerTrace: 70_000,
      sampleIntervalUs: 1e6 / 48e3,
      traces,
    });
    expect(await layoutOf(bytes)).toMatchObject({
      samplesPerTrace: 70_000,
      sampleIntervalUs: 1e6 / 48e3,
      traceCount: 2,
    });
  });

  test('a trace may carry fewer additional headers than the most', async () => {
    const spec = { revision: 2, samplesPerTrace: 30, extraHeaders: 2 };
    const traces = stackTraces().map((trace, index) => {
      const extraHeaders = index % 5 === 1 ? 1 : 2;
      return writeTrace({ ...spec, extraHeaders }, { ...trace, extension: { 157: ['i2', extraHeaders] } });
    });
    await wholeLayout(joined(writeFileHeader(spec), ...traces));
  });
});

describe('sample counts', () => {
  test.each([91, 120, 15])('a stale %d in the binary header', async (stale) => {
    const layout = await wholeLayout(stackBytes({ binary: { 3221: stale } }));
    expect(layout).toMatchObject({
      samplesPerTrace: 30,
      variableLength: false,
      declared: { samplesPerTrace: stale },
    });
  });

  test.each([462, 120, 0])('a stale %d in the trace headers', async (stale) => {
    const layout = await wholeLayout(stackBytes({ traces: withHeader(stackTraces(), { 115: stale }) }));
    expect(layout).toMatchObject({ samplesPerTrace: 30, variableLength: false });
  });

  test('a stale count in the binary header and none in the traces', async () => {
    const traces = withHeader(stackTraces(), { 115: 0 });
    expect((await wholeLayout(stackBytes({ traces, binary: { 3221: 91 } }))).samplesPerTrace).toBe(30);
  });

  test.each([
    ['blank', new Uint8Array(240)],
    ['rubbish', Uint8Array.from(noise(240))],
  ])('a first trace header that is %s misleads nothing', async (_, header) => {
    const damaged = (spec) =>
      joined(stackBytes(spec).subarray(0, 3600), header, stackBytes(spec).subarray(3840));
    expect(await layoutOf(damaged({ binary: { 3221: 91 } }))).toMatchObject({
      traceCount: 48,
      samplesPerTrace: 30,
    });
    expect(await layoutOf(damaged({}).subarray(0, -9))).toMatchObject({
      traceCount: 47,
      samplesPerTrace: 30,
    });
  });

  test('wrong counts in a few traces do not make lengths vary', async () => {
    const layout = await wholeLayout(stackBytes({ traces: withHeader(stackTraces(), { 115: 77 }, [1, 20]) }));
    expect(layout.variableLength).toBe(false);
  });

  test('a count above 32,767 is unsigned, and one above 65,535 may have wrapped', async () => {
    for (const count of [60_000, 70_000]) {
      const traces = withHeader(stackTraces({ inlines: 1, crosslines: 3 }, count), { 115: count % 65_536 });
      const bytes = stackBytes({
        formatCode: 8,
        samplesPerTrace: count,
        traces,
        binary: { 3221: count % 65_536 },
      });
      expect(await layoutOf(bytes)).toMatchObject({ samplesPerTrace: count, traceCount: 3 });
    }
  });

  test.each([
    ['throughout', (index) => 20 + (index % 7)],
    ['in the last trace only', (index) => (index === 47 ? 12 : 30)],
    ['in two traces that cancel out', (index) => ({ 5: 37, 6: 23 })[index] ?? 30],
  ])('lengths that vary %s', async (_, lengthOf) => {
    const layout = await wholeLayout(stackBytes({ traces: withLengths(lengthOf) }));
    expect(layout.variableLength).toBe(true);
  });
});

describe('sample sizes', () => {
  test.each([1, 2, 3, 4, 8])('an unknown code takes the %d bytes that fit', async (bytesPerSample) => {
    expect((await wholeLayout(stackBytes({ formatCode: 99, bytesPerSample }))).bytesPerSample).toBe(
      bytesPerSample,
    );
  });

  test('samples of another size than their code are found but not decoded', async () => {
    expect(isDecoded(await wholeLayout(stackBytes({ formatCode: 5, bytesPerSample: 2 })))).toBe(false);
  });
});

describe('damage never invents a trace', () => {
  const at = (trace) => 3600 + trace * STRIDE;
  const whole = stackBytes();
  test.each([
    ['cut in the samples', whole.subarray(0, at(47) + 300), 47],
    ['cut in a header', whole.subarray(0, at(47) + 100), 47],
    ['cut in the first trace', whole.subarray(0, at(0) + 250), 0],
    ['padded with zeros', joined(whole, new Uint8Array(2048)), 48],
    [
      'with a blank last header and one byte more',
      joined(whole.slice().fill(0, at(47), at(47) + 240), Uint8Array.of(0x1a)),
      48,
    ],
    ['followed by rubbish', joined(whole, Uint8Array.from(noise(1000))), 48],
    [
      'missing bytes in the middle',
      joined(whole.subarray(0, at(30) + 250), whole.subarray(at(30) + 301)),
      31,
    ],
  ])('%s', async (_, bytes, traceCount) => {
    expect(await layoutOf(bytes)).toMatchObject({ traceCount, trailingBytes: bytes.length - at(traceCount) });
  });

  test('a file of varying lengths that is cut short', async () => {
    const bytes = stackBytes({ traces: withLengths((index) => 20 + (index % 7)) });
    expect(await layoutOf(bytes.subarray(0, -9))).toMatchObject({ traceCount: 47, variableLength: true });
  });
});

test('a tape label is skipped', async () => {
  const label = Buffer.from('   1SY2.0RECORD'.padEnd(128));
  expect(await wholeLayout(joined(label, stackBytes()))).toMatchObject({
    textOffset: 128,
    textEncoding: 'ebcdic',
  });
});

test('the traces give the interval when the binary header does not', async () => {
  expect(
    (
      await wholeLayout(
        stackBytes({
          traces: withHeader(stackTraces(), { 117: 99 }, [0]),
          sampleIntervalUs: 250,
          binary: { 3217: 0 },
        }),
      )
    ).sampleIntervalUs,
  ).toBe(250);
});

test.each([
  ['an empty file', new Uint8Array(0), '0 bytes'],
  ['a little text', Buffer.from('x,y\n1,2\n'.repeat(128)), '1,024 bytes'],
  ['a lot of text', Buffer.from('x,y\n1,2\n'.repeat(4000)), 'text file'],
  ['a gzip', gzipSync(stackBytes(), { level: 0 }), 'gzip'],
  ['a PDF', joined(Buffer.from('%PDF-1.7\n'), Uint8Array.from(noise(9000))), 'PDF'],
  ['SEG-2', joined(Uint8Array.of(0x55, 0x3a, 1, 0), Uint8Array.from(noise(9000))), 'SEG-2'],
  ['Seismic Unix', stackBytes({ byteOrder: 'little' }).subarray(3600), 'Seismic Unix'],
  ['Seismic Unix with no interval', stackBytes({ sampleIntervalUs: 0 }).subarray(3600), 'Seismic Unix'],
  ['noise', Uint8Array.from(noise(90_000)), 'no sample format'],
  ['zeros', new Uint8Array(9000), '0 samples per trace'],
  ['no sample count', stackBytes({ binary: { 3221: 0 } }), '0 samples per trace'],
  ['swapped pairs of bytes', stackBytes({ revision: 2, binary: { 3297: 0x02010403 } }), 'pair of bytes'],
])('%s is refused with its reason', async (_, bytes, reason) => {
  await expect(scan(bytes)).rejects.toMatchObject({
    message: 'Not a valid SEG-Y file',
    reason: expect.stringContaining(reason),
  });
});

describe('large files', () => {
  function numberedFile(samplesPerTrace, traceCount) {
    const spec = { samplesPerTrace, formatCode: 3 };
    const trace = writeTrace(spec, {});
    const traceOf = (index) => {
      viewOf(trace).setInt32(192, index);
      return trace;
    };
    return repeatingSource(writeFileHeader(spec), traceOf, trace.length, traceCount);
  }

  test('the inventory stops at 250,000 traces, and the count does not', async () => {
    const { segy, inventory, analysis } = await scan(numberedFile(2, 250_003));
    expect([segy.layout.traceCount, inventory.count, inventory.crossline[249_999]]).toEqual([
      250_003, 250_000, 249_999,
    ]);
    expect(analysis.survey.isPartial).toBe(true);
  });

  test('with lengths that vary, the count is "at least 250,000"', async () => {
    const pair = joined(
      ...[2, 5].map((count) => writeTrace({ samplesPerTrace: count }, { header: { 189: count } })),
    );
    const source = repeatingSource(writeFileHeader({ samplesPerTrace: 2 }), () => pair, pair.length, 125_010);
    const { segy, inventory } = await scan(source);
    expect(segy.layout).toMatchObject({
      traceCount: 250_000,
      traceCountIsLowerBound: true,
      trailingBytes: 0,
    });
    expect([...inventory.inline.subarray(-2)]).toEqual([2, 5]);
  });

  test('offsets past 4 GiB work', async () => {
    const segy = await openSegy(numberedFile(30_000, 100_000), {}, createJob());
    expect(segy.layout.fileSize).toBeGreaterThan(2 ** 32);
    expect(viewOf(await readTraceHeader(segy, 99_999)).getInt32(192)).toBe(99_999);
  });
});
