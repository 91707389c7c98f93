import { execFileSync } from 'node:child_process';
import { appendFileSync, rmSync, writeFileSync } from 'node:fs';

import { writeFileHeader, writeTrace } from '../src/libs/synthetic';
import { libraryRow, openScreen, pickFile, shown } from './support/files';
import { expect as baseExpect, test as base } from './support/test';

const expect = baseExpect.configure({ timeout: 120_000 });

const [INLINES, CROSSLINES] = [1010, 1000];
const SPEC = { samplesPerTrace: 4 };

/** Each lies past the inventory bound. Inlines count from 1001 and crosslines from 2001. */
const FAULTS = {
  duplicateIlXl: { inline: 1400, crossline: 2300 },
  ilXlGaps: { inline: 1600, crossline: 2400 },
  gridFit: { inline: 1800, crossline: 2500 },
  zeroTraces: { inline: 2005 },
};

function inlineBytes(inline: number): Buffer {
  const samples = inline === FAULTS.zeroTraces.inline ? [0, 0, 0, 0] : [3, -5, 8, -2];
  const blank = writeTrace(SPEC, { header: { 71: 1, 89: 1 }, samples });
  const traces: Buffer[] = [];
  for (let crossline = 2001; crossline <= 2000 + CROSSLINES; crossline++) {
    const isAt = (fault: { inline: number; crossline: number }) =>
      fault.inline === inline && fault.crossline === crossline;
    const trace = Buffer.from(blank);
    trace.writeInt32BE(400_000 + 25 * crossline + (isAt(FAULTS.gridFit) ? 900 : 0), 180);
    trace.writeInt32BE(6_000_000 + 25 * inline, 184);
    trace.writeInt32BE(inline, 188);
    trace.writeInt32BE(crossline, 192);
    if (!isAt(FAULTS.ilXlGaps)) traces.push(trace);
    if (isAt(FAULTS.duplicateIlXl)) traces.push(trace);
  }
  return Buffer.concat(traces);
}

const test = base.extend<{ volume: string }>({
  volume: async ({ faults: _ }, run, testInfo) => {
    const path = testInfo.outputPath('survey.sgy');
    writeFileSync(path, writeFileHeader(SPEC));
    for (let inline = 1001; inline <= 1000 + INLINES; inline++) appendFileSync(path, inlineBytes(inline));
    await run(path);
    rmSync(path);
  },
});

const naming = (fault: { inline: number; crossline?: number }) =>
  new RegExp(`(inline|IL) ${fault.inline}${fault.crossline ? `\\D+${fault.crossline}` : ''}`, 'i');

test('one tap names the faults of a million traces, through a pause and a reload', async ({
  page,
  volume,
}) => {
  test.slow();
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  await page.goto('/');
  await pickFile(page, 'survey.sgy', volume);
  await libraryRow(page, 'survey.sgy').click();
  await expect(shown(page, 'No faults so far: 250,000 of 1,010,000 traces')).toBeVisible();
  await expect(shown(page, '1001 to 1250 (partial)')).toBeVisible();
  await expect(shown(page, 'Probably, in the whole file')).toBeVisible();
  await expect(shown(page, '1001 to 2010')).toBeVisible();

  await button('Check the whole file').click();
  await expect(page.getByRole('progressbar', { name: 'Reading headers' })).toBeVisible();
  await button('Pause').click();
  await expect(button('Resume')).toBeVisible();
  await page.goto('/');
  await expect(libraryRow(page, 'survey.sgy')).toContainText('Checking is paused');
  await libraryRow(page, 'survey.sgy').click();
  await button('Resume').click();
  await expect(page.getByRole('progressbar')).toBeVisible();

  // Nothing is asked after this reload: the work goes on by itself.
  await page.reload();
  await expect(button('Pause')).toBeVisible();
  await expect(button('Pause')).toBeHidden();
  await expect(shown(page, /partial|Probably/)).toBeHidden();
  await openScreen(page, 'QC');
  for (const fault of Object.values(FAULTS))
    await expect(page.getByRole('button', { name: naming(fault) })).toBeVisible();

  await page.goBack();
  await openScreen(page, 'Header Ranges');
  await expect(shown(page, 'Raw values over 1,010,000 traces')).toBeVisible();
});

test('inspect --whole names them too', async ({ volume }) => {
  const output = execFileSync('npm', ['run', '-s', 'inspect', '--', '--whole', volume], { encoding: 'utf8' });
  const { findings } = JSON.parse(output);
  for (const [id, fault] of Object.entries(FAULTS)) expect(findings[id].message).toMatch(naming(fault));
});
