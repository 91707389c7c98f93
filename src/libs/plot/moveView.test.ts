import { binHeader, surveyBins } from '@/src/libs/synthetic';

import { moveView, viewLimits } from '.';
import { onPhone, plotted } from './testing';

const bins = surveyBins();
const moved = (plot, zoom, from, to) =>
  onPhone(plot, (view, area) => moveView(view, viewLimits(plot, area), zoom, from, to));

test('a pinch keeps its place under the fingers, and the scales equal', async () => {
  const { map } = await plotted(bins.map(binHeader));
  const before = await onPhone(map);
  const after = await moved(map, 2.5, before.at(bins[20].x, bins[20].y), [100, 120]);
  expect(after.at(bins[20].x, bins[20].y)).toEqual([expect.closeTo(100), expect.closeTo(120)]);
  expect([after.view.scaleX, after.view.scaleY]).toEqual(
    Array(2).fill(expect.closeTo(2.5 * before.view.scaleX)),
  );
});

test('the survey cannot be dragged or pinched out of sight', async () => {
  const { grid } = await plotted(bins.map(binHeader));
  const dragged = await moved(grid, 1, [0, 0], [1e6, 1e6]);
  const [x, y] = dragged.at(200, 105);
  expect([x < dragged.area.width, y < dragged.area.height]).toEqual([true, true]);
  const pinched = await moved(grid, 1e-9, [150, 150], [150, 150]);
  expect(pinched.at(207, 100)[0] - pinched.at(200, 100)[0]).toBeGreaterThan(100);
});

test('a single line moves only along itself', async () => {
  const { grid } = await plotted(surveyBins({ inlines: 1, crosslines: 500 }).map(binHeader));
  const [before, after] = [await onPhone(grid), await moved(grid, 3, [100, 10], [120, 90])];
  expect(after.at(200, 100.5)[1]).toBe(before.at(200, 100.5)[1]);
  expect(after.view.scaleX).toBeCloseTo(3 * before.view.scaleX);
});
