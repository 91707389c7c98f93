import { randomUUID } from 'expo-crypto';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { untilAborted } from '@/src/utils/untilAborted';
import { waitingArrivals } from './arrivals';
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

/** The app's container. Its name is unique, while iOS spells its path both with and without `/private`. */
const home = (): Directory => Paths.document.parentDirectory;

/** Whether iOS made this copy for the app: the picker in `tmp/<bundle id>-Inbox`, "Open with" in `Documents/Inbox`. */
export function isInInbox(uri: string): boolean {
  return uri.includes(`/${home().name}/`) && /[/-]Inbox\/[^/]+$/.test(uri);
}

/** All such copies, but for one that has just started the app. */
function inboxLeftovers(): (File | Directory)[] {
  const waiting = waitingArrivals.map((uri) => Paths.basename(uri));
  return [new Directory(home(), 'tmp'), Paths.document]
    .flatMap((folder) => (folder.exists ? folder.list() : []))
    .flatMap((entry) => (entry instanceof Directory && entry.name.endsWith('Inbox') ? entry.list() : []))
    .filter(({ name }) => !waiting.includes(name));
}

/** Removes the copies that a killed import left. */
export function sweepPicks(): void {
  try {
    (Platform.OS === 'ios' ? inboxLeftovers() : [spoolFolder()]).forEach(deleteIfPresent);
  } catch {
    // They only take space, which is no reason not to start.
  }
}

/** A file that stays where it is: the user's own, or a bundled asset. */
export function borrowedFile(file: File, name: string, size: number): PickedFile {
  return copiedFile(phoneFiles, { name, size, open: async () => openRanges(file) });
}

/** A private copy at `uri`, ready once `arrival` resolves. Storing it is a move, which needs no more space. */
export function privateCopy(
  uri: string,
  nameOf: () => string,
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
    get name() {
      return nameOf();
    },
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
export function spooled(
  nameOf: () => string,
  statedSize: number,
  copyTo: (spool: File) => Promise<void>,
): PickedFile {
  const spool = new File(spoolFolder(), randomUUID());
  const drop = (): void => deleteIfPresent(spool);
  let copying: Promise<void> | undefined;

  async function arrival(options?: StoreOptions): Promise<void> {
    copying ??= writing(() => {
      spoolFolder().create({ intermediates: true, idempotent: true });
      return copyTo(spool);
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
  return privateCopy(spool.uri, nameOf, statedSize, arrival);
}

/** 0 for a file that cannot be read by range where it is. It may still be streamed; if not, the copy reports why. */
export async function rangedSize(file: File): Promise<number> {
  if (!onDevice.test(file.uri)) return 0;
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
    return privateCopy(uri, () => name, size ?? file.size);
  }
  const measured = await rangedSize(file);
  if (measured > 0) return borrowedFile(file, name, measured);
  return spooled(
    () => name,
    size ?? 0,
    (spool) => file.copy(spool),
  );
}
