import { chooseDecoding } from '@/src/libs/segy';

import { segyOf } from '../opened';
import { type Stage, WHOLE_FILE } from '../Stage';
import { placementOf } from './layout';

/** Its version also stands for the checks that read nothing, whose findings go into each file's summary. */
export const decodingStage: Stage<'decoding'> = {
  name: 'decoding',
  version: 1,
  activity: 'Looking at the samples',
  inputs(progress) {
    const { decode, overrides } = progress.options;
    const placement = placementOf(progress);
    return placement && [placement, decode, overrides.formatCode];
  },
  cost: () => 0,
  async step(progress, _before, _wanted, job) {
    const { decode, overrides } = progress.options;
    const request = { decode, isFormatGiven: overrides.formatCode !== undefined };
    return { reach: WHOLE_FILE, result: await chooseDecoding(segyOf(progress), request, job) };
  },
};
