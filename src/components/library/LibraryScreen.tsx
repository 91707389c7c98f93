import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { Button, EmptyState, Row, Screen } from '@/components';
import { useSelection } from '@/src/components/selection';
import { failureIn, TaskPending, useFilesQuery } from '@/src/components/shared';

import { FileList } from './FileList';
import { type ImportDispatch, pickAndImport } from './importFiles';
import { ImportSheet } from './ImportSheet';
import { type Sample, SAMPLES } from './samples';
import { SamplesSheet } from './SamplesSheet';
import { SelectionFooter } from './SelectionFooter';

export function LibraryScreen() {
  const { data: files, error, refetch } = useFilesQuery();
  const dispatch = useDispatch<ImportDispatch>();
  const start = (sample?: Sample): void => void dispatch(pickAndImport(sample));
  const selection = useSelection();
  const [showsSamples, setShowsSamples] = useState(false);
  const openFile = { label: 'Open a SEG-Y file', icon: FolderOpen, onPress: () => start() };
  const showSamples = (): void => setShowsSamples(true);

  return (
    <>
      {files?.length ? (
        <Screen
          layout="fill"
          footer={
            selection ? (
              <SelectionFooter files={selection} />
            ) : (
              <Row>
                <Button variant="secondary" label="Samples" onPress={showSamples} />
                <Button grow {...openFile} />
              </Row>
            )
          }
        >
          <FileList files={files} selection={selection} />
        </Screen>
      ) : (
        <Screen>
          {files ? (
            <EmptyState
              title="No files yet"
              message="Open a file to read its headers, check its geometry and see its traces. It stays on this device."
            >
              <Button {...openFile} />
              <Button variant="secondary" label="Open bundled sample" onPress={() => start(SAMPLES[0])} />
              <Button variant="secondary" label="More samples" onPress={showSamples} />
            </EmptyState>
          ) : (
            <TaskPending
              title="Opening the Library"
              task={{ failure: failureIn(error), progress: 0, retry: refetch }}
            />
          )}
        </Screen>
      )}
      {showsSamples && (
        <SamplesSheet files={files ?? []} onImport={start} onClose={() => setShowsSamples(false)} />
      )}
      <ImportSheet />
    </>
  );
}
