import fc from 'fast-check';

import { groupByHash } from './groupByHash';
import { createJob } from './job';

test('groups as a Map does, however the hashes collide', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(60), { maxLength: 200, size: 'max' }),
      fc.constantFrom(1, 7, 1000),
      async (values, buckets) => {
        const hashOf = (value) => (value % buckets) * 1e11;
        const groups = await groupByHash(
          Float64Array.from(values, hashOf),
          (a, b) => values[a] === values[b],
          createJob(),
        );
        const distinct = [...new Set(values)];
        expect([...groups.groupOf]).toEqual(values.map((value) => distinct.indexOf(value)));
        expect([...groups.size]).toEqual(
          distinct.map((value) => values.filter((other) => other === value).length),
        );
        expect(groups.find(hashOf(30), (item) => values[item] === 30)).toBe(distinct.indexOf(30));
      },
    ),
    { seed: 5 },
  ));
