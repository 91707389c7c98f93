import { extentOf } from '@/src/utils/extentOf';
import type { Job } from '@/src/utils/job';

import { type Locations, locateTrace, locationsOf } from '../locateTraces';
import type { Segy } from '../Segy';
import { FILE_HEADER_BYTES, TRACE_HEADER_BYTES } from '../sizes';
import { countSoundTraces } from './countSoundTraces';
import { explainTrailingBytes } from './explainLayout';
import type { Layout } from './Layout';
import { fileHeaderOf } from './readFileHeader';
import { unreadCauseOf } from './unreadCauseOf';
import { firstTraces, walkTraces } from './walkTraces';

/** Finds up to `most` more traces of a file whose walk stopped short of its end. */
export async function walkOn(
  segy: Segy,
  most: number,
  job: Job,
): Promise<{ layout: Layout; rows: Locations }> {
  const { source, layout } = segy;
  const last = await locateTrace(segy, layout.traceCount - 1);
  const firstTraceOffset = last.samplesStart + last.sampleCount * layout.bytesPerSample;
  const walked = await walkTraces(source, { ...layout, firstTraceOffset }, job, most);

  // Counted from the last trace already found, which is known to be sound.
  const startOf = (index: number): number => (index === 0 ? last.start : walked.starts[index - 1]);
  const reference = await source.read(last.start, TRACE_HEADER_BYTES);
  const steps = walked.sampleCounts.length;
  const fillsFile = walked.starts[steps] === layout.dataEnd;
  const count = fillsFile ? steps : (await countSoundTraces(source, reference, steps + 1, startOf)) - 1;
  const found = firstTraces(walked, count);
  const rows = locationsOf(found, layout.bytesPerSample);
  const longer = {
    ...layout,
    traceCount: layout.traceCount + count,
    maxSamples: Math.max(layout.maxSamples, extentOf(found.sampleCounts).max),
  };
  if (count === most && !fillsFile) return { layout: longer, rows };

  const header = fileHeaderOf(
    await source.read(layout.textOffset, FILE_HEADER_BYTES),
    layout.textOffset,
    layout.byteOrder,
  );
  const end = found.starts[count];
  const unreadCause = await unreadCauseOf(
    source,
    { arrangement: layout, header, reference },
    startOf(count),
    end,
    count === steps,
  );
  const whole = {
    ...longer,
    traceCountIsLowerBound: false,
    trailingBytes: layout.dataEnd - end,
    unreadCause,
  };
  const note = explainTrailingBytes({ layout: whole });
  return { layout: note ? { ...whole, notes: [...whole.notes, note] } : whole, rows };
}
