import { useMemo } from 'react';

import { KeyValue, Panel } from '@/components';
import type { OpenedFile } from '@/src/components/shared';
import { describeSamples } from '@/src/libs/report';

import { ChartRow } from './ChartRow';

export function SampleCard({ file }: { file: OpenedFile }) {
  const summary = useMemo(() => describeSamples(file), [file]);
  if (!summary) return null;
  return (
    <Panel label={summary.title} note={summary.note}>
      {summary.rows.map((row) => (
        <KeyValue key={row.label} {...row} />
      ))}
      {summary.chart && <ChartRow chart={summary.chart} />}
    </Panel>
  );
}
