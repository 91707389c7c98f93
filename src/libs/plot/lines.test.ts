import { binHeader, surveyBins } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import { chartSvg, gridNames, markFinding, nameCell, pickAt, stepChart, zoomTarget } from '.';
import { isNear, labelsOf, lineHeaders, onPhone, plotted, shotHeaders } from './testing';

const placeOf = (header): [number, number] => [header[181], header[185]];

describe('a line with a missing and a repeated CDP, a stray, a freeze and a jump', () => {
  const all = lineHeaders(400, (at) => {
    if (at === 50) return [0, 900];
    if (at > 200 && at < 220) return [25 * (200 - at), 0];
    return [0, at >= 300 ? 2000 : 0];
  });
  const headers = all.flatMap((header, at) => (at === 100 ? [] : at === 150 ? [header, header] : [header]));
  let plots;
  beforeAll(async () => (plots = await plotted(headers)));

  test('has each marked where it lies, in the words of a line', async () => {
    const shown = await onPhone(plots.map);
    for (const [paint, at] of Object.entries({
      hole: 100,
      duplicate: 150,
      stray: 50,
      freeze: 200,
      jump: 300,
    })) {
      expect(new Set(shown.dots(paint).map((dot) => isNear(dot, shown.at(...placeOf(all[at])))))).toEqual(
        new Set([true]),
      );
    }
    expect(labelsOf(plots.map)).toEqual(
      expect.arrayContaining(['Missing CDP', 'Repeated CDP', 'Frozen position', 'Jump', 'Off the line']),
    );
    expect(labelsOf(plots.map).join()).not.toContain('Fold');
    expect(gridNames(plots.source.survey).title).toBe('CDPs along the line');
  });

  test('names the missing CDP at a tap, and marks it as a finding over the rest', async () => {
    const marked = await markFinding(
      plots.map,
      plots.source,
      { traceIndexes: [], cells: [[0, 1101]] },
      createJob(),
    );
    const shown = await onPhone(marked);
    const place = shown.at(...placeOf(all[100]));
    const picked: any = await pickAt(marked, plots.source, shown.view, place, createJob());
    expect(nameCell(plots.source.survey, picked.emptyCell)).toBe('CDP 1101');
    expect(shown.dots('marked').map((dot) => isNear(dot, place))).toEqual([true]);
    const paints = shown.data.map((shape: any) => shape.stroke).filter((paint) => paint !== 'paper');
    expect(paints[paints.length - 1]).toBe('marked');
  });

  test('has a step for each CDP, in which a gap is no jump', () => {
    const chart = stepChart(plots.source)!;
    const [steps, ...faults] = chart.series;
    const stepAt = (cdp) => steps.y[Array.from(steps.x).indexOf(cdp)];
    expect([1102, 1210, 1301].map(stepAt)).toEqual([25, 0, expect.closeTo(Math.hypot(25, 2000), 1)]);
    expect(faults.map(({ label, x }) => [label, Math.floor(x[0])])).toEqual([
      ['Off the line', 1051],
      ['Jump', 1301],
      ['Frozen position', 1210],
    ]);
    expect(chartSvg(chart, { width: 400, height: 200 })).toContain('>CDP<');
  });
});

test('shots have no fold, and a misplaced one is marked at its source', async () => {
  const headers = shotHeaders(20, 24).map((header) =>
    header[9] === 110 ? { ...header, 77: header[77] + 3000 } : header,
  );
  const { map, grid, source } = await plotted(headers.filter((_, at) => at !== 30));
  expect(labelsOf(grid)).toEqual(['Trace', 'Missing channel']);
  expect(labelsOf(map)).toEqual(['Source', 'Receiver', 'Misplaced shot']);
  expect(map.caveats).toEqual(['1 point lies far from the rest.']);
  expect(nameCell(source.survey, source.holes[0])).toBe('record 102, channel 7');
  expect(stepChart(source)!.x.title).toBe('Record');
  const { marks } = await markFinding(
    map,
    source,
    { check: 'navigation', traceIndexes: [220], cells: [] },
    createJob(),
  );
  expect([...marks[marks.length - 1].y]).toEqual([6_003_000]);
});

describe.each([1, 2, 30])('a stray %d times the size of the survey away does not shrink', (times) => {
  const bins = surveyBins({ inlines: 20, crosslines: 20, inlineSpacing: 25, crosslineSpacing: 25 });
  const surveys = {
    volume: (off) => bins.map((bin, at) => binHeader(at === 210 ? { ...bin, y: bin.y + off * 700 } : bin)),
    line: (off) => lineHeaders(100, (at) => [0, at === 40 ? off * 2500 : 0]),
    spread: (off) =>
      shotHeaders(6, 48).map((header, at) =>
        at === 100 ? { ...header, 85: header[85] + off * 1500 } : header,
      ),
  };
  test.each(Object.entries(surveys))('a %s', async (_, headersOf) => {
    const [sound, faulty] = [await plotted(headersOf(0)), await plotted(headersOf(times))];
    expect([sound.map.frame.farCount, faulty.map.frame.farCount]).toEqual([0, 1]);
    expect(faulty.map.frame.bulk).toEqual(sound.map.frame.bulk);
  });
});

test('Zoom in heads for the finding, or else for a trace when the middle is blank', async () => {
  const headers = lineHeaders(200, (at) => [0, at >= 100 ? 3000 : 0]);
  const { map, source } = await plotted(headers);
  const { view, area, at } = await onPhone(map);
  const isAt = ([x, y], header) => isNear({ x, y }, at(...placeOf(header)));
  const target = await zoomTarget(map, view, area, createJob());
  expect(headers.filter((header) => isAt(target, header))).toHaveLength(1);
  const marked = await markFinding(map, source, { traceIndexes: [3], cells: [] }, createJob());
  expect(isAt(await zoomTarget(marked, view, area, createJob()), headers[3])).toBe(true);
});
