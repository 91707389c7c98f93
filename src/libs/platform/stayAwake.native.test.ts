import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { stayAwake } from './stayAwake';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

const settle = () => new Promise((resume) => setTimeout(resume, 0));

test('the screen stays on until the last of overlapping work ends, well or badly', async () => {
  const held = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => held.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => held.delete(tag));
  let fail;
  const long = stayAwake(() => new Promise((_, reject) => (fail = reject)));
  expect(await stayAwake(async () => 'short')).toBe('short');
  await settle();
  expect(held.size).toBe(1);
  fail(new Error('broken'));
  await expect(long).rejects.toThrow('broken');
  await settle();
  expect(held.size).toBe(0);
});

test('work goes on when the system refuses', async () => {
  activateKeepAwakeAsync.mockRejectedValue(new Error('refused'));
  deactivateKeepAwake.mockRejectedValue(new Error('not held'));
  expect(await stayAwake(async () => 'done')).toBe('done');
});
