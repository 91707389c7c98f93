import { StyleSheet } from 'react-native';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  value?: string;
  unit?: string;
}

/** The line above a control: its name, and its present value where it has one. */
export function FieldLabel({ label, value, unit }: Props) {
  return (
    <Row>
      <Text variant="captionStrong" color="inkMuted" style={styles.label}>
        {label}
      </Text>
      {value ? (
        <Text variant="mono">
          {value}
          {unit ? <Text variant="caption" color="inkMuted">{` ${unit}`}</Text> : null}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
