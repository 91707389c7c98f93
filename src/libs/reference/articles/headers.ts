import type { ArticleText } from '../Article';
import { fieldTable } from '../fieldTables';

export const TEXT_HEADER: ArticleText = {
  id: 'text-header',
  title: 'Text header',
  summary: 'Forty lines of free text, in EBCDIC or ASCII.',
  tags: [
    'textual',
    'EBCDIC',
    'ASCII',
    'encoding',
    'cards',
    'extended',
    'stanza',
    'garbled',
    'UTF-8',
    'Windows-1251',
    'Cyrillic',
  ],
  body: `
The first 3,200 bytes are 40 lines of 80 characters, with no line breaks between them. The lines are called
cards, after punched cards, and by custom each starts with C and its number.

## What to look for

- The survey or line, and who processed it and when.
- The processing steps, and whether the vertical axis is time or depth.
- The coordinate reference system and its units.
- The bytes that hold inline, crossline, X and Y, for [byte mapping](byte-mapping).
- Corner coordinates and bin size, to hold against the survey card in QC.
- The [polarity](polarity) convention.

Nothing ties this text to the data. It is often copied from an earlier file, so treat it as a claim to check.

## EBCDIC and ASCII

EBCDIC is IBM’s character code and the format’s original one, but many files use ASCII. The letter C is
\`C3\` in EBCDIC and \`43\` in ASCII. The app detects the encoding, and shows control bytes as spaces.

If the text is garbled, switch the encoding. A page full of @ signs is EBCDIC spaces read as ASCII. EBCDIC
has variants, so a bracket, bar or exclamation mark may differ from what the writer typed.

UTF-8 and Windows-1251 (Cyrillic) are outside the standard, and are never detected. Choose one of them if
the digits read well but some or all of the letters do not.

## Extended textual headers

From [revision 1](revisions), more pages of 3,200 bytes may follow the binary header. Bytes 3505–3506 count
them, and −1 there means that they run up to the page that holds \`((SEG: EndText))\`.
`,
};

export const BINARY_HEADER: ArticleText = {
  id: 'binary-header',
  title: 'Binary header',
  summary: 'Every field of the 400 bytes that describe the whole file.',
  tags: ['byte table', 'reel header', 'file header'],
  body: `
Bytes 3201–3600 of the file. Three fields are needed to read the traces: the sample interval, the samples
per trace and the [sample format](sample-formats). Most others are often left at 0, which means “not set”.

In [revision 2](revisions), an extended field that is not 0 replaces its shorter twin. Bytes that are not
listed are unassigned, and some writers use them.

${fieldTable('binary-header')}
`,
};

export const TRACE_HEADER: ArticleText = {
  id: 'trace-header',
  title: 'Trace header',
  summary: 'Every field of the 240 bytes before each trace.',
  tags: ['byte table', 'FFID', 'group', 'statics'],
  body: `
Each trace starts with 240 bytes that say where and how it was recorded. Positions count from the start of
the trace. Most files fill in only a few fields.

[Revision 0](revisions) leaves bytes 181–240 free, so in such a file they may not hold what is listed here.
See [coordinates and scalars](coordinates) for how a scaled field is read.

${fieldTable('trace-header')}
`,
};

export const TRACE_HEADER_EXTENSION: ArticleText = {
  id: 'trace-header-extension',
  title: 'Trace header extension',
  summary: 'The wider, more precise fields that revision 2 can add.',
  tags: ['byte table', 'additional header', 'double precision', 'SEG00001'],
  body: `
In [revision 2](revisions), further 240-byte headers may follow each [trace header](trace-header). The binary
header counts them at byte 3507. Extension 1 carries the name \`SEG00001\` at its bytes 233–240.

A value here that is not 0 replaces its twin in the standard header. There is no extended inline or
crossline. Positions count from the start of the extension.

${fieldTable('trace-header-extension')}
`,
};
