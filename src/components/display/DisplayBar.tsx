import Maximize from 'lucide-react-native/icons/maximize';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { View } from 'react-native';
import { IconButton, makeStyles, Row, space } from '@/components';
import type { DisplaySettings, Part } from '@/src/libs/display';
import { Stepper } from './Stepper';

interface Props {
  parts: Part[];
  onChange(change: Partial<DisplaySettings>): void;
  /** Left out while there is no picture. */
  onFit?(): void;
  /** Left out while the controls are open. */
  onOpenControls?(): void;
}

/** Under the section: which part of the file it shows, and the way to the rest and to the controls. */
export function DisplayBar({ parts, onChange, onFit, onOpenControls }: Props) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.bar}>
      <View style={styles.parts}>
        {parts.map((part) => (
          <Stepper key={part.noun} part={part} onChange={onChange} />
        ))}
      </View>
      {onFit && <IconButton icon={Maximize} label="Fit to screen" onPress={onFit} />}
      {onOpenControls && <IconButton icon={SlidersHorizontal} label="Controls" onPress={onOpenControls} />}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { paddingHorizontal: space.xs, paddingVertical: 2, borderTopWidth: 1, borderColor: colors.rule },
  parts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
}));
