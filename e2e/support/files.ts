import type { Page } from '@playwright/test';

import { binHeader, type SegySpec, surveyBins, writeSegy } from '../../src/libs/synthetic';
import { expect } from './test';

/** A sound stack of 6 inlines from 100 by 8 crosslines from 200, unless `spec` says otherwise. */
export function stackFile(spec: Partial<SegySpec> = {}): Uint8Array {
  const samples = Array.from({ length: spec.samplesPerTrace ?? 50 }, (_, index) => Math.sin(index / 2) * 100);
  const traces = spec.traces ?? surveyBins().map((bin) => ({ header: binHeader(bin) }));
  return writeSegy({
    samplesPerTrace: samples.length,
    ...spec,
    traces: traces.map((trace) => ({ samples, ...trace })),
  });
}

/** Chooses a file in the picker of the Library, which must be showing. A large one is given by its path. */
export async function pickFile(page: Page, name: string, content: Uint8Array | string) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Open a SEG-Y file' }).click();
  const mimeType = 'application/octet-stream';
  await (
    await choosing
  ).setFiles(typeof content === 'string' ? content : { name, mimeType, buffer: Buffer.from(content) });
}

export async function pickFiles(page: Page, files: Record<string, Uint8Array>) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Open a SEG-Y file' }).click();
  await (
    await choosing
  ).setFiles(
    Object.entries(files).map(([name, bytes]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

export function libraryRow(page: Page, name: string) {
  return page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
}

export async function importFile(page: Page, name: string, bytes: Uint8Array | string) {
  await pickFile(page, name, bytes);
  await expect(libraryRow(page, name)).toBeVisible();
}

/** From the File Overview, opens the screen whose button starts with `title`. */
export async function openScreen(page: Page, title: string) {
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  // Until it has gone, a locator could settle on one of its buttons, which stay mounted.
  await expect(page.getByRole('heading', { name: 'File Overview' })).toBeHidden();
}

/** Starts the app, imports a file and opens its Overview, or the screen named `title`. */
export async function openFile(page: Page, bytes: Uint8Array | string, title?: string, name = 'survey.sgy') {
  await page.goto('/');
  await importFile(page, name, bytes);
  await libraryRow(page, name).click();
  if (title) await openScreen(page, title);
}

/** Screens under the top one stay mounted, so text is looked for among what can be seen. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
