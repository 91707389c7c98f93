import { useEffect, useEffectEvent, useState } from 'react';
import { TextField } from '@/components';
import { formatCount } from '@/src/utils/formatNumber';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

/** Applies a number when the field is left, by its Done key or otherwise. One out of range is explained and dropped. */
export function WholeNumberField({ label, value, min, max, onChange }: Props) {
  const [draft, setDraft] = useState<{ text: string; over: number } | null>(null);
  const isValid = (text: string): boolean =>
    /^-?\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
  // A value that was changed from elsewhere replaces what was typed.
  const text = draft?.over === value ? draft.text : String(value);

  function apply(): void {
    if (isValid(text) && Number(text) !== value) onChange(Number(text));
  }
  // On a phone, closing the controls removes the field without a blur.
  const applyOnRemoval = useEffectEvent(apply);
  useEffect(() => () => applyOnRemoval(), []);

  return (
    <TextField
      grow
      label={label}
      keypad={min < 0 ? 'signed' : 'digits'}
      returnKeyType="done"
      selectTextOnFocus
      value={text}
      error={isValid(text) ? undefined : `Enter ${formatCount(min)} to ${formatCount(max)}.`}
      onChangeText={(typed) => setDraft({ text: typed.trim(), over: value })}
      onBlur={() => {
        apply();
        setDraft(null);
      }}
    />
  );
}
