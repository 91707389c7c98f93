import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Text } from '@/components';
import type { Part } from '@/src/libs/display';
import type { Side } from './useLineSteps';
import type { ViewerStore } from './viewerStore';

interface Props {
  part: Part;
  store: ViewerStore;
  onStep(side: Side): void;
}

/** Says which part of the file is in view, with buttons to the parts beside it where there are any. */
export function Stepper({ part, store, onStep }: Props) {
  const label = useSyncExternalStore(store.subscribe, () => part.label(store.getState().view));
  const isWhole = !part.previous && !part.next;
  const button = (word: string, icon: typeof ChevronLeft, side: Side) =>
    !isWhole && (
      <IconButton
        icon={icon}
        label={`${word} ${part.noun}`}
        disabled={!part[side]}
        onPress={() => onStep(side)}
      />
    );
  return (
    <Row gap="xs" style={styles.row}>
      {button('Previous', ChevronLeft, 'previous')}
      <Text
        variant="monoSmall"
        align={isWhole ? 'left' : 'center'}
        style={[styles.row, isWhole && styles.alone]}
      >
        {label}
      </Text>
      {button('Next', ChevronRight, 'next')}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1, flexShrink: 1 }, alone: { paddingLeft: 12 } });
