import { useMemo } from 'react';
import { type OpenedFile, useSettings } from '@/src/components/shared';
import { openingSettings } from '@/src/libs/display';
import { SectionViewer } from './SectionViewer';

interface Props {
  files: readonly [OpenedFile, OpenedFile];
  /** Told when the sections need all the height that can be spared. */
  onCramped(isCramped: boolean): void;
}

/**
 * Two sections with one set of controls, one viewport and one clip level. It fills its parent, which
 * must have a height and must not scroll. The files' own saved settings are neither read nor written.
 */
export function LinkedDisplays({ files: [upper, lower], onCramped }: Props) {
  const defaults = useSettings();
  const files = useMemo(() => [upper, lower], [upper, lower]);
  const initial = useMemo(() => openingSettings(files, defaults), [files, defaults]);
  return (
    <SectionViewer
      key={`${upper.record.id} ${lower.record.id}`}
      files={files}
      names={files.map(({ record }) => record.name)}
      initial={initial}
      onCramped={onCramped}
    />
  );
}
