import { KeyValue } from '@/components';
import { TraceHeaderSheet } from '@/src/components/headers';
import type { OpenedFile } from '@/src/components/shared';
import { VERTICAL_UNITS } from '@/src/libs/segy';
import { formatCount, formatMeasure } from '@/src/utils/formatNumber';
import type { TappedTrace } from './useTraceMark';

interface Props {
  file: OpenedFile;
  tapped: TappedTrace;
  onClose(): void;
}

/** A 32-bit float has seven good figures; an integer keeps all of its own. */
const formatStored = (value: number): string =>
  String(Number.isSafeInteger(value) ? value : Number(value.toPrecision(7)));

/** The sample under the finger, above its trace's header. */
export function TappedTraceSheet({ file, tapped: { trace, sample, timeUnit }, onClose }: Props) {
  return (
    <TraceHeaderSheet inDisplay {...{ file, trace, onClose }}>
      {sample && timeUnit !== 'sample' && (
        <KeyValue
          label={VERTICAL_UNITS[timeUnit].quantity}
          value={formatMeasure(sample.time, 4)}
          unit={timeUnit}
        />
      )}
      <KeyValue label="Sample" value={sample ? formatCount(sample.index + 1) : 'None at this time'} />
      {sample && <KeyValue label="Stored amplitude" value={formatStored(sample.amplitude)} />}
    </TraceHeaderSheet>
  );
}
