import type { Layout } from './layout/Layout';
import { notDecodedMessage } from './sampleFormats';

/**
 * Decodes `count` samples that begin at byte `at` into `out`, taking every `step`th. Values are as stored, NaN
 * included. Only a Float64Array holds every 32-bit integer exactly.
 */
export function decodeSamples(
  view: DataView,
  at: number,
  count: number,
  layout: Pick<Layout, 'formatCode' | 'byteOrder'>,
  out: Float32Array | Float64Array,
  step: number = 1,
): void {
  const little = layout.byteOrder === 'little';
  // A loop for each format: on an interpreter, a call for each sample would double the time.
  switch (layout.formatCode) {
    case 5:
      for (let i = 0, by = 4 * step; i < count; i++, at += by) out[i] = view.getFloat32(at, little);
      return;
    case 2:
      for (let i = 0, by = 4 * step; i < count; i++, at += by) out[i] = view.getInt32(at, little);
      return;
    case 3:
      for (let i = 0, by = 2 * step; i < count; i++, at += by) out[i] = view.getInt16(at, little);
      return;
    case 8:
      for (let i = 0; i < count; i++, at += step) out[i] = view.getInt8(at);
      return;
    default:
      throw new Error(notDecodedMessage(layout.formatCode));
  }
}
