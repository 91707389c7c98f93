import { KINDS } from '@/src/libs/geometry';
import { CHECKS } from '@/src/libs/qc';
import { BINARY_FIELDS, EXTENSION_FIELDS, TRACE_FIELDS } from '@/src/libs/segy';

import { ARTICLES, findArticle, linkedArticles } from '.';

const bodyOf = (id: string) => findArticle(id)!.body;

test('ids and titles are unique', () => {
  expect(new Set(ARTICLES.map(({ id }) => id)).size).toBe(ARTICLES.length);
  expect(new Set(ARTICLES.map(({ title }) => title)).size).toBe(ARTICLES.length);
});

test.each(ARTICLES)('every link in $id leads to another article', (article) => {
  const targets = article.body
    .split('](')
    .slice(1)
    .map((rest) => rest.slice(0, rest.indexOf(')')));
  expect(targets).not.toContain(article.id);
  expect(linkedArticles(article).map(({ id }) => id)).toEqual([...new Set(targets)]);
});

test.each(CHECKS.map(({ id }) => id))('the %s check has its article', (check) => {
  expect(bodyOf(`check-${check}`)).toMatch(/What it tests\s+\w.+Likely causes\s+- \w.+What to do\s+\w/s);
});

test.each(Object.keys(KINDS))('the kind “%s” has an article that says what to do', (kind) => {
  expect(bodyOf(`kind-${kind}`)).toMatch(/## What to (check|do)\s+- \w/);
});

test.each([
  ['binary-header', BINARY_FIELDS],
  ['trace-header', TRACE_FIELDS],
  ['trace-header-extension', EXTENSION_FIELDS],
])('%s has a row for each field', (id, fields) => {
  const starts = Array.from(bodyOf(id).matchAll(/^\| (\d+)–\d+ \|/gm), ([, start]) => Number(start));
  expect(starts).toEqual(Object.values(fields).map(({ start }) => start));
});

test('a row gives the field’s storage and its codes in order', () => {
  expect(bodyOf('trace-header')).toContain(
    '| 181–184 | **CDP X**&#10;*4-byte signed integer, scaled by 71–72, from revision 1* |',
  );
  expect(bodyOf('binary-header')).toContain('`-1` Other&#10;`0` Unknown&#10;`1` As recorded');
});

test('the format table says that exactly codes 2, 3, 5 and 8 are decoded on import', () => {
  const drawn = Array.from(
    bodyOf('sample-formats').matchAll(/^\| (\d+) .*Decoded on import/gm),
    ([, code]) => code,
  );
  expect(drawn).toEqual(['2', '3', '5', '8']);
});
