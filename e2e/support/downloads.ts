import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Presses Share, which in a browser downloads the file. */
export async function share(page: Page, button = page.getByRole('button', { name: 'Share' })) {
  const downloading = page.waitForEvent('download');
  await button.click();
  const download = await downloading;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
