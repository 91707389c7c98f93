import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { FieldLabel } from './FieldLabel';
import { sliderStops, type SliderRange } from './sliderStops';
import { touchTarget, useTheme } from './theme';

interface Props extends SliderRange {
  label: string;
  /** Leaves the label and the value to screen readers, where the screen shows them elsewhere. */
  hideLabel?: boolean;
  value: number;
  unit?: string;
  format?(value: number): string;
  /** Called all through a drag. */
  onChange(value: number): void;
  /** Called when the finger lifts. */
  onCommit?(value: number): void;
}

export function Slider({
  label,
  hideLabel,
  value,
  unit,
  format = String,
  onChange,
  onCommit,
  ...range
}: Props) {
  const { colors } = useTheme();
  const { last, stopOf, valueAt } = sliderStops(range);
  const spoken = [format(value), unit].join(' ').trim();
  return (
    <View>
      {!hideLabel && <FieldLabel label={label} value={format(value)} unit={unit} />}
      <NativeSlider
        accessibilityLabel={label}
        // The native view reads only the first of these, and a browser only the second.
        accessibilityValue={{ text: spoken }}
        aria-valuetext={spoken}
        value={stopOf(value)}
        minimumValue={1}
        maximumValue={last}
        step={1}
        onValueChange={(stop) => onChange(valueAt(stop))}
        onSlidingComplete={(stop) => onCommit?.(valueAt(stop))}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.rule}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: touchTarget } });
