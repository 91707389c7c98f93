import { type Amplitudes, colorsAlong, createTally, NATIVE_FLOAT, type Shading } from '@/src/libs/display';

import type { Slice } from './createSlicer';

const SHADES = 255;

export function amplitudesOf({ values }: Slice): Amplitudes {
  const tally = createTally(NATIVE_FLOAT);
  tally.add({ bytes: new Uint8Array(values.buffer), format: NATIVE_FLOAT });
  return tally.amplitudes();
}

/** Red, green, blue and alpha for each pixel, as the section's shader would colour it. One with no sample is clear. */
export function paintSlice({ values }: Slice, { ends: [low, high], stops }: Shading): Uint8Array {
  const colors = colorsAlong(stops, SHADES).flatMap((rgb) => [
    ...rgb.map((share) => Math.round(255 * share)),
    255,
  ]);
  const palette = new Int32Array(Uint8Array.from(colors).buffer);
  const texels = new Int32Array(values.length);
  const last = SHADES - 1;
  const scale = last / (high - low || Number.EPSILON);
  for (let pixel = 0, count = values.length; pixel < count; pixel++) {
    const shade = (values[pixel] - low) * scale + 0.5;
    // NaN passes neither test.
    if (shade >= 0) texels[pixel] = palette[shade < last ? shade | 0 : last];
    else if (shade < 0) texels[pixel] = palette[0];
  }
  return new Uint8Array(texels.buffer);
}
