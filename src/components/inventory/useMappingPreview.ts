import { useCallback } from 'react';

import { type OpenedFile, useTask } from '@/src/components/shared';
import {
  type ByteMapping,
  MAPPED_FIELDS,
  type MappedField,
  mappingProblem,
  readHeaders,
  readInventory,
} from '@/src/libs/segy';
import { formatCount, formatValue } from '@/src/utils/formatNumber';

/** The first two traces, the middle one and the last: enough to see how a field steps and where it ends. */
function previewedTraces(count: number): number[] {
  return [...new Set([0, 1, count >> 1, count - 1])].filter((trace) => trace >= 0 && trace < count);
}

/** What a mapping would read from a few traces, without a scan. */
export function useMappingPreview(
  file: OpenedFile,
  draft: ByteMapping,
): { caption: string; valuesOf(name: MappedField): string } {
  const { segy, inventory } = file;
  const { result: headers, failure } = useTask(
    useCallback((job) => readHeaders(segy, previewedTraces(inventory.count), job), [segy, inventory]),
  );
  const readable = { ...file.options.mapping };
  for (const name of MAPPED_FIELDS) if (!mappingProblem(draft[name])) readable[name] = draft[name];
  const values = headers && readInventory(headers, readable);

  const numbers = previewedTraces(inventory.count).map((trace) => formatCount(trace + 1));
  const caption = `Under each field is what it would read from ${numbers.length === 1 ? 'trace' : 'traces'} ${numbers.join(' · ')}.`;
  return {
    caption: failure?.title ?? (numbers.length > 0 ? caption : 'The file holds no traces to preview.'),
    valuesOf: (name) => Array.from(values?.[name] ?? [], formatValue).join(' · '),
  };
}
