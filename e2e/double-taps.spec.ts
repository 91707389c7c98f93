import { importFile, libraryRow, shown, stackFile } from './support/files';
import { expect, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Two touches on one spot, then time for whatever they started. */
async function doubleTap(page, target) {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  for (const pause of [50, 500]) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.waitForTimeout(pause);
  }
}

test('each step of deleting a file takes a double tap as one', async ({ page }) => {
  await page.goto('/');
  // Enough rows for one to lie under the dialog's button.
  for (const name of 'abcde') await importFile(page, `${name}.sgy`, stackFile());
  await doubleTap(page, button(page, 'Rename or delete a.sgy'));
  await doubleTap(page, button(page, 'Delete'));
  await doubleTap(page, page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }));
  await expect(shown(page, /^4 files · /)).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('two taps that both arrive before an article shows open it once, from a row or a link', async ({
  page,
}) => {
  const tapTwice = (target) => target.evaluate((element) => [element.click(), element.click()]);
  const back = page.getByRole('link', { name: /back$/i });
  await page.goto('/reference');
  await tapTwice(page.getByRole('button', { name: /^Gain and clip/ }));
  await tapTwice(page.getByRole('link', { name: 'polarity', exact: true }));
  await expect(page.getByRole('heading', { name: 'Two conventions' })).toBeVisible();
  await back.click();
  await expect(page.getByRole('heading', { name: 'Automatic gain control' })).toBeVisible();
  await back.click();
  await expect(page.getByLabel('Search the reference')).toBeVisible();
});

test('Rename opens, asks and discards by double taps, all in one modal', async ({ page }) => {
  await page.goto('/');
  await importFile(page, 'a.sgy', stackFile());
  await button(page, 'Rename or delete a.sgy').click();
  await doubleTap(page, button(page, 'Rename'));
  await page.getByRole('textbox', { name: 'Name' }).fill('b.sgy');
  await doubleTap(page, page.getByTestId('backdrop'));
  await expect(page.locator('[aria-modal=true]')).toHaveCount(1);
  await doubleTap(page, button(page, 'Discard'));
  await expect(page.locator('[aria-modal=true]')).toHaveCount(0);
  await expect(libraryRow(page, 'a.sgy')).toBeVisible();
});
