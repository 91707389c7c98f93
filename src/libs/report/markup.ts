import { escape } from 'html-escaper';

/** Text that is already HTML. Everything else is escaped on its way into a page. */
export interface Markup {
  trusted: string;
}

type Part = string | number | Markup | false | null | Part[];

function render(part: Part): string {
  if (part === false || part === null) return '';
  if (Array.isArray(part)) return part.map(render).join('');
  return typeof part === 'object' ? part.trusted : escape(String(part));
}

export function markup(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return { trusted: literals.reduce((text, literal, index) => text + render(parts[index - 1]) + literal) };
}
