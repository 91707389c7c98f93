import { noise } from '@/src/libs/segy/testing';
import { binHeader, surveyBins, writeSegy } from '@/src/libs/synthetic';

const fileOf = (headers, spec = {}) =>
  writeSegy({
    samplesPerTrace: 40,
    traces: headers
      .map((header, at) => ({ header, samples: noise(40, at).map((value) => value * (header.gain ?? 1)) }))
      .map(({ header: { gain, ...header }, samples }) => ({ header, samples })),
    ...spec,
  });

const changed = (headers, changes) => headers.map((header, at) => ({ ...header, ...changes[at] }));
const stack = surveyBins({ inlines: 12, crosslines: 15 }).map(binHeader);
const line = surveyBins({ inlines: 1, crosslines: 120 }).map((bin) => ({
  ...binHeader(bin),
  21: bin.crossline,
  189: 0,
  193: 0,
}));
const shots = surveyBins({ inlines: 9, crosslines: 24 }).map(({ row, column }) => ({
  9: 101 + row,
  13: 1 + column,
  37: 100 + 25 * column,
  73: 500_000 + 50 * row,
  77: 6_000_000 + (row === 4 ? 700 : 0),
  81: 500_100 + 50 * row + 25 * column,
  85: 6_000_000,
}));
const gathers = stack.flatMap((bin) => [100, 200, 300].map((offset) => ({ ...bin, 37: offset })));
const elsewhere = stack.map((bin) => ({ ...bin, 9: bin[189], 21: bin[193], 189: 0, 193: 0 }));

/** A small file of each kind of data and each way of being stored, with faults for every check to find. */
export const DELIVERIES = {
  volume: fileOf([
    ...changed(stack, {
      20: { 181: 45_900_000 },
      40: { 29: 2 },
      61: { 189: 1040 },
      80: { 181: 0, 185: 0 },
      95: { gain: 0 },
      130: { gain: 900 },
    }),
    stack[100],
  ]),
  line: fileOf(
    changed(line, { 30: { 181: 45_900_000 }, 50: { 71: -10 }, 70: { 117: 2000 }, 90: { gain: NaN } }).filter(
      (_, at) => at !== 100,
    ),
  ),
  shots: fileOf(shots.filter((_, at) => at < 30 || at > 33)),
  gathers: fileOf([...gathers, gathers[77]], { formatCode: 3, byteOrder: 'little', revision: 2 }),
  elsewhere: fileOf(elsewhere, {
    formatCode: 1,
    revision: 0,
    text: ['C 1 INLINE BYTES 9-12  XLINE BYTES 21-24'],
  }),
  varying: writeSegy({
    samplesPerTrace: 20,
    traces: stack.map((header, at) => ({ header, samples: noise(20 + (at % 7), at) })),
  }).subarray(0, -9),
};
