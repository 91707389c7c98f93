import { importFile, libraryRow, openScreen, shown, stackFile } from './support/files';
import { expect, test } from './support/test';

test.beforeEach(async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByText('No files yet')).toBeVisible();
  await context.setOffline(true);
});

test('acceptance 11: offline, a file imports and is drawn, and Reference opens', async ({ page }) => {
  await importFile(page, 'survey.sgy', stackFile());
  await libraryRow(page, 'survey.sgy').click();
  await openScreen(page, 'Display');
  // A canvas of one colour compresses to a few kilobytes.
  await expect.poll(async () => (await page.locator('canvas').screenshot()).length).toBeGreaterThan(15_000);
  await page.goBack();
  await page.goBack();
  await page.getByRole('tab', { name: 'Reference' }).click();
  await openScreen(page, 'Byte order');
  await expect(shown(page, /16909060/).first()).toBeVisible();
});

test('offline, the bundled sample opens and gets its report', async ({ page }) => {
  await page.getByRole('button', { name: 'Open bundled sample' }).click();
  await libraryRow(page, 'Sample 3D stack.sgy').click();
  await openScreen(page, 'Report');
  await expect(page.getByTitle('Report preview')).toHaveAttribute('srcdoc', /<svg[^]*<img/);
});
