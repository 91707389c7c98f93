import { ScrollView, View } from 'react-native';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Text } from './Text';
import { makeStyles, space } from './theme';

interface Props {
  open: boolean;
  title: string;
  message: string;
  /** Names the act, such as "Delete". */
  confirmLabel: string;
  /** The act is under way: nothing can be pressed. */
  busy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something is lost. Never put it in a sheet, which asks through its own `unsaved`. */
export function ConfirmDialog(props: Props) {
  const { open, title, message, confirmLabel, busy, onConfirm, onCancel } = props;
  const styles = useStyles();
  if (!open) return null;
  const cancel = () => !busy && onCancel();

  return (
    <Overlay onBack={cancel}>
      <Backdrop onPress={cancel} />
      <View style={styles.stage}>
        <View role="alertdialog" aria-label={title} onAccessibilityEscape={cancel} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.words}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="inkMuted">{message}</Text>
          </ScrollView>
          <Row>
            <Button grow variant="secondary" label="Cancel" disabled={busy} onPress={onCancel} />
            <Button grow variant="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
          </Row>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    gap: space.xl,
    padding: space.lg,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: space.md,
  },
  words: { gap: space.sm },
}));
