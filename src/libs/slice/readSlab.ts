import { locateTraces, recordingDelayMs, TRACE_FIELDS } from '@/src/libs/segy';
import { viewOf } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';
import { planBlocks, readBlocks } from '@/src/utils/readBlocks';

import type { Volume } from './openVolume';

/** `depth` levels from `first`, as they are stored: all of one pixel's, and then the next pixel's. */
export interface Slab {
  first: number;
  depth: number;
  bytes: Uint8Array;
  /** The levels of the slab that each pixel's trace has, the end left out. */
  from: Uint16Array;
  to: Uint16Array;
  /** Every pixel has every level. */
  isFull: boolean;
}

const TRACES_AT_ONCE = 32_768;
const [DELAY, TIME_SCALAR] = [TRACE_FIELDS.delay.start - 1, TRACE_FIELDS.timeScalar.start - 1];

/** Copies the same levels from each pixel's trace, by the trace's own delay, to the nearest sample. */
export async function readSlab(volume: Volume, first: number, depth: number, job: Job): Promise<Slab> {
  const { segy, traces, levels } = volume;
  const { source, layout } = segy;
  const count = volume.width * volume.height;
  const bytes = new Uint8Array(count * depth * layout.bytesPerSample);
  const slab = {
    first,
    depth,
    bytes,
    from: new Uint16Array(count),
    to: new Uint16Array(count),
    isFull: traces.length === count,
  };

  /** The sample that lies at the slab's first level. */
  function firstSampleOf(block: Uint8Array, at: number): number {
    if (levels.unit === 'sample') return first;
    return first + Math.round((levels.top - recordingDelayMs(viewOf(block), at, layout)) / levels.interval);
  }

  for (let done = 0; done < traces.length; done += TRACES_AT_ONCE) {
    const located = await locateTraces(segy, traces.subarray(done, done + TRACES_AT_ONCE));
    const plan = planBlocks({
      count: located.count,
      startOf: (row) => located.start[row],
      endOf: (row) => located.samplesStart[row] + located.sampleCount[row] * layout.bytesPerSample,
    });
    await readBlocks(source, plan, job, (block, planned) => {
      // Locals, and no call but the copy: this runs for every trace on an interpreter.
      const { start, samplesStart, sampleCount } = located;
      const { bytes: into, from, to, depth: wanted } = slab;
      const [pixels, size, blockStart] = [volume.pixels.subarray(done), layout.bytesPerSample, planned.start];
      const [Bytes, buffer, origin] = [Uint8Array, block.buffer, block.byteOffset - blockStart];
      const [delayAt, scalarAt] = [DELAY, TIME_SCALAR];
      for (let row = planned.from, end = planned.to, timing = NaN, sample = 0; row < end; row++) {
        const at = start[row] - blockStart;
        const delay = (block[at + delayAt] << 8) | block[at + delayAt + 1];
        const own = delay && (delay << 16) | (block[at + scalarAt] << 8) | block[at + scalarAt + 1];
        if (own !== timing) [timing, sample] = [own, firstSampleOf(block, at)];

        const low = sample < 0 ? -sample : 0;
        let high = sampleCount[row] - sample;
        if (high > wanted) high = wanted;
        if (high - low < wanted) slab.isFull = false;
        if (high <= low) continue;
        const pixel = pixels[row];
        if (low > 0) from[pixel] = low;
        to[pixel] = high;
        const run = new Bytes(
          buffer,
          origin + samplesStart[row] + (sample + low) * size,
          (high - low) * size,
        );
        into.set(run, (pixel * wanted + low) * size);
      }
      return job.checkpoint((done + planned.to) / traces.length);
    });
  }
  return slab;
}
