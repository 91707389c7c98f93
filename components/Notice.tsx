import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { tones, type Tone } from './tones';

interface Props {
  tone?: Tone;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function Notice({ tone = 'info', title, message, action }: Props) {
  const { colors } = useTheme();
  const { icon, color, tint } = tones[tone];
  // A phone's screen reader does not speak an `alert` when it appears, as a browser's does.
  useEffect(() => {
    if (tone === 'fail') AccessibilityInfo.announceForAccessibility(title ? `${title}. ${message}` : message);
  }, [tone, title, message]);
  return (
    <View
      role={tone === 'fail' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[tint] }]}
    >
      <Icon icon={icon} color={color} size={title ? 22 : 18} />
      <View style={styles.words}>
        {title ? (
          <Text variant="strong" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption">{message}</Text>
        {action && (
          <Row style={styles.action}>
            <Button variant="secondary" grow {...action} />
          </Row>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius },
  words: { flex: 1, gap: 2 },
  action: { marginTop: space.sm },
});
