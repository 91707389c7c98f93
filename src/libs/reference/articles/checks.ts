import { CHECKS } from '@/src/libs/qc';

import type { ArticleText } from '../Article';

const QC_RESULTS: ArticleText = {
  id: 'qc-results',
  title: 'Reading QC results',
  summary: 'What pass, warn, fail and “Not checked” mean.',
  tags: ['quality control', 'status', 'finding', 'severity', 'partial', 'skipped', 'badge', 'file fails'],
  body: `
- **Pass:** the check was made and found nothing.
- **Warn:** something is unusual. It may have a good reason.
- **Fail:** the file cannot be used in full as it is read now.
- **Not checked:** the file lacks what the check needs. This is not a pass.

A file’s status is its worst result. The checks follow the kind of data, such as a [volume](kind-volume), a
[line](kind-line) or [shots](kind-shots). Those that do not apply are named in one line at the end.

## How much was read

A green Pass means that every trace header and every sample was read. Until then the badge is grey and says “No
faults so far”, with how much that covers. A warning or a failure keeps its colour.

Import reads up to 250,000 headers, and the samples of those traces follow by themselves. For a longer file, tap
**Check the whole file**. Samples in a [format](sample-formats) that is not decoded on import wait until you ask.

## Where to start

1. Look at the [line numbers](check-lineNumbers) first. With a wrong [byte mapping](byte-mapping), the other
   geometry findings mean little.
2. Hold the survey card against the load sheet: ranges, spacing, azimuth, and corners or ends.
3. Open each finding to see where it lies. A pattern, such as one line or one channel, often gives the cause. A
   long finding lists 500 traces: the worst, and some of every group.

## What a pass does not show

The checks cannot judge noise, a reversed channel, a wrong [polarity](polarity), or a survey that is consistent
but on the wrong [datum or projection](coordinates). Look at the display, and confirm the rest against the
delivery papers.
`,
};

function checkArticle({ id, title, explanation }: (typeof CHECKS)[number]): ArticleText {
  const { summary, tags, tests, causes, remedy } = explanation;
  const causeList = causes.map((cause) => `- ${cause}`).join('\n');
  return {
    id: `check-${id}`,
    title,
    summary,
    tags: ['QC', 'check', ...tags],
    body: ['## What it tests', tests, '## Likely causes', causeList, '## What to do', remedy].join('\n\n'),
  };
}

export const CHECK_ARTICLES = [QC_RESULTS, ...CHECKS.map(checkArticle)];
