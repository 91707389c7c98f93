import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { binHeader, surveyBins } from '../src/libs/synthetic';
import { share } from './support/downloads';
import { openFile, openScreen, shown, stackFile } from './support/files';
import { expect, test } from './support/test';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();

/** The shared report as printed, a string for each page. */
async function printedPages(page: Page) {
  const { bytes } = await share(page);
  const paper = await page.context().newPage();
  await paper.setContent(String(bytes));
  const input = await paper.pdf({ preferCSSPageSize: true });
  await paper.close();
  const text = String(execFileSync('pdftotext', ['-layout', '-', '-'], { input }));
  return text.split('\f').map((one) => one.replace(/\s+/g, ' '));
}

test('a decision heads the report, and says so when the findings change after it', async ({ page }) => {
  await openFile(page, stackFile({ formatCode: 1 }));
  await press(page, 'Decide');
  await page.getByRole('radio', { name: 'Accept' }).click();
  await expect(shown(page, /^This file fails QC and is only partly checked\./)).toBeVisible();
  await press(page, 'Sign');
  await expect(shown(page, 'Enter your name.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reviewer' }).fill('<b>Night shift');
  await press(page, 'Sign');
  await expect(shown(page, /Accepted although this file fails QC/)).toBeVisible();

  await press(page, 'Decode samples');
  await expect(shown(page, /This decision came before the present findings/)).toBeVisible();
  await page.reload();
  await openScreen(page, 'Report');
  expect((await printedPages(page))[0]).toMatch(
    /DECISION Accepted by <b>Night shift on \d+ \w+ \d{4} This decision came before the present findings\. QC then read “Fail”\..*QC STATUS/,
  );

  await press(page, 'Change the decision');
  await expect(page.getByRole('textbox', { name: 'Reviewer' })).toHaveValue('<b>Night shift');
  await press(page, 'Withdraw');
  await expect(page.getByTitle('Report preview')).toHaveAttribute('srcdoc', /No decision has been made/);
});

test('the first page holds the findings that warn or fail, under the longest note too', async ({ page }) => {
  const bins = surveyBins().filter((_, at) => at !== 20);
  const traces = [...bins, bins[3]].map((bin) => ({ header: binHeader(bin) }));
  await openFile(page, stackFile({ formatCode: 1, traces }), 'Notes');
  const note = `Do not accept.\n${'The far lines are short. '.repeat(790)}Last words.`;
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await page.goBack();
  await openScreen(page, 'Report');
  const [first, ...rest] = await printedPages(page);
  for (const part of ['Do not accept.', 'Fail Sample format', 'Duplicate inline/crossline', 'SUMMARY'])
    expect(first).toContain(part);
  expect(rest.join(' ')).toMatch(/THE WHOLE NOTE Do not accept\..*Last words\./);
});
