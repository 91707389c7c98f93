import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { chunksOf } from './chunksOf';
import { deleteIfPresent, openRanges, writing } from './phoneDisk';
import type { FileContent, FileStore } from './types';

/** Beside expo-sqlite's own folder, so that no path here can name the database. */
const root = 'store';

/** Escaped here, because expo-file-system leaves `[`, `]` and `|` in a URI that Android then refuses to parse. */
function uriOf(path: string): string {
  return `${Paths.join(Paths.document, root)}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function phoneFileAt(path: string): File {
  return new File(uriOf(path));
}

function folderAt(path: string): Directory {
  return new Directory(uriOf(path));
}

async function fill(file: File, content: FileContent): Promise<void> {
  const handle = await writing(() => {
    file.create({ intermediates: true, overwrite: true });
    return file.open(FileMode.WriteOnly);
  });
  try {
    for await (const chunk of chunksOf(content)) await writing(() => handle.writeBytes(chunk));
  } finally {
    handle.close();
  }
}

export const phoneFiles: FileStore = {
  open: async (path) => openRanges(phoneFileAt(path)),
  async write(path, content) {
    const file = phoneFileAt(path);
    try {
      await fill(file, content);
    } catch (error) {
      deleteIfPresent(file);
      throw error;
    }
  },
  async remove(path) {
    deleteIfPresent(folderAt(path).exists ? folderAt(path) : phoneFileAt(path));
  },
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
  exists: async (path) => folderAt(path).exists || phoneFileAt(path).exists,
  freeBytes: async () => Paths.availableDiskSpace,
  usedBytes: async () => Paths.document.size ?? 0,
};
