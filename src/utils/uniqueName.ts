/** The name, or if that is taken, the name with " (2)", " (3)" and so on before its extension. */
export function uniqueName(name: string, taken: string[]): string {
  const dot = name.lastIndexOf('.');
  const [stem, extension] = dot > 0 ? [name.slice(0, dot), name.slice(dot)] : [name, ''];
  let candidate = name;
  for (let number = 2; taken.includes(candidate); number++) candidate = `${stem} (${number})${extension}`;
  return candidate;
}
