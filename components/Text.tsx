import { Text as NativeText, type TextProps } from 'react-native';
import { typography, useTheme, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'ink', align, style, ...rest }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText {...rest} style={[typography[variant], { color: colors[color], textAlign: align }, style]} />
  );
}
