import prettyBytes from 'pretty-bytes';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { readingWidth, space, Text } from '@/components';
import { FailureNotice, useDeleteFilesMutation, useStorageUsedQuery } from '@/src/components/shared';
import type { FileRecord } from '@/src/libs/db';
import { countOf } from '@/src/utils/formatNumber';

import { FileActions } from './FileActions';
import { type FileAction, FileRow } from './FileRow';

export function FileList({ files }: { files: FileRecord[] }) {
  const { data: usedBytes } = useStorageUsedQuery(undefined, { refetchOnMountOrArgChange: true });
  const [deleteFiles, { error }] = useDeleteFilesMutation();
  const [chosen, setChosen] = useState<{ file: FileRecord; action: FileAction }>();
  const onAction = useCallback((file: FileRecord, action: FileAction) => setChosen({ file, action }), []);
  const storage = usedBytes === undefined ? '' : ` · ${prettyBytes(usedBytes)} of storage used`;

  return (
    <>
      {error && (
        <View style={styles.margin}>
          <FailureNotice error={error} />
        </View>
      )}
      <FlatList
        data={files}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FileRow file={item} onAction={onAction} />}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListFooterComponent={
          <Text variant="caption" color="inkMuted" align="center" style={styles.margin}>
            {countOf(files.length, 'file') + storage}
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
