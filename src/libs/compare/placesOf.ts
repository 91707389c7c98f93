import type { AnalysedFile } from '@/src/libs/analysis';
import { collectPlaces, forEachPlaced, type Places } from '@/src/libs/geometry';
import type { Job } from '@/src/utils/job';

import { comparedPart } from './matchTraces';

/** Names the lines and patches formed by the compared traces whose mark is below zero. */
export async function placesOf(file: AnalysedFile, marks: Int32Array | Int8Array, job: Job): Promise<Places> {
  const { survey } = file.analysis;
  const collector = collectPlaces(survey.numbering, survey.dataTraces);
  await job.checkpoint();
  if (marks.includes(-1)) {
    await forEachPlaced(comparedPart(file), survey, [], job, ({ first, count }, cells) => {
      for (let row = 0; row < count; row++)
        if (marks[first + row] < 0) collector.add(first + row, cells[row], 0);
    });
  }
  return collector.places();
}
