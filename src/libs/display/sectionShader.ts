import { type TileGeometry, TRACE_PREFIX } from './buildTile';
import { STOP_COUNT } from './colorMaps';
import type { Shading } from './shadingOf';

/**
 * Draws one tile in any mode, in SkSL, leaving clear what has no sample. Amplitudes are in clip levels, and
 * lengths in physical pixels. Everything is `float`, since a phone's `half` holds neither a sample nor a
 * texel's address.
 */
export const SECTION_SHADER = `
uniform shader tile;
uniform float2 origin;      // line and texel at the canvas's origin
uniform float2 perPoint;    // lines and texels in one point
uniform float pixelRatio;
uniform float tightest;     // points between wiggles, under which they merge
uniform float lineCount;
uniform float bigEndian;
uniform float mode;         // 0 wiggle, 1 wiggle with fill, 2 variable density
uniform float logGain;      // log2 of constant gain over clip level
uniform float polarity;
uniform float straight;     // 1 for straight lines between samples
uniform float2 ramp;        // the amplitude at the colour ramp's middle, and from there to its ends
uniform float3 stops[${STOP_COUNT}];

const float PREFIX = ${TRACE_PREFIX}.0;

// Rebuilds a float from its top three bytes. The scale joins the exponent, so no size of data overflows.
float fetch(float texel, float line, float logScale) {
  float3 b = floor(float3(tile.eval(float2(texel + 0.5, line + 0.5)).rgb) * 255.0 + 0.5);
  if (bigEndian < 0.5) b = b.bgr;
  float negative = step(128.0, b.r);
  float low = step(128.0, b.g);
  float exponent = 2.0 * (b.r - 128.0 * negative) + low;
  float mantissa = (b.g - 128.0 * low) / 128.0 + b.b / 32768.0 + min(exponent, 1.0);
  float size = mantissa * exp2(clamp(max(exponent, 1.0) - 127.0 + logScale, -60.0, 30.0));
  return exponent > 254.5 ? 0.0 : size * (1.0 - 2.0 * negative);
}

// A place in a trace: its line, the position among its samples, and the index of its last sample.
float3 placeIn(float line, float texel) {
  if (line < 0.0 || line >= lineCount) return float3(0.0, 0.0, -2.0);
  return float3(line, texel - fetch(0.0, line, 0.0), floor(fetch(1.0, line, 0.0) + 0.5) - 1.0);
}

bool hasData(float3 place) {
  return place.z >= 0.0 && place.y >= -0.51 && place.y <= place.z + 0.51;
}

float amplitude(float3 place, float index) {
  return polarity * fetch(PREFIX + clamp(index, 0.0, place.z), place.x, logGain);
}

// A Catmull-Rom slope, held back beside silence so that no ripple is invented before a spike or a first break.
float slope(float before, float at, float after) {
  float most = 3.0 * max(abs(at), min(abs(at - before), abs(after - at)));
  return clamp(0.5 * (after - before), -most, most);
}

// The coefficients of the cubic between the samples on either side of a place.
float4 cubicAt(float3 place) {
  float index = floor(place.y);
  float a = amplitude(place, index);
  float b = amplitude(place, index + 1.0);
  if (straight > 0.5) return float4(a, b - a, 0.0, 0.0);
  float slopeA = slope(amplitude(place, index - 1.0), a, b);
  float slopeB = slope(a, b, amplitude(place, index + 2.0));
  return float4(a, slopeA, 3.0 * (b - a) - 2.0 * slopeA - slopeB, 2.0 * (a - b) + slopeA + slopeB);
}

float valueOf(float4 cubic, float t) {
  return cubic.x + t * (cubic.y + t * (cubic.z + t * cubic.w));
}

// The least and greatest amplitude of one trace within a pixel.
float2 extremesAt(float3 place, float texelsPerPixel) {
  if (texelsPerPixel <= 1.0) {
    float value = valueOf(cubicAt(place), fract(place.y));
    // The pixel that holds a sample shows the sample itself, so a spike keeps its size.
    float nearest = floor(place.y + 0.5);
    if (abs(nearest - place.y) <= 0.5 * texelsPerPixel) value = amplitude(place, nearest);
    return float2(value);
  }
  float2 range = float2(1e20, -1e20);
  float index = ceil(place.y - 0.5 * texelsPerPixel);
  for (int i = 0; i < 4; i++) {
    if (i > 0 && index >= place.y + 0.5 * texelsPerPixel) break;
    float value = amplitude(place, index);
    range = float2(min(range.x, value), max(range.y, value));
    index += 1.0;
  }
  return range;
}

float3 colourOf(float t) {
  float place = 0.5 * (t + 1.0) * ${STOP_COUNT - 1}.0;
  float3 colour = stops[0];
  for (int i = 1; i < ${STOP_COUNT}; i++) colour = mix(colour, stops[i], clamp(place - float(i - 1), 0.0, 1.0));
  return colour;
}

// Variable density, and wiggles too close to tell apart, which merge into the tone that their ink would give.
float4 shade(float2 at, float2 perPixel) {
  float reach = 0.5 * max(perPixel.x, 1.0);
  float line = min(ceil(at.x - reach), lineCount - 1.0);
  float2 range = float2(1e20, -1e20);
  for (int i = 0; i < 8; i++) {
    if (i > 0 && line >= at.x + reach) break;
    float3 place = placeIn(line, at.y);
    if (hasData(place)) {
      float2 own = extremesAt(place, perPixel.y);
      range = float2(min(range.x, own.x), max(range.y, own.y));
    }
    line += 1.0;
  }
  if (range.x > range.y) return float4(0.0);

  // The sum of the two lobes: a lone spike keeps its size, and a zero crossing stays smooth.
  float value = max(range.y, 0.0) + min(range.x, 0.0);
  if (mode > 1.5) return float4(colourOf(clamp((value - ramp.x) / ramp.y, -1.0, 1.0)), 1.0);
  float ink = mode > 0.5 ? max(value, -0.25 * value) : 0.8 * max(range.y, -range.x);
  return float4(0.0, 0.0, 0.0, mix(0.14, 1.0, clamp(ink, 0.0, 1.0)));
}

// For a piece of the curve, with the pixel's centre at (x, 0): its distance, and the pixel's share of its fill.
float2 measure(float x, float2 a, float2 b) {
  float2 along = b - a;
  float2 from = float2(x, 0.0) - a;
  float away = length(from - along * clamp(dot(from, along) / dot(along, along), 0.0, 1.0));
  float top = max(a.y, -0.5);
  float bottom = min(b.y, 0.5);
  float edge = a.x + along.x * (0.5 * (top + bottom) - a.y) / along.y;
  return float2(away, max(bottom - top, 0.0) * clamp(min(edge, x + 0.5) - max(0.0, x - 0.5), 0.0, 1.0));
}

float inkOf(float line, float2 at, float2 perPixel) {
  float3 place = placeIn(line, at.y);
  if (!hasData(place)) return 0.0;
  float spacing = 1.0 / perPixel.x;
  float weight = clamp(0.13 * spacing, 0.4, max(0.9, 0.6 * pixelRatio));
  float reach = 0.5 * max(weight, 1.0) + 0.5;
  float swing = spacing - 0.5 * weight;
  float x = (at.x - line) * spacing;

  bool smoothed = perPixel.y < 0.3;
  float4 cubic = smoothed ? cubicAt(place) : float4(0.0);
  float index = floor(place.y - reach * perPixel.y);
  float2 last = float2(0.0);
  float away = 1e6;
  float fill = 0.0;
  for (int i = 0; i < 12; i++) {
    float y = (float(i) - 1.0) * reach;
    float value = valueOf(cubic, fract(place.y) + y * perPixel.y);
    if (!smoothed) {
      y = (index + float(i) - place.y) / perPixel.y;
      value = amplitude(place, index + float(i));
    }
    float2 point = float2(clamp(value * spacing, -swing, swing), y);
    if (i > 0) {
      float2 piece = measure(x, last, point);
      away = min(away, piece.x);
      fill += piece.y;
    }
    if (y >= reach) break;
    last = point;
  }
  float stroke = clamp(reach - away, 0.0, 1.0) * min(weight, 1.0);
  return mode > 0.5 ? stroke + fill - stroke * fill : stroke;
}

half4 main(float2 point) {
  float2 at = origin + point * perPoint;
  float2 perPixel = perPoint / pixelRatio;
  if (mode > 1.5 || perPixel.x > 0.5 || perPoint.x * tightest > 1.0) return half4(shade(at, perPixel));
  // A trace swings at most one spacing, so only the two on either side of a pixel can reach it.
  float clear = 1.0;
  for (int side = 0; side < 2; side++) clear *= 1.0 - inkOf(floor(at.x) + float(side), at, perPixel);
  return half4(0.0, 0.0, 0.0, 1.0 - clear);
}
`;

/** Where a section lies on the canvas: the column and row at its origin, and how many of each fit in a point. */
interface Placement {
  column: number;
  row: number;
  columnsPerPoint: number;
  rowsPerPoint: number;
  pixelRatio: number;
  tightestWiggles: number;
}

/** The shader's uniforms, in the order in which it declares them. */
export function uniformsOf(tile: TileGeometry, placement: Placement, shading: Shading): number[] {
  'worklet';
  return [
    (placement.column - tile.firstColumn) / tile.columnsPerLine,
    (placement.row - tile.firstRow) / tile.rowsPerTexel,
    placement.columnsPerPoint / tile.columnsPerLine,
    placement.rowsPerPoint / tile.rowsPerTexel,
    placement.pixelRatio,
    placement.tightestWiggles,
    tile.height,
    tile.bigEndian ? 1 : 0,
    ['wiggle', 'wiggleFill', 'density'].indexOf(shading.mode),
    shading.logGain,
    shading.polarity,
    shading.isLinear ? 1 : 0,
    ...shading.ramp,
    ...shading.stops.flat(),
  ];
}
