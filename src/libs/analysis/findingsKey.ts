import { type Finding, isRaised } from '@/src/libs/qc';

import type { Analysis } from './Analysis';

/** Without its words, which a release may change, and without the names that it quotes, which the user may. */
const figuresOf = ({ message }: Finding): string[] => message.replace(/“.*”/, '').match(/\d+/g) ?? [];

/** Equal for two analyses that checked the same traces and found the same. A decision is tied to it. */
export function findingsKey({ findings, coverage }: Analysis): string {
  const found = findings
    .filter(({ severity }) => severity !== 'skipped')
    .map((one) =>
      [one.check, ...(isRaised(one) ? [one.severity, one.count, ...figuresOf(one)] : [])].join(' '),
    );
  return [coverage.headers, coverage.samples, ...found.sort()].join();
}
