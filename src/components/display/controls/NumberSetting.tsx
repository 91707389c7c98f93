import { useEffect, useEffectEvent, useState } from 'react';
import { NumberField } from '@/components';
import { type NumberRule, readNumber } from '@/src/utils/readNumber';

interface Props extends NumberRule {
  label: string;
  value: number;
  onChange(value: number): void;
}

/** Applies a number when the field is left, by its Done key or otherwise. A refused one stays, with the reason. */
export function NumberSetting({ label, value, onChange, ...rule }: Props) {
  const [draft, setDraft] = useState<{ text: string; over: number } | null>(null);
  // A value that was changed from elsewhere replaces what was typed.
  if (draft && draft.over !== value) setDraft(null);

  function apply(): void {
    const typed = draft ? readNumber(draft.text, rule).value : undefined;
    if (typed === undefined) return;
    setDraft(null);
    if (typed !== value) onChange(typed);
  }
  // On a phone, closing the controls removes the field without a blur.
  const applyOnRemoval = useEffectEvent(apply);
  useEffect(() => () => applyOnRemoval(), []);

  return (
    <NumberField
      grow
      label={label}
      rule={rule}
      returnKeyType="done"
      selectTextOnFocus
      value={draft?.text ?? String(value)}
      onChangeText={(text) => setDraft({ text, over: value })}
      onBlur={apply}
    />
  );
}
