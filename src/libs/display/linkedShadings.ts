import { type Amplitudes, clipLevel } from './Amplitudes';
import type { DisplaySettings } from './displaySettings';
import { type Shading, shadingOf } from './shadingOf';

/** On one scale, a section that is this many times weaker than the other is nearly flat. */
const FAR_APART = 5;

interface LinkedShadings {
  /** For A, for B and for A minus B. */
  shadings: Shading[];
  /** B's clip level over A's, if they are far apart. */
  apart: number | null;
}

/** Two sections share a scale, unless that would flatten one. A difference is on A's, so that a small one looks small. */
export function linkedShadings(
  settings: DisplaySettings,
  sections: Amplitudes[],
  wantsOneScale: boolean,
): LinkedShadings {
  const shared = shadingOf(settings, sections);
  const { clipPct } = shared;
  const [a, b] = sections.map((amplitudes) => clipLevel(amplitudes, clipPct));
  const apart = a > 0 && b > 0 && !shared.isTyped && Math.max(a / b, b / a) >= FAR_APART ? b / a : null;
  const own = (side: number): Shading =>
    apart && !wantsOneScale ? shadingOf({ ...settings, clipPct }, [sections[side]]) : shared;

  // A difference has both signs, whatever A has.
  const reference = sections.filter(({ peak }) => peak > 0).slice(0, 1);
  const signed = reference.map((amplitudes) => ({ ...amplitudes, hasNegative: true }));
  return { shadings: [own(0), own(1), shadingOf({ ...settings, clipPct, limits: null }, signed)], apart };
}
