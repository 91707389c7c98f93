import { useDoubleTapGuard } from './doubleTap';
import { Overlay } from './Overlay';
import { SheetBody, type SheetProps } from './SheetBody';
import { TapLayer } from './TapLayer';
import { useBackButton } from './useBackButton';
import { useClosing } from './useClosing';

function OpenSheet(props: SheetProps) {
  const closing = useClosing(!!props.unsaved, props.onClose);
  return (
    <Overlay onBack={closing.request}>
      <SheetBody {...props} closing={closing} />
    </Overlay>
  );
}

/** A bottom sheet over the whole app. Its content is mounted only while it is open, and holds no sheet or dialog. */
export function Sheet({ open, ...props }: SheetProps & { open: boolean }) {
  return open ? <OpenSheet {...props} /> : null;
}

/** A bottom sheet that fills its parent: the body of a `transparentModal` route. Elsewhere use `Sheet`. */
export function SheetFrame(props: SheetProps) {
  const closing = useClosing(!!props.unsaved, props.onClose);
  useBackButton(closing.request);
  useDoubleTapGuard();
  return (
    <TapLayer>
      <SheetBody {...props} closing={closing} />
    </TapLayer>
  );
}
