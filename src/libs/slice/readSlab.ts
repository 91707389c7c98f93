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
      const [toDelay, toScalar] = [DELAY - blockStart, TIME_SCALAR - DELAY];
      const stride = wanted * size;
      let [timing, samples, low, high, skipped, length, lead] = [NaN, 0, 0, 0, 0, 0, 0];
      for (let row = planned.from, end = planned.to; row < end; row++) {
        const at = start[row] + toDelay;
        let own = (block[at] << 8) | block[at + 1];
        if (own !== 0) own = (own << 16) | (block[at + toScalar] << 8) | block[at + toScalar + 1];
        if (own !== timing || sampleCount[row] !== samples) {
          timing = own;
          samples = sampleCount[row];
          const sample = firstSampleOf(block, at - DELAY);
          low = Math.max(0, -sample);
          high = Math.min(wanted, samples - sample);
          skipped = origin + (sample + low) * size;
          length = (high - low) * size;
          lead = low * size;
          if (length < stride) slab.isFull = false;
        }
        if (length <= 0) continue;
        const pixel = pixels[row];
        if (low > 0) from[pixel] = low;
        to[pixel] = high;
        into.set(new Bytes(buffer, samplesStart[row] + skipped, length), pixel * stride + lead);
      }
      return job.checkpoint((done + planned.to) / traces.length);
    });
  }
  return slab;
}
