import MiniSearch, { type Options } from 'minisearch';

import { byteRange, type HeaderField, sizeOf } from '@/src/libs/segy';

import type { Article } from './Article';
import { ARTICLES } from './articles';
import { FIELDS_BY_ARTICLE, storageOf } from './fieldTables';
import { LINK_TARGET } from './links';
import { LINE_BREAK } from './markdownTable';

export interface FieldMatch {
  bytes: string;
  name: string;
  storage: string;
  /** The article whose table lists the field. */
  article: Article;
}

export interface SearchResults {
  /** The query is a byte number or range, so the fields are its answer. */
  isByteQuery: boolean;
  fields: FieldMatch[];
  articles: Article[];
}

const BYTE_QUERY = /^\s*(?:bytes?\s*)?(\d+)(?:\s*[-–]\s*(\d*))?\s*$/i;
const FILLER = new Set('a an and are do does how in is my of or the to what where which why'.split(' '));

const isWord = (term: string): boolean => !/^\d+$/.test(term);

const INDEXING = {
  tokenize: (text) =>
    text
      .replace(LINK_TARGET, ' ')
      .replaceAll(LINE_BREAK, ' ')
      .replace(/(\d),(?=\d{3})/g, '$1')
      .split(/[^a-z0-9]+/i),
  processTerm: (term) => !FILLER.has(term.toLowerCase()) && term.toLowerCase(),
} satisfies Partial<Options>;

/** Finds items by the words of their texts, best first. Each text's weight is given by its name. */
function indexOf<Item>(items: Item[], boost: Partial<Record<keyof Item, number>>): (query: string) => Item[] {
  const index = new MiniSearch({
    ...INDEXING,
    fields: Object.keys(boost),
    searchOptions: { boost: boost as Record<string, number>, combineWith: 'AND', prefix: isWord },
  });
  index.addAll(items.map((item, id) => ({ ...item, id })));
  return (query) => {
    const exact = index.search(query);
    // Misspellings are a last resort, since "fold" is one letter from "hold".
    const found = exact.length ? exact : index.search(query, { fuzzy: (term) => isWord(term) && 0.2 });
    return found.map(({ id }) => items[id]);
  };
}

function overlaps({ start, type }: HeaderField, first: number, last: number): boolean {
  return start <= last && first < start + sizeOf(type);
}

/** Indexes the reference in memory, and returns its search. */
export function createSearch(): (query: string) => SearchResults {
  const fields = ARTICLES.flatMap((article) =>
    (FIELDS_BY_ARTICLE[article.id as keyof typeof FIELDS_BY_ARTICLE] ?? []).map((field) => ({
      field,
      article,
      name: field.name,
      bytes: byteRange(field),
      storage: storageOf(field),
    })),
  );
  const articlesFor = indexOf(ARTICLES, { title: 8, tags: 4, summary: 2, body: 1 });
  const fieldsNamed = indexOf(fields, { name: 1 });

  return (query) => {
    const [, first, last] = BYTE_QUERY.exec(query) ?? [];
    if (!first) return { isByteQuery: false, fields: fieldsNamed(query), articles: articlesFor(query) };
    return {
      isByteQuery: true,
      fields: fields.filter(({ field }) =>
        overlaps(field, Number(first), Math.max(Number(first), Number(last || 0))),
      ),
      articles: articlesFor(first),
    };
  };
}
