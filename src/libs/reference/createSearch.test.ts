import { createSearch } from '.';

const search = createSearch();
const articleIds = (query: string) => search(query).articles.map(({ id }) => id);
const fieldsOf = (query: string) =>
  search(query).fields.map(({ article, bytes, name }) => `${article.id} ${bytes} ${name}`);

test.each([
  ['polarity', 'polarity'],
  ['POLAR', 'polarity'],
  ['polarty', 'polarity'],
  ['agc', 'gain-and-clip'],
  ['ebcdic', 'text-header'],
  ['little-endian', 'byte-order'],
  ['what is a gather?', 'inline-crossline-fold'],
  ['ffid', 'trace-header'],
  ['duplicate', 'check-duplicateIlXl'],
  ['Trailing bytes or variable trace length', 'check-sampleCount'],
  ['possibly unassigned', 'byte-mapping'],
  ['agc meaning', 'gain-and-clip'],
  ['what does AGC stand for?', 'gain-and-clip'],
  ['why did my file fail', 'qc-results'],
  ['my file failed', 'qc-results'],
  ['please explain polarity to me', 'polarity'],
  ['the text is garbled nonsense', 'text-header'],
  ['what’s a gather', 'inline-crossline-fold'],
  ['cyrillic', 'text-header'],
])('“%s” finds %s first', (query, id) => {
  expect(articleIds(query)[0]).toBe(id);
});

test.each([
  '189',
  '190',
  'byte 192',
  ' Bytes 189-192 ',
  '189–192',
  '189-',
  '189-1',
  'what does byte 189 mean',
  'what is at 189?',
  'who fills in bytes 189 to 192',
])('“%s” finds the field that covers it', (query) => {
  expect(search(query).isByteQuery).toBe(true);
  expect(fieldsOf(query)).toEqual(['trace-header 189–192 Inline']);
});

test('a byte number is looked up in every header, and in the articles', () => {
  expect(fieldsOf('3226')).toEqual(['binary-header 3225–3226 Sample format']);
  expect(fieldsOf('71')).toEqual([
    'trace-header 71–72 Coordinate scalar',
    'trace-header-extension 65–72 Datum at receiver',
  ]);
  expect(articleIds('71')).toContain('coordinates');
});

test('a range finds each field within it', () => {
  expect(search('181-196').fields.map(({ name }) => name)).toEqual(['CDP X', 'CDP Y', 'Inline', 'Crossline']);
});

test('a field is found by its name, and says how it is stored', () => {
  expect(search('recording delay').fields).toMatchObject([
    { bytes: '109–110', storage: '2-byte signed integer, ms, scaled by 215–216' },
  ]);
});

test('a second word narrows the results', () => {
  expect(articleIds('polarity').length).toBeGreaterThan(1);
  expect(articleIds('polarity seabed')).toEqual(['polarity']);
});

test('words that no article holds together find the articles of each', () => {
  expect(articleIds('seabed ebcdic')).toEqual(expect.arrayContaining(['polarity', 'text-header']));
});

test('a number in a question is a byte only if it is called one, or stands alone', () => {
  expect(search('what is format 5').isByteQuery).toBe(false);
  expect(search('4-byte float').isByteQuery).toBe(false);
  expect(fieldsOf('byte 3,226')).toEqual(['binary-header 3225–3226 Sample format']);
});

test.each(['zzzz', '9999', '(*[', 'constructor', 'coordzero'])('“%s” finds nothing', (query) => {
  expect(search(query)).toMatchObject({ fields: [], articles: [] });
});
