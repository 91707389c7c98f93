import { DEFAULT_MAPPING } from '@/src/libs/segy';
import { writeSegy } from '@/src/libs/synthetic';
import { memorySource } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';

import { analyse, qcStatusOf } from '..';

export async function checkSource(source, mapping = {}) {
  const { analysis } = await analyse(source, { ...DEFAULT_MAPPING, ...mapping }, createJob());
  const byCheck = Object.fromEntries(analysis.findings.map((finding) => [finding.check, finding]));
  const raised = analysis.findings.filter(({ severity }) => severity === 'warn' || severity === 'fail');
  return {
    ...analysis,
    ...byCheck,
    status: qcStatusOf(analysis.findings),
    raised: raised.map(({ check }) => check),
  };
}

/** The analysis of a file with these trace headers, with each finding under its check's name. */
export function checkHeaders(headers, spec = {}, mapping = {}) {
  const traces = headers.map((header) => ({ header }));
  return checkSource(memorySource(writeSegy({ samplesPerTrace: 1, traces, ...spec })), mapping);
}
