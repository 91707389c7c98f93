import {
  chooseDecoding,
  decodeSamples,
  isDecoded,
  type Layout,
  type LayoutOverrides,
  locateTrace,
  openSegy,
} from '@/src/libs/segy';
import { type ByteSource, viewOf } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

export interface ReadingPreview {
  layout: Layout;
  /** The middle of a few traces from all through the file. None if the format cannot be decoded. */
  traces: Float64Array[];
}

const MOST_TRACES = 12;
const MOST_SAMPLES = 80;

/** How a file would read under `overrides`. Nothing is stored. Throws `NotSegyError` if it would be refused. */
export async function previewReading(
  source: ByteSource,
  overrides: LayoutOverrides,
  job: Job,
): Promise<ReadingPreview> {
  const segy = await openSegy(source, overrides, job);
  const request = { decode: true, isFormatGiven: overrides.formatCode !== undefined };
  const layout = { ...segy.layout, ...(await chooseDecoding(segy, request, job)) };
  const { bytesPerSample, traceCount } = layout;
  const traces: Float64Array[] = [];
  for (const index of isDecoded(layout) ? spreadIndexes(traceCount, MOST_TRACES) : []) {
    const { samplesStart, sampleCount } = await locateTrace(segy, index);
    const samples = new Float64Array(Math.min(sampleCount, MOST_SAMPLES));
    const start = samplesStart + Math.floor((sampleCount - samples.length) / 2) * bytesPerSample;
    const bytes = await source.read(start, samples.length * bytesPerSample);
    decodeSamples(viewOf(bytes), 0, samples.length, layout, samples);
    traces.push(samples);
    await job.checkpoint();
  }
  return { layout, traces };
}
