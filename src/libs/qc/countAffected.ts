import { countOf } from '@/src/utils/formatNumber';

import type { Finding } from './Finding';

/** "2 traces", or "175 cells". */
export function countAffected({ check, count }: Finding): string {
  return countOf(count, check === 'ilXlGaps' ? 'cell' : 'trace');
}
