import { router } from 'expo-router';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Row, Sheet, space, Text, Toggle } from '@/components';
import { type OpenedFile, TaskPending, useTask } from '@/src/components/shared';
import { describeTraceHeader, isDecoded, locateTrace } from '@/src/libs/segy';
import { formatCount, formatValue } from '@/src/utils/formatNumber';

import { FieldRow } from './FieldRow';
import { MappedMark } from './MappedMark';

interface Props {
  file: OpenedFile;
  /** Counted from 0. The sheet is closed while it is null. */
  trace: number | null;
  onClose(): void;
  /** Leaves out "Show in Display", for a sheet opened from there. */
  inDisplay?: boolean;
  /** Shown above the header. */
  children?: ReactNode;
}

function HeaderValues({ file: { segy, options }, trace }: { file: OpenedFile; trace: number }) {
  const { mapping } = options;
  const [showsZeros, setShowsZeros] = useState(false);
  const task = useTask(
    useCallback(
      () => Promise.all([describeTraceHeader(segy, mapping, trace), locateTrace(segy, trace)]),
      [segy, mapping, trace],
    ),
  );
  if (!task.result) return <TaskPending title="Reading the header" task={task} />;

  const [fields, { start }] = task.result;
  const values = fields.filter(({ field, raw }) => showsZeros || raw !== 0 || field.mappedAs);
  return (
    <View>
      <Row style={styles.bar}>
        <Text variant="caption" color="inkMuted" style={styles.fill}>
          {`Starts ${formatCount(start)} bytes into the file.`}
          {values.length === 0 && ' Every byte is zero.'}
        </Text>
        <Toggle label="Zero fields" value={showsZeros} onChange={setShowsZeros} />
      </Row>
      {values.map(({ field, inExtension, bytes, hex, raw, meaning, possiblyUnassigned }) => (
        <FieldRow
          key={`${inExtension} ${bytes} ${field.mappedAs}`}
          ruled
          isUnset={raw === 0}
          bytes={bytes}
          name={inExtension ? `${field.name} (extension 1)` : field.name}
          detail={possiblyUnassigned && raw !== 0 ? `${hex} · possibly unassigned` : hex}
          mark={field.mappedAs && <MappedMark mapping={mapping} field={field.mappedAs} />}
          value={formatValue(raw)}
          meaning={meaning}
        />
      ))}
    </View>
  );
}

/** A trace's whole header: bytes, hex, name, raw and scaled value. */
export function TraceHeaderSheet({ file, trace, onClose, inDisplay, children }: Props) {
  if (trace === null) return null;
  const showInDisplay = (): void => {
    onClose();
    router.navigate(`/file/${file.record.id}/display?trace=${trace}`);
  };
  return (
    <Sheet
      open
      layout="flush"
      title={`Trace ${formatCount(trace + 1)}`}
      onClose={onClose}
      footer={
        !inDisplay &&
        isDecoded(file.segy.layout) && (
          <Button variant="secondary" icon={AudioWaveform} label="Show in Display" onPress={showInDisplay} />
        )
      }
    >
      {children}
      <HeaderValues file={file} trace={trace} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  fill: { flex: 1 },
});
