import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Slider } from '@/components';
import { describeLevel, sliceName, type Volume } from '@/src/libs/slice';

interface Props {
  levels: Volume['levels'];
  level: number;
  onChange(level: number): void;
}

export function LevelControl({ levels, level, onChange }: Props) {
  const last = levels.count - 1;
  return (
    <Row gap="xs" style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label="Previous slice"
        disabled={level <= 0}
        onPress={() => onChange(level - 1)}
      />
      <View style={styles.slider}>
        <Slider
          label={sliceName(levels.unit)}
          min={0}
          max={last}
          value={level}
          format={(at) => describeLevel(levels, at)}
          onChange={onChange}
        />
      </View>
      <IconButton
        icon={ChevronRight}
        label="Next slice"
        disabled={level >= last}
        onPress={() => onChange(level + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' }, slider: { flex: 1 } });
