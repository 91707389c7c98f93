/** A whole number as people type one: with spaces or commas between its thousands, or either minus. Else NaN. */
export function parseWholeNumber(text: string): number {
  const typed = text.trim().replace('−', '-');
  return /^[-+]?(\d+|\d{1,3}([ ,]\d{3})+)$/.test(typed) ? Number(typed.replace(/[ ,]/g, '')) : NaN;
}
