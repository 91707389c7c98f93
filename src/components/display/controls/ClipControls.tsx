import { Button, Toggle } from '@/components';
import type { HeldClip } from '../useHeldClip';
import type { ControlsProps } from './ControlsProps';

export function ClipControls({ settings, onChange, clip }: ControlsProps & { clip: HeldClip }) {
  return (
    <>
      <Toggle
        label="Hold clip"
        value={settings.holdsClip}
        onChange={(holdsClip) => onChange({ holdsClip })}
      />
      {clip.heldFrom && <Button variant="secondary" label="Rescale" onPress={clip.rescale} />}
    </>
  );
}
