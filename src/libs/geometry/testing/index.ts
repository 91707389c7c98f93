import { checkHeaders } from '@/src/libs/qc/testing';

import { FAULTS } from './plantedFaults';
import { framing, LAYOUTS } from './soundSurveys';

export { dice } from './dice';
export { FAULTS, LAYOUTS };

/** Fewer traces have no bulk that a fault could stand out from. */
const LEAST_WITH_FAULT = 12;

/** What the checks should say of a random survey, and what they do. Null if the fault cannot be planted in it. */
export async function trySurvey(dice, layout, fault?) {
  const { kind, traces: tracesOf } = LAYOUTS[layout];
  const sound = tracesOf(dice);
  const { headerOf, spec } = framing(dice);
  const at = dice.pick('trace', 0, sound.length - 1, ...[0, 0, 0].map(() => dice.whole(0, sound.length - 1)));
  const planted = fault
    ? sound.length >= LEAST_WITH_FAULT && FAULTS[fault](sound, at, kind, dice.about)
    : { traces: sound, raised: {} };
  if (!planted) return null;
  const result = await checkHeaders(planted.traces.map(headerOf), spec);
  const listed = (check) => (check === 'ilXlGaps' ? null : result[check].traceIndexes);
  return {
    result,
    expected: { about: dice.about, kind, raised: planted.raised, suggestion: null },
    found: {
      about: dice.about,
      kind: result.survey.kind,
      raised: Object.fromEntries(result.raised.map((check) => [check, listed(check)])),
      suggestion: result.suggestion,
    },
  };
}
