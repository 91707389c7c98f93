import { csv } from '@/src/libs/report';

import { COLUMNS, type Delivery } from './Delivery';

/** The table, followed by what its highlights and notes say. */
export function deliveryCsv({ rows }: Delivery): string {
  return csv(
    [...COLUMNS.map(({ title }) => title), 'Signed', 'Differs in', 'Needs attention', 'Coverage'],
    rows.map(({ cells, differs, decision, reasons, verdict }) => [
      ...COLUMNS.map(({ name }) => cells[name] ?? ''),
      decision?.signature ?? '',
      COLUMNS.flatMap(({ name, title }) => (differs.includes(name) ? title : [])).join('; '),
      reasons.join(' '),
      verdict.caveat ?? 'Every header and sample was checked.',
    ]),
  );
}
