import { memorySource } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';

import { openSegy } from '../../Segy';

export async function layoutOf(bytes, overrides = {}, lengthsVary = undefined) {
  return (await openSegy(memorySource(bytes), overrides, createJob(), lengthsVary)).layout;
}
