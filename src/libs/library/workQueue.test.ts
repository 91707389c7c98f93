import { stackBytes } from '@/src/libs/segy/testing';
import { createJob } from '@/src/utils/job';

import { breakableDevice } from './testing';

let device;
beforeEach(async () => (device = await breakableDevice()));

async function work() {
  const reports = [];
  device.library.startWork({ onChange() {}, onWork: (_, report) => reports.push(report) });
  await device.library.whenIdle();
  return reports;
}
const samplesChecked = async () =>
  (await device.library.listFiles()).map(({ summary }) => summary.coverage.samples);

test('samples are read without being asked, also after a restart', async () => {
  await device.add();
  await device.add();
  expect(await samplesChecked()).toEqual([0, 0]);
  await device.restart();
  await work();
  expect(await samplesChecked()).toEqual([48, 48]);
});

test('a paused file stays paused through a restart, until it is resumed', async () => {
  const id = await device.add();
  await device.library.setPaused(id, true);
  await device.restart();
  expect(await work()).toEqual([{ step: 'paused', fraction: null }]);
  expect(await samplesChecked()).toEqual([0]);
  await device.library.setPaused(id, false);
  await device.library.whenIdle();
  expect(await samplesChecked()).toEqual([48]);
});

test('decoding is kept with the file, and brings the sample checks', async () => {
  const id = await device.add('ibm.sgy', stackBytes({ formatCode: 1 }));
  await work();
  expect(await device.library.listFiles()).toMatchObject([
    { isFinished: true, summary: { qcStatus: 'fail', statusIfDecoded: 'pass' } },
  ]);
  await device.library.setReadOptions(id, { decode: true });
  await device.library.whenIdle();
  await device.restart();
  expect(await device.library.listFiles()).toMatchObject([
    { summary: { qcStatus: 'pass', coverage: { samples: 48 } } },
  ]);
});

test('a full device stops the work with its cause, and resuming finishes it', async () => {
  const id = await device.add();
  device.disk.files.capacity = await device.disk.files.usedBytes();
  expect((await work()).pop()).toMatchObject({
    step: 'failed',
    failure: { reason: expect.stringContaining('full') },
  });
  device.disk.files.capacity = Infinity;
  await device.library.setPaused(id, false);
  await device.library.whenIdle();
  expect(await samplesChecked()).toEqual([48]);
});

test('opening a file loads no column', async () => {
  const id = await device.add();
  await device.restart();
  const opened = jest.spyOn(device.disk.files, 'open');
  await device.library.openFile(id);
  expect(opened.mock.calls).toEqual([[`files/${id}/data.sgy`]]);
});

test('work that is over in a moment is never reported', async () => {
  await device.add();
  const frozen = jest.spyOn(Date, 'now').mockReturnValue(0);
  expect(await work().finally(() => frozen.mockRestore())).toEqual([]);
  expect(await samplesChecked()).toEqual([48]);
});

test('slow work reports its progress and its time left, and that other files wait', async () => {
  const [first, latest] = [await device.add(), await device.add()];
  const reports = { [first]: [], [latest]: [] };
  let now = 0;
  const slow = jest.spyOn(Date, 'now').mockImplementation(() => (now += 400));
  device.library.startWork({ onChange() {}, onWork: (id, report) => reports[id].push(report) });
  await device.library.whenIdle().finally(() => slow.mockRestore());

  expect(reports[first][0]).toEqual({ step: 'waiting', fraction: null });
  expect(reports[latest].pop()).toBeNull();
  const fractions = reports[latest].map(({ fraction }) => fraction);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(reports[latest]).toContainEqual(
    expect.objectContaining({
      step: 'running',
      activity: 'Checking samples',
      secondsLeft: expect.any(Number),
    }),
  );
});

test('the work waits while a job for the screen runs, and goes on after it', async () => {
  await device.add();
  jest.useFakeTimers();
  try {
    // Every read takes a whole slice, so the work must ask for its turn after each.
    const { open } = device.disk.files;
    const slowly = (file) => (offset, length) => (
      jest.setSystemTime(Date.now() + 30),
      file.read(offset, length)
    );
    device.disk.files.open = (path) => open(path).then((file) => ({ ...file, read: slowly(file) }));
    await device.restart();
    const working = work();
    for (let frame = 0; frame < 50; frame++) {
      await createJob().checkpoint();
      await jest.advanceTimersByTimeAsync(16);
    }
    expect(await samplesChecked()).toEqual([0]);
    await jest.advanceTimersByTimeAsync(1000);
    await working;
    expect(await samplesChecked()).toEqual([48]);
  } finally {
    jest.useRealTimers();
  }
});
