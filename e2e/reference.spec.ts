import { expect, test } from './support/test';

test('a search leads to an article and on through its links', async ({ page, context }) => {
  await page.goto('/reference');
  await expect(page.getByRole('button', { name: /^File structure/ })).toBeVisible();

  await page.getByLabel('Search the reference').fill('agc');
  await expect(page.getByRole('button', { name: /^File structure/ })).toBeHidden();
  await page.getByRole('button', { name: /^Gain and clip/ }).click();
  await expect(page.getByRole('heading', { name: 'Automatic gain control' })).toBeVisible();

  await page.getByRole('link', { name: 'polarity', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Two conventions' })).toBeVisible();
  await expect(page).toHaveURL(/\/reference\/polarity$/);
  expect(context.pages()).toHaveLength(1);

  await page.goBack();
  await page.goBack();
  await expect(page.getByLabel('Search the reference')).toHaveValue('agc');
});

test('a byte number finds its field, whose table fits a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/reference');
  await page.getByLabel('Search the reference').fill('3226');
  await page.getByRole('button', { name: /^Sample format.*3225–3226/ }).click();

  const row = page.getByRole('row', { name: /^3225–3226/ });
  await expect(row).toContainText('5 IEEE float');
  const bytes = (await row.getByText('3225–3226').boundingBox())!;
  const field = (await row.getByRole('cell').last().boundingBox())!;
  expect(bytes.height).toBeLessThan(25);
  expect(field.x + field.width).toBeLessThan(360);
});

test('a question about a byte opens the article at that field’s row', async ({ page }) => {
  await page.goto('/reference');
  await page.getByLabel('Search the reference').fill('what does byte 189 mean');
  await page.getByRole('button', { name: /^Inline.*189–192/ }).click();
  await expect(page.getByRole('row', { name: /^189–192/ })).toBeInViewport({ ratio: 1 });
});

test('a search that finds nothing says what to try, and can be cleared', async ({ page }) => {
  await page.goto('/reference');
  await page.getByLabel('Search the reference').fill('zzzz');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(page.getByRole('heading', { name: 'QC checks' })).toBeVisible();
});

test('a check’s article opens by its address, and an unknown one offers the way back', async ({ page }) => {
  await page.goto('/reference/check-duplicateIlXl');
  await expect(page.getByRole('heading', { name: 'Likely causes' })).toBeVisible();

  await page.goto('/reference/no-such-article');
  await page.getByRole('button', { name: 'Go to Reference' }).click();
  await expect(page.getByLabel('Search the reference')).toBeVisible();
});
