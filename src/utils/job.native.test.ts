import { createJob } from './job';

afterEach(() => jest.useRealTimers());

test('on a phone, long work yields and goes on while no frame comes and no timer fires', async () => {
  jest.useFakeTimers();
  const idle = jest.spyOn(globalThis, 'requestIdleCallback').mockImplementation((resume) => resume());
  const job = createJob();
  jest.setSystemTime(Date.now() + 30);
  const yielding = job.checkpoint();
  expect([idle.mock.calls.length, jest.getTimerCount()]).toEqual([1, 0]);
  await yielding;
});
