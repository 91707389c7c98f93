import { type Markup, markup } from './markup';
import { REPORT_STYLE } from './reportStyle';

/** A page to print. It holds no script and refers to nothing outside itself. */
export function page(title: string, body: Markup): string {
  return markup`<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>${{ trusted: REPORT_STYLE }}</style>
</head>
<body>
  ${body}
</body>
</html>`.trusted;
}

/** Moves to the next page as a whole when it does not fit. */
export function section(title: string, body: Markup): Markup {
  return markup`<section class="whole"><h2>${title}</h2>${body}</section>`;
}

/** May be longer than a page, so it runs on. */
export function longSection(title: string, body: Markup): Markup {
  return markup`<section><h2>${title}</h2>${body}</section>`;
}

export const remark = (text: string): Markup => markup`<p class="muted">${text}</p>`;
