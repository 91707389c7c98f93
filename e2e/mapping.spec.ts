import { binHeader, surveyBins } from '../src/libs/synthetic';
import { openFile, openScreen, shown, stackFile } from './support/files';
import { expect, test } from './support/test';

const inlineAtByte9 = stackFile({
  traces: surveyBins().map((bin) => ({ header: { ...binHeader(bin), 9: bin.inline, 189: 0 } })),
});
const firstRow = (page) => page.getByRole('button', { name: /^Trace 1,/ });
const openMapping = (page) => page.getByRole('button', { name: 'Byte Mapping' }).last().click();

test('acceptance 8: a saved mapping updates the inventory and the QC grid', async ({ page }) => {
  await openFile(page, inlineAtByte9, 'Trace Inventory');
  await expect(firstRow(page)).toHaveAccessibleName(/Inline 0,/);
  await openMapping(page);
  await page.getByLabel('Inline start byte').fill('9');
  await expect(shown(page, '100 · 100 · 103 · 105')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(firstRow(page)).toHaveAccessibleName(/Inline 100,/);
  // The row can change before the sheet has closed.
  await expect(page.getByLabel('Inline start byte')).toBeHidden();

  await page.goBack();
  await expect(page.getByRole('button', { name: /^QC/ })).toContainText('Pass');
  await openScreen(page, 'QC');
  await expect(shown(page, '100% of 48 cells')).toBeVisible();
});

test('a start byte that does not fit is refused beside its field, and can be reset', async ({ page }) => {
  await openFile(page, inlineAtByte9, 'Trace Inventory');
  await openMapping(page);
  await page.getByLabel('Inline start byte').fill('238');
  await expect(page.getByRole('alert')).toContainText('from 1 to 237');
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await page.getByRole('button', { name: 'Close', exact: true }).last().click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Reset to revision default' }).click();
  await expect(page.getByLabel('Inline start byte')).toHaveValue('189');
});

test('saving a mapping keeps the inline filter, which then selects by the new numbers', async ({ page }) => {
  await openFile(page, inlineAtByte9, 'Trace Inventory');
  await page.getByLabel('Inline from').fill('104');
  await expect(shown(page, 'No trace in that range')).toBeVisible();
  await openMapping(page);
  await page.getByLabel('Inline start byte').fill('9');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(shown(page, 'Showing 16 of 48 traces')).toBeVisible();
  await expect(page.getByLabel('Inline from')).toHaveValue('104');
});

test('applying the suggestion in the sheet keeps what was typed in other fields', async ({ page }) => {
  await openFile(page, inlineAtByte9, 'Trace Inventory');
  await openMapping(page);
  await page.getByLabel('Crossline start byte').fill('9');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByLabel('Inline start byte')).toHaveValue('9');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(firstRow(page)).toHaveAccessibleName(/Inline 100, Crossline 100,/);
});

test('Byte Mapping asks inside its sheet before it discards', async ({ page }) => {
  await openFile(page, inlineAtByte9, 'Trace Inventory');
  await openMapping(page);
  await page.getByLabel('Inline start byte').fill('9');
  await page.getByRole('button', { name: 'Close', exact: true }).last().click();
  await expect(shown(page, 'Discard your changes?')).toBeVisible();
  await expect(page.locator('[aria-modal=true]')).toHaveCount(0);
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByLabel('Inline start byte')).toBeHidden();
  await expect(firstRow(page)).toHaveAccessibleName(/Inline 0,/);
});

test('a suggestion waits for a tap', async ({ page }) => {
  await openFile(page, inlineAtByte9);
  await expect(shown(page, 'Inline from bytes 9–12')).toBeVisible();
  await expect(shown(page, 'Bytes 9–12 step like inlines (100 to 105)')).toBeVisible();
  await expect(page.getByRole('button', { name: /^QC/ })).toContainText('Warn');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByRole('button', { name: /^QC/ })).toContainText('Pass');
  await expect(shown(page, 'Suggested mapping')).toBeHidden();
  await expect(shown(page, 'Inline read from')).toBeVisible();
});
