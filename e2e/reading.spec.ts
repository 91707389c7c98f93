import { importFile, libraryRow, openFile, openScreen, pickFile, shown, stackFile } from './support/files';
import { sections } from './support/plot';
import { expect, test } from './support/test';
import { binHeader, surveyBins } from '../src/libs/synthetic';

const button = (page, name) => page.getByRole('button', { name });
const display = (page) => button(page, /^Display/);
const ibmFile = stackFile({ formatCode: 1 });
const usedBytes = (page) => page.evaluate(async () => (await navigator.storage.estimate()).usage);

test('Overview answers first, with every button in view, and draws a thumbnail once decoded', async ({
  page,
}) => {
  await openFile(page, ibmFile);
  const qc = button(page, /^QC/);
  await expect(qc).toContainText(
    'The Fail is only that the samples were not decoded; the other checks found no fault.',
  );
  for (const text of ['3D volume', 'Inline and crossline form a grid.', '100 to 105', '200 to 207'])
    await expect(shown(page, text).first()).toBeInViewport();
  for (const name of [
    /^QC/,
    /^Display/,
    'Text Header',
    'Binary Header',
    'Trace Inventory',
    'Notes',
    'Report',
  ])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('checkbox', { name: 'Always do this' })).not.toBeChecked();

  await button(page, 'Decode samples').click();
  await expect(qc).toContainText('Pass');
  await expect(page.getByRole('img', { name: 'Thumbnail of the section' })).toBeVisible();
  await page.reload();
  await expect(shown(page, 'decoded on request')).toBeVisible();
  await openScreen(page, 'Display');
  await expect(sections(page)).toBeVisible();
});

for (const screen of ['qc', 'finding?check=formatSupport', 'display']) {
  test(`one tap decodes on ${screen}`, async ({ page }) => {
    await openFile(page, ibmFile);
    await expect(display(page)).toBeDisabled();
    await page.goto(`${page.url()}/${screen}`);
    await button(page, 'Decode samples').click();
    await expect(shown(page, 'Sample format 1 not decoded')).toHaveCount(0);
    if (screen === 'display') await expect(sections(page)).toBeVisible();
    await page.goto('/');
    await expect(libraryRow(page, 'survey.sgy')).toContainText('Pass');
  });
}

test('"Always do this" decodes later imports, until it is turned off in Settings', async ({ page }) => {
  const always = page.getByRole('checkbox', { name: 'Always do this' });
  await openFile(page, ibmFile);
  await always.click();
  await expect(always).toBeChecked();
  await page.goto('/');
  await importFile(page, 'second.sgy', ibmFile);
  await expect(libraryRow(page, 'second.sgy')).toContainText('Pass');
  await expect(libraryRow(page, 'survey.sgy')).toContainText('Fail');

  await page.goto('/settings');
  await always.click();
  await expect(always).not.toBeChecked();
  await page.goto('/');
  await importFile(page, 'third.sgy', ibmFile);
  await expect(libraryRow(page, 'third.sgy')).toContainText('Fail');
});

test('a float label that the app doubts is upheld from its finding', async ({ page }) => {
  const traces = surveyBins().map((bin, trace) => ({
    header: binHeader(bin),
    samples: Array.from({ length: 250 }, (_, at) => Math.sin(at * 1.7 + trace) * 1.03 ** at),
  }));
  await openFile(page, stackFile({ formatCode: 1, binary: { 3225: 5 }, samplesPerTrace: 250, traces }));
  await expect(shown(page, '5, IEEE float, read as IBM float')).toBeVisible();
  await openScreen(page, 'QC');
  await button(page, /^Sample format/).click();
  await expect(page).toHaveURL(/finding/);
  await button(page, 'Decode as IEEE float anyway').click();
  await expect(shown(page, 'Format 5 (IEEE float) is decoded.')).toBeVisible();
});

test('Read as… previews, refuses without harm, saves, and goes back to automatic', async ({ page }) => {
  const start = page.getByLabel('Bytes before the first trace');
  await openFile(page, stackFile());
  await button(page, 'Read as…').click();
  await expect(shown(page, 'Finds 48 traces, with nothing left over.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Preview of a few traces' })).toBeVisible();

  await start.fill('12');
  await expect(page.getByRole('alert')).toContainText('at least 3,600');
  await start.fill('9,000,000');
  await expect(shown(page, /It does not open this way.*before the traces would start/)).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Close').last().click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'As its headers say.')).toBeVisible();

  await button(page, 'Read as…').click();
  await start.fill(String(3600 + 8 * (240 + 50 * 4)));
  await page.getByLabel('Interval (µs)').fill('62,5');
  await expect(shown(page, 'Finds 40 traces')).toBeVisible();
  await button(page, 'Save').click();
  for (const text of ['101 to 105', '7,120 bytes', 'Interval read as'])
    await expect(shown(page, text)).toBeVisible();

  await button(page, 'Read as…').click();
  await expect(start).toHaveValue('7120');
  await button(page, 'Back to automatic').click();
  await button(page, 'Save').click();
  await expect(shown(page, '100 to 105')).toBeVisible();
  await expect(shown(page, 'As its headers say.')).toBeVisible();
});

test('a refused file that might be SEG-Y is kept only if the user goes on', async ({ page }) => {
  const traces = surveyBins().map((bin) => ({ header: { ...binHeader(bin), 115: 0 } }));
  const uncounted = stackFile({ samplesPerTrace: 20_000, binary: { 3221: 0 }, traces });
  async function readAs() {
    await pickFile(page, 'uncounted.sgy', uncounted);
    await expect(page.getByRole('alert')).toContainText('Not a valid SEG-Y file');
    await button(page, 'Read as…').click();
    await expect(button(page, /^Import$/)).toBeDisabled();
    await page.getByLabel('Samples per trace').fill('20000');
    await expect(shown(page, 'Finds 48 traces')).toBeVisible();
  }
  await page.goto('/');
  await readAs();
  await button(page, 'Close').last().click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'No files yet')).toBeVisible();
  expect(await usedBytes(page)).toBeLessThan(1e6);

  await readAs();
  await button(page, /^Import$/).click();
  await expect(libraryRow(page, 'uncounted.sgy')).toContainText('48 traces');

  await pickFile(page, 'notes.txt', Buffer.from('Not seismic.....'.repeat(640)));
  await expect(page.getByRole('alert')).toContainText('Not a valid SEG-Y file');
  await expect(button(page, 'Read as…')).toHaveCount(0);
});

test('the kind is changed on Overview, named in the Library, and set back', async ({ page }) => {
  async function choose(name) {
    await button(page, 'Change the kind of data').click();
    await page.getByRole('radio', { name }).click();
  }
  await openFile(page, stackFile());
  await choose('Traces of unknown kind');
  await expect(shown(page, 'Set by hand.')).toBeVisible();
  await page.goBack();
  await expect(libraryRow(page, 'survey.sgy')).toContainText('Traces of unknown kind');
  await libraryRow(page, 'survey.sgy').click();
  await choose('Automatic');
  await expect(page.getByRole('heading', { name: '3D volume' })).toBeVisible();
});
