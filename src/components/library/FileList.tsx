import prettyBytes from 'pretty-bytes';
import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button, EmptyState, readingWidth, space, Text } from '@/components';
import { FailureNotice, useDeleteFilesMutation, useStorageUsedQuery } from '@/src/components/shared';
import type { FileRecord } from '@/src/libs/db';
import { countOf, formatCount } from '@/src/utils/formatNumber';

import { arrangeFiles, type Order } from './arrangeFiles';
import { FileActions } from './FileActions';
import { type FileAction, FileRow, SelectableRow } from './FileRow';
import { LibraryBar } from './LibraryBar';

export function FileList({ files, selection }: { files: FileRecord[]; selection: FileRecord[] | null }) {
  // Measuring walks every file, so it waits until a run of checks is over.
  const skip = files.filter(({ isFinished, isPaused }) => !isFinished && !isPaused).length > 1;
  const { data: usedBytes } = useStorageUsedQuery(undefined, { refetchOnMountOrArgChange: true, skip });
  const [deleteFiles, { error }] = useDeleteFilesMutation();
  const [chosen, setChosen] = useState<{ file: FileRecord; action: FileAction }>();
  const onAction = useCallback((file: FileRecord, action: FileAction) => setChosen({ file, action }), []);
  const storage = skip || usedBytes === undefined ? '' : ` · ${prettyBytes(usedBytes)} of storage used`;
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<Order>('Newest first');
  const shown = useMemo(() => arrangeFiles(files, search, order), [files, search, order]);
  const checked = useMemo(() => selection && new Set(selection), [selection]);
  const found = shown.length < files.length ? `${formatCount(shown.length)} of ` : '';

  return (
    <>
      {(files.length > 1 || !!search || selection) && (
        <LibraryBar {...{ search, order, shown, selection }} onSearch={setSearch} onOrder={setOrder} />
      )}
      {error && (
        <View style={styles.margin}>
          <FailureNotice error={error} />
        </View>
      )}
      <FlatList
        data={shown}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          checked ? (
            <SelectableRow file={item} checked={checked.has(item)} />
          ) : (
            <FileRow file={item} onAction={onAction} />
          )
        }
        windowSize={5}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            title="No file matches"
            message="Search looks in names, kinds, QC statuses and decisions."
          >
            <Button variant="secondary" label="Clear the search" onPress={() => setSearch('')} />
          </EmptyState>
        }
        ListFooterComponent={
          <Text variant="caption" color="inkMuted" align="center" style={styles.margin}>
            {found + countOf(files.length, 'file') + storage}
          </Text>
        }
      />
      {chosen && (
        <FileActions
          {...chosen}
          onAction={onAction}
          onClose={() => setChosen(undefined)}
          onDelete={() => {
            setChosen(undefined);
            deleteFiles([chosen.file.id]);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: readingWidth, alignSelf: 'center' },
  margin: { margin: space.lg },
});
