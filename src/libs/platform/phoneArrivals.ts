import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { deleteIfPresent } from './phoneDisk';
import { borrowedFile, isInInbox, privateCopy, rangedSize, spooled } from './phonePicks';
import type { PickedFile } from './types';

const UNNAMED = 'Received file';
const NOT_HANDED_OVER =
  'The other app did not hand the file over. Save it on this device, then tap “Open a SEG-Y file”.';

/** A document's id may be a path, such as "primary:Download/line.sgy", or only a number. */
function nameInUri(original: File): string | null {
  return original.name.match(/[^:]+\.se?gy$/i)?.[0] ?? null;
}

/** expo-file-system gives away a provider's name for a file in one way only: by copying it into a folder. */
async function fetchWithName(original: File, spool: File): Promise<string> {
  const folder = new Directory(`${spool.uri}-named`);
  folder.create();
  try {
    await original.copy(folder);
    const [copy] = folder.list();
    const { name } = copy;
    await copy.move(spool);
    return name;
  } finally {
    deleteIfPresent(folder);
  }
}

async function fromProvider(original: File): Promise<PickedFile> {
  const known = nameInUri(original);
  const size = known ? await rangedSize(original) : 0;
  if (known && size > 0) return borrowedFile(original, known, size);

  let name = known ?? UNNAMED;
  // No size is stated: asking for it opens the file, and a drive may download all of it meanwhile.
  return spooled(
    () => name,
    0,
    async (spool) => {
      try {
        name = await fetchWithName(original, spool);
      } catch (cause) {
        throw /ENOSPC/.test(String(cause)) ? cause : new Error(NOT_HANDED_OVER, { cause });
      }
    },
  );
}

/** iOS puts a copy in one of the app's Inbox folders. Anything else is the user's own, and is only read. */
function fromInbox(file: File): PickedFile {
  if (!file.exists) throw new Error(NOT_HANDED_OVER);
  const { uri, name, size } = file;
  return isInInbox(uri) ? privateCopy(uri, () => name, size) : borrowedFile(file, name, size);
}

/** The file behind a URI that "Open with" gave. */
export async function arrivedFile(uri: string): Promise<PickedFile> {
  return (Platform.OS === 'ios' ? fromInbox : fromProvider)(new File(uri));
}
