import { SegmentedControl, Slider } from '@/components';
import { MODE_NAMES, SETTING_RANGES, type Shading } from '@/src/libs/display';
import { formatMeasure } from '@/src/utils/formatNumber';
import { optionsOf } from '@/src/utils/optionsOf';
import { ColorControls } from './ColorControls';
import type { ControlsProps } from './ControlsProps';

const POLARITIES = [
  { value: false, label: 'Normal polarity' },
  { value: true, label: 'Reversed polarity' },
];

interface Props extends ControlsProps {
  spacing: number;
  shading: Shading;
}

export function PictureControls({ settings, onChange, spacing, shading }: Props) {
  return (
    <>
      <SegmentedControl
        label="Mode"
        hideLabel
        options={optionsOf(MODE_NAMES)}
        value={settings.mode}
        onChange={(mode) => onChange({ mode })}
      />
      {settings.mode === 'density' && <ColorControls {...{ settings, onChange, shading }} />}
      <SegmentedControl
        label="Polarity"
        hideLabel
        options={POLARITIES}
        value={settings.reversed}
        onChange={(reversed) => onChange({ reversed })}
      />
      <Slider
        label="Trace spacing"
        unit="px"
        {...SETTING_RANGES.traceSpacingPx}
        value={spacing}
        format={(value) => formatMeasure(value, value < 1 ? 2 : 1)}
        onChange={(traceSpacingPx) => onChange({ traceSpacingPx })}
      />
    </>
  );
}
