import type { ComponentProps } from 'react';
import { readNumber, type NumberRule } from '@/src/utils/readNumber';
import { TextField } from './TextField';

interface Props extends Omit<ComponentProps<typeof TextField>, 'keypad'> {
  /** The text as typed. The form gets its number from `readNumber`, by the same rule. */
  value: string;
  rule: NumberRule;
}

/** A field for a number. It keeps what was typed, and says why while that is refused. `error` is for the form's rules. */
export function NumberField({ rule, error, ...field }: Props) {
  const needsMarks = rule.decimals || (rule.min ?? -Infinity) < 0;
  return (
    <TextField
      keypad={needsMarks ? 'number' : 'digits'}
      error={readNumber(field.value, rule).problem ?? error}
      {...field}
    />
  );
}
