import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { interpolateViridis } from 'd3-scale-chromatic';

import type { ColorMap } from './displaySettings';

/** Enough that straight lines between them follow a curved map. */
export const STOP_COUNT = 17;

type Rgb = number[];

/** `count` evenly spaced colours along the straight lines between evenly spaced stops. */
export function colorsAlong(stops: Rgb[], count: number): Rgb[] {
  const places = stops.map((_, index) => (index * (count - 1)) / (stops.length - 1));
  const colorAt = scaleLinear(places, stops);
  // d3 hands out the same array each time.
  return range(count).map((place) => [...colorAt(place)]);
}

const rgbOf = (hex: string): Rgb => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

/** From the low end to the high one, as red, green and blue from 0 to 1. */
export const COLOR_STOPS: Record<ColorMap, Rgb[]> = {
  grey: colorsAlong(
    [
      [1, 1, 1],
      [0, 0, 0],
    ],
    STOP_COUNT,
  ),
  rwb: colorsAlong(
    [
      [0.68, 0.04, 0.08],
      [0.93, 0.45, 0.36],
      [1, 1, 1],
      [0.36, 0.56, 0.86],
      [0.04, 0.16, 0.58],
    ],
    STOP_COUNT,
  ),
  viridis: range(STOP_COUNT).map((stop) => rgbOf(interpolateViridis(stop / (STOP_COUNT - 1)))),
};
