import { changeEach } from '.';
import { breakableDevice } from './testing';

test('a failure does not stop the rest, and a Cancel leaves the rest as they were', async () => {
  const device = await breakableDevice();
  for (const name of ['e', 'd', 'c', 'b', 'a']) await device.add(name);
  const { library } = device;
  const files = await library.listFiles();
  await library.deleteFiles([files[0].id]);
  const stop = new AbortController();
  const changes = await changeEach(
    library,
    files,
    async ({ name }) => (name === 'b' ? null : { kind: 'unknown' }),
    {
      signal: stop.signal,
      onProgress: (fraction) => fraction >= 3 / 5 && stop.abort(),
    },
  );
  expect(changes).toMatchObject({
    failed: [{ name: 'a' }],
    left: ['b'],
    changed: ['c'],
    cancelled: ['d', 'e'],
  });
  expect((await library.listFiles()).map(({ options }) => options.kind)).toEqual([
    null,
    'unknown',
    null,
    null,
  ]);
});
