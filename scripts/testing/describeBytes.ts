import { analyse, unread } from '@/src/libs/analysis';
import { describeSurvey } from '@/src/libs/geometry';
import { memorySource } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';

import { describeAnalysed, describeRefusal } from '../inspect/describeAnalysed';

/** All that the reader and the checks make of a file, as a line of JSON. */
export async function describeBytes(bytes: Uint8Array): Promise<string> {
  const result = await analyse(unread(memorySource(bytes), { decode: true }), createJob())
    .then(async (file) => ({
      ...(await describeAnalysed(file, false)),
      card: describeSurvey(file.analysis.survey),
      reasons: file.analysis.suggestion?.reasons,
      totals: file.analysis.totals,
    }))
    .catch(describeRefusal);
  // The engines' sines and logarithms differ in their last digits.
  return JSON.stringify(result, (_, value) =>
    typeof value === 'number' && !Number.isInteger(value) ? Number(value.toPrecision(8)) : value,
  );
}
