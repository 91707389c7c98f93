import { type LayoutOverrides, overridesProblem } from '@/src/libs/segy';
import { type NumberRule, readNumber } from '@/src/utils/readNumber';

/** The overrides that are typed. Their limits are those of `overridesProblem`. */
export const TYPED_RULES = {
  samplesPerTrace: { optional: true },
  sampleIntervalUs: { optional: true, decimals: true },
  firstTraceOffset: { optional: true },
} satisfies Record<string, NumberRule>;

export type TypedOverride = keyof typeof TYPED_RULES;

/** The form's values, with numbers as typed. What is empty is automatic. */
export type Draft = Omit<LayoutOverrides, TypedOverride> & Record<TypedOverride, string>;

export function draftOf(overrides: LayoutOverrides): Draft {
  const text = (name: TypedOverride): string => String(overrides[name] ?? '');
  return {
    formatCode: overrides.formatCode,
    byteOrder: overrides.byteOrder,
    samplesPerTrace: text('samplesPerTrace'),
    sampleIntervalUs: text('sampleIntervalUs'),
    firstTraceOffset: text('firstTraceOffset'),
  };
}

/** The overrides that a draft gives, and why any typed one is left out. */
export function readDraft(draft: Draft): {
  overrides: LayoutOverrides;
  problems: Partial<Record<TypedOverride, string>>;
} {
  const { formatCode, byteOrder } = draft;
  const overrides: LayoutOverrides = { ...(formatCode && { formatCode }), ...(byteOrder && { byteOrder }) };
  const problems: Partial<Record<TypedOverride, string>> = {};
  for (const name of Object.keys(TYPED_RULES) as TypedOverride[]) {
    const { value, problem: untyped } = readNumber(draft[name], TYPED_RULES[name]);
    const problem = untyped ?? overridesProblem({ [name]: value });
    if (problem) problems[name] = problem;
    else if (value !== undefined) overrides[name] = value;
  }
  return { overrides, problems };
}
