import { binHeader, surveyBins, writeSegy } from '../../synthetic';

/** The nth of some parallel 2D lines, each with its own CDP range, length and strength. */
export function lineFile(
  n: number,
  { jumpsAt = Infinity, gain = 1, cdpStep = 1, traces = 120 + (n % 20), ...spec } = {},
) {
  const bins = surveyBins({ inlines: 1, crosslines: traces, originY: 6_734_000 + 150 * n });
  return writeSegy({
    samplesPerTrace: 50,
    traces: bins.map(({ column, x, y }) => ({
      header: {
        ...binHeader({ inline: 0, crossline: 0, x: x + (column >= jumpsAt ? 600 : 0), y }),
        21: 1000 * n + cdpStep * column + 1,
      },
      samples: Array.from(
        { length: 50 },
        (_, at) => gain * (1 + (n % 3)) * 100 * Math.sin(at / 2 + column / 9),
      ),
    })),
    ...spec,
  });
}
