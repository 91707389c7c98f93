import type { Article } from './Article';
import { findArticle } from './articles';

/** The part of a markdown link that follows its words. */
export const LINK_TARGET = /\]\(([^)]*)\)/g;

/** The articles that this one links to, in order of first mention. */
export function linkedArticles({ body }: Article): Article[] {
  const ids = new Set(Array.from(body.matchAll(LINK_TARGET), ([, id]) => id));
  return [...ids].flatMap((id) => findArticle(id) ?? []);
}
