import { randomUUID } from 'expo-crypto';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { copiedFile } from './copiedFile';
import { deleteIfPresent, moveTo, openRanges, writing } from './phoneDisk';
import { phoneFileAt, phoneFiles } from './phoneFiles';
import type { PickedFile } from './types';

/** The iOS picker answers without waiting until it has slid away, and until then no sheet can be shown. */
const pickerLeavingMs = 600;

/** Where files that cannot be read by range wait until they are stored or discarded. */
export function spoolFolder(): Directory {
  return new Directory(Paths.cache, 'incoming');
}

/** A file that stays where it is: the user's own, or a bundled asset. */
export function borrowedFile(file: File, name: string, size: number): PickedFile {
  return copiedFile(phoneFiles, { name, size, open: async () => openRanges(file) });
}

/** A private copy at `uri`, ready once `prepare` resolves. Storing it is a move, which needs no more space. */
function privateCopy(uri: string, name: string, size: number, prepare?: () => Promise<void>): PickedFile {
  // Moving a File re-points it at its new place, so each use makes its own and `discard` never meets the stored one.
  async function copy(): Promise<File> {
    await prepare?.();
    const file = new File(uri);
    if (file.size !== size) throw new Error(`Only ${file.size} of the file's ${size} bytes arrived.`);
    return file;
  }

  return {
    name,
    size,
    spaceNeeded: new File(uri).exists ? 0 : size,
    open: async () => openRanges(await copy()),
    async storeAt(path, { signal, onProgress }) {
      const file = await copy();
      signal.throwIfAborted();
      await moveTo(file, phoneFileAt(path));
      onProgress(1);
    },
    discard: async () => deleteIfPresent(new File(uri)),
  };
}

async function spooled(original: File, name: string, statedSize?: number): Promise<PickedFile> {
  const spool = new File(spoolFolder(), randomUUID());
  let copying: Promise<void> | undefined;
  const prepare = () =>
    (copying ??= writing(() => {
      spoolFolder().create({ intermediates: true, idempotent: true });
      return original.copy(spool);
    }).catch((error) => {
      deleteIfPresent(spool);
      throw error;
    }));

  // With a stated size the copy waits for the first read, so that the caller can check for space and show it is busy.
  if (!statedSize) await prepare();
  return privateCopy(spool.uri, name, statedSize || spool.size, prepare);
}

export async function pickedDocument({ uri, name, size }: DocumentPickerAsset): Promise<PickedFile> {
  const file = new File(uri);
  // The iOS picker hands over a copy that it made for us. Android's names the user's own file.
  if (Platform.OS === 'ios') {
    await new Promise((resume) => setTimeout(resume, pickerLeavingMs));
    return privateCopy(uri, name, size ?? file.size);
  }
  try {
    const probe = openRanges(file);
    await probe.close();
    if (probe.size > 0) return borrowedFile(file, name, probe.size);
  } catch {
    // The provider may still stream it. If it cannot, the copy reports why.
  }
  return spooled(file, name, size);
}
