import { Overlay } from './Overlay';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/** A bottom sheet over the whole app. Its content is mounted only while it is open. */
export function Sheet({ open, ...frame }: SheetFrameProps & { open: boolean }) {
  if (!open) return null;
  return (
    <Overlay onBack={() => frame.onClose?.()}>
      <SheetFrame {...frame} />
    </Overlay>
  );
}
