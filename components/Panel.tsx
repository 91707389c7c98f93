import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './Row';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

interface Props {
  children: ReactNode;
  label?: string;
  /** Stands at the right end of the label's line. */
  aside?: ReactNode;
  /** A sentence under the panel. */
  note?: string;
  /** For free content. Without it each direct child is a row, with a rule between rows. */
  padded?: boolean;
}

export function Panel({ children, label, aside, note, padded }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {label ? (
        <Row style={styles.head}>
          <Text role="heading" variant="label" color="inkMuted" style={styles.label}>
            {label}
          </Text>
          {aside}
        </Row>
      ) : null}
      <View style={[styles.panel, padded && styles.padded]}>
        {padded
          ? children
          : Children.toArray(children).map((row, index) => (
              <View key={isValidElement(row) ? row.key : index} style={index > 0 && styles.ruled}>
                {row}
              </View>
            ))}
      </View>
      {note ? (
        <Text variant="caption" color="inkMuted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  section: { gap: space.sm },
  head: { marginTop: space.xs },
  label: { flex: 1 },
  panel: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
  ruled: { borderTopWidth: 1, borderColor: colors.rule },
}));
