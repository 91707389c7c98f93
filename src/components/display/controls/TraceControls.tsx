import { Row, SegmentedControl, Text } from '@/components';
import { axisOf, type Line, lineKeysOf, type SectionFile, SETTING_RANGES } from '@/src/libs/display';
import { KEYS } from '@/src/libs/geometry';
import { formatCount } from '@/src/utils/formatNumber';
import type { ControlsProps } from './ControlsProps';
import { NumberSetting } from './NumberSetting';

interface Props extends ControlsProps {
  files: SectionFile[];
  totalColumns: number;
  /** The line through the trace in the middle of the screen. */
  lineInView(axis: Line['axis']): Promise<Line>;
}

const ANY_NUMBER = { first: -(2 ** 31), last: 2 ** 32 };

type Order = 'file' | Line['axis'];

export function TraceControls({ settings, onChange, files, totalColumns, lineInView }: Props) {
  const { line } = settings;
  const keys = [...new Set(files.flatMap(lineKeysOf))];
  const orders = keys.map((key) => ({ value: key, label: KEYS[key].title }));
  const ranges = files.map((file) => (line && axisOf(file, line.axis)) ?? ANY_NUMBER);
  const partial = files.find(({ analysis }) => analysis.survey.isPartial);
  const show = (chosen: Line | null): void => onChange({ line: chosen, firstTrace: 0, traceSpacingPx: null });

  return (
    <>
      {keys.length > 0 ? (
        <SegmentedControl<Order>
          label="Show"
          options={[{ value: 'file', label: 'File order' }, ...orders]}
          value={line?.axis ?? 'file'}
          onChange={async (order) => show(order === 'file' ? null : await lineInView(order))}
        />
      ) : (
        <Text variant="caption" color="inkMuted">
          Traces are in file order: there are no lines or records to choose from.
        </Text>
      )}
      <Row>
        {line && (
          <NumberSetting
            key={line.axis}
            label={KEYS[line.axis].title}
            value={line.number}
            min={Math.min(...ranges.map(({ first }) => first))}
            max={Math.max(...ranges.map(({ last }) => last))}
            onChange={(number) => onChange({ line: { ...line, number }, firstTrace: 0 })}
          />
        )}
        <NumberSetting
          label="First trace"
          value={settings.firstTrace + 1}
          min={1}
          max={Math.max(totalColumns, settings.firstTrace + 1)}
          onChange={(first) => onChange({ firstTrace: first - 1 })}
        />
        <NumberSetting
          label="Trace count"
          value={settings.traceWindow}
          {...SETTING_RANGES.traceWindow}
          onChange={(traceWindow) => onChange({ traceWindow })}
        />
      </Row>
      {line && totalColumns > 0 && (
        <Text variant="caption" color="inkMuted">
          First trace is a position along this line, 1 to {formatCount(totalColumns)}, not a trace number.
        </Text>
      )}
      {line && partial && (
        <Text variant="caption" color="inkMuted">
          Lines hold only the first {formatCount(partial.inventory.count)} traces. File order reaches the
          rest.
        </Text>
      )}
    </>
  );
}
