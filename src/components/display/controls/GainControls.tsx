import type { ReactNode } from 'react';
import { Row, SegmentedControl, Slider, Toggle } from '@/components';
import { type Section, SETTING_RANGES } from '@/src/libs/display';
import { formatMeasure } from '@/src/utils/formatNumber';
import { optionsOf } from '@/src/utils/optionsOf';
import type { ControlsProps } from './ControlsProps';

const GAIN_TYPES = optionsOf({ none: 'None', constant: 'Constant', agc: 'AGC' });

/** A radar record may be no longer than the shortest window in milliseconds. */
const SHORTEST_RADAR_WINDOW = 1;

interface Props extends ControlsProps {
  /** The one in use, also while none is set. */
  clipPct: number;
  timeUnit: Section['timeUnit'];
  /** Shares the last row. */
  children?: ReactNode;
}

export function GainControls({ settings, onChange, clipPct, timeUnit, children }: Props) {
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
          {...(timeUnit === 'ns' && { min: SHORTEST_RADAR_WINDOW })}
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
      <Row wrap>
        <Toggle
          label="Trace balance"
          value={settings.balanced}
          onChange={(balanced) => onChange({ balanced })}
        />
        {children}
      </Row>
    </>
  );
}
