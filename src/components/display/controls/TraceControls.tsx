import { Row, SegmentedControl, Text, Toggle } from '@/components';
import {
  axisOf,
  binKeyOf,
  isThinned,
  type Line,
  type LineUnit,
  lineUnitsOf,
  MAX_TRACES,
  type SectionFile,
  SETTING_RANGES,
} from '@/src/libs/display';
import { type Key, KEYS } from '@/src/libs/geometry';
import { formatCount } from '@/src/utils/formatNumber';
import type { ControlsProps } from './ControlsProps';
import { NumberSetting } from './NumberSetting';

interface Props extends ControlsProps {
  files: SectionFile[];
  totalColumns: number;
  /** The numbers by which two single lines can be matched. */
  matchingKeys: Key[] | null;
  /** The line through the trace in the middle of the screen. */
  lineInView(unit: LineUnit): Promise<Line>;
}

const ANY_NUMBER = { first: -(2 ** 31), last: 2 ** 32 };

type Order = 'file' | 'matched' | LineUnit;

export function TraceControls({ settings, onChange, files, totalColumns, matchingKeys, lineInView }: Props) {
  const { line, matchedBy } = settings;
  const units = [...new Set(files.flatMap(lineUnitsOf))];
  const orders: { value: Order; label: string }[] = units.map((unit) => ({
    value: unit,
    label: unit === 'gather' ? 'Gather' : KEYS[unit].title,
  }));
  if (matchingKeys) orders.unshift({ value: 'matched', label: 'Matched' });
  async function show(order: Order): Promise<void> {
    onChange({
      line: order === 'file' || order === 'matched' ? null : await lineInView(order),
      ...(matchingKeys && { matchedBy: order === 'file' ? null : matchingKeys }),
      firstTrace: 0,
      traceSpacingPx: null,
      everyNth: null,
    });
  }

  function numberField(key: Key, value: number, lineWith: (number: number) => Line) {
    // A partly scanned file may have any number further on.
    const ranges = files.map((file) => (!file.analysis.survey.isPartial && axisOf(file, key)) || ANY_NUMBER);
    return (
      <NumberSetting
        key={key}
        label={KEYS[key].title}
        value={value}
        min={Math.min(...ranges.map(({ first }) => first))}
        max={Math.max(...ranges.map(({ last }) => last))}
        onChange={(number) => onChange({ line: lineWith(number), firstTrace: settings.firstTrace })}
      />
    );
  }

  const lineField = line && numberField(line.axis, line.number, (number) => ({ ...line, number }));
  return (
    <>
      {orders.length > 0 ? (
        <SegmentedControl<Order>
          label="Show"
          options={[{ value: 'file', label: 'File order' }, ...orders]}
          value={line?.bin === undefined ? (line?.axis ?? (matchedBy ? 'matched' : 'file')) : 'gather'}
          onChange={show}
        />
      ) : (
        <Text variant="caption" color="inkMuted">
          Traces are in file order: there are no lines or records to choose from.
        </Text>
      )}
      {line?.bin !== undefined && (
        <Row>
          {lineField}
          {numberField(binKeyOf(line.axis), line.bin, (bin) => ({ ...line, bin }))}
        </Row>
      )}
      <Row>
        {line?.bin === undefined && lineField}
        <NumberSetting
          label="First trace"
          value={settings.firstTrace + 1}
          min={1}
          max={Math.max(totalColumns, settings.firstTrace + 1)}
          onChange={(first) => onChange({ firstTrace: first - 1, everyNth: false })}
        />
        <NumberSetting
          label="Trace count"
          value={settings.traceWindow}
          {...SETTING_RANGES.traceWindow}
          onChange={(traceWindow) => onChange({ traceWindow })}
        />
      </Row>
      {totalColumns > MAX_TRACES && (
        <Row>
          <Toggle
            label={`Whole ${line ? 'line' : 'file'}, 1 trace in ${formatCount(Math.ceil(totalColumns / MAX_TRACES))}`}
            value={isThinned(files, settings)}
            onChange={(everyNth) =>
              onChange({
                everyNth,
                firstTrace: 0,
                traceWindow: MAX_TRACES,
                traceSpacingPx: everyNth ? 'fit' : null,
              })
            }
          />
        </Row>
      )}
      {(line || matchedBy) && totalColumns > 0 && (
        <Text variant="caption" color="inkMuted">
          First trace is a position here, 1 to {formatCount(totalColumns)}, not a trace number.
        </Text>
      )}
    </>
  );
}
