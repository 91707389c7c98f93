import { type Amplitudes, clipLevel } from './Amplitudes';

/** Sections that a clip level can be taken from. */
export interface ClipSource {
  /** Another value for each load, whose amplitudes may be corrected as it is refined. */
  load: unknown;
  /** What has been done to the samples. A level says nothing about samples that were treated otherwise. */
  treatment: string;
  /** "Inline 103". */
  name: string;
  amplitudes: Amplitudes[];
}

/** The sections to take the clip level from, now that `shown` are on screen. Zeros have no level to hold. */
export function holdClip(held: ClipSource | null, shown: ClipSource): ClipSource {
  const isUseful = held?.treatment === shown.treatment && held.amplitudes.some(({ peak }) => peak > 0);
  // A level from one of two files says nothing about the other.
  return isUseful && held.amplitudes.length >= shown.amplitudes.length && held.load !== shown.load
    ? held
    : shown;
}

const NOTABLE_RATIO = 3;

/** How many times stronger the sections on screen are than the held ones, or null if they are much alike. */
export function contrastOf(held: ClipSource, shown: ClipSource, clipPct: number): number | null {
  const levelOf = ({ amplitudes }: ClipSource): number =>
    Math.max(0, ...amplitudes.map((each) => clipLevel(each, clipPct)));
  const ratio = levelOf(shown) / levelOf(held);
  return ratio >= NOTABLE_RATIO || (ratio > 0 && ratio <= 1 / NOTABLE_RATIO) ? ratio : null;
}
