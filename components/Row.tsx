import { View, type ViewProps } from 'react-native';
import { space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  wrap?: boolean;
}

/** Children side by side, centred on one line. */
export function Row({ gap = 'sm', wrap, style, ...rest }: Props) {
  const flexWrap = wrap ? 'wrap' : 'nowrap';
  return (
    <View
      {...rest}
      style={[{ flexDirection: 'row', alignItems: 'center', gap: space[gap], flexWrap }, style]}
    />
  );
}
