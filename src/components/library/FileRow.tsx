import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import prettyBytes from 'pretty-bytes';
import { memo, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDispatch } from 'react-redux';

import { IconButton, ListRow, makeStyles, Row, space, Text, Touchable, useTheme } from '@/components';
import { DecisionBadge } from '@/src/components/decision';
import { toggled } from '@/src/components/selection';
import { VerdictBadge } from '@/src/components/shared';
import { WorkLine } from '@/src/components/work';
import { formatTraceCount } from '@/src/libs/analysis';
import type { FileRecord } from '@/src/libs/db';
import { formatDate } from '@/src/utils/formatDate';

export type FileAction = 'menu' | 'rename' | 'delete';

interface Props {
  file: FileRecord;
  onAction(file: FileRecord, action: FileAction): void;
}

const SWIPE_ACTIONS = [
  { action: 'rename', label: 'Rename', fill: 'accent' },
  { action: 'delete', label: 'Delete', fill: 'fail' },
] as const;

function FileDetail({ file }: { file: FileRecord }) {
  const styles = useStyles();
  const traces = `${formatTraceCount(file.summary)} ${file.summary.traceCount === 1 ? 'trace' : 'traces'}`;
  return (
    <View style={styles.detail}>
      <Text variant="monoSmall" color="inkMuted">
        {[prettyBytes(file.sizeBytes), `Rev ${file.summary.revision}`, traces].join(' · ')}
      </Text>
      <Row wrap>
        <VerdictBadge summary={file.isPending ? null : file.summary} />
        <DecisionBadge record={file} />
        <Text variant="caption" color="inkMuted">
          {[file.summary.kind, `Imported ${formatDate(file.importedAt)}`].filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <WorkLine file={file} />
    </View>
  );
}

export const SelectableRow = memo(function SelectableRow({
  file,
  checked,
}: {
  file: FileRecord;
  checked: boolean;
}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  return (
    <View style={styles.card}>
      <ListRow
        title={file.name}
        checked={checked}
        onPress={() => dispatch(toggled(file.id))}
        detail={<FileDetail file={file} />}
      />
    </View>
  );
});

export const FileRow = memo(function FileRow({ file, onAction }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, the release that ends a drag also counts as a click on the row.
  const isSwiped = useRef(false);

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.card}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={() => (
        // Hidden from screen readers, which get the same actions from the row's menu.
        <View aria-hidden style={styles.actions}>
          {SWIPE_ACTIONS.map(({ action, label, fill }) => (
            <Touchable
              key={action}
              tabIndex={-1}
              style={[styles.action, { backgroundColor: colors[fill] }]}
              onPress={() => {
                swipeable.current?.close();
                onAction(file, action);
              }}
            >
              <Text variant="strong" color="onFill">
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    >
      <ListRow
        title={file.name}
        onPress={() => isSwiped.current || router.navigate(`/file/${file.id}`)}
        action={
          <IconButton
            icon={Ellipsis}
            color="inkMuted"
            label={`Rename or delete ${file.name}`}
            onPress={() => onAction(file, 'menu')}
          />
        }
        detail={<FileDetail file={file} />}
      />
    </Swipeable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: { borderBottomWidth: 1, borderColor: colors.rule },
  detail: { gap: space.sm, marginTop: 2 },
  actions: { flexDirection: 'row', marginVertical: 1 },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
}));
