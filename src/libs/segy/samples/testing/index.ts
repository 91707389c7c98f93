import { writeSegy } from '@/src/libs/synthetic';
import { memorySource } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';

import { chooseDecoding, openSegy } from '../..';

/** Values that each format holds exactly, its extremes among them. */
export const VALUES_BY_FORMAT = {
  1: [0, 1, -118.625, 2 ** -100, -(2 ** 120), 0xffffff, 0.15625],
  2: [0, 1, -1, 2147483647, -2147483648, 0x01020304, -70000],
  3: [0, 1, -1, 32767, -32768, 0x0102, -300],
  5: [0, 1, -118.625, 2 ** -149, -(2 ** 127), 0xffffff, 0.15625],
  6: [0, 1, -0.1, 1e300, -1e-300, Math.PI, 5e-324],
  7: [0, 1, -1, 8388607, -8388608, 0x010203, -70000],
  8: [0, 1, -1, 127, -128, 64, -3],
  9: [0, 1, -1, 2 ** 53 - 1, -(2 ** 63), 0x010203040506, -(2 ** 32) - 1],
  10: [0, 1, 4294967295, 2147483648, 0x01020304, 70000, 255],
  11: [0, 1, 65535, 32768, 0x0102, 300, 255],
  12: [0, 1, 2 ** 63, 2 ** 53 - 1, 0x010203040506, 2 ** 32, 2 ** 31],
  15: [0, 1, 16777215, 8388608, 0x010203, 70000, 255],
  16: [0, 1, 255, 128, 127, 64, 3],
};

export const EVERY_FORM = Object.keys(VALUES_BY_FORMAT).flatMap((code) =>
  (['big', 'little'] as const).map((byteOrder) => ({ formatCode: Number(code), byteOrder })),
);

/** A written file, opened and with its decoding chosen. */
export async function openWritten(spec, { decode = true, overrides = {} as { formatCode?: number } } = {}) {
  const bytes = spec instanceof Uint8Array ? spec : writeSegy(spec);
  const segy = await openSegy(memorySource(bytes), overrides, createJob());
  const request = { decode, isFormatGiven: overrides.formatCode !== undefined };
  return {
    ...segy,
    bytes,
    layout: { ...segy.layout, ...(await chooseDecoding(segy, request, createJob())) },
  };
}

export function seededRandom(seed) {
  let state = seed * 7919 + 13;
  const uniform = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const normal = () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
  return { uniform, normal };
}
