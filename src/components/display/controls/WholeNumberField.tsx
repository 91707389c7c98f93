import { useState } from 'react';
import { TextField } from '@/components';
import { formatCount } from '@/src/utils/formatNumber';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

/** Applies each number as it is typed. Anything out of range is explained and not applied. */
export function WholeNumberField({ label, value, min, max, onChange }: Props) {
  const [draft, setDraft] = useState<{ text: string; over: number } | null>(null);
  const isValid = (text: string): boolean =>
    /^-?\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
  // A value that was changed from elsewhere replaces what was typed.
  const text = draft?.over === value ? draft.text : String(value);

  function edit(typed: string): void {
    const tidy = typed.trim();
    setDraft({ text: tidy, over: isValid(tidy) ? Number(tidy) : value });
    if (isValid(tidy)) onChange(Number(tidy));
  }
  return (
    <TextField
      grow
      label={label}
      keypad={min < 0 ? 'signed' : 'digits'}
      returnKeyType="done"
      selectTextOnFocus
      value={text}
      error={isValid(text) ? undefined : `Enter ${formatCount(min)} to ${formatCount(max)}.`}
      onChangeText={edit}
      onBlur={() => setDraft(null)}
    />
  );
}
