import { DEFAULT_MAPPING, signedAt } from '@/src/libs/segy';
import { createJob } from '@/src/utils/job';

import { DISCLAIMER, reportHtml } from '.';
import { analysedFile, pastTheBound } from './testing/analysedFile';

function reportOf(file, content = {}) {
  const plain = { name: 'a.sgy', note: '', textEncoding: 'ebcdic', snapshot: null };
  return reportHtml({ file, createdAt: '2026-03-04T12:00:00Z', ...plain, ...content }, createJob());
}

const wordsOf = (html) => html.replace(/<style>[^]*<\/style>|<[^>]+>/g, ' ').replace(/\s+/g, ' ');

test('holds each part, with the values that the file was written with', async () => {
  const mapping = { ...DEFAULT_MAPPING, scalar: signedAt(69, 2) };
  const file = await analysedFile(
    { sampleIntervalUs: 2000, binary: { 3229: 77 }, text: ['C 1 CLIENT'] },
    mapping,
  );
  const snapshot = { base64: 'AAAA', caption: ['Inline 102'] };
  const html = await reportOf(file, { note: 'Query it', snapshot });
  for (const part of [
    'Sample interval 2,000 µs',
    'Trace count 48',
    'Inline 189–192, signed',
    'Scalar (custom) 69–70, signed',
    'Scalar read from bytes 69–70',
    'Inlines 100 to 105',
    'Pass Duplicate inline/crossline',
    '3217–3218 Sample interval 2000 2 ms',
    'Trace sorting 77 ▲ Out of range.',
    'Notes Query it',
    'C 1 CLIENT',
    DISCLAIMER,
  ]) {
    expect(wordsOf(html)).toContain(part);
  }
  expect(html).toContain('<h2>Map</h2><svg');
  expect(html).toContain('<img src="data:image/png;base64,AAAA" alt="Inline 102">');
  expect(html).not.toContain('partial');
});

test('says what it could not draw', async () => {
  expect(wordsOf(await reportOf(await analysedFile({ formatCode: 1 })))).toContain(
    'Display Sample format 1 not decoded',
  );
});

test('draws the grid where there are no positions, and nothing where there are no numbers either', async () => {
  const traces = [1, 2, 3, 4].map((crossline) => ({ header: { 189: 1, 193: crossline } }));
  expect(await reportOf(await analysedFile({ traces }))).toContain('<h2>Crosslines along the line</h2><svg');
  expect(await reportOf(await analysedFile({ traces: [{}, {}] }))).not.toContain('<svg');
});

test('says partial where the inventory bound was reached', async () => {
  const words = wordsOf(await reportOf(pastTheBound(await analysedFile())));
  for (const part of [
    'No faults so far: 40 of 48 traces',
    'This report is partial.',
    'Survey (partial)',
    'QC findings (partial)',
  ]) {
    expect(words).toContain(part);
  }
});

test('markup in a name, a note, a caption or the text header stays text', async () => {
  const odd = '"></title></pre><u>&amp;';
  const snapshot = { base64: 'AAAA', caption: [odd] };
  const html = await reportOf(await analysedFile({ text: [odd] }), { name: odd, note: odd, snapshot });
  expect(html).not.toContain('<u>');
  // The title, the heading, the note, the picture's description and the text header.
  expect(html.split('&quot;&gt;&lt;/title&gt;&lt;/pre&gt;&lt;u&gt;&amp;amp;')).toHaveLength(6);
});

test('a text header in the wrong encoding is remarked on', async () => {
  const file = await analysedFile({ text: ['C 1 CLIENT'] });
  expect(wordsOf(await reportOf(file, { textEncoding: 'ascii' }))).toContain(
    'Text header (ASCII) This text looks like EBCDIC.',
  );
  expect(await reportOf(file)).not.toContain('This text');
});

test('opens with the decision, the note and what warns or fails, ahead of the summary', async () => {
  const decision = { tone: 'pass', signature: 'Accepted by <u>Me', caution: 'Accepted although it fails.' };
  const html = await reportOf(await analysedFile({ formatCode: 1 }), { decision, note: 'Resend it' });
  const [start] = wordsOf(html).split(' Summary ');
  expect(start).toMatch(
    /Decision Accepted by &lt;u&gt;Me Accepted although it fails\. Notes Resend it QC status ✕ Fail .* Fail Sample format/,
  );
  expect(start).not.toContain('Pass');
  expect(html).not.toContain('The whole note');
});

test.each([
  ['many words', 'word '.repeat(3000), /(word ){139}word …/],
  ['many lines', 'line\n'.repeat(300), /Notes (line ){8}…/],
  ['no spaces', `x${'😀'.repeat(900)}`, /Notes x(😀){349} …/],
])('a note of %s starts on the first page, and follows whole', async (_, note, start) => {
  const [first, rest] = wordsOf(await reportOf(await analysedFile(), { note })).split(' Summary ');
  expect(first).toMatch(start);
  expect(rest).toContain(`The whole note ${wordsOf(note.trim())}`);
});
