import { PNG } from 'pngjs';
import { DEFAULT_DISPLAY_SETTINGS, shadingOf } from '@/src/libs/display';
import { sectionFile } from '@/src/libs/display/testing/sectionFile';
import { amplitudesOf, createSlicer, openVolume } from '@/src/libs/slice';
import { binHeader, surveyBins } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';
import { loadDrawingTools } from '../drawing/loadDrawingTools';
import { PAGE, takeSnapshot } from '../drawing/takeSnapshot';
import { serveFont } from '../testing/serveFont';
import { drawSlice } from './drawSlice';

beforeAll(serveFont);

test('the CPU draws a slice with north up', async () => {
  // Crosslines rise to the north, and the northern half is positive.
  const bins = surveyBins({ azimuthDeg: 0 });
  const traces = bins.map((bin) => ({ header: binHeader(bin), samples: [bin.column < 4 ? -1 : 1] }));
  const job = createJob();
  const volume = await openVolume(await sectionFile({ samplesPerTrace: 1, traces }), job);
  const slice = await createSlicer(volume)(0, job);
  const scene = {
    volume,
    slice,
    shading: shadingOf({ ...DEFAULT_DISPLAY_SETTINGS, colorMap: 'rwb' }, [amplitudesOf(slice)]),
  };
  const size = { width: 200, height: 200 };
  const surface = { ...size, ...PAGE, ...(await loadDrawingTools()) };
  const { png } = await takeSnapshot(size, [], { isUncaptioned: true, job }, (canvas) =>
    drawSlice(canvas, scene, surface),
  );

  const { data, width } = PNG.sync.read(Buffer.from(png));
  const colourAt = (y: number) => [...data.subarray(4 * (y * width + 200)).subarray(0, 3)];
  expect([colourAt(120), colourAt(240)]).toEqual([
    [10, 41, 148],
    [173, 10, 20],
  ]);
});
