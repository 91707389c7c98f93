/** A table cell cannot hold a new line, but it can hold the entity for one. */
export const LINE_BREAK = '&#10;';

/** A column whose title starts with # holds figures. A cell given as a list is a name with details under it. */
export function markdownTable(titles: string[], rows: (string | number | string[])[][]): string {
  const cell = (value: string | number | string[]): string | number =>
    Array.isArray(value) ? [`**${value[0]}**`, ...value.slice(1)].join(LINE_BREAK) : value;
  return [
    titles.map((title) => title.replace(/^#/, '')),
    titles.map((title) => (title.startsWith('#') ? '--:' : '---')),
    ...rows.map((row) => row.map(cell)),
  ]
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n');
}
