import { kindName } from '@/src/libs/geometry';
import { NotSegyError, signedAt } from '@/src/libs/segy';
import { stackBytes, stackTraces } from '@/src/libs/segy/testing';
import { memorySource } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';

import { describeReadOptions, previewReading } from '.';
import { imported } from './testing';

const wordsOf = async (bytes, options) =>
  describeReadOptions(await imported(bytes, options)).map(({ label, value }) => `${label} ${value}`);

test('every option that differs from its default is described', async () => {
  const overrides = {
    formatCode: 1,
    byteOrder: 'big',
    samplesPerTrace: 30,
    sampleIntervalUs: 62.5,
    firstTraceOffset: 3600,
  };
  const mapping = { inline: signedAt(9), x: { startByte: 73, length: 4, type: 'ibm' } };
  const options = { overrides, mapping, decode: true, kind: 'line', wholeFile: true };
  expect(await wordsOf(stackBytes({ formatCode: 1 }), options)).toEqual([
    'Samples decoded on request',
    'Format read as 1, IBM float',
    'Byte order read as big-endian',
    'Samples per trace read as 30',
    'Interval read as 62.5 µs',
    'Traces start after 3,600 bytes',
    'Kind read as 2D line',
    'Inline read from bytes 9–12',
    'X read from bytes 73–76, IBM float',
    'Checks cover the whole file',
  ]);
});

test('neither the defaults nor a request to decode what import decodes are described', async () => {
  expect(await wordsOf(stackBytes({ formatCode: 1 }), {})).toEqual([]);
  expect(await wordsOf(stackBytes({ formatCode: 5 }), { decode: true })).toEqual([]);
});

test('one trace is not called a volume', async () => {
  const { analysis } = await imported(stackBytes({ traces: stackTraces().slice(0, 1) }));
  expect(kindName(analysis.survey)).toBe('Single trace');
});

describe('the preview', () => {
  const samples = Array.from({ length: 100 }, (_, index) => index);
  const traces = stackTraces().map(({ header }) => ({ header, samples }));
  const source = memorySource(stackBytes({ formatCode: 1, samplesPerTrace: 100, traces }));

  test('decodes the middle of a few traces, also in a format that import leaves alone', async () => {
    const preview = await previewReading(source, {}, createJob());
    expect(preview.layout.traceCount).toBe(48);
    expect(preview.traces.map((trace) => [...trace])).toEqual(Array(12).fill(samples.slice(10, 90)));
  });

  test('follows the overrides, and is refused as the file would be', async () => {
    const later = await previewReading(source, { firstTraceOffset: 3600 + 8 * 640 }, createJob());
    expect(later.layout.traceCount).toBe(40);
    await expect(previewReading(source, { firstTraceOffset: 1e9 }, createJob())).rejects.toThrow(
      NotSegyError,
    );
  });
});
