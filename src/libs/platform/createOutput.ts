import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { untilAborted } from '@/src/utils/untilAborted';
import { deleteIfPresent, moveTo, writing } from './phoneDisk';
import { phoneFileAt } from './phoneFiles';
import type { Output } from './types';

/** A4 in points. iOS takes its margins from here, and Android from the page's own `@page` rule. */
const PAGE = { width: 595, height: 842, margins: { top: 42, right: 42, bottom: 42, left: 42 } };

const TYPES: Record<string, { mimeType: string; UTI: string } | undefined> = {
  '.pdf': { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  '.csv': { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  '.png': { mimeType: 'image/png', UTI: 'public.png' },
};

/** expo-print's own folder, where a failed or killed print leaves its file. */
const clearPrints = (): void => deleteIfPresent(new Directory(Paths.cache, 'Print'));

/** A report prints in seconds. Android may collect its web view in mid-print, and then never answers. */
const PRINT_LIMIT_MS = 30_000;

async function print(html: string): Promise<File> {
  // Without a zoom, Android scales the text by the system's font size.
  const printing = writing(() => printToFileAsync({ html, ...PAGE, textZoom: 100 })).then(
    ({ uri }) => new File(uri),
  );
  const limit = new AbortController();
  const timer = setTimeout(() => {
    limit.abort(new Error('The system did not finish printing. Try again.'));
    printing.then(deleteIfPresent).catch(() => {});
  }, PRINT_LIMIT_MS);
  return untilAborted(printing, limit.signal).finally(() => clearTimeout(timer));
}

export function createOutput(): Output {
  clearPrints();
  return {
    async printToFile(html, stem) {
      const path = `${stem}.pdf`;
      try {
        await moveTo(await print(html), phoneFileAt(path));
        return path;
      } finally {
        clearPrints();
      }
    },
    async share(path) {
      if (!(await isAvailableAsync())) return false;
      const { uri, extension } = phoneFileAt(path);
      await shareAsync(uri, TYPES[extension]);
      return true;
    },
  };
}
