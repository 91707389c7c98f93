import { formatCount, formatValue } from './formatNumber';

/** What a field accepts. Without `decimals` it takes whole numbers only. */
export interface NumberRule {
  min?: number;
  max?: number;
  decimals?: boolean;
  /** It may be left empty, which gives neither a value nor a problem. */
  optional?: boolean;
}

export type Reading = { value: number; problem?: never } | { value?: never; problem?: string };

/** The sign, the whole part, its grouping mark, the decimal mark, the fraction and the exponent. */
const NUMBER = /^([-+]?) ?(\d*|[1-9]\d{0,2}([ ',.])(?:\d{2,3}\3)*\d{3})(?:([.,])(\d*))?(e[-+]?\d+)?$/i;

/** Undoes what keyboards and word processors do to digits, spaces, minus signs and apostrophes. */
function plainOf(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u2019\u066c]/g, "'")
    .trim();
}

function describe({ min, max, decimals }: NumberRule): string {
  const write = decimals ? formatValue : formatCount;
  if (min === undefined) return max === undefined ? 'Enter a number.' : `Enter ${write(max)} or less.`;
  return max === undefined ? `Enter ${write(min)} or more.` : `Enter ${write(min)} to ${write(max)}.`;
}

/** Reads a number as people type one, such as "1 000", "−12,5" or "1,234.5", or says why it is refused. */
export function readNumber(text: string, rule: NumberRule = {}): Reading {
  const { min = -Infinity, max = Infinity, decimals, optional } = rule;
  const plain = plainOf(text);
  // A lone minus is a number half typed, not a mistake.
  if (optional && (plain === '' || plain === '-')) return {};

  // Three digits after the only mark may be thousands or a fraction. A point is always taken as a decimal mark.
  const isEitherWay = /^[-+]? ?[1-9]\d{0,2},\d{3}$/.test(plain);
  if (isEitherWay && decimals)
    return { problem: `Enter ${plain.replace(',', '')} or ${plain.replace(',', '.')}: it could be either.` };

  const parts = NUMBER.exec(isEitherWay ? plain.replace(',', '') : plain);
  if (!parts) return { problem: describe(rule) };
  const [, sign, whole, groupMark, decimalMark, fraction = '', exponent = ''] = parts;
  if (whole + fraction === '' || (groupMark && groupMark === decimalMark)) return { problem: describe(rule) };
  if (!decimals && (decimalMark || exponent)) return { problem: 'Enter a whole number.' };

  // Adding zero turns "-0" into 0.
  const value = Number(`${sign}${whole.replace(/\D/g, '')}.${fraction}${exponent}`) + 0;
  const fits = Math.abs(value) <= Number.MAX_SAFE_INTEGER && value >= min && value <= max;
  return fits ? { value } : { problem: describe(rule) };
}
