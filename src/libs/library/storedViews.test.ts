import { MOST_VIEWS } from './storedViews';
import { stockedLibrary } from './testing/stockedLibrary';

const picture = (byte) => ({ png: Uint8Array.of(byte, 2, 3), caption: ['a.sgy', `It's "${byte}"`] });

test('views survive a restart, keep their numbers, and go with their file', async () => {
  const { library, platform, a, b, restart } = await stockedLibrary();
  for (const byte of [1, 2, 3]) await library.views.add(a, picture(byte));
  expect(await library.views.add(b, picture(9))).toBe(1);
  await library.views.remove(a, (await library.views.list(a))[1].id);
  await platform.files.write(`files/${a}/views/half-made.png`, 'x');

  const again = await restart();
  expect(await again.views.load(a)).toMatchObject(
    [1, 3].map((number) => ({
      number,
      caption: picture(number).caption,
      base64: Buffer.from([number, 2, 3]).toString('base64'),
    })),
  );
  expect(await platform.files.list(`files/${a}/views`)).toHaveLength(2);

  await again.deleteFiles([a]);
  expect(await platform.files.list(`files/${a}/views`)).toEqual([]);
  expect([await again.views.list(a), await again.views.list(b)]).toMatchObject([[], [{ number: 1 }]]);
  await expect(again.views.add(a, picture(4))).rejects.toBeDefined();
  expect(await platform.files.list(`files/${a}/views`)).toEqual([]);
});

test('a lost picture leaves its caption, and a full report refuses another view', async () => {
  const { library, platform, a } = await stockedLibrary();
  for (let view = 0; view < MOST_VIEWS; view++) await library.views.add(a, picture(view));
  await expect(library.views.add(a, picture(0))).rejects.toThrow(/not added|Remove one/);
  await platform.files.remove(`files/${a}/views`);
  expect((await library.views.load(a))[0]).toMatchObject({ base64: null, caption: picture(0).caption });
});
