import { CODE_COUNT, codesOf, codeValues, type SampleFormat, type SampleRun } from './sampleCodes';

/** A section's absolute non-zero amplitudes after AGC, in order, each to within 1%. */
export interface Amplitudes {
  levels: number[];
  /** How many samples are at or below each level. */
  ranks: number[];
  hasNegative: boolean;
  /** The largest of all, which a large section's sample of amplitudes may have missed. */
  peak: number;
  /** What the samples are, if the peak is zero. */
  blank?: string;
}

/** Counts samples by their code, which sorts them in one pass. */
export function createTally(format: SampleFormat) {
  const counts = new Int32Array(CODE_COUNT);

  function add(run: SampleRun): void {
    const { codes, first, stride } = codesOf(run);
    const byCode = counts;
    for (let at = first, end = codes.length; at < end; at += stride) byCode[codes[at]] += 1;
  }

  function amplitudes(): Amplitudes {
    const values = codeValues(format);
    // Positive floats sort as their bits do, so a float's upper half numbers its level.
    const level = new Float32Array(1);
    const halves = new Uint16Array(level.buffer);
    const byLevel = new Int32Array(CODE_COUNT / 2);
    let hasNegative = false;
    for (let code = 0; code < CODE_COUNT; code++) {
      if (counts[code] === 0) continue;
      level[0] = values[code];
      if (level[0] < 0) hasNegative = true;
      byLevel[halves[1] & 0x7fff] += counts[code];
    }

    const levels: number[] = [];
    const ranks: number[] = [];
    halves[0] = 0;
    for (let bits = 1, rank = 0; bits < CODE_COUNT / 2; bits++) {
      if (byLevel[bits] === 0) continue;
      halves[1] = bits;
      levels.push(level[0]);
      ranks.push((rank += byLevel[bits]));
    }
    return { levels, ranks, hasNegative, peak: levels[levels.length - 1] ?? 0 };
  }

  return { add, amplitudes };
}

/** The amplitude that `percent` of the non-zero samples do not exceed; 0 when every sample is zero. */
export function clipLevel({ levels, ranks, peak }: Amplitudes, percent: number): number {
  if (percent >= 100 || levels.length === 0) return peak;
  const wanted = (ranks[ranks.length - 1] * percent) / 100;
  return levels[ranks.findIndex((rank) => rank >= wanted)];
}

const BULK_PERCENT = 75;
const CLIP_OVER_BULK = 5;

/**
 * The highest usual percentile that leaves the bulk of the samples visible. In a raw record a few traces by
 * the source are so strong that a clip of 99% would show nothing else.
 */
export function suitableClipPct(amplitudes: Amplitudes): number {
  const most = CLIP_OVER_BULK * clipLevel(amplitudes, BULK_PERCENT);
  return [99, 98, 97, 96, 95, 94, 93, 92, 91].find((percent) => clipLevel(amplitudes, percent) <= most) ?? 90;
}
