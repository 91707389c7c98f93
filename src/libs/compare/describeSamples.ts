import { formatVertical, type VerticalUnit } from '@/src/libs/segy';
import { countOf, formatCount, formatMeasure } from '@/src/utils/formatNumber';
import { listWords } from '@/src/utils/words';

import { isAlike, type SampleComparison } from './compareSamples';
import { STRENGTH_TOLERANCE } from './compareStrengths';
import type { TraceComparison } from './compareTraces';
import { nameTraces } from './describeTraces';
import type { Remark } from './Section';

const LEAST_CHANGE = 0.03;

const rounded = (value: number, digits: number): string =>
  formatMeasure(Number(value.toPrecision(digits)), 12);

function strengthOf(ratio: number): string | null {
  const [times, word] = ratio < 1 ? [1 / ratio, 'weaker'] : [ratio, 'stronger'];
  if (times >= 1.5) return `${rounded(times, 2)} times ${word}`;
  return Math.abs(ratio - 1) >= LEAST_CHANGE ? `${Math.round(100 * Math.abs(ratio - 1))}% ${word}` : null;
}

/** "B is reversed, 8 ms later and 500 times weaker." */
function inWords(samples: SampleComparison, unit: VerticalUnit): string {
  const { differing, traces, rmsRatio, shiftMs, correlation, step } = samples;
  if (differing === 0) return `The same in the ${countOf(traces, 'trace')} compared.`;
  if (rmsRatio === 0 || rmsRatio === Infinity)
    return `${rmsRatio === 0 ? 'B' : 'A'} is all zeros in the traces compared.`;
  const isAligned = correlation !== null && isAlike(correlation);
  const [after, before] = unit === 'm' || unit === 'ft' ? ['deeper', 'shallower'] : ['later', 'earlier'];
  const changes = [
    correlation !== null && !isAligned && 'unlike A',
    isAligned && correlation < 0 && 'reversed',
    isAligned &&
      Math.abs(shiftMs!) >= step / 8 &&
      `${formatVertical(Number(Math.abs(shiftMs!).toPrecision(3)), unit)} ${shiftMs! > 0 ? after : before}`,
    strengthOf(rmsRatio),
  ].filter((change) => typeof change === 'string');
  return changes.length > 0
    ? `B is ${listWords(changes)}.`
    : `${formatCount(differing)} of the ${countOf(traces, 'trace')} compared ${differing === 1 ? 'differs' : 'differ'}, with no change of polarity, timing or strength overall.`;
}

function inFigures({ rmsRatio, shiftMs, correlation }: SampleComparison, unit: VerticalUnit): string {
  const figures = [
    Number.isFinite(rmsRatio) && `RMS of B over A ${rounded(rmsRatio, 3)}`,
    correlation !== null &&
      `correlation ${formatMeasure(correlation)} at a shift of ${formatVertical(shiftMs!, unit)}`,
  ];
  return figures.filter(Boolean).join('; ');
}

export function describeSamples({ samples, strengths }: TraceComparison, unit: VerticalUnit): Remark[] {
  if (typeof samples === 'string') return [];
  const remarks: Remark[] = [
    { label: 'Waveforms', text: inWords(samples, unit), isDifferent: samples.differing > 0 },
  ];
  const figures = samples.differing > 0 && inFigures(samples, unit);
  if (figures) remarks.push({ label: 'Measured', text: `${figures}.`, isDifferent: false });
  if (strengths?.traces) {
    const { unlike, traces } = strengths;
    const who = unlike.count > 0 ? nameTraces(unlike, traces) : `None of the ${countOf(traces, 'trace')}`;
    const text = `${who} changed by more than ${100 * STRENGTH_TOLERANCE}% against the rest.`;
    remarks.push({ label: 'Strength, trace by trace', text, isDifferent: unlike.count > 0 });
  }
  return remarks;
}
