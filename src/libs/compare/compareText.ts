import { readTextRecord, type Segy, textLines } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import type { Difference, Differences } from './differencesOf';
import type { Pair } from './matchTraces';

const MOST_LISTED = 120;

async function linesOf({ source, layout }: Segy, page: number): Promise<string[]> {
  if (page > layout.extTextHeaders) return [];
  const lines = textLines(await readTextRecord(source, layout, page), layout.textEncoding);
  return lines.map((line) => line.trimEnd());
}

/** The textual header and the extended ones, line by line. Their encodings make no difference. */
export async function compareText([a, b]: Pair<Segy>, job: Job): Promise<Differences> {
  const rows: Difference[] = [];
  let [sameCount, unlisted] = [0, 0];
  for (let page = 0; page <= Math.max(a.layout.extTextHeaders, b.layout.extTextHeaders); page++) {
    const sides = [await linesOf(a, page), await linesOf(b, page)];
    for (let at = 0; at < Math.max(sides[0].length, sides[1].length); at++) {
      const [left, right] = sides.map((lines) => ({ value: lines[at] || '(blank)' }));
      const label = page === 0 ? `Line ${at + 1}` : `Extended header ${page}, line ${at + 1}`;
      if (left.value === right.value) sameCount++;
      else if (rows.length < MOST_LISTED) rows.push({ label, left, right, isText: true });
      else unlisted++;
    }
    await job.checkpoint();
  }
  return { rows, sameCount, unlisted };
}
