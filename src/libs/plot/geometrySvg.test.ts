import { binHeader, surveyBins } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import { geometrySvg } from '.';
import { plotted } from './testing';

const pictureOf = async (headers) => geometrySvg((await plotted(headers)).file, createJob());
const textsOf = ({ svg }) => [...svg.matchAll(/>([^<]+)<\/text>/g)].map(([, text]) => text);

test('a map carries its scale bar, north arrow, legend and corners, and refers to nothing else', async () => {
  const picture = (await pictureOf(
    surveyBins()
      .filter((_, index) => index !== 20)
      .map(binHeader),
  ))!;
  expect(picture.kind).toBe('map');
  expect(textsOf(picture)).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^\d+ (m|units)$/),
      'N',
      'Fold 1',
      'Hole',
      'IL 100',
      'IL 105',
      'XL 200',
      'XL 207',
    ]),
  );
  expect(picture.svg).not.toMatch(/href|url\(|class=/);
});

test('without positions it is the grid plot, and without line numbers too there is none', async () => {
  const picture = (await pictureOf(
    surveyBins().map(({ inline, crossline }) => ({ 189: inline, 193: crossline })),
  ))!;
  expect(picture.kind).toBe('grid');
  expect(textsOf(picture)).toEqual(
    expect.arrayContaining(['Inline', 'Crossline', '100', '105', '200', '207']),
  );
  expect(await pictureOf([{}, {}, {}])).toBeNull();
});
