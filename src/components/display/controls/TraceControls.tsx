import { Row, SegmentedControl, Text } from '@/components';
import { AXIS_NAMES, type Line, type SectionFile, SETTING_RANGES } from '@/src/libs/display';
import { isInventoryTruncated } from '@/src/libs/segy';
import { formatCount } from '@/src/utils/formatNumber';
import { optionsOf } from '@/src/utils/optionsOf';
import type { ControlsProps } from './ControlsProps';
import { NumberSetting } from './NumberSetting';

interface Props extends ControlsProps {
  files: SectionFile[];
  totalColumns: number;
  /** The line through the trace in the middle of the screen. */
  lineInView(axis: Line['axis']): Line;
}

type Order = 'file' | Line['axis'];
const ORDERS = optionsOf<Order>({ file: 'File order', ...AXIS_NAMES });

export function TraceControls({ settings, onChange, files, totalColumns, lineInView }: Props) {
  const { line } = settings;
  const numberings = files.flatMap(({ analysis }) => analysis.survey.numbering ?? []);
  const ranges = line ? numberings.map((numbering) => numbering[`${line.axis}s`]) : [];
  const partial = files.find(({ segy }) => isInventoryTruncated(segy.layout));
  const show = (chosen: Line | null): void => onChange({ line: chosen, firstTrace: 0, traceSpacingPx: null });

  return (
    <>
      {numberings.length > 0 ? (
        <SegmentedControl<Order>
          label="Show"
          options={ORDERS}
          value={line?.axis ?? 'file'}
          onChange={(order) => show(order === 'file' ? null : lineInView(order))}
        />
      ) : (
        <Text variant="caption" color="inkMuted">
          Traces are in file order. To choose a line, map its numbers in Trace Inventory.
        </Text>
      )}
      <Row>
        {line && (
          <NumberSetting
            key={line.axis}
            label={AXIS_NAMES[line.axis]}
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
