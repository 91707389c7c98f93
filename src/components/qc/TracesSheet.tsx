import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';

import { IconButton, makeStyles, Row, space, Text } from '@/components';
import { TraceHeaderSheet } from '@/src/components/headers';
import type { OpenedFile } from '@/src/components/shared';
import { formatCount } from '@/src/utils/formatNumber';

interface Props {
  file: OpenedFile;
  traceIndexes: number[];
  /** Where among them to start. */
  start?: number;
  /** Ends "2 of 24 …". */
  among: string;
  onClose(): void;
}

/** The header of one of several traces, with a way to step through the rest. */
export function TracesSheet({ file, traceIndexes, start = 0, among, onClose }: Props) {
  const styles = useStyles();
  const [at, setAt] = useState(start);
  const count = traceIndexes.length;
  return (
    <TraceHeaderSheet file={file} trace={traceIndexes[at]} onClose={onClose}>
      {count > 1 && (
        <Row style={styles.stepper}>
          <IconButton
            icon={ChevronLeft}
            label="Previous trace"
            disabled={at === 0}
            onPress={() => setAt(at - 1)}
          />
          <Text variant="captionStrong" align="center" style={styles.place}>
            {`${formatCount(at + 1)} of ${formatCount(count)} ${among}`}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Next trace"
            disabled={at === count - 1}
            onPress={() => setAt(at + 1)}
          />
        </Row>
      )}
    </TraceHeaderSheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stepper: { paddingHorizontal: space.xs, backgroundColor: colors.accentTint },
  place: { flex: 1 },
}));
