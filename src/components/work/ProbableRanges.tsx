import { useCallback } from 'react';

import { KeyValue, Panel } from '@/components';
import { type OpenedFile, useTask } from '@/src/components/shared';
import { probableRanges } from '@/src/libs/analysis';
import { countOf } from '@/src/utils/formatNumber';

/** For a file that is only partly checked. If they cannot be read, the partial ranges stand alone. */
export function ProbableRanges({ file: { segy, options, analysis } }: { file: OpenedFile }) {
  const { survey } = analysis;
  const { result } = useTask(
    useCallback((job) => probableRanges(segy, options.mapping, survey, job), [segy, options.mapping, survey]),
  );
  if (!result) return null;
  return (
    <Panel
      label="Probably, in the whole file"
      note={`An estimate from ${countOf(result.looked, 'more header')}, the last among them. Only checking the whole file makes it certain.`}
    >
      {result.ranges.map((row) => (
        <KeyValue key={row.label} {...row} />
      ))}
    </Panel>
  );
}
