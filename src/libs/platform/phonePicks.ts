import { randomUUID } from 'expo-crypto';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { untilAborted } from '@/src/utils/untilAborted';
import { copiedFile } from './copiedFile';
import { deleteIfPresent, moveTo, openRanges, writing } from './phoneDisk';
import { phoneFileAt, phoneFiles } from './phoneFiles';
import type { PickedFile, StoreOptions } from './types';

/** The iOS picker answers without waiting until it has slid away, and until then no sheet can be shown. */
const pickerLeavingMs = 600;
const progressEveryMs = 250;

/** Android's own providers. Any other may download the whole file inside `File.open`, which blocks the app. */
const onDevice = /^content:\/\/com\.android\.(externalstorage|providers\.(downloads|media))\.documents\//;

/** Where files that cannot be read by range wait until they are stored or discarded. */
const spoolFolder = (): Directory => new Directory(Paths.cache, 'incoming');

/** What the iOS picker has copied into `tmp/<bundle id>-Inbox`. */
function inboxCopies(): (File | Directory)[] {
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  return temporary
    .list()
    .flatMap((entry) => (entry instanceof Directory && entry.name.endsWith('-Inbox') ? entry.list() : []));
}

/** Removes the copies that a killed import left. */
export function sweepPicks(): void {
  try {
    (Platform.OS === 'ios' ? inboxCopies() : [spoolFolder()]).forEach(deleteIfPresent);
  } catch {
    // They only take space, which is no reason not to start.
  }
}

/** A file that stays where it is: the user's own, or a bundled asset. */
export function borrowedFile(file: File, name: string, size: number): PickedFile {
  return copiedFile(phoneFiles, { name, size, open: async () => openRanges(file) });
}

/** A private copy at `uri`, ready once `arrival` resolves. Storing it is a move, which needs no more space. */
function privateCopy(
  uri: string,
  name: string,
  statedSize: number,
  arrival?: (options?: StoreOptions) => Promise<void>,
): PickedFile {
  let size = statedSize;
  let hasArrived = !arrival;

  // Moving a File re-points it at its new place, so each use makes its own and `discard` never meets the stored one.
  async function copy(options?: StoreOptions): Promise<File> {
    await arrival?.(options);
    hasArrived = true;
    const file = new File(uri);
    size = file.size;
    if (size < statedSize) throw new Error(`Only ${size} of the file's ${statedSize} bytes arrived.`);
    return file;
  }

  return {
    name,
    get size() {
      return size;
    },
    get spaceNeeded() {
      return hasArrived ? 0 : statedSize;
    },
    open: async (options) => openRanges(await copy(options)),
    async storeAt(path, options) {
      const file = await copy(options);
      options.signal.throwIfAborted();
      await moveTo(file, phoneFileAt(path));
      options.onProgress(1);
    },
    discard: async () => deleteIfPresent(new File(uri)),
  };
}

/** Copied whole by the system, off the JavaScript thread. That starts at the first read, once a sheet is showing. */
function spooled(original: File, name: string, statedSize: number): PickedFile {
  const spool = new File(spoolFolder(), randomUUID());
  const drop = (): void => deleteIfPresent(spool);
  let copying: Promise<void> | undefined;

  async function arrival(options?: StoreOptions): Promise<void> {
    copying ??= writing(() => {
      spoolFolder().create({ intermediates: true, idempotent: true });
      return original.copy(spool);
    });
    const report = (): void => options?.onProgress(statedSize && Math.min(1, spool.size / statedSize));
    const reporting = setInterval(report, progressEveryMs);
    try {
      await (options ? untilAborted(copying, options.signal) : copying);
    } catch (error) {
      // The system's copy cannot be stopped, so what it goes on to write is dropped when it ends.
      copying.finally(drop).catch(() => {});
      throw error;
    } finally {
      clearInterval(reporting);
    }
  }
  return privateCopy(spool.uri, name, statedSize, arrival);
}

/** 0 for a file that cannot be read by range. The provider may still stream it; if not, the copy reports why. */
async function rangedSize(file: File): Promise<number> {
  try {
    const probe = openRanges(file);
    await probe.close();
    return probe.size;
  } catch {
    return 0;
  }
}

export async function pickedDocument({ uri, name, size }: DocumentPickerAsset): Promise<PickedFile> {
  const file = new File(uri);
  // The iOS picker hands over a copy that it made for us. Android's names the user's own file.
  if (Platform.OS === 'ios') {
    await new Promise((resume) => setTimeout(resume, pickerLeavingMs));
    return privateCopy(uri, name, size ?? file.size);
  }
  const measured = onDevice.test(uri) ? await rangedSize(file) : 0;
  return measured > 0 ? borrowedFile(file, name, measured) : spooled(file, name, size ?? 0);
}
