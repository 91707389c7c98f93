import { stackBytes } from '@/src/libs/segy/testing';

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
  await work();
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
