import { loaded } from '@/src/libs/columns/loaded';
import { memoryPlatform } from '@/src/libs/platform/testing';
import { stackBytes } from '@/src/libs/segy/testing';

import { openLibrary } from '..';

export const unwatched = { signal: new AbortController().signal };

/**
 * A device whose every file and database step can be made to fail. `breakAt(n)` fails the nth step from now;
 * with `isKill`, every later step fails too, as if the app had died there. `actAt` starts something else at
 * that step instead.
 */
export async function breakableDevice(options = {}) {
  const disk = memoryPlatform(options);
  const fault = { countdown: Infinity, isKill: false, step: '', act: null };

  function guarded(target, methods) {
    const guard =
      (method) =>
      async (...parameters) => {
        device.steps.push(method);
        const left = fault.countdown--;
        if (left === 0) fault.step = method;
        if (left === 0 && fault.act) fault.act();
        else if (left === 0 || (left < 0 && fault.isKill)) throw new Error(`${method} failed`);
        const result = await target[method](...parameters);
        return method === 'open' ? guarded(result, ['read']) : result;
      };
    return { ...target, ...Object.fromEntries(methods.map((method) => [method, guard(method)])) };
  }

  const platform = {
    ...disk,
    files: guarded(disk.files, ['open', 'write', 'remove', 'list', 'exists', 'freeBytes']),
    async openDatabase() {
      device.database = await disk.openDatabase();
      // The transaction's own BEGIN and COMMIT go through this object's execAsync, so they can fail too.
      const real = { ...device.database };
      return Object.assign(
        device.database,
        guarded(real, ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync']),
      );
    },
  };

  const device = {
    disk,
    fault,
    steps: [],
    database: null,
    library: null,
    picked: (name = 'survey.sgy', bytes = stackBytes()) =>
      guarded(disk.pickedFrom(name, bytes), ['open', 'storeAt', 'discard']),
    add: (name, bytes) => device.library.importFile(device.picked(name, bytes), unwatched),
    breakAt: (countdown, isKill = false) => Object.assign(fault, { countdown, isKill, step: '', act: null }),
    actAt: (countdown, act) => Object.assign(fault, { countdown, isKill: false, step: '', act }),
    async restart() {
      Object.assign(fault, { countdown: Infinity, isKill: false });
      loaded.clear();
      device.library = await openLibrary(platform);
    },
    /** The ids that any row, and that any stored file, belongs to. */
    async owners() {
      const tables = [
        'id FROM files',
        ...['summaries', 'stages', 'notes', 'decisions', 'reports'].map((table) => `file_id FROM ${table}`),
      ];
      const rows = await device.database.getAllAsync(`SELECT ${tables.join(' UNION SELECT ')}`, []);
      return { rows: rows.map(({ id }) => id).sort(), folders: (await disk.files.list('files')).sort() };
    },
  };
  await device.restart();
  return device;
}
