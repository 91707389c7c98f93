import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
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

export function createOutput(): Output {
  clearPrints();
  return {
    async printToFile(html, stem) {
      const path = `${stem}.pdf`;
      try {
        const { uri } = await writing(() => printToFileAsync({ html, ...PAGE }));
        await moveTo(new File(uri), phoneFileAt(path));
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
