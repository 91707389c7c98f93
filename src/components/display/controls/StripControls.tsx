import { useCallback, useState } from 'react';
import { ListRow, Panel, SegmentedControl, Sheet } from '@/components';
import { TaskPending, useTask } from '@/src/components/shared';
import { listStripFields, type Section, type SectionFile } from '@/src/libs/display';
import { byteRange, traceFieldsUnder } from '@/src/libs/segy';
import { optionsOf } from '@/src/utils/optionsOf';
import type { ControlsProps } from './ControlsProps';

interface Source {
  file: SectionFile;
  section: Section;
}

function FieldList({ file, section, onPick }: Source & { onPick(startByte: number): void }) {
  const task = useTask(useCallback((job) => listStripFields(file, section, job), [file, section]));
  if (!task.result) return <TaskPending title="Reading headers" task={task} />;
  return (
    <Panel>
      {task.result.map(({ field, span }) => (
        <ListRow
          key={field.start}
          title={field.name}
          detail={`Bytes ${byteRange(field)} · ${span}`}
          chevron={false}
          onPress={() => onPick(field.start)}
        />
      ))}
    </Panel>
  );
}

export function StripControls({ settings: { strip }, onChange, file, section }: ControlsProps & Source) {
  const [isPicking, setPicking] = useState(false);
  const field = traceFieldsUnder(file.options.mapping).find(({ start }) => start === strip);
  return (
    <>
      <SegmentedControl
        label="Strip above the section"
        options={optionsOf({ none: 'None', rms: 'Trace RMS', field: field?.name ?? 'Header field…' })}
        value={field ? 'field' : strip ? 'rms' : 'none'}
        onChange={(kind) =>
          kind === 'field' ? setPicking(true) : onChange({ strip: kind === 'rms' ? kind : null })
        }
      />
      <Sheet open={isPicking} title="Header field" onClose={() => setPicking(false)}>
        <FieldList
          {...{ file, section }}
          onPick={(startByte) => {
            onChange({ strip: startByte });
            setPicking(false);
          }}
        />
      </Sheet>
    </>
  );
}
