import type { Subject, Values } from '../LoadSheet';
import { byteRule } from './bytes';
import { azimuthRule, binSizeRule } from './grid';
import { rangeRule, stepRule } from './numbering';
import type { Rule } from './Rule';
import { formatRule, intervalRule, recordLengthRule, samplesRule, traceCountRule } from './traces';

/** In the order in which they are shown. */
export const RULES: { [Name in Subject]: Rule<Values[Name]> } = {
  inlines: rangeRule('inline'),
  inlineStep: stepRule('inline'),
  crosslines: rangeRule('crossline'),
  crosslineStep: stepRule('crossline'),
  cdps: rangeRule('cdp'),
  cdpStep: stepRule('cdp'),
  records: rangeRule('record'),
  recordStep: stepRule('record'),
  sampleIntervalUs: intervalRule,
  samplesPerTrace: samplesRule,
  recordLengthMs: recordLengthRule,
  formatCode: formatRule,
  traceCount: traceCountRule,
  inlineByte: byteRule('inline'),
  crosslineByte: byteRule('crossline'),
  xByte: byteRule('x'),
  yByte: byteRule('y'),
  binSize: binSizeRule,
  azimuthDeg: azimuthRule,
};

export const SUBJECTS = Object.keys(RULES) as Subject[];
