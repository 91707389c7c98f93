import type { Columns } from '@/src/libs/columns';
import { isGrid, type Layer, type Survey } from '@/src/libs/geometry';
import type { SampleColumn } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import { gridPlot } from './gridPlot';
import { defaultLayers, mapPlot } from './mapPlot';
import type { Plot, Shading } from './Plot';
import type { PlotSource } from './plotSource';
import { shadeByValue } from './shadeByValue';
import type { TraceValue } from './valueScale';
import { hasFold } from './words';

export type Colouring = 'fold' | TraceValue;

export interface PlotRequest {
  kind: Plot['kind'];
  /** The map's default layers when left out. */
  layers?: Layer[];
  /** The default when left out. */
  colouring?: Colouring;
}

/** Where fold says nothing, the grid plot opens with what does. */
export function defaultColouring(survey: Survey, kind: Plot['kind']): Colouring {
  const isPlain =
    !hasFold(survey) || (survey.kind === 'volume' && !!survey.numbering && !isGrid(survey.numbering));
  return kind === 'grid' && isPlain ? 'rms' : 'fold';
}

// The last is kept, since a large file takes seconds and a change of layers or of plot needs the same again.
const lastShading = new WeakMap<PlotSource, { key: string; shading: Shading }>();

async function shadingOf(
  source: PlotSource,
  samples: Columns<SampleColumn>,
  value: TraceValue,
  job: Job,
): Promise<Shading> {
  const key = `${value} ${samples.count}`;
  const last = lastShading.get(source);
  const shading = last?.key === key ? last.shading : await shadeByValue(source, samples, value, job);
  lastShading.set(source, { key, shading });
  return shading;
}

/** Coloured by fold until samples have been read. Null when the file has nothing for this kind of plot. */
export async function plotOf(
  source: PlotSource,
  samples: Columns<SampleColumn> | null,
  {
    kind,
    layers = defaultLayers(source.survey),
    colouring = defaultColouring(source.survey, kind),
  }: PlotRequest,
  job: Job,
): Promise<Plot | null> {
  const shading =
    samples && colouring !== 'fold' ? await shadingOf(source, samples, colouring, job) : undefined;
  return kind === 'map' ? mapPlot(source, layers, job, shading) : gridPlot(source, job, shading);
}
