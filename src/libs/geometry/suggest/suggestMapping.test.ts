import { checkHeaders } from '@/src/libs/qc/testing';
import { describeMapping } from '@/src/libs/segy';
import { surveyBins } from '@/src/libs/synthetic';

import { namedBytes } from './namedBytes';

async function suggested(headers, spec) {
  const { suggestion } = await checkHeaders(headers, spec);
  return (
    suggestion &&
    ['inline', 'crossline', 'x', 'y'].map((name) => describeMapping(suggestion.mapping[name])).join(' ')
  );
}

const position = ({ x, y }, at) => ({ 71: -100, [at]: Math.round(x * 100), [at + 4]: Math.round(y * 100) });
const volume = (place, grid) =>
  surveyBins(grid).map((bin, index) => ({ 1: index + 1, ...place(bin, index) }));
const line = (place) => volume(place, { inlines: 1, crosslines: 60 });

describe('a 3D volume', () => {
  test.each([
    [9, 193, 181],
    [5, 21, 73],
    [9, 21, 73],
    [221, 21, 81],
    [17, 13, 73],
    [201, 205, 181],
    [181, 185, 73],
  ])('with inline at %d, crossline at %d and X at %d', async (inline, crossline, x) => {
    for (const grid of [{}, { inlines: 70, crosslines: 96, inlineStep: 2 }]) {
      const headers = volume(
        (bin) => ({ [inline]: bin.inline, [crossline]: bin.crossline, ...position(bin, x) }),
        grid,
      );
      expect(await suggested(headers)).toBe(`${inline}/4 ${crossline}/4 ${x}/4 ${x + 4}/4`);
    }
  });

  test('a running counter is no crossline', async () => {
    const headers = volume((bin, index) => ({
      9: bin.inline,
      13: index + 1,
      21: bin.crossline,
      ...position(bin, 73),
    }));
    expect(await suggested(headers)).toBe('9/4 21/4 73/4 77/4');
  });

  test.each([
    ['by crossline', (headers) => [...headers].sort((a, b) => a[21] - b[21])],
    ['at random', (headers) => headers.map((_, at) => headers[(at * 29) % headers.length])],
  ])('sorted %s', async (_, sort) => {
    const headers = volume((bin) => ({ 9: bin.inline, 21: bin.crossline, ...position(bin, 73) }));
    expect(await suggested(sort(headers))).toBe('9/4 21/4 73/4 77/4');
  });

  test('in gathers', async () => {
    const bins = volume((bin) => ({ 9: bin.inline, 21: bin.crossline, ...position(bin, 181) }));
    const headers = bins.flatMap((header) =>
      [1, 2, 3].map((trace) => ({ ...header, 25: trace, 37: trace * 100 })),
    );
    expect(await suggested(headers)).toBe('9/4 21/4 181/4 185/4');
  });

  test('with float coordinates', async () => {
    const headers = volume((bin) => ({
      9: bin.inline,
      13: bin.crossline,
      81: ['f4', bin.x],
      85: ['f4', bin.y],
    }));
    expect(await suggested(headers)).toBe('9/4 13/4 81/4 float 85/4 float');
  });

  test('at bytes that only its text names', async () => {
    const text = ['C 1 BYTE LOCATIONS', 'C 2 INLINE 171-172   XLINE 173-174', 'C 3 CDP_X 41  CDP_Y 45'];
    const headers = volume((bin) => ({ 171: bin.inline, 173: bin.crossline, ...position(bin, 41) }));
    expect(await suggested(headers, { text })).toBe('171/2 173/2 41/4 45/4');
  });

  test('keeps sound line numbers and takes only the coordinates that fit', async () => {
    const headers = volume((bin, index) => ({
      189: bin.inline,
      193: bin.crossline,
      73: (index * index) % 97,
      77: 5,
      ...position(bin, 81),
    }));
    expect(await suggested(headers)).toBe('189/4 193/4 81/4 85/4');
  });

  test('needs none when it is sound, with or without coordinates', async () => {
    const numbers = (bin) => ({ 9: bin.inline, 21: bin.crossline, 189: bin.inline, 193: bin.crossline });
    expect(await suggested(volume(numbers))).toBeNull();
    expect(
      await suggested(volume((bin) => ({ ...numbers(bin), ...position(bin, 181), ...position(bin, 73) }))),
    ).toBeNull();
  });
});

describe('data that needs no remapping gets no suggestion', () => {
  const gathers = line((bin) => ({ 21: bin.crossline, ...position(bin, 181) })).flatMap((header) =>
    [1, 2, 3, 4].map((trace) => ({ ...header, 25: trace, 37: trace * 100 })),
  );
  const components = line((bin) => ({ 9: bin.crossline, ...position(bin, 81) })).flatMap((header) =>
    [1, 2, 3].map((component) => ({ ...header, 25: component })),
  );
  test.each([
    ['a 2D line', line((bin) => ({ 9: 5, 21: bin.crossline, ...position(bin, 73) }))],
    ['2D gathers, which are no grid of CDP against trace number', gathers],
    [
      'a stack that keeps the numbers of its shots',
      line((bin) => ({ 9: bin.column >> 2, 13: bin.column % 4, 21: bin.crossline })),
    ],
    ['a lone counter', line((bin) => ({ 5: bin.column + 1 }))],
    ['a component number', components],
  ])('%s', async (_, headers) => {
    expect(await suggested(headers)).toBeNull();
  });
});

test('exchanged axes are suggested only on the word of the text', async () => {
  const headers = volume((bin) => ({ 189: bin.crossline, 193: bin.inline, ...position(bin, 181) }));
  expect(await suggested(headers)).toBeNull();
  const text = ['C 1 INLINE IN BYTES 193-196', 'C 2 XLINE IN BYTES 189-192'];
  expect(await suggested(headers, { text })).toBe('193/4 189/4 181/4 185/4');
});

test('a layout stanza is followed, and the default bytes do not fail the file meanwhile', async () => {
  const headers = volume((bin) => ({
    189: 7,
    193: 7,
    101: bin.inline,
    105: bin.crossline,
    ...position(bin, 181),
  }));
  const stanza = [
    '((SEG:Layout:text/xml))<segy-layout name="own">',
    '<entry name="iline" byte="101" type="int2"/>',
    '<entry name="xline" byte="105" type="int2"/></segy-layout>',
  ];
  const spec = { revision: 2.1, extendedText: [stanza] };
  expect(await suggested(headers, spec)).toBe('101/2 105/2 181/4 185/4');
  expect((await checkHeaders(headers, spec)).raised).toEqual(['lineNumbers']);
});

test.each([
  ['C12 INLINE BYTES 189-192 | X-LINE BYTES 193-196', 189, 193],
  ['C 7 Inline number   : bytes 5-8, Crossline number : bytes 21-24', 5, 21],
  ['C20 BYTES 9-12 IN-LINE    BYTES 13-16 CROSS LINE', 9, 13],
  ['C37 HEADER: ILINE: 221, XL: 21', 221, 21],
])('reads the positions in "%s"', (text, inline, crossline) => {
  const named = namedBytes([text]);
  expect([named.inline[0].startByte, named.crossline[0].startByte]).toEqual([inline, crossline]);
});
