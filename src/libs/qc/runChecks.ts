import type { Columns } from '@/src/libs/columns';
import { collectPlaces, forEachPlaced, kindName, type Survey } from '@/src/libs/geometry';
import { formatCount } from '@/src/utils/formatNumber';
import type { Job } from '@/src/utils/job';

import { type Check, type CheckInputs, type Rule, type Scan, type Verdict, verdict } from './Check';
import { type AnyCheck, CHECKS } from './checks';
import { describePicked } from './describePlaces';
import { type Finding, worstFirst } from './Finding';
import { type TraceColumn } from './traceColumns';

function checksOf<Reads extends keyof CheckInputs>(reads: Reads): Check<Reads>[] {
  return CHECKS.filter((check) => check.reads === reads) as unknown as Check<Reads>[];
}

const applies = (check: Pick<AnyCheck, 'appliesTo'>, survey: Survey): boolean =>
  check.appliesTo?.(survey) ?? true;

function findingOf(check: Omit<AnyCheck, 'rule'>, survey: Survey, made: Verdict | null): Finding {
  const { title = check.title, unit = 'trace' } = check.wordsFor?.(survey) ?? {};
  const said = made ?? verdict('skipped', `It is not for this kind of data: ${kindName(survey)}.`);
  return { check: check.id, title, unit, applies: made !== null, ...said };
}

/** The checks of what is already known, which take no time. */
export function checkFile(input: CheckInputs['file']): Finding[] {
  const { survey } = input;
  return checksOf('file')
    .filter((check) => check.isAskedFor?.(input) ?? true)
    .map((check) => findingOf(check, survey, applies(check, survey) ? check.rule(input) : null));
}

/** Stands in for checks that have not been made. */
export function notChecked(reads: keyof CheckInputs, survey: Survey, why: string): Finding[] {
  return checksOf(reads).map((check) =>
    findingOf(check, survey, applies(check, survey) ? verdict('skipped', why) : null),
  );
}

/** Makes the checks of one stage, with one pass over `traces` for all that look at single traces. */
export async function checkTraces<Reads extends 'headers' | 'samples'>(
  reads: Reads,
  input: CheckInputs[Reads],
  traces: Columns<TraceColumn>,
  job: Job,
): Promise<Finding[]> {
  const { survey } = input;
  const checks = checksOf(reads);
  const rules: (Verdict | Scan | null)[] = [];
  for (const check of checks) {
    rules.push(applies(check, survey) ? await (check.rule as Rule<Reads>)(input, job.part(0, 0.4)) : null);
    await job.checkpoint();
  }

  const scans = rules.filter((rule) => rule !== null && 'visit' in rule);
  const collectors = new Map(scans.map((scan) => [scan, collectPlaces(survey.numbering, survey.dataTraces)]));
  const names = scans.flatMap(({ columns }) => columns);
  if (scans.length > 0)
    await forEachPlaced(traces, survey, names, job.part(0.4, 1), async (chunk, cells) => {
      const { first } = chunk;
      for (const [scan, { add }] of collectors) {
        await scan.visit(chunk, cells, (row, measure = 0) => add(first + row, cells[row], measure));
        await job.checkpoint();
      }
    });

  const findings: Finding[] = [];
  for (const [at, rule] of rules.entries()) {
    let made =
      rule && 'visit' in rule ? rule.conclude(describePicked(collectors.get(rule)!.places(), survey)) : rule;
    if (made?.severity === 'pass' && survey.isPartial)
      made = {
        ...made,
        message: `${made.message} Only the first ${formatCount(survey.traces)} traces were checked.`,
      };
    findings.push(findingOf(checks[at], survey, made));
    await job.checkpoint();
  }
  return findings;
}

/** Worst first, and otherwise as the checks are listed. */
export function sortFindings(findings: Finding[]): Finding[] {
  const placeOf = (finding: Finding): number => CHECKS.findIndex(({ id }) => id === finding.check);
  return [...findings].sort((a, b) => worstFirst(a, b) || placeOf(a) - placeOf(b));
}
