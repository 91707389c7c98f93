import { memoryPlatform } from '@/src/libs/platform/testing';
import { stackBytes } from '@/src/libs/segy/testing';

import { openLibrary } from '../openLibrary';

/** A Library that holds the files `a` and `b`. `restart` opens it again from what was stored. */
export async function stockedLibrary() {
  const platform = memoryPlatform();
  const opening = jest.spyOn(platform, 'openDatabase');
  const library = await openLibrary(platform);
  const database = await opening.mock.results[0].value;
  const add = (name) =>
    library.importFile(platform.pickedFrom(name, stackBytes()), { signal: new AbortController().signal });
  return {
    platform,
    database,
    library,
    a: await add('a.sgy'),
    b: await add('b.sgy'),
    restart: () => openLibrary(platform),
  };
}

export const never = () => new Promise(() => {});
