import { binHeader, surveyBins } from '../src/libs/synthetic';
import { openFile, openScreen, shown, stackFile } from './support/files';
import { expect, test } from './support/test';

/** A survey of 1,000 traces in whole metres, but for trace 503, which lies off its bin to the millimetre. */
const oneOddTrace = stackFile({
  traces: surveyBins({ inlines: 25, crosslines: 40 }).map((bin, trace) => {
    const [x, y] = [453_000 + 25 * bin.column, 1_734_000 + 25 * bin.row];
    const position =
      trace === 502 ? { 71: -1000, 181: 453_100_125, 185: 1_734_100_125 } : { 71: 1, 181: x, 185: y };
    return { header: { ...binHeader(bin), ...position } };
  }),
});

const isCut = (cell) => cell.evaluate((text) => text.scrollWidth > text.clientWidth);

test('Trace Inventory shows the one odd coordinate whole', async ({ page }) => {
  await openFile(page, oneOddTrace, 'Trace Inventory');
  await page.getByLabel('Go to trace').fill('503');
  for (const text of ['453100.125', '1734100.125']) expect(await isCut(shown(page, text))).toBe(false);
});

test('the Grid fit list shows X and Y whole without scrolling sideways', async ({ page }) => {
  await openFile(page, oneOddTrace, 'QC');
  await openScreen(page, '.*Grid fit');
  const y = page.getByLabel('Traces affected').getByText('1734100.125');
  await expect(y).toBeInViewport({ ratio: 0.99 });
  expect(await isCut(y)).toBe(false);
});

test('each number field of Trace Inventory keeps a refused entry, with the reason', async ({ page }) => {
  await openFile(page, oneOddTrace, 'Trace Inventory');
  await page.getByLabel('Go to trace').fill('1,001');
  await expect(page.getByRole('alert')).toHaveText('Enter 1 to 1,000.');
  await page.getByLabel('Inline from').fill('10.5');
  await page.getByLabel('Inline to').fill('１０１');
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number.');
  await expect(shown(page, 'Showing 80 of 1,000 traces')).toBeVisible();
});
