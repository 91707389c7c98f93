import type { Job } from '@/src/utils/job';

import type { Course, PathFault } from './followPath';
import type { Path } from './Path';

const MOST_JUDGED = 200;
const LONE_STEPS = 4;
const JUMP_STEPS = 20;
const MOST_ASTRAY_SHARE = 0.1;

/** How far a station is from the nearest of those before `before`, and of those from `after` on. */
function nearestOther({ x, y }: Path, station: number, before: number, after: number): number {
  let least = Infinity;
  for (let at = 0, east = x[station], north = y[station]; at < x.length; at++) {
    if (at === before) at = after;
    const squared = (x[at] - east) ** 2 + (y[at] - north) ** 2;
    if (squared < least) least = squared;
  }
  return Math.sqrt(least);
}

/**
 * A crew skips obstacles, goes back for missed points and starts new source lines, and none of that is a fault. So a
 * stray counts only where no other shot is near, and a jump only if it is long and the shooting goes on as before.
 */
export async function misplacedShots(path: Path, course: Course, job: Job): Promise<PathFault[]> {
  if (course.isScattered) return [];
  const { x, y } = path;
  function isFault({ type, from, to, distance }: PathFault): boolean {
    if (type === 'freeze') return true;
    if (type === 'stray') {
      const isFew = to - from < Math.max(1, MOST_ASTRAY_SHARE * (course.last - course.first));
      return isFew && nearestOther(path, from, from, to + 1) > LONE_STEPS * course.usualStep;
    }
    const heading = (at: number): number[] => [x[at + 1] - x[at], y[at + 1] - y[at]];
    const [was, is] = [heading(from - 2), heading(from)];
    return (
      distance > JUMP_STEPS * course.usualStep &&
      was[0] * is[0] + was[1] * is[1] > 0 &&
      nearestOther(path, from, from, x.length) > 0.9 * distance
    );
  }
  const worst = [...course.faults].sort((a, b) => b.distance - a.distance).slice(0, MOST_JUDGED);
  const faults: PathFault[] = [];
  for (const fault of worst) {
    if (isFault(fault)) faults.push(fault);
    await job.checkpoint();
  }
  return faults.sort((a, b) => a.from - b.from);
}
