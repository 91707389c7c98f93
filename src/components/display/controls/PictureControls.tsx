import { SegmentedControl, Slider } from '@/components';
import { COLOR_MAP_NAMES, MODE_NAMES, SETTING_RANGES } from '@/src/libs/display';
import { formatMeasure } from '@/src/utils/formatNumber';
import { optionsOf } from '@/src/utils/optionsOf';
import type { ControlsProps } from './ControlsProps';

const POLARITIES = [
  { value: false, label: 'Normal polarity' },
  { value: true, label: 'Reversed polarity' },
];

export function PictureControls({ settings, onChange, spacing }: ControlsProps & { spacing: number }) {
  return (
    <>
      <SegmentedControl
        label="Mode"
        hideLabel
        options={optionsOf(MODE_NAMES)}
        value={settings.mode}
        onChange={(mode) => onChange({ mode })}
      />
      {settings.mode === 'density' && (
        <SegmentedControl
          label="Colour map"
          hideLabel
          options={optionsOf(COLOR_MAP_NAMES)}
          value={settings.colorMap}
          onChange={(colorMap) => onChange({ colorMap })}
        />
      )}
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
