import { MOST_NAMED } from '@/src/libs/geometry';
import { countAffected, type Finding } from '@/src/libs/qc';
import { formatCount } from '@/src/utils/formatNumber';

/** Goes with every verdict, so that a Pass is not taken for more than it is. */
export const CANNOT_JUDGE =
  'The app cannot judge a reversed channel, the polarity, the datum or the projection. Confirm those yourself.';

/** The one line into which the checks that are not for a file fold. */
export function describeInapplicable(findings: Finding[]): string | null {
  const titles = findings.filter(({ applies }) => !applies).map(({ title }) => title);
  return titles.length > 0 ? `Checks that do not apply to this file: ${titles.join(', ')}.` : null;
}

/** The lines, records and patches of a finding, unless its message already names them all. */
export function describeGroups({ groups, message }: Finding): string | null {
  if (groups.every((name) => message.includes(name))) return null;
  const which = groups.length >= MOST_NAMED ? `The worst ${MOST_NAMED} places` : 'Where';
  return `${which}: ${groups.join('; ')}.`;
}

/** Which of its traces or cells a finding lists, where that is not all of them. */
export function describeListed(finding: Finding): string | null {
  const { count, cells, traceIndexes, measures, groups } = finding;
  const listed = cells.length + traceIndexes.length;
  if (count <= listed) return null;
  const share = `${formatCount(listed)} of ${countAffected(finding)} are listed`;
  if (cells.length === 0 && traceIndexes.every((trace, at) => trace === at)) return `The first ${share}.`;
  const choice = [
    measures.length > 0 && 'the worst',
    groups.length > 1 && `some of ${groups.length >= MOST_NAMED ? 'as many groups as fit' : 'every group'}`,
  ].filter(Boolean);
  return choice.length > 0 ? `${share}: ${choice.join(', and ')}.` : `${share}.`;
}
