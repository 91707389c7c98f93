import { expect, test } from './support/test';

test('each tab opens its screen', async ({ page }) => {
  await page.goto('/');
  for (const name of ['Compare', 'Reference', 'Settings', 'Library']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
});

test('a link to no page leads back to the Library', async ({ page }) => {
  await page.goto('/no/such/page');
  await page.getByRole('button', { name: 'Go to Library' }).click();
  await expect(page.getByText('No files yet')).toBeVisible();
});

test('no screen is fetched after the app has loaded', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByText('No files yet')).toBeVisible();
  await context.setOffline(true);
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  await page.getByRole('tab', { name: 'Reference' }).click();
  await expect(page.getByRole('heading', { name: 'Reference', exact: true })).toBeVisible();
  expect(requests).toEqual([]);
});
