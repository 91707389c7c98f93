import type { Finding } from '@/src/libs/qc';
import { countOf } from '@/src/utils/formatNumber';

/** "12 traces" or "3 cells", and nothing for a finding that counts none. */
export function formatFindingCount({ check, count }: Finding): string {
  return count > 0 ? countOf(count, check === 'ilXlGaps' ? 'cell' : 'trace') : '';
}
