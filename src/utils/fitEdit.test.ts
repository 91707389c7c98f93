import fc from 'fast-check';

import { fitEdit } from './fitEdit';

test.each([
  ['an edit that fits is left alone', 'abc', 'abXc', 'abXc'],
  ['a paste at the end loses its own end', 'abc', 'abc12345', 'abc123'],
  ['a paste in the middle spares the text after it', 'abc', 'a12345bc', 'a123bc'],
  ['a paste over everything keeps its start', 'abc', '123456789', '123456'],
  ['typing into a full text changes nothing', 'abcdef', 'abcXdef', 'abcdef'],
  ['no character is cut in half', 'abc', 'abc🙂🙂', 'abc🙂'],
])('%s', (_, before, after, expected) => {
  expect(fitEdit(before, after, 6)).toBe(expected);
});

test('whatever is pasted wherever, the text around it stays', () => {
  const text = (letters, maxLength) => fc.string({ unit: fc.constantFrom(...letters), maxLength });
  fc.assert(
    fc.property(text('ab', 5), text('12', 20), text('ab', 5), (head, paste, tail) => {
      const room = 10 - head.length - tail.length;
      expect(fitEdit(head + tail, head + paste + tail, 10)).toBe(head + paste.slice(0, room) + tail);
    }),
    { seed: 1 },
  );
});
