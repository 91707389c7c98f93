import { useMemo } from 'react';
import { type OpenedFile, useSettings } from '@/src/components/shared';
import { openingSettings } from '@/src/libs/display';
import { SectionViewer } from './SectionViewer';

/**
 * Two sections stacked, with one set of controls, one viewport and one clip level. It fills its parent, which
 * must have a height and must not scroll. The files' own saved settings are neither read nor written.
 */
export function LinkedDisplays({ files: [upper, lower] }: { files: readonly [OpenedFile, OpenedFile] }) {
  const defaults = useSettings();
  const files = useMemo(() => [upper, lower], [upper, lower]);
  const initial = useMemo(() => openingSettings(files, defaults), [files, defaults]);
  return (
    <SectionViewer
      key={`${upper.record.id} ${lower.record.id}`}
      files={files}
      titles={files.map(({ record }) => record.name)}
      initial={initial}
    />
  );
}
