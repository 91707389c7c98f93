import { tickStep } from 'd3-array';

import { formatMeasure } from '@/src/utils/formatNumber';

import { drawLandmarks } from './drawLandmarks';
import type { MapPlot } from './Plot';
import { type Rect, type Shape, tenths } from './Shape';
import type { View } from './view';

const MARGIN = 12;

/** A round distance that is about 70 points long on the screen. */
function scaleBar({ coordinates }: MapPlot, view: View): { length: number; label: string } {
  const distance = tickStep(0, 70 / view.scaleX, 1);
  const { lengthUnit } = coordinates;
  const [value, unit] =
    lengthUnit === 'm' && distance >= 1000 ? [distance / 1000, 'km'] : [distance, lengthUnit ?? 'units'];
  return { length: distance * view.scaleX, label: `${formatMeasure(value, 8)} ${unit}` };
}

/** The labels of the corners, and under the map its scale bar and north arrow. */
export function drawMapFurniture(plot: MapPlot, view: View, area: Rect): Shape[] {
  const { length, label } = scaleBar(plot, view);
  const baseline = area.height + 19;
  const arrowX = area.width - MARGIN - 4;
  return [
    ...drawLandmarks(plot, view, area),
    { d: `M0 ${area.height}H${area.width}`, stroke: 'rule', strokeWidth: 1 },
    { d: `M${MARGIN} ${baseline - 7}v6h${tenths(length)}v-6`, stroke: 'ink', strokeWidth: 1.5 },
    { text: label, x: tenths(MARGIN + length + 8), y: baseline, anchor: 'start', fill: 'ink' },
    { d: `M${arrowX} ${baseline - 13}l5 16l-5 -4l-5 4z`, fill: 'ink' },
    { text: 'N', x: arrowX - 9, y: baseline, anchor: 'end', fill: 'ink' },
  ];
}
