import { createHash } from 'node:crypto';

import { memorySource } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';

import { assemble, finish, prepare, STAGES, unread } from '.';
import { wholeInventory } from './testing';
import { DELIVERIES } from './testing/deliveries';
import RELEASED from './testing/stageDigests.json';

/** Without the names of folders, and to nine digits, since the last ones depend on the order of a sum. */
function plain(key, value) {
  if (key === 'folder') return undefined;
  if (ArrayBuffer.isView(value)) return Array.from(value);
  return typeof value === 'number' && !Number.isInteger(value) ? Number(value.toPrecision(9)) : value;
}

async function resultsOf(bytes) {
  const job = createJob();
  const progress = await finish(await prepare(unread(memorySource(bytes), { decode: true }), job), job);
  const file = assemble(progress);
  const columns = {
    headers: await wholeInventory(file),
    samples: await file.samples.chunk(0, ['rms', 'peak', 'firstLive', 'lastLive', 'nonFinite', 'clipped']),
    decoding: file.analysis.findings.find(({ check }) => check === 'formatSupport'),
  };
  return (name) => [progress.records[name].result, columns[name]];
}

// Users keep what a stage made until its version changes. When this fails, raise the version of each stage that it
// names, and add the new version's digest to stageDigests.json. An entry is never edited once it is released.
test('a stage gives other results only under a new version', async () => {
  const results = await Promise.all(Object.values(DELIVERIES).map(resultsOf));
  const digests = STAGES.map(({ name, version }) => {
    const text = JSON.stringify(
      results.map((of) => of(name)),
      plain,
    );
    return [`${name} ${version}`, createHash('sha256').update(text).digest('hex').slice(0, 16)];
  });
  expect(RELEASED).toMatchObject(Object.fromEntries(digests));
});
