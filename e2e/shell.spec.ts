import { libraryRow, openScreen } from './support/files';
import { expect, test } from './support/test';

test('each tab opens its screen', async ({ page }) => {
  await page.goto('/');
  for (const name of ['Compare', 'Reference', 'Settings', 'Library']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
});

test('the page asks for the safe area, and keeps its headers, tabs and footers inside it', async ({
  page,
  context,
}) => {
  const insets = { top: 47, bottom: 34 };
  await (await context.newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto('/');
  await expect(page.locator('meta[name=viewport]')).toHaveAttribute('content', /viewport-fit=cover/);
  const title = page.getByRole('heading', { name: 'Library', exact: true });
  await expect.poll(async () => (await title.boundingBox()).y).toBeGreaterThanOrEqual(insets.top);
  const tab = await page.getByRole('tab', { name: 'Library' }).boundingBox();
  expect(tab.y + tab.height).toBeLessThanOrEqual(page.viewportSize().height - insets.bottom);

  await page.getByRole('button', { name: 'Open bundled sample' }).click();
  await libraryRow(page, 'Sample 3D stack.sgy').click();
  await openScreen(page, 'Report');
  const heading = await page.getByRole('heading', { name: 'Report', exact: true }).boundingBox();
  const action = await page.getByRole('button', { name: 'Generate' }).boundingBox();
  expect(heading.y).toBeGreaterThanOrEqual(insets.top);
  expect(action.y + action.height).toBeLessThanOrEqual(page.viewportSize().height - insets.bottom);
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
