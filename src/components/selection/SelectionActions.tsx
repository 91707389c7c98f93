import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Binary from 'lucide-react-native/icons/binary';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Stamp from 'lucide-react-native/icons/stamp';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button, ListRow, Sheet } from '@/components';
import { DecisionSheet } from '@/src/components/decision';
import { LoadSheetChooser } from '@/src/components/loadSheet';
import type { FileRecord } from '@/src/libs/db';
import { countOf } from '@/src/utils/formatNumber';

import { type Change, ChangeSheet, DECODE } from './ChangeSheet';
import { DeleteSelection } from './DeleteSelection';
import { MappingChooser } from './MappingChooser';

type Step = 'menu' | 'mapping' | 'loadSheet' | 'decide' | 'delete' | Change;

/** A button for all that can be done to several files at once. */
export function SelectionActions({ files }: { files: FileRecord[] }) {
  const [step, setStep] = useState<Step>();
  const onClose = (): void => setStep(undefined);
  const fileIds = files.map(({ id }) => id);
  const undecoded = files.filter(({ summary }) => summary.statusIfDecoded).length;

  return (
    <>
      <Button
        variant="secondary"
        label="Actions"
        disabled={files.length === 0}
        onPress={() => setStep('menu')}
      />
      <Sheet open={step === 'menu'} layout="flush" title={countOf(files.length, 'file')} onClose={onClose}>
        <ListRow
          icon={AudioWaveform}
          title="Decode samples"
          detail={`For ${countOf(undecoded, 'file')} read as headers only`}
          disabledReason={undecoded === 0 ? 'There is nothing to decode' : undefined}
          chevron={false}
          onPress={() => setStep(DECODE)}
        />
        <ListRow icon={Binary} title="Apply a mapping" onPress={() => setStep('mapping')} />
        <ListRow icon={ClipboardList} title="Load sheet" onPress={() => setStep('loadSheet')} />
        <ListRow icon={Stamp} title="Decide" onPress={() => setStep('decide')} />
        <ListRow icon={Trash} title="Delete" danger chevron={false} onPress={() => setStep('delete')} />
      </Sheet>
      {step === 'mapping' && <MappingChooser count={files.length} onChoose={setStep} onClose={onClose} />}
      {step === 'loadSheet' && <LoadSheetChooser fileIds={fileIds} onClose={onClose} />}
      {step === 'decide' && <DecisionSheet fileIds={fileIds} onClose={onClose} />}
      {step === 'delete' && <DeleteSelection files={files} onClose={onClose} />}
      {typeof step === 'object' && <ChangeSheet files={files} change={step} onClose={onClose} />}
    </>
  );
}
