import { Panel, SegmentedControl } from '@/components';
import { FailureNotice, useChangeSettings, useSettings } from '@/src/components/shared';
import { COLOR_MAP_NAMES, MODE_NAMES } from '@/src/libs/display';
import { ENCODING_NAMES } from '@/src/libs/segy';

function optionsOf<Value extends string>(names: Record<Value, string>): { value: Value; label: string }[] {
  return (Object.keys(names) as Value[]).map((value) => ({ value, label: names[value] }));
}

const ENCODINGS = optionsOf({ automatic: 'Automatic', ...ENCODING_NAMES });

export function DefaultsPanel() {
  const settings = useSettings();
  const { change, failure } = useChangeSettings();

  return (
    <Panel padded label="Defaults" note="A file follows these until you choose otherwise on its own screens.">
      <SegmentedControl
        label="Display mode"
        options={optionsOf(MODE_NAMES)}
        value={settings.mode}
        onChange={(mode) => change({ mode })}
      />
      <SegmentedControl
        label="Colour map"
        options={optionsOf(COLOR_MAP_NAMES)}
        value={settings.colorMap}
        onChange={(colorMap) => change({ colorMap })}
      />
      <SegmentedControl
        label="Text encoding"
        options={ENCODINGS}
        value={settings.textEncoding}
        onChange={(textEncoding) => change({ textEncoding })}
      />
      <FailureNotice error={failure} />
    </Panel>
  );
}
