import type { Finding } from '@/src/libs/qc';
import { countOf } from '@/src/utils/formatNumber';

/** "2 traces", or "175 cells". */
export function countAffected({ check, count }: Finding): string {
  return countOf(count, check === 'ilXlGaps' ? 'cell' : 'trace');
}
