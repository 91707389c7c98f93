import { CancelledError, createJob, inSlices } from './job';

function spin(ms) {
  for (const end = Date.now() + ms; Date.now() < end;);
}

test('covers every item once, in order', async () => {
  const ranges = [];
  await inSlices(createJob(), 25, (from, to) => ranges.push([from, to]), 10);
  expect(ranges).toEqual([
    [0, 10],
    [10, 20],
    [20, 25],
  ]);
});

test('lets a timer through during long work, and stops when it cancels', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  let done = 0;
  const work = inSlices(createJob({ signal: controller.signal }), 1000, () => spin(30, done++), 1);
  await expect(work).rejects.toBeInstanceOf(CancelledError);
  expect(done).toBe(1);
});

test('maps the progress of parts onto the whole, and never goes back', async () => {
  const seen = [];
  const job = createJob({ onProgress: (fraction) => seen.push(fraction) });
  for (const [part, done] of [
    [job.part(0.5, 1).part(0, 0.5), 0.5],
    [job, 0.1],
    [job, 1],
  ]) {
    spin(30);
    await part.checkpoint(done);
  }
  expect(seen).toEqual([0.625, 0.625, 1]);
});
