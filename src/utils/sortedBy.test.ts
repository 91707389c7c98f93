import fc from 'fast-check';

import { sortedBy } from './sortedBy';

test('agrees with a stable sort, for keys of any size', () =>
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.nat(3), fc.nat(9000), fc.nat())), (keys) => {
      const expected = [...keys.keys()].sort((a, b) => keys[a] - keys[b]);
      expect([...sortedBy(Int32Array.from(keys.keys()), keys)]).toEqual(expected);
    }),
    { seed: 1 },
  ));
