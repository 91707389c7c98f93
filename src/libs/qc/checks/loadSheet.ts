import { countOutcome, type Held, holdSheet, tallyHeld } from '@/src/libs/loadSheet';

import { type Check, verdict } from '../Check';

const describe = ({ label, expected, found, outcome }: Held): string =>
  outcome === 'differs' ? `${label}: expected ${expected}, found ${found}` : label;

export const loadSheet: Check<'file'> = {
  id: 'loadSheet',
  reads: 'file',
  title: 'Load sheet',
  wordsFor: () => ({ unit: 'value' }),
  isAskedFor: (input) => !!input.loadSheet,
  explanation: {
    summary: 'Whether the file is what its load sheet promised.',
    tags: ['expected', 'promised', 'tolerance', 'acceptance'],
    tests: `
Fails when a value on the attached load sheet differs from the file's. Ranges may be written either way round, and
so may the sides of a bin. The bin size may be off by 1%, the azimuth by half a degree, and a corner by the sheet's
tolerance or else half a bin. The record length may count one interval more. A value that cannot be told, such as a
range in a file that is partly checked, is not checked, and the check then does not pass.`,
    causes: [
      'The delivery was cut short, resampled or binned anew after the sheet was written.',
      'The wrong file or the wrong version was sent, or the sheet is for another.',
      'The line numbers or coordinates are read from the wrong [bytes](byte-mapping).',
    ],
    remedy: `
Confirm the byte mapping and what was typed on the sheet. If the difference stands, send the report to the sender.`,
  },
  rule(input) {
    const { name, expected } = input.loadSheet!;
    const rows = holdSheet(expected, input);
    const count = countOutcome(rows, 'differs');
    const open = rows.filter(({ outcome }) => outcome === (count > 0 ? 'differs' : 'unchecked'));
    const named = `${count > 0 ? '' : 'Not checked: '}${open.map(describe).join('; ')}`;
    const message = `Against “${name}”: ${tallyHeld(rows).toLowerCase()}.${open.length > 0 ? ` ${named}.` : ''}`;
    const isWhole = rows.length > 0 && open.length === 0;
    return verdict(count > 0 ? 'fail' : isWhole ? 'pass' : 'skipped', message, { count });
  },
};
