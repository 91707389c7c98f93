import type { Cell, MappingSuggestion, Point, Survey } from '@/src/libs/geometry';
import type { ByteMapping, Layout, VerticalUnit } from '@/src/libs/segy';
import type { StatedValues } from '@/src/libs/stated';

/** Each value that can be held against a file by itself. */
export interface Values extends StatedValues {
  /** Of rising crossline number, or from a line's start to its end. */
  azimuthDeg: number;
  formatCode: number;
  traceCount: number;
  inlineByte: number;
  crosslineByte: number;
  xByte: number;
  yByte: number;
}

export type Subject = keyof Values;

export interface Corner {
  /** X and Y, or longitude and latitude in degrees. */
  position: Point;
  /** Its inline and crossline. Without them it stands for the nearest corner, or the nearest end of a line. */
  cell?: Cell;
}

export interface Expected extends Partial<Values> {
  corners?: Corner[];
  /** In the file's unit of length. Half a bin when left out. */
  cornerTolerance?: number;
  /** Of the interval and the record length. Milliseconds when left out. */
  verticalUnit?: VerticalUnit;
}

/** What was promised of a delivery. Plain data, so it can be stored. */
export interface LoadSheet {
  id: string;
  name: string;
  expected: Expected;
}

/** All that is known of a file without reading a trace. */
export interface Facts {
  layout: Layout;
  mapping: ByteMapping;
  survey: Survey;
  suggestion: MappingSuggestion | null;
}

export interface FileWithFacts {
  segy: Pick<Facts, 'layout'>;
  options: Pick<Facts, 'mapping'>;
  analysis: Pick<Facts, 'survey' | 'suggestion'>;
}

export function factsOf({ segy, options, analysis: { survey, suggestion } }: FileWithFacts): Facts {
  return { layout: segy.layout, mapping: options.mapping, survey, suggestion };
}
