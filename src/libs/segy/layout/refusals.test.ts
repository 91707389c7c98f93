import fc from 'fast-check';

import { writeFileHeader, writeTrace } from '@/src/libs/synthetic';

import { joined, noise, stackBytes, stackTraces } from '../testing';
import { layoutOf } from './testing';

const RUNS = { seed: 5, numRuns: Number(process.env.FUZZ_RUNS ?? 50) };
const orders = fc.constantFrom('big', 'little');
const refusedAs = (bytes, words, mightBeSegy = false) =>
  expect(layoutOf(bytes)).rejects.toMatchObject({ reason: expect.stringContaining(words), mightBeSegy });

const ROWS = [
  (row, value) => `${row}\t${value}\t${value * 7}\r\n`,
  (row, value) => `${1000 + (row % 9)}\t${5000 + value}\n`,
  (row, value) => `12:00:${10 + (row % 50)} INFO shot ${value} recorded\n`,
  (row, value) => `測線${row}の記録を保存しました。振幅は${value}です\n`,
  () => '1\t1\n',
];
const ENCODINGS = [
  (text) => Buffer.from(text),
  (text) => Buffer.from(text, 'utf16le'),
  (text) => Buffer.from(text, 'utf16le').swap16(),
  (text) => Buffer.from(Uint32Array.from(text, (character: string) => character.charCodeAt(0)).buffer),
];

test('tables and logs are text, in any encoding and at any size', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...ROWS),
      fc.constantFrom(...ENCODINGS),
      fc.constantFrom('', '\ufeff'),
      fc.noBias(fc.integer({ min: 20, max: 2000 })),
      (rowOf, encode, mark, rows) =>
        refusedAs(
          encode(
            mark +
              noise(rows, rows)
                .map((value, row) => rowOf(row, value))
                .join(''),
          ),
          'text file',
        ),
    ),
    RUNS,
  ));

test('Fortran record markers are named, of either size and order, around the traces or everything', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({ byteOrder: orders, samplesPerTrace: fc.integer({ min: 1, max: 300 }) }),
      fc.record({ order: orders, size: fc.constantFrom(4, 8), marksHeaders: fc.boolean() }),
      fc.integer({ min: 1, max: 70 }),
      (spec, { order, size, marksHeaders }, crosslines) => {
        const marked = (record) => {
          const marker = Buffer.alloc(size);
          marker.writeUInt32LE(record.length);
          return joined(order === 'big' ? marker.reverse() : marker, record, marker);
        };
        const header = writeFileHeader(spec);
        const headers = marksHeaders
          ? [header.subarray(0, 3200), header.subarray(3200)].map(marked)
          : [header];
        const traces = stackTraces({ inlines: 1, crosslines }, spec.samplesPerTrace);
        return refusedAs(
          joined(...headers, ...traces.map((trace) => marked(writeTrace(spec, trace)))),
          'record markers',
        );
      },
    ),
    RUNS,
  ));

test('Seismic Unix is named, with or without a count before it', () =>
  fc.assert(
    fc.asyncProperty(
      orders,
      fc.integer({ min: 1, max: 900 }),
      fc.constantFrom(0, 4),
      (byteOrder, samplesPerTrace, lead) => {
        const bytes = stackBytes({
          byteOrder,
          samplesPerTrace,
          traces: stackTraces({ inlines: 2 }, samplesPerTrace),
        });
        return refusedAs(
          joined(Uint8Array.of(16, 0, 0, 0).subarray(0, lead), bytes.subarray(3600)),
          'Seismic Unix',
        );
      },
    ),
    RUNS,
  ));

test('bare small integers are refused, though they spell a count and a format', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 2000, max: 20_000 }),
      fc.integer({ min: 1, max: 12 }),
      (count, most) => {
        const values = Int16Array.from(noise(count, count), (value: number) => 1 + (Math.abs(value) % most));
        return expect(layoutOf(new Uint8Array(values.buffer))).rejects.toThrow('Not a valid SEG-Y file');
      },
    ),
    RUNS,
  ));

test('a tar archive is named', () => {
  const entry = Buffer.alloc(512);
  entry.write('line.sgy');
  entry.write('ustar', 257);
  return refusedAs(joined(entry, stackBytes()), 'tar archive');
});

test('only a file that overrides could open might be SEG-Y', async () => {
  await refusedAs(stackBytes({ binary: { 3221: 0 } }), '0 samples per trace', true);
  await refusedAs(stackBytes().subarray(0, 3599), '3,599 bytes');
});
