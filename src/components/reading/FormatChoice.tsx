import { useState } from 'react';

import { SegmentedControl } from '@/components';
import { SAMPLE_FORMATS, sampleFormatName } from '@/src/libs/segy';

interface Props {
  /** Undefined for automatic. */
  value: number | undefined;
  onChange(formatCode: number | undefined): void;
}

const COMMON = [1, 5, 2, 3];
const OTHERS = Object.keys(SAMPLE_FORMATS)
  .map(Number)
  .filter((code) => SAMPLE_FORMATS[code]?.decoder && !COMMON.includes(code));

/** The common formats, and the rest after a tap. */
export function FormatChoice({ value, onChange }: Props) {
  const [showsAll, setShowsAll] = useState(value !== undefined && !COMMON.includes(value));
  const codes = showsAll ? [...COMMON, ...OTHERS] : COMMON;
  return (
    <SegmentedControl<Props['value'] | 'more'>
      label="Sample format"
      options={[
        { value: undefined, label: 'Automatic' },
        ...codes.map((code) => ({ value: code, label: `${sampleFormatName(code)} (${code})` })),
        ...(showsAll ? [] : [{ value: 'more' as const, label: 'More…' }]),
      ]}
      value={value}
      onChange={(chosen) => (chosen === 'more' ? setShowsAll(true) : onChange(chosen))}
    />
  );
}
