import { type Columns, columnsOf } from '@/src/libs/columns';
import type { ByteSource } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

import { chooseArrangement } from './layout/chooseArrangement';
import { completeLayout } from './layout/completeLayout';
import { findTraces } from './layout/findTraces';
import type { Layout } from './layout/Layout';
import type { LayoutOverrides } from './layout/LayoutOverrides';
import { type LocationColumn, locationsOf } from './locateTraces';

/** A SEG-Y file whose traces can be found. */
export interface Segy {
  source: ByteSource;
  layout: Layout;
  /** Null when every trace has the same length. */
  traces: Columns<LocationColumn> | null;
}

/** Throws `NotSegyError` after a few small reads if the file is to be refused. */
export async function refuseUnlessSegy(
  source: ByteSource,
  overrides: LayoutOverrides,
  job: Job,
): Promise<void> {
  await chooseArrangement(source, overrides, job);
}

/** Works out the file's layout, or throws `NotSegyError`. */
export async function openSegy(
  source: ByteSource,
  overrides: LayoutOverrides,
  job: Job,
  lengthsVary?: boolean,
): Promise<Segy> {
  const found = await findTraces(source, await chooseArrangement(source, overrides, job), job, lengthsVary);
  await job.checkpoint();
  const traces = found.traces && columnsOf(locationsOf(found.traces, found.arrangement.bytesPerSample));
  await job.checkpoint();
  return { source, layout: await completeLayout(source, found), traces };
}
