import { memoryPlatform } from './memoryPlatform';
import { platformContract } from './platformContract';

platformContract(() => {
  const platform = memoryPlatform();
  return {
    platform,
    pick(name, bytes) {
      platform.picks.push(platform.pickedFrom(name, bytes));
      return platform.pickFiles().then(([picked]) => picked);
    },
    fillDisk: () => (platform.files.capacity = 0),
  };
});

test('a restart keeps what was committed, and loses a failed or an unfinished transaction', async () => {
  const platform = memoryPlatform();
  const first = await platform.openDatabase();
  const insert = (name) =>
    first.runAsync('INSERT INTO t VALUES (?, ?)', [name, Uint8Array.of(9, 1, 2).subarray(1)]);
  await first.execAsync('CREATE TABLE t (name TEXT, data BLOB)');
  expect(await insert('kept')).toEqual({ changes: 1, lastInsertRowId: 1 });
  const failing = first.withTransactionAsync(() =>
    insert('failed').then(() => Promise.reject(new Error('no'))),
  );
  await expect(failing).rejects.toThrow('no');
  await first.execAsync('BEGIN');
  await insert('unfinished');

  const second = await platform.openDatabase();
  expect(await second.getAllAsync('SELECT * FROM t', [])).toEqual([
    { name: 'kept', data: Uint8Array.of(1, 2) },
  ]);
  expect(await second.getFirstAsync('SELECT * FROM t WHERE name = ?', ['failed'])).toBeNull();
  expect(await platform.files.usedBytes()).toBe(second.exportBytes().length);
});
