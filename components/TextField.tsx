import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { FieldLabel } from './FieldLabel';
import { Icon } from './Icon';
import { Text } from './Text';
import { fonts, makeStyles, radius, space, touchTarget, useTheme } from './theme';

const keypads = {
  text: {},
  search: { inputMode: 'search', enterKeyHint: 'search', autoCapitalize: 'none', autoCorrect: false },
  digits: { inputMode: 'numeric' },
  // iOS's number pads have no minus sign, and in many countries no point.
  number: { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

interface Props extends Omit<TextInputProps, 'style' | 'keyboardType' | 'inputMode' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Leaves the label to screen readers, as in a search field. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  keypad?: keyof typeof keypads;
  /** On by default for the number keypads. */
  mono?: boolean;
  icon?: LucideIcon;
  /** Takes the free room: the width of a row, or the height of a `column` screen when `multiline`. */
  grow?: boolean;
  onBlur?(): void;
}

export function TextField(props: Props) {
  const { label, hideLabel, error, hint, keypad = 'text', icon, grow, onBlur, ...rest } = props;
  const { mono = keypad !== 'text' && keypad !== 'search', ...input } = rest;
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const tall = grow && input.multiline;
  const remark = error || hint;

  return (
    <View style={[styles.field, grow && styles.grow]}>
      {!hideLabel && <FieldLabel label={label} />}
      <View style={[styles.box, tall && styles.grow, focused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={remark}
          placeholderTextColor={colors.inkMuted}
          cursorColor={colors.accent}
          {...keypads[keypad]}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, mono && styles.mono, input.multiline && styles.multiline]}
        />
      </View>
      {remark ? (
        <Text role={error ? 'alert' : undefined} variant="caption" color={error ? 'fail' : 'inkMuted'}>
          {remark}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: space.xs },
  // Neighbours in a row stay level when only one of them shows an error.
  grow: { flex: 1, alignSelf: 'stretch' },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    backgroundColor: colors.sunken,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius,
  },
  focused: { backgroundColor: colors.surface, borderColor: colors.accent },
  invalid: { borderColor: colors.fail },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingLeft: 0,
    paddingRight: space.md,
    paddingVertical: space.sm,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  mono: { fontFamily: fonts.mono },
  multiline: {
    alignSelf: 'stretch',
    minHeight: 96,
    paddingVertical: space.md,
    lineHeight: 23,
    textAlignVertical: 'top',
  },
}));
