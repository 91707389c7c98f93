import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Text } from '@/components';
import type { DisplaySettings, Part } from '@/src/libs/display';

interface Props {
  part: Part;
  onChange(change: Partial<DisplaySettings>): void;
}

/** Says which part of the file is shown, with buttons to the parts beside it where there are any. */
export function Stepper({ part: { label, noun, previous, next }, onChange }: Props) {
  const isWhole = !previous && !next;
  const button = (word: string, icon: typeof ChevronLeft, change: Part['next']) =>
    !isWhole && (
      <IconButton
        icon={icon}
        label={`${word} ${noun}`}
        disabled={!change}
        onPress={() => onChange(change!)}
      />
    );
  return (
    <Row gap="xs" style={styles.row}>
      {button('Previous', ChevronLeft, previous)}
      <Text
        variant="monoSmall"
        align={isWhole ? 'left' : 'center'}
        style={[styles.row, isWhole && styles.alone]}
      >
        {label}
      </Text>
      {button('Next', ChevronRight, next)}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1, flexShrink: 1 }, alone: { paddingLeft: 12 } });
