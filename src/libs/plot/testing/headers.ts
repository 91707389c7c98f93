import { surveyBins } from '../../synthetic';

/** CDPs from 1001, 25 apart and heading east, each moved by `offsetOf` its index. */
export function lineHeaders(count, offsetOf = (_at) => [0, 0]) {
  return Array.from({ length: count }, (_, at) => {
    const [east, north] = offsetOf(at);
    return { 21: 1001 + at, 71: 1, 181: 500_000 + 25 * at + east, 185: 6_000_000 + north };
  });
}

/** Records from 101, 50 apart, each with a spread that rolls along. */
export function shotHeaders(records, channels) {
  return surveyBins({ inlines: records, crosslines: channels }).map(({ row, column }) => ({
    9: 101 + row,
    13: 1 + column,
    37: 100 + 25 * column,
    71: 1,
    73: 500_000 + 50 * row,
    77: 6_000_000,
    81: 500_100 + 50 * row + 25 * column,
    85: 6_000_000,
  }));
}
