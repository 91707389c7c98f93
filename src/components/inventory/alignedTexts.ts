import { max } from 'd3-array';

import { formatValue } from '@/src/utils/formatNumber';

const MOST_DECIMALS = 7;

const decimalsOf = (text: string): number => text.split('.')[1]?.length ?? 0;

/** Values with one number of decimals, so that their digits line up. */
export function alignedTexts(values: Float64Array): string[] {
  const texts = Array.from(values, formatValue);
  const decimals = Math.min(MOST_DECIMALS, max(texts, decimalsOf) ?? 0);
  return texts.map((text, at) => (decimalsOf(text) < decimals ? values[at].toFixed(decimals) : text));
}
