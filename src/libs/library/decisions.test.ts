import { decisionOn, describeDecision } from '@/src/libs/decision';
import { DEFAULT_MAPPING, signedAt } from '@/src/libs/segy';

import { breakableDevice } from './testing';

const REVIEWER = `O'Neil"); DROP TABLE files; --`;

async function withFile() {
  const device = await breakableDevice();
  const id = await device.add('a.sgy');
  const record = async () => (await device.library.listFiles()).find((file) => file.id === id);
  const label = async () => describeDecision(await record())?.label;
  async function settle() {
    device.library.startWork();
    await device.library.whenIdle();
  }
  async function decide(choice) {
    const signed = { choice, reviewer: REVIEWER, decidedAt: '2027-01-06T12:00:00Z' };
    await device.library.decide([[id, decisionOn(await record(), signed)]]);
  }
  return { device, id, record, label, settle, decide };
}

test('a decision is kept as typed, and can be changed and withdrawn', async () => {
  const { device, id, record, label, settle, decide } = await withFile();
  await settle();
  await decide('query');
  await device.restart();
  expect(describeDecision(await record()).signature).toBe(`Queried by ${REVIEWER} on 6 Jan 2027`);
  await decide('reject');
  expect(await label()).toBe('Rejected');
  await device.library.decide([[id, null]]);
  expect((await record()).decision).toBeNull();
});

test('it came before the findings of a new mapping, and stands again under the old one', async () => {
  const { device, id, label, settle, decide } = await withFile();
  await settle();
  await decide('accept');
  await device.library.setReadOptions(id, { mapping: { ...DEFAULT_MAPPING, inline: signedAt(9) } });
  await settle();
  expect(await label()).toBe('Accepted before these findings');
  await device.library.setReadOptions(id, { mapping: DEFAULT_MAPPING });
  await settle();
  expect(await label()).toBe('Accepted');
});

test('it came before samples that finish later', async () => {
  const { label, settle, decide } = await withFile();
  await decide('accept');
  expect(await label()).toBe('Accepted');
  await settle();
  expect(await label()).toBe('Accepted before these findings');
});

test('a rebuild that finds the same changes nothing', async () => {
  const { device, record, label, settle, decide } = await withFile();
  await settle();
  await decide('accept');
  await device.database.execAsync("UPDATE summaries SET version = 'earlier'; DELETE FROM stages");
  await device.restart();
  expect([(await record()).isPending, await label()]).toEqual([true, 'Accepted']);
  await settle();
  expect([(await record()).isFinished, await label()]).toEqual([true, 'Accepted']);
});

test('it goes with its file, name and all, and a deleted file takes no new one', async () => {
  const { device, id, record, decide } = await withFile();
  await decide('accept');
  const { decision } = await record();
  const isReadable = () => Buffer.from(device.database.exportBytes()).includes("O'Neil");
  expect(isReadable()).toBe(true);
  await device.library.deleteFiles([id]);
  await device.library.decide([[id, decision]]);
  expect([isReadable(), (await device.owners()).rows]).toEqual([false, []]);
});

test('it came before a load sheet that is attached or changed, but not one that is only renamed', async () => {
  const { device, id, label, settle, decide } = await withFile();
  const attach = (name, traceCount) =>
    device.library.loadSheets.save({ id: 'sheet', name, expected: { traceCount } }, [id]);
  await settle();
  await decide('query');
  await attach('Block 1', 50);
  expect(await label()).toBe('Queried before these findings');
  await decide('query');
  await attach('Block 2', 50);
  expect(await label()).toBe('Queried');
  await attach('Block 2', 60);
  expect(await label()).toBe('Queried before these findings');
});
