import type { Article } from '../Article';
import { CHECK_ARTICLES } from './checks';
import { DISPLAY_ARTICLES } from './display';
import { BYTE_ORDER, FILE_STRUCTURE, REVISIONS, SAMPLE_FORMAT_CODES } from './format';
import { GEOMETRY_ARTICLES } from './geometry';
import { BINARY_HEADER, TEXT_HEADER, TRACE_HEADER, TRACE_HEADER_EXTENSION } from './headers';
import { KIND_ARTICLES } from './kinds';

const GROUPS = {
  'The format': [
    FILE_STRUCTURE,
    TEXT_HEADER,
    BINARY_HEADER,
    TRACE_HEADER,
    TRACE_HEADER_EXTENSION,
    REVISIONS,
    SAMPLE_FORMAT_CODES,
    BYTE_ORDER,
  ],
  'Kinds of data': KIND_ARTICLES,
  Geometry: GEOMETRY_ARTICLES,
  Display: DISPLAY_ARTICLES,
  'QC checks': CHECK_ARTICLES,
};

/** In reading order. */
export const ARTICLES: Article[] = Object.entries(GROUPS).flatMap(([group, texts]) =>
  texts.map((text) => ({ ...text, group })),
);

export function findArticle(id: string): Article | undefined {
  return ARTICLES.find((article) => article.id === id);
}
