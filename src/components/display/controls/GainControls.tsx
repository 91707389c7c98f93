import { Row, SegmentedControl, Slider, Toggle } from '@/components';
import { type Section, SETTING_RANGES } from '@/src/libs/display';
import { formatMeasure } from '@/src/utils/formatNumber';
import { optionsOf } from '@/src/utils/optionsOf';
import type { ControlsProps } from './ControlsProps';

const GAIN_TYPES = optionsOf({ none: 'None', constant: 'Constant', agc: 'AGC' });

interface Props extends ControlsProps {
  /** The one in use, also while none is set. */
  clipPct: number;
  timeUnit: Section['timeUnit'];
}

export function GainControls({ settings, onChange, clipPct, timeUnit }: Props) {
  return (
    <>
      <SegmentedControl
        label="Gain type"
        options={GAIN_TYPES}
        value={settings.gainType}
        onChange={(gainType) => onChange({ gainType })}
      />
      {settings.gainType === 'constant' && (
        <Slider
          label="Gain value"
          unit="×"
          scale="log"
          {...SETTING_RANGES.gainValue}
          value={settings.gainValue}
          format={(value) => formatMeasure(value, 3)}
          onChange={(gainValue) => onChange({ gainValue })}
        />
      )}
      {settings.gainType === 'agc' && (
        <Slider
          label="AGC window"
          unit={timeUnit === 'sample' ? 'samples' : timeUnit}
          scale="log"
          {...SETTING_RANGES.agcWindowMs}
          value={settings.agcWindowMs}
          format={formatMeasure}
          onChange={(agcWindowMs) => onChange({ agcWindowMs })}
        />
      )}
      <Slider
        label="Clip percentile"
        unit="%"
        step={0.1}
        {...SETTING_RANGES.clipPct}
        value={clipPct}
        onChange={(percent) => onChange({ clipPct: percent })}
      />
      <Row>
        <Toggle
          label="Trace balance"
          value={settings.balanced}
          onChange={(balanced) => onChange({ balanced })}
        />
      </Row>
    </>
  );
}
