import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { share } from './support/downloads';
import { openFile, openScreen, shown, stackFile } from './support/files';
import { expect, test } from './support/test';

async function writeNote(page: Page, text: string) {
  await openScreen(page, 'Notes');
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await page.goBack();
}

test('acceptance 10: the PDF holds the summary, the note and the disclaimer, and is shared', async ({
  page,
  context,
}) => {
  const note = 'Query <b>line 102</b> & "103"';
  await openFile(page, stackFile({ text: ['C 1 <i>CLIENT</i>'] }), undefined, '<u>north.sgy');
  await writeNote(page, note);
  await openScreen(page, 'Report');
  await expect(page.getByTitle('Report preview')).toHaveAttribute('sandbox', '');
  const preview = await page.getByTitle('Report preview').getAttribute('srcdoc');

  // A headless browser shows no dialog, but tells the page that it is about to print.
  await page.evaluate(() =>
    document.addEventListener(
      'load',
      ({ target }) =>
        target.contentDocument?.defaultView.addEventListener(
          'beforeprint',
          () => (window.printed = target.srcdoc),
        ),
      true,
    ),
  );
  await page.getByRole('button', { name: 'Generate' }).click();
  await expect(shown(page, 'Report generated')).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.printed)).toBe(preview);
  const { name, bytes } = await share(page);
  expect(name).toBe('_u_north report.html');
  expect(String(bytes)).toBe(preview);

  const paper = await context.newPage();
  await paper.setContent(String(bytes));
  const input = await paper.pdf({ preferCSSPageSize: true });
  const text = String(execFileSync('pdftotext', ['-layout', '-', '-'], { input })).replace(/\s+/g, ' ');
  for (const part of [
    '<u>north.sgy',
    'Sample interval 4,000 µs',
    'Trace count 48',
    'Inline 189–192, signed',
    'Inlines 100 to 105',
    'Pass Duplicate inline/crossline',
    '3221–3222 Samples per trace 50',
    'C 1 <i>CLIENT</i>',
    note,
    'It is not an interpretation or reserves platform.',
  ]) {
    expect(text).toContain(part);
  }
  expect(String(execFileSync('pdfinfo', ['-'], { input }))).toContain('(A4)');
  expect(String(execFileSync('pdfimages', ['-list', '-'], { input }))).toMatch(/image +1440 +1080/);
});

test('Share never hands over a report that is older than the note', async ({ page }) => {
  await openFile(page, stackFile({ formatCode: 1 }), 'Report');
  expect(String((await share(page)).bytes)).toContain('No note.');
  await page.goBack();
  await writeNote(page, 'Added afterwards');
  await openScreen(page, 'Report');
  expect(String((await share(page)).bytes)).toContain('Added afterwards');
});

test('the inventory is exported as CSV', async ({ page }) => {
  await openFile(page, stackFile(), 'Trace Inventory');
  await page.getByRole('button', { name: 'Export inventory as CSV' }).click();
  const { name, bytes } = await share(page);
  const lines = String(bytes).trimEnd().split('\r\n');
  expect([name, lines.length, lines[1].split(',').slice(0, 9).join()]).toEqual([
    'survey inventory.csv',
    49,
    '1,100,200,452000,6734000,-100,0,50,3600',
  ]);
});

test('the findings are exported as CSV, with a formula in the name kept as text', async ({ page }) => {
  await openFile(page, stackFile({ formatCode: 1 }), 'QC', '=1+1.sgy');
  await page.getByRole('button', { name: 'Export findings as CSV' }).click();
  const { name, bytes } = await share(page);
  expect(name).toBe('=1+1 findings.csv');
  expect(String(bytes).split('\r\n')[1]).toMatch(
    /^"'=1\+1\.sgy",Sample format,Fail,.*Sample format 1 not decoded/,
  );
});

test('the display is exported as PNG', async ({ page }) => {
  await openFile(page, stackFile(), 'Display');
  await page.getByRole('button', { name: 'Export display as PNG' }).click();
  const { name, bytes } = await share(page);
  expect([name, bytes.toString('latin1', 1, 4), bytes.readUInt32BE(16)]).toEqual([
    expect.stringMatching(/^survey display [\d-]{10} [\d.]{8}\.png$/),
    'PNG',
    1440,
  ]);
});
