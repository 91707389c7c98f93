import { decodeSamples } from '@/src/libs/segy';
import { viewOf } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';
import { forEachListedRange } from '@/src/utils/readBlocks';

import { formatAmplitude } from './captions';
import type { GainedSection } from './readRuns';

/** Under this, a sample's top 16 bits as a 32-bit float are all zero, and it is not drawn. */
const SMALLEST_DRAWN = 2 ** -133;

/** What the samples of a section are, when none of them can be drawn. */
export async function describeBlank({ section, bandPass }: GainedSection, job: Job): Promise<string> {
  if (section.minus) return 'A and B are the same here';
  const { segy, locations, startRows, rowsPerSample, rows } = section;
  const size = segy.layout.bytesPerSample;
  const ranges = startRows.map((startRow, column) => {
    const byteAt = (row: number): number => {
      const index = Math.round((row - startRow) / rowsPerSample[column]);
      return (
        locations.samplesStart[column] + size * Math.max(0, Math.min(locations.sampleCount[column], index))
      );
    };
    return { start: byteAt(0), end: byteAt(rows) };
  });

  const found = { zero: false, nan: false, infinite: false, largest: 0 };
  await forEachListedRange(segy.source, ranges, job, (column, block, at) => {
    const samples = new Float64Array((ranges[column].end - ranges[column].start) / size);
    decodeSamples(viewOf(block), at, samples.length, segy.layout, samples);
    for (let index = 0, count = samples.length; index < count; index++) {
      const value = samples[index];
      if (value === 0) found.zero = true;
      else if (value * 0 === 0) found.largest = Math.max(found.largest, Math.abs(value));
      else found[Number.isNaN(value) ? 'nan' : 'infinite'] = true;
    }
  });

  const { zero, nan, infinite, largest } = found;
  if (bandPass && largest >= SMALLEST_DRAWN) return 'The band-pass leaves nothing here';
  const kinds = [
    zero && 'zero',
    nan && 'not a number (NaN)',
    infinite && 'infinite',
    largest > 0 && `too ${largest < 1 ? 'small' : 'large'} to draw (up to ${formatAmplitude(largest)})`,
  ].filter(Boolean);
  return kinds.length > 0
    ? `Every sample here is ${kinds.join(' or ')}`
    : 'No trace has a sample at these times';
}
