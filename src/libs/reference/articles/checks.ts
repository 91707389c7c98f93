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

A file’s status is its worst result. It is marked “partial” when the file has more traces than the app scans.
Auxiliary traces, such as time breaks and sweeps, are left out of the geometry checks.

## Where to start

1. Look at the [line numbers](check-lineNumbers) first. With a wrong [byte mapping](byte-mapping), the other
   geometry findings mean little.
2. Hold the survey card against the load sheet: line ranges, bin size, azimuth and corners.
3. Open each finding to see where it lies. A pattern, such as one line or one edge, often gives the cause.

## What a pass does not show

The checks read headers only, never samples. They cannot see noise, a wrong [polarity](polarity), or a survey
that is consistent but in the wrong [reference system](coordinates). Look at the display, and confirm the
rest against the delivery papers.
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
