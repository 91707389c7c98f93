import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';
import { IconButton, Row, SegmentedControl } from '@/components';
import { COLOR_MAP_NAMES, type Shading, takesLimits } from '@/src/libs/display';
import { optionsOf } from '@/src/utils/optionsOf';
import type { ControlsProps } from './ControlsProps';
import { NumberSetting } from './NumberSetting';

/** The colour map, and the values at the ends of the sequential one. */
export function ColorControls({ settings, onChange, shading }: ControlsProps & { shading: Shading }) {
  const [low, high] =
    settings.limits ?? shading.ends.map((end) => Number(end.toPrecision(3))).sort((a, b) => a - b);
  return (
    <>
      <SegmentedControl
        label="Colour map"
        hideLabel
        options={optionsOf(COLOR_MAP_NAMES)}
        value={settings.colorMap}
        onChange={(colorMap) => onChange({ colorMap })}
      />
      {takesLimits(settings) && (
        <Row style={styles.limits}>
          <NumberSetting
            decimals
            label="Low limit"
            value={low}
            onChange={(to) => onChange({ limits: [to, high] })}
          />
          <NumberSetting
            decimals
            label="High limit"
            value={high}
            onChange={(to) => onChange({ limits: [low, to] })}
          />
          <IconButton
            icon={RotateCcw}
            label="Automatic limits"
            disabled={!settings.limits}
            onPress={() => onChange({ limits: null })}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ limits: { alignItems: 'flex-end' } });
