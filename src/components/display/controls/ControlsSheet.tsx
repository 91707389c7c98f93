import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  IconButton,
  makeStyles,
  Row,
  space,
  Text,
  Touchable,
  useBackButton,
  useDoubleTapGuard,
} from '@/components';
import { ControlsPage } from './ControlsPage';

interface Props {
  pages: Record<string, ReactNode>;
  /** Beside the section for a screen on its side, or under it, and lower where height is short. */
  place: 'beside' | 'under' | 'low';
  onClose(): void;
}

/** A sheet that takes its room from the section instead of covering it, so all of it stays in view and in reach. */
export function ControlsSheet({ pages, place, onClose }: Props) {
  const styles = useStyles();
  const names = Object.keys(pages);
  const [shown, setShown] = useState(names[0]);
  useBackButton(onClose);
  useDoubleTapGuard();
  return (
    <View style={styles[place]}>
      <Row gap="xs" style={styles.head}>
        <View role="tablist" style={styles.tabs}>
          {names.map((name) => (
            <Touchable
              key={name}
              role="tab"
              aria-selected={name === shown}
              onPress={() => setShown(name)}
              style={[styles.tab, name === shown && styles.shown]}
            >
              <Text variant="strong" color={name === shown ? 'accent' : 'inkMuted'}>
                {name}
              </Text>
            </Touchable>
          ))}
        </View>
        <IconButton icon={X} label="Close controls" color="inkMuted" onPress={onClose} />
      </Row>
      <ControlsPage key={shown}>{pages[shown]}</ControlsPage>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  under: { height: 310, maxHeight: '50%', borderTopWidth: 1, borderColor: colors.rule },
  low: { height: 212, maxHeight: '50%', borderTopWidth: 1, borderColor: colors.rule },
  beside: { width: 320, borderLeftWidth: 1, borderColor: colors.rule },
  head: { paddingHorizontal: space.xs, borderBottomWidth: 1, borderColor: colors.rule },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  shown: { borderColor: colors.accent },
}));
