import { useState } from 'react';

import type { OpenedFile } from '@/src/components/shared';

/** The file as it was when its name or its traces last changed. New findings must not redraw the section. */
export function useDrawnFile(file: OpenedFile): OpenedFile {
  const [held, setHeld] = useState(file);
  if (held.inventory === file.inventory && held.record.name === file.record.name) return held;
  setHeld(file);
  return file;
}
