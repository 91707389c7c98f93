import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import {
  Button,
  Icon,
  IconButton,
  ListRow,
  makeStyles,
  readingWidth,
  Row,
  Sheet,
  space,
  Text,
  TextField,
  Toggle,
} from '@/components';
import { selected } from '@/src/components/selection';
import type { FileRecord } from '@/src/libs/db';
import { formatCount } from '@/src/utils/formatNumber';

import { type Order, ORDERS } from './arrangeFiles';

interface Props {
  search: string;
  onSearch(search: string): void;
  order: Order;
  onOrder(order: Order): void;
  shown: FileRecord[];
  selection: FileRecord[] | null;
}

function SelectAll({ shown, selection }: { shown: FileRecord[]; selection: FileRecord[] }) {
  const dispatch = useDispatch();
  const styles = useStyles();
  const inView = new Set(shown);
  const hidden = selection.filter((file) => !inView.has(file));
  const hasAll = shown.length > 0 && selection.length - hidden.length === shown.length;
  return (
    <Row>
      <Toggle
        label="Select all"
        value={hasAll}
        onChange={(isOn) => dispatch(selected([...hidden, ...(isOn ? shown : [])].map(({ id }) => id)))}
      />
      <Text aria-live="polite" variant="caption" color="inkMuted" align="right" style={styles.grow}>
        {`${formatCount(selection.length)} selected${hidden.length > 0 ? `, ${formatCount(hidden.length)} hidden by the search` : ''}`}
      </Text>
    </Row>
  );
}

/** Search, sort and selection. */
export function LibraryBar({ search, onSearch, order, onOrder, shown, selection }: Props) {
  const dispatch = useDispatch();
  const styles = useStyles();
  const [isSorting, setIsSorting] = useState(false);
  return (
    <View style={styles.bar}>
      <View style={styles.column}>
        <Row gap="xs">
          <TextField
            grow
            hideLabel
            label="Search files"
            placeholder="Search"
            keypad="search"
            icon={Search}
            value={search}
            onChangeText={onSearch}
          />
          <IconButton icon={ArrowDownUp} label="Sort" onPress={() => setIsSorting(true)} />
          <Button
            variant="secondary"
            label={selection ? 'Done' : 'Select'}
            onPress={() => dispatch(selected(selection ? null : []))}
          />
        </Row>
        {selection && <SelectAll shown={shown} selection={selection} />}
      </View>
      <Sheet open={isSorting} layout="flush" title="Sort by" onClose={() => setIsSorting(false)}>
        {(Object.keys(ORDERS) as Order[]).map((one) => (
          <ListRow
            key={one}
            title={one}
            chevron={false}
            trailing={one === order && <Icon icon={Check} color="accent" />}
            onPress={() => {
              setIsSorting(false);
              onOrder(one);
            }}
          />
        ))}
      </Sheet>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.rule },
  column: {
    width: '100%',
    maxWidth: readingWidth,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  grow: { flex: 1 },
}));
