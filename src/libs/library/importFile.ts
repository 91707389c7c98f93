import prettyBytes from 'pretty-bytes';

import { prepare, type ReadOptions, unread } from '@/src/libs/analysis';
import type { FileRepository } from '@/src/libs/db';
import { OutOfSpaceError, type PickedFile, type Platform, type StoreOptions } from '@/src/libs/platform';
import { NotSegyError, refuseUnlessSegy } from '@/src/libs/segy';
import type { ByteSource } from '@/src/utils/byteSource';
import { CancelledError, createJob } from '@/src/utils/job';
import { together } from '@/src/utils/together';
import { uniqueName } from '@/src/utils/uniqueName';

import { failureOf, LibraryError, NO_SPACE } from './failures';
import { toStore } from './fileAnalyses';
import { storedColumns } from './storedChunks';
import { folderOf, type StoredCopies } from './storedCopies';

export interface ImportProgress {
  stage: 'copying' | 'scanning';
  /** Of the whole import. */
  fraction: number;
}

export interface ImportOptions {
  signal: AbortSignal;
  onProgress?(progress: ImportProgress): void;
  isSample?: boolean;
  /** What differs from the defaults. */
  readOptions?: Partial<ReadOptions>;
  /** Takes over a refused file that overrides might open. It must then import or discard it. */
  onMightBeSegy?(picked: PickedFile): void;
}

interface Parts {
  platform: Platform;
  repository: FileRepository;
  copies: StoredCopies;
}

const COPY_SHARE = 0.6;
const FREE_UP = 'Delete files from the Library or from the device, then try again.';

async function withOriginal<Result>(
  picked: PickedFile,
  options: StoreOptions,
  use: (original: ByteSource) => Promise<Result>,
): Promise<Result> {
  const original = await picked.open(options);
  return use(original).finally(() => original.close());
}

async function requireSpace({ files }: Platform, picked: PickedFile): Promise<void> {
  const free = await files.freeBytes();
  if (free >= picked.spaceNeeded) return;
  const reason = `It needs ${prettyBytes(picked.size)} and ${prettyBytes(Math.max(0, free))} is free. ${FREE_UP}`;
  throw new LibraryError({ title: NO_SPACE, reason });
}

async function store(
  { platform, repository, copies }: Parts,
  id: string,
  picked: PickedFile,
  options: ImportOptions,
): Promise<void> {
  const { signal, onProgress, isSample = false, readOptions = {} } = options;
  const done = { copied: 0, scanned: 0 };
  let stage: ImportProgress['stage'] = 'copying';
  function report(news: Partial<typeof done>): void {
    const { copied, scanned } = Object.assign(done, news);
    onProgress?.({ stage, fraction: copied * COPY_SHARE + scanned * (1 - COPY_SHARE) });
  }
  const copying: StoreOptions = { signal, onProgress: (copied) => report({ copied }) };
  const job = createJob({ signal });
  // Space first: a file that cannot be read by range is copied before its headers can be looked at.
  await requireSpace(platform, picked);
  await withOriginal(picked, copying, (original) =>
    refuseUnlessSegy(original, readOptions.overrides ?? {}, job),
  );

  const copy = { id, localPath: `${folderOf(id)}/data.sgy`, sizeBytes: picked.size };
  async function makeCopy(signal: AbortSignal): Promise<ByteSource> {
    await picked.storeAt(copy.localPath, { ...copying, signal });
    stage = 'scanning';
    report({ copied: 1 });
    return copies.sourceOf(copy);
  }
  const scan = (source: ByteSource, signal: AbortSignal) =>
    prepare(
      unread(source, readOptions, storedColumns(platform, id)),
      createJob({ signal, onProgress: (scanned) => report({ scanned }) }),
    );
  const scanOriginal = (signal: AbortSignal) =>
    withOriginal(picked, copying, (original) => scan(original, signal));
  const prepared = picked.isSnapshot
    ? (await together(signal, makeCopy, scanOriginal))[1]
    : await scan(await makeCopy(signal), signal);

  const name = uniqueName(
    picked.name,
    (await repository.list()).map((file) => file.name),
  );
  await job.checkpoint();

  // The rows come last, so a copy without rows is always a leftover that can be swept away.
  const file = { ...copy, name, importedAt: new Date().toISOString(), isSample };
  await repository.add(file, toStore(prepared)).catch((cause: unknown) => {
    throw new OutOfSpaceError(undefined, { cause });
  });
}

/** Resolves to the new file's id. On a `LibraryError` or a `CancelledError`, nothing is kept. */
export async function importFile(parts: Parts, picked: PickedFile, options: ImportOptions): Promise<string> {
  const id = parts.platform.newId();
  let takeOver: ImportOptions['onMightBeSegy'];
  try {
    await store(parts, id, picked, options);
    return id;
  } catch (error) {
    // What cannot be removed now is swept at the next start, and must not hide the first failure.
    await parts.copies.remove(id).catch(() => {});
    if (options.signal.aborted) throw new CancelledError();
    if (error instanceof NotSegyError && error.mightBeSegy) takeOver = options.onMightBeSegy;
    const ranOut = { title: NO_SPACE, reason: `The file could not be saved on the device. ${FREE_UP}` };
    throw new LibraryError(error instanceof OutOfSpaceError ? ranOut : failureOf(error));
  } finally {
    if (takeOver) takeOver(picked);
    else await picked.discard().catch(() => {});
  }
}
