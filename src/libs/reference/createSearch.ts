import MiniSearch, { type Options, type SearchOptions } from 'minisearch';

import { byteRange, type HeaderField, sizeOf } from '@/src/libs/segy';

import type { Article } from './Article';
import { ARTICLES } from './articles';
import { FIELDS_BY_ARTICLE, storageOf } from './fieldTables';
import { LINK_TARGET } from './links';
import { LINE_BREAK } from './markdownTable';
import { bytesAskedIn, isFiller, ungrouped } from './readQuery';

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

const isWord = (term: string): boolean => !/^\d+$/.test(term);

const INDEXING = {
  tokenize: (text) =>
    ungrouped(text)
      .replace(LINK_TARGET, ' ')
      .replaceAll(LINE_BREAK, ' ')
      .split(/[^a-z0-9]+/i),
  processTerm: (term) => !isFiller(term) && term.toLowerCase(),
} satisfies Partial<Options>;

/** A word without its ending, which as a prefix finds its other forms. */
const stemOf = (term: string): string | false =>
  INDEXING.processTerm(term) && term.toLowerCase().replace(/^(.{4,}?)(ed|ing|s)$/, '$1');

const EVERY_WORD: SearchOptions[] = [
  { processTerm: stemOf },
  // Misspellings come second, since "fold" is one letter from "hold".
  { fuzzy: (term) => isWord(term) && 0.2 },
];
const ANY_WORD: SearchOptions = { processTerm: stemOf, combineWith: 'OR' };

/**
 * Finds items by the words of their texts, best first. Each text's weight is given by its name.
 * The first attempt that finds anything gives the answer.
 */
function indexOf<Item>(
  items: Item[],
  boost: Partial<Record<keyof Item, number>>,
  attempts: SearchOptions[],
): (query: string) => Item[] {
  const index = new MiniSearch({
    ...INDEXING,
    fields: Object.keys(boost),
    searchOptions: { boost: boost as Record<string, number>, combineWith: 'AND', prefix: isWord },
  });
  index.addAll(items.map((item, id) => ({ ...item, id })));
  return (query) => {
    for (const options of attempts) {
      const found = index.search(query, options);
      if (found.length > 0) return found.map(({ id }) => items[id]);
    }
    return [];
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
  const articlesFor = indexOf(ARTICLES, { title: 8, tags: 4, summary: 2, body: 1 }, [
    ...EVERY_WORD,
    ANY_WORD,
  ]);
  const fieldsNamed = indexOf(fields, { name: 1 }, EVERY_WORD);

  return (query) => {
    const bytes = bytesAskedIn(query);
    if (!bytes) return { isByteQuery: false, fields: fieldsNamed(query), articles: articlesFor(query) };
    return {
      isByteQuery: true,
      fields: fields.filter(({ field }) => overlaps(field, bytes.first, bytes.last)),
      articles: articlesFor(String(bytes.first)),
    };
  };
}
