import { useCallback, useMemo } from 'react';
import { type OpenedFile, TaskPending, useSettings, useTask } from '@/src/components/shared';
import { openingSettings } from '@/src/libs/display';
import { SectionViewer } from './SectionViewer';
import { useDrawnFile } from './useDrawnFile';

interface Props {
  files: readonly [OpenedFile, OpenedFile];
  /** Told when the sections need all the height that can be spared. */
  onCramped(isCramped: boolean): void;
}

/**
 * Two sections with one set of controls, one viewport and one clip level. It fills its parent, which
 * must have a height and must not scroll. The files' own saved settings are neither read nor written.
 */
export function LinkedDisplays({ files: pair, onCramped }: Props) {
  const [upper, lower] = [useDrawnFile(pair[0]), useDrawnFile(pair[1])];
  const defaults = useSettings();
  const files = useMemo(() => [upper, lower], [upper, lower]);
  const task = useTask(useCallback((job) => openingSettings(files, defaults, job), [files, defaults]));
  if (!task.result) return <TaskPending title="Reading traces" task={task} />;
  return (
    <SectionViewer
      key={`${upper.record.id} ${lower.record.id}`}
      files={files}
      names={files.map(({ record }) => record.name)}
      initial={task.result}
      onCramped={onCramped}
    />
  );
}
