import { isUniform } from '@/src/libs/columns';
import {
  AUXILIARY,
  BLANK,
  cellPosition,
  LAYER_COLUMNS,
  LAYER_NOUNS,
  numbersOf,
  positionsOf,
  type Survey,
} from '@/src/libs/geometry';

import { affectingAll, type Check, NO_TRACES, verdict } from '../Check';

/** In local coordinates 0, 0 is a place. A grid can tell which trace is there; elsewhere `navigation` does. */
function isAtOrigin({ isLocal, grid, numbering }: Survey, cell: number): boolean {
  if (!isLocal || cell === BLANK) return false;
  if (!grid || !numbering || cell < 0) return true;
  const away = Math.hypot(...cellPosition(grid.transform, ...numbersOf(numbering, cell)));
  return away < Math.min(grid.inlineSpacing, grid.crosslineSpacing);
}

export const coordZero: Check<'headers'> = {
  id: 'coordZero',
  reads: 'headers',
  title: 'Zero coordinates',
  evidence: ({ mainLayers }) =>
    (mainLayers.length > 0 ? mainLayers : (['cdp'] as const)).flatMap((layer) => LAYER_COLUMNS[layer]),
  explanation: {
    summary: 'Traces that have no position.',
    tags: ['missing coordinates', 'navigation', 'origin'],
    tests: `
Warns for traces whose X and Y are both zero. In a volume these are the mapped X and Y, by default at bytes 181–188.
Along a line they are the first of the CDP, source and receiver positions that moves. Shots need a source and a receiver.

Where the survey lies about the origin, its coordinates are local and 0, 0 is a place. A trace that does not belong
there is still found, here or by [navigation](check-navigation).`,
    causes: [
      'In every trace: the coordinates are at other bytes, or navigation has not been merged yet.',
      'In a few traces: they are padding, or navigation dropped out.',
    ],
    remedy: `
If every trace of a volume is listed, try 73 and 77 (source) or 81 and 85 (receiver) in the [byte mapping](byte-mapping).
If a few are, see whether they are also [dead](check-deadTraces). Query live traces with no position.`,
  },
  rule({ survey, mapping }) {
    const { kind, keys, layers, mainLayers, isLocal } = survey;
    if (survey.traces === 0) return NO_TRACES;
    const bytes = `bytes ${mapping.x.startByte} and ${mapping.y.startByte}`;
    const all = { ...affectingAll(survey), count: survey.traces - survey.auxiliaryTraces };
    if (layers.length === 0) {
      const message = `X and Y at ${bytes} are zero in every trace, as are the source and receiver. Navigation was probably never merged into the headers.`;
      return verdict('warn', message, all);
    }
    if (!layers.includes('cdp') && (kind === 'volume' || (kind === 'gathers' && keys?.rows))) {
      return verdict(
        'warn',
        `X and Y at ${bytes} are zero in every trace. The file does have ${layers.join(' and ')} positions.`,
        all,
      );
    }
    if (mainLayers.length === 0)
      return verdict('skipped', 'The positions cannot be read as they are stored.');
    const absent = (['source', 'receiver'] as const).find((layer) => !layers.includes(layer));
    if (kind === 'shots' && absent && !isLocal && !mainLayers.includes('cdp')) {
      return verdict(
        'warn',
        `The ${absent} X and Y are zero in every trace: that navigation was probably never merged.`,
        all,
      );
    }

    const nouns = mainLayers.map((layer) => LAYER_NOUNS[layer]);
    const where =
      mainLayers[0] === 'cdp' ? `X and Y both zero at ${bytes}` : `${nouns.join(' or ')} X and Y both zero`;
    return {
      columns: mainLayers.flatMap((layer) => LAYER_COLUMNS[layer]),
      visit(chunk, cells, pick) {
        const isSetThroughout = (values: Float64Array): boolean =>
          isUniform(values) ? values[0] !== 0 : !values.includes(0);
        const doubted = mainLayers
          .map((layer) => positionsOf(chunk, layer))
          .filter(({ x, y }) => !isSetThroughout(x) && !isSetThroughout(y));
        if (doubted.length === 0) return;
        const [a, b = a] = doubted;
        for (let row = 0; row < cells.length; row++) {
          const isZero = (a.x[row] === 0 && a.y[row] === 0) || (b.x[row] === 0 && b.y[row] === 0);
          if (isZero && cells[row] !== AUXILIARY && !isAtOrigin(survey, cells[row])) pick(row);
        }
      },
      conclude({ count, who, verb, details }) {
        if (count > 0) {
          return verdict(
            'warn',
            `${who} ${verb('has', 'have')} ${where}: probably padding, or navigation that was not merged.`,
            details,
          );
        }
        if (isLocal)
          return verdict('pass', 'No position is missing. The coordinates are local, so 0, 0 is a place.');
        const isDoubted = survey.possiblyUnassigned.coordinates && mainLayers[0] === 'cdp';
        return verdict(
          'pass',
          `Every trace has a ${mainLayers[0] === 'cdp' ? `position at ${bytes}` : `${nouns.join(' and a ')} position`}.${isDoubted ? ' In revision 0 these bytes are possibly unassigned.' : ''}`,
        );
      },
    };
  },
};
