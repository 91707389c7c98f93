import type { Inventory } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import { sampleTraces } from '../sampleTraces';
import type { Survey } from '../Survey';
import type { PathFault } from './followPath';
import { followLayer } from './navigate';
import type { Path } from './Path';

/** The path that a survey's line was measured along, which is too large to be stored. Null if it has no line. */
export async function retrace(
  inventory: Inventory,
  survey: Survey,
  job: Job,
): Promise<{ path: Path; faults: PathFault[] } | null> {
  if (!survey.line) return null;
  const { live } = await sampleTraces(inventory, job);
  await job.checkpoint();
  const { path, course } = await followLayer(inventory, survey, survey.line.layer, live, job);
  return { path, faults: course?.faults ?? [] };
}
