export type { Article } from './Article';
export { ARTICLES, findArticle } from './articles';
export { createSearch, type FieldMatch, type SearchResults } from './createSearch';
export { linkedArticles } from './links';
