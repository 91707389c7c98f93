import { sum } from 'd3-array';

import { IBM_FLOAT, IEEE_FLOAT } from '../sampleFormats';

// The rule is explained in docs/samples.md. A word's first byte is its sign and most of its exponent in both
// formats. The hexadecimal digit after that byte tells them apart, and a first byte with that digit is a "cell".
const DIGITS = 16;
const CELLS = 256 * DIGITS;

/** Counts of distinct words in three ranges that are adjacent and equally wide, if the words are IEEE. */
interface Crossing {
  /** Digits E and F of one exponent. */
  below: number;
  /** Digit 0 of the next exponent, which normalised IBM never has. */
  gap: number;
  /** Digit 1 of that exponent. In IBM it follows F directly, and is eight times as wide as `below`. */
  above: number;
}

interface Evidence {
  crossings: Crossing[];
  byDigit: number[];
}

/** Each distinct word counts once, so that a mute or a constant layer is one witness and not thousands. */
function evidenceIn(words: Int32Array): Evidence {
  const cells = new Int32Array(CELLS);
  const seen = new Set<number>();
  for (let index = 0; index < words.length; index++) seen.add(words[index]);
  seen.forEach((word) => cells[word >>> 20]++);

  const crossings: Crossing[] = [];
  const byDigit = new Array<number>(DIGITS).fill(0);
  for (let cell = 0; cell < CELLS; cell += DIGITS) {
    // The lowest exponent holds zeros and IEEE's denormals, which follow neither pattern.
    if (cell % (CELLS / 2) === 0) continue;
    crossings.push({ below: cells[cell - 2] + cells[cell - 1], gap: cells[cell], above: cells[cell + 1] });
    for (let digit = 0; digit < DIGITS; digit++) byDigit[digit] += cells[cell + digit];
  }
  return { crossings, byDigit };
}

/** IEEE's steps double between digits 7 and 8, so its counts rise by two thirds there. IBM's fall by a fifth. */
function riseAtEight({ byDigit }: Evidence): number {
  const [before, after] = [byDigit[6] + byDigit[7], byDigit[8] + byDigit[9]];
  // In standard deviations above a ratio that is halfway between the two.
  return (after - 1.15 * before) / Math.sqrt(1 + before + after);
}

/** Values in a narrow range can imitate either format. */
function takesEveryDigit({ byDigit }: Evidence): boolean {
  return byDigit.slice(1).every((count) => count > 0);
}

const LEAST_BRIDGING_WORDS = 16;

/** The values run evenly through the gaps. Unnormalised IBM crowds them, and leaves little below them. */
function isIeee(evidence: Evidence): boolean {
  const bridging = sum(evidence.crossings, ({ below, gap, above }) => Math.min(below, gap, above));
  const [gaps, aboves] = evidence.byDigit;
  return bridging >= Math.max(LEAST_BRIDGING_WORDS, gaps / 2, aboves / 2) && riseAtEight(evidence) >= 0;
}

const LEAST_FLANKING_WORDS = 32;

/** The values reach both sides of several gaps, yet none falls in a gap. */
function isIbm(evidence: Evidence): boolean {
  const flanked = evidence.crossings.filter(({ below, above }) => below > 0 && above > below);
  const flanking = sum(flanked, ({ below, above }) => below + above);
  const [gaps] = evidence.byDigit;
  return (
    flanked.length >= 2 && flanking >= LEAST_FLANKING_WORDS * (1 + 4 * gaps) && riseAtEight(evidence) < 2
  );
}

/** The format that some 4-byte floats evidently have, or null where they do not show it. */
export function tellFloatsApart(words: Int32Array): typeof IBM_FLOAT | typeof IEEE_FLOAT | null {
  const evidence = evidenceIn(words);
  if (!takesEveryDigit(evidence)) return null;
  if (isIeee(evidence)) return IEEE_FLOAT;
  return isIbm(evidence) ? IBM_FLOAT : null;
}
