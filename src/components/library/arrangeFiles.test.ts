import { arrangeFiles } from './arrangeFiles';

const file = (name, qcStatus, kind, sizeBytes, choice?) => ({
  name,
  sizeBytes,
  summary: { qcStatus, kind, traceCount: 1, coverage: { headers: 1, samples: 1 } },
  decision: choice ? { choice, decidedAt: '2027-01-06' } : null,
});
const FILES = [
  file('Line 10', 'warn', '2D line', 1),
  file('stack (a)', 'fail', '3D volume', 2),
  file('line 9', 'pass', '2D line', 3, 'accept'),
];

test.each([
  ['', 'Newest first', ['Line 10', 'stack (a)', 'line 9']],
  ['', 'Name', ['line 9', 'Line 10', 'stack (a)']],
  ['', 'Worst QC first', ['stack (a)', 'Line 10', 'line 9']],
  ['', 'Undecided first', ['Line 10', 'stack (a)', 'line 9']],
  [' LINE ', 'Largest first', ['line 9', 'Line 10']],
  ['2d warn', 'Name', ['Line 10']],
  ['accepted', 'Name', ['line 9']],
  ['(', 'Name', ['stack (a)']],
])('"%s" by %s', (search, order, names) => {
  expect(arrangeFiles(FILES, search, order).map(({ name }) => name)).toEqual(names);
});
