import { importFile, libraryRow, openScreen, shown, stackFile } from './support/files';
import { expect, test } from './support/test';

test('the defaults outlive a reload and take effect', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByRole('radio', { name: 'Automatic' })).toBeChecked();
  for (const name of ['Wiggle with fill', 'Red-white-blue', 'ASCII'])
    await page.getByRole('radio', { name }).click();

  await page.goto('/');
  await importFile(page, 'a.sgy', stackFile({ encoding: 'ebcdic' }));
  await libraryRow(page, 'a.sgy').click();
  await openScreen(page, 'Text Header');
  await expect(page.getByRole('radio', { name: 'ASCII' })).toBeChecked();
  await page.goBack();
  await openScreen(page, 'Display');
  await page.getByRole('button', { name: /controls/i }).click();
  await expect(page.getByRole('radio', { name: 'Wiggle with fill' })).toBeChecked();
  await page.getByRole('radio', { name: 'Variable density' }).click();
  await expect(page.getByRole('radio', { name: 'Red-white-blue' })).toBeChecked();
});

test('changes made in one instant are all kept', async ({ page }) => {
  const names = ['Wiggle with fill', 'Red-white-blue', 'ASCII'];
  await page.goto('/settings');
  const radios = await Promise.all(names.map((name) => page.getByRole('radio', { name }).elementHandle()));
  await page.evaluate((all) => all.forEach((radio) => radio.click()), radios);
  await expect(page.getByRole('radio', { name: 'ASCII' })).toBeChecked();
  await page.reload();
  for (const name of names) await expect(page.getByRole('radio', { name })).toBeChecked();
});

test('"Delete all files" asks first, then leaves nothing stored', async ({ page }) => {
  const storedFolders = () =>
    page.evaluate(async () => {
      const store = await (await navigator.storage.getDirectory()).getDirectoryHandle('store');
      return (await Array.fromAsync((await store.getDirectoryHandle('files')).keys())).length;
    });
  await page.goto('/');
  for (const name of ['a.sgy', 'b.sgy']) await importFile(page, name, stackFile());
  await page.getByRole('tab', { name: 'Settings' }).click();
  await openScreen(page, 'Delete all files');
  await page.getByRole('button', { name: 'Cancel' }).click();
  expect(await storedFolders()).toBe(2);

  await openScreen(page, 'Delete all files');
  await page.getByRole('button', { name: 'Delete all', exact: true }).click();
  await expect(shown(page, 'Deleted 2 files')).toBeVisible();
  expect(await storedFolders()).toBe(0);
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(shown(page, 'No files yet')).toBeVisible();
});

test('About has the disclaimer and the privacy policy', async ({ page }) => {
  await page.goto('/settings');
  await openScreen(page, 'About');
  await expect(shown(page, /not an interpretation or reserves platform/)).toBeVisible();
  for (const name of ['Privacy policy', 'What is collected', 'What is stored', 'How to delete it'])
    await expect(page.getByRole('heading', { name })).toBeVisible();
});
