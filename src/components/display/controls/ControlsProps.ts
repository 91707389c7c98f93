import type { DisplaySettings } from '@/src/libs/display';

export interface ControlsProps {
  settings: DisplaySettings;
  onChange(change: Partial<DisplaySettings>): void;
}
