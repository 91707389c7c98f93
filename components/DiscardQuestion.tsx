import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { useDoubleTapGuard } from './doubleTap';
import { Row } from './Row';
import { Text } from './Text';
import { space } from './theme';

export interface Question {
  title: string;
  message: string;
}

interface Props extends Question {
  onDiscard(): void;
  onKeep(): void;
}

/** Stands in a sheet's footer. A dialog would be a second modal, and iOS can freeze when two leave together. */
export function DiscardQuestion({ title, message, onDiscard, onKeep }: Props) {
  useDoubleTapGuard();
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <View role="alertdialog" aria-label={title} style={styles.question}>
      <View>
        <Text role="heading" variant="strong">
          {title}
        </Text>
        <Text variant="caption" color="inkMuted">
          {message}
        </Text>
      </View>
      <Row>
        <Button grow variant="secondary" label="Keep editing" onPress={onKeep} />
        <Button grow variant="danger" label="Discard" onPress={onDiscard} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ question: { gap: space.md } });
