import { settingsRepository } from './settingsRepository';

function slowStorage() {
  let stored = null;
  const setItem = jest.fn(async (_, value) => {
    await new Promise((resolve) => setTimeout(resolve, 5));
    stored = value;
  });
  return { getItem: async () => stored, setItem };
}

test('changes made before the last is saved are all kept', async () => {
  const settings = settingsRepository(slowStorage());
  const changes = [{ mode: 'density' }, { textEncoding: 'ascii' }, { mode: 'wiggle' }];
  const saved = await Promise.all(changes.map(settings.save));
  expect(saved[2]).toMatchObject({ mode: 'wiggle', textEncoding: 'ascii' });
  expect(await settings.load()).toEqual(saved[2]);
});

test('a change that fails is left out, and holds up no other', async () => {
  const storage = slowStorage();
  storage.setItem.mockRejectedValueOnce(new Error('Full'));
  const settings = settingsRepository(storage);
  const [failed, next] = [settings.save({ textEncoding: 'ascii' }), settings.save({ mode: 'wiggle' })];
  await expect(failed).rejects.toThrow('Full');
  expect(await next).toMatchObject({ mode: 'wiggle', textEncoding: 'automatic' });
});
