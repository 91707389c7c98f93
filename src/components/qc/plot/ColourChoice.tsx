import Check from 'lucide-react-native/icons/check';
import Palette from 'lucide-react-native/icons/palette';
import { useState } from 'react';

import { Icon, ListRow, Panel, Sheet } from '@/components';
import type { OpenedFile } from '@/src/components/shared';
import { type Colouring, hasFold, TRACE_VALUES } from '@/src/libs/plot';
import type { Finding } from '@/src/libs/qc';

import { TextButton } from '../TextButton';

const BY_CHECK: Record<string, Colouring | undefined> = {
  zeroTraces: 'rms',
  amplitude: 'rms',
  clipping: 'peak',
  nonFinite: 'nonFinite',
};

/** The measure that a finding is about, if any. */
export const colouringOf = (finding?: Finding): Colouring | undefined => finding && BY_CHECK[finding.check];

interface Props {
  file: OpenedFile;
  value: Colouring;
  onChange(value: Colouring): void;
}

/** Says what a plot is coloured by, and opens the choices. */
export function ColourChoice({ file: { samples, analysis }, value, onChange }: Props) {
  const [isOpen, setOpen] = useState(false);
  const titleOf = (colouring: Colouring): string =>
    colouring !== 'fold' ? TRACE_VALUES[colouring].title : hasFold(analysis.survey) ? 'Fold' : 'Plain';
  const current = samples ? value : 'fold';
  return (
    <>
      <TextButton icon={Palette} label={`Colour: ${titleOf(current)}`} onPress={() => setOpen(true)} />
      <Sheet open={isOpen} title="Colour by" onClose={() => setOpen(false)}>
        <Panel>
          {(['fold', ...Object.keys(TRACE_VALUES)] as Colouring[]).map((colouring) => (
            <ListRow
              key={colouring}
              title={titleOf(colouring)}
              chevron={false}
              trailing={colouring === current && <Icon icon={Check} color="accent" />}
              disabledReason={samples || colouring === 'fold' ? undefined : 'No samples have been read.'}
              onPress={() => {
                setOpen(false);
                onChange(colouring);
              }}
            />
          ))}
        </Panel>
      </Sheet>
    </>
  );
}
