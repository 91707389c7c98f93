import { findingsKey } from './findingsKey';

const FOUND = {
  check: 'loadSheet',
  severity: 'fail',
  count: 1,
  message: 'Against “Block 7”: expected 2 ms, found 4 ms.',
};
const keyOf = (change = {}, samples = 48) =>
  findingsKey({ findings: [{ ...FOUND, ...change }], coverage: { headers: 48, samples } });

test('changes with a result, a count, a figure or what was checked', () => {
  const keys = [
    keyOf(),
    keyOf({ severity: 'warn' }),
    keyOf({ severity: 'pass' }),
    keyOf({ severity: 'skipped' }),
    keyOf({ count: 2 }),
    keyOf({ message: 'Against “Block 7”: expected 1 ms, found 4 ms.' }),
    keyOf({}, 0),
  ];
  expect(new Set(keys).size).toBe(keys.length);
});

test('stays when only words or a quoted name change', () => {
  expect(keyOf({ title: 'New', message: 'On “Block 8”: promised 2 ms, but 4 ms.' })).toBe(keyOf());
});
