import fc from 'fast-check';

import { readStatements, statedValues } from '.';

const stated = (...cards) => statedValues(readStatements(cards));

test.each([
  [
    'C 1 INLINES 1000-1099 INC 1   CROSSLINES 2000 - 2298 (STEP 2)',
    { inlines: [1000, 1099], inlineStep: 1, crosslines: [2000, 2298], crosslineStep: 2 },
  ],
  [
    'C12 In-line range: 1,001 to 1,640; X-line range: 88 thru 905',
    { inlines: [1001, 1640], crosslines: [88, 905] },
  ],
  [
    'DATA RANGE: IL=(2479-2500) (INC 1),XL=(1428-1440) (INC 4)',
    { inlines: [2479, 2500], inlineStep: 1, crosslines: [1428, 1440], crosslineStep: 4 },
  ],
  ['inlines: 111 .. 133', { inlines: [111, 133] }],
  ['INLINES 101-104', { inlines: [101, 104] }],
  ['INLINE MIN: 10 MAX: 90 INC: 2', { inlines: [10, 90], inlineStep: 2 }],
  ['XLINE (MIN, MAX, INC): 100, 200, 4', { crosslines: [100, 200], crosslineStep: 4 }],
  ['INLINE FROM -20 TO -4', { inlines: [-20, -4] }],
  ['INLINE INCREMENT: 2', { inlineStep: 2 }],
  ['CDP RANGE 101-634     FFID 231 TO 480', { cdps: [101, 634], records: [231, 480] }],
  ['C09SAMPLE RATE..................2 MS', { sampleIntervalUs: 2000 }],
  ['Sample interval (ms): 0.25', { sampleIntervalUs: 250 }],
  ['Sample interval: 0,5 msec', { sampleIntervalUs: 500 }],
  ['Sampling interval 62.5 µs', { sampleIntervalUs: 62.5 }],
  [
    'SAMPLE RATE 0000004000 US SAMPLES/TRACE 1501BITS/IN 1600',
    { sampleIntervalUs: 4000, samplesPerTrace: 1501 },
  ],
  ['SAMPLE RATE: 500 HZ', { sampleIntervalUs: 2000 }],
  ['SAMPLE INTERVAL 4   NUMBER OF SAMPLES: 1,501', { sampleIntervalUs: 4000, samplesPerTrace: 1501 }],
  ['DT = 0.004', { sampleIntervalUs: 4000 }],
  ['RECORD LENGTH...............4 SEC   SWEEP LENGTH.....12 SEC', { recordLengthMs: 4000 }],
  ['Trace length: 6,000 ms.', { recordLengthMs: 6000 }],
  ['RECORD LENGTH 5.12S', { recordLengthMs: 5120 }],
  ['BIN SIZE: 12.5M X 25M', { binSize: [12.5, 25] }],
  ['Bin size (IL x XL): 110 ft by 82.5 ft', { binSize: [110, 82.5] }],
])('reads "%s"', (card, values) => {
  expect(stated(card)).toEqual(values);
});

test.each([
  'INLINE 189-192   CROSSLINE 193-196   SAMPLE RATE 117-118',
  'INLINE BYTES 005-008 | CROSSLINE BYTES 021-024',
  'Inline number : 9-12',
  'HEADER BYTE POSITIONS: INLINE 201-204, XLINE 205-208, CDP 21-24',
  'INLINES: 189 TO 192',
  'Number of samples per trace : bytes 115-116',
  'INLINE: 189, XLINE: 193, SAMPLE INTERVAL: 117, SAMPLES: 115',
  '1: INLINE 2479, CROSSLINE 1428, UTM-X 9976386.00',
  'DISTANCE BETWEEN INLINES: 2499.75 M, CROSSLINES: 1250 M',
  'INLINE INCREMENT 25 M',
  'ARRAY..........INLINE 9 OVER 8 M',
  'samples: 0 .. 300',
  'SAMPLE INTERVAL: 5 M   DATA LENGTH 6000 M',
  'SAMPLE INTERVAL        SAMPLES/TRACE        BITS/IN',
])('takes no value from "%s"', (card) => {
  expect(stated(card)).toEqual({});
});

test('joins the ends of a range from different cards, and keeps every value with its card', () => {
  const cards = [
    'C 1 SAMPLE RATE 2 MS',
    'C 2 FIRST INLINE: 120',
    'C 3 LAST INLINE: 750',
    'C 4 OUTPUT SAMPLE RATE 4 MS',
  ];
  expect(readStatements(cards)).toEqual([
    { subject: 'sampleIntervalUs', value: 2000, card: 1 },
    { subject: 'inlines', value: [120, 750], card: 2 },
    { subject: 'sampleIntervalUs', value: 4000, card: 4 },
  ]);
  expect(stated(...cards).sampleIntervalUs).toBe(4000);
});

test('any range is read back, however it is typed', () => {
  const typing = fc.record({
    first: fc.integer({ min: 241, max: 99_999 }),
    more: fc.nat(9999),
    label: fc.constantFrom('INLINE', 'Inlines', 'In-line range', 'IL', 'iline numbers', 'SUBLINE'),
    lead: fc.constantFrom(' ', ': ', ' = ', '....... ', ' from ', '=('),
    to: fc.constantFrom('-', ' - ', ' to ', '..', ' – '),
    isGrouped: fc.boolean(),
  });
  fc.assert(
    fc.property(typing, ({ first, more, label, lead, to, isGrouped }) => {
      const typed = (value) => (isGrouped ? value.toLocaleString('en-US') : String(value));
      const card = `C 4 ${label}${lead}${typed(first)}${to}${typed(first + more)}`;
      expect(stated(card)).toEqual({ inlines: [first, first + more] });
    }),
    { seed: 1, numRuns: 300 },
  );
});
