import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Motif } from './Motif';
import { Text } from './Text';
import { space, useTheme } from './theme';

interface Props {
  title: string;
  /** What to do next. */
  message?: string;
  /** Buttons, stacked under the words. */
  children?: ReactNode;
}

function State({ title, message, children, broken }: Props & { broken?: boolean }) {
  // A phone on its side has room for the words and the buttons only.
  const roomy = useWindowDimensions().height > 480;
  return (
    <View role={broken ? 'alert' : undefined} style={styles.state}>
      {roomy && <Motif broken={broken} />}
      <View style={styles.stack}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="inkMuted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.stack}>{children}</View> : null}
    </View>
  );
}

export function EmptyState(props: Props) {
  return <State {...props} />;
}

export function ErrorState(props: Props) {
  return <State {...props} broken />;
}

/** Children, such as a `ProgressBar` and a Cancel button, take the spinner's place. */
export function LoadingState({ children, ...words }: Props) {
  const { colors } = useTheme();
  return (
    <State {...words}>
      {children ?? <ActivityIndicator aria-label={words.title} color={colors.accent} />}
    </State>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl, padding: space.lg },
  stack: { width: '100%', maxWidth: 340, gap: space.sm },
});
