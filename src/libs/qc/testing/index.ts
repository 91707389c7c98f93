import { imported } from '@/src/libs/analysis/testing';
import { writeSegy } from '@/src/libs/synthetic';
import { memorySource } from '@/src/utils/byteSource';

import { qcStatusOf } from '..';

export async function checkSource(source, mapping = {}, options = {}) {
  const { analysis } = await imported(source, { ...options, mapping });
  const byCheck = Object.fromEntries(analysis.findings.map((finding) => [finding.check, finding]));
  const raised = analysis.findings.filter(({ severity }) => severity === 'warn' || severity === 'fail');
  return {
    ...analysis,
    ...byCheck,
    status: qcStatusOf(analysis.findings),
    raised: raised.map(({ check }) => check),
  };
}

/** The header checks of a file with these trace headers, with each finding under its check's name. */
export function checkHeaders(headers, spec = {}, mapping = {}, options = {}) {
  const traces = headers.map((header) => ({ header }));
  return checkSource(memorySource(writeSegy({ samplesPerTrace: 1, traces, ...spec })), mapping, options);
}
