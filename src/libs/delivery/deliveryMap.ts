import { groups, sort } from 'd3-array';

import { lineEntry, type Outline, outlinesMap, type Plot } from '@/src/libs/plot';
import { countOf } from '@/src/utils/formatNumber';
import type { Job } from '@/src/utils/job';
import { listSome } from '@/src/utils/words';

import type { Delivery } from './Delivery';

/** Of all the outlines together: a phone draws each stroke on its UI thread. */
const MOST_POINTS = 3000;
const LEAST_POINTS = 8;
const MOST_LABELS = 12;

function thinned({ points }: Outline, most: number): Outline['points'] {
  const stride = Math.ceil(points.length / most);
  return points.filter((_, at) => at % stride === 0 || at === points.length - 1);
}

/** Every file's outline, with those that need attention in their own colour. Null when no file has positions. */
export async function deliveryMap({ rows, attention }: Delivery, job: Job): Promise<Plot | null> {
  const most = Math.max(LEAST_POINTS, MOST_POINTS / rows.length);
  const outlines = rows.flatMap(({ name, outline }) =>
    outline ? { ...outline, label: name, points: thinned(outline, most), isPartial: false } : [],
  );
  // Degrees and X and Y cannot share a map, so it goes to those that most files have.
  const [drawn] = sort(
    groups(outlines, ({ unit }) => unit === 'degrees').map(([, some]) => some),
    ({ length }) => -length,
  );
  const map = drawn && (await outlinesMap(drawn, job));
  if (!map) return null;

  const flagged = new Set(attention.map(({ name }) => name));
  const onMap = new Set(drawn.map(({ label }) => label));
  const labelled = new Set(
    (rows.length > MOST_LABELS ? attention : rows).slice(0, MOST_LABELS).map(({ name }) => name),
  );
  const flaggedCount = drawn.filter(({ label }) => flagged.has(label)).length;
  const caveat = (words: string, some: typeof rows): string[] =>
    some.length > 0 ? [`${words}: ${listSome(some.map(({ name }) => name))}.`] : [];
  const entry = (count: number, words: string, paint: 'series1' | 'series2') =>
    count > 0 ? [lineEntry(`${words} (${countOf(count, 'file')})`, paint)] : [];
  return {
    ...map,
    // Reversed, so that those which need attention lie on top.
    outlines: [...map.outlines].reverse().map(({ label = '', ...outline }) => ({
      ...outline,
      paint: flagged.has(label) ? 'series2' : 'series1',
      label: labelled.has(label) ? label : undefined,
    })),
    legend: [
      ...entry(flaggedCount, 'Needs attention', 'series2'),
      ...entry(drawn.length - flaggedCount, flaggedCount > 0 ? 'The others' : 'Outlines', 'series1'),
    ],
    caveats: [
      ...caveat(
        'Left out, having no positions',
        rows.filter(({ outline }) => !outline),
      ),
      ...caveat(
        'Left out, since degrees and X and Y cannot share a map',
        rows.filter(({ outline, name }) => outline && !onMap.has(name)),
      ),
      ...caveat(
        'Drawn from part of the file',
        rows.filter(({ outline, name }) => outline?.isPartial && onMap.has(name)),
      ),
    ],
  };
}
