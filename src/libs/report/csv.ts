import { unparse } from 'papaparse';

// papaparse's own pattern lets a formula through when it holds a line break.
const FORMULA = /^[=+\-@\t\r]/;
// Without it, Excel reads "µs" in the wrong character set.
const BYTE_ORDER_MARK = '\uFEFF';

/** A table for a spreadsheet, in which text stays text. */
export function csv(fields: string[], data: (string | number)[][]): string {
  return `${BYTE_ORDER_MARK}${unparse({ fields, data }, { escapeFormulae: FORMULA })}\r\n`;
}
