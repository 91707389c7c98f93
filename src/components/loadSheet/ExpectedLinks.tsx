import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, ListRow, Panel, space, Text, tones, Touchable } from '@/components';
import type { OpenedFile } from '@/src/components/shared';
import { countOutcome, factsOf, holdSheet, tallyHeld } from '@/src/libs/loadSheet';
import { countOf } from '@/src/utils/formatNumber';

import { LoadSheetChooser } from './LoadSheetChooser';
import { useStated } from './useStated';

/** For the Overview: the way to the load sheet, and a quiet line if the text header disagrees with the file. */
export function ExpectedLinks({ file }: { file: OpenedFile }) {
  const { loadSheet, record } = file;
  const [isChoosing, setIsChoosing] = useState(false);
  const differing = countOutcome(useStated(file), 'differs');
  const detail =
    loadSheet &&
    `${loadSheet.name}: ${tallyHeld(holdSheet(loadSheet.expected, factsOf(file))).toLowerCase()}`;
  return (
    <>
      <Panel>
        <ListRow
          icon={ListChecks}
          title="Load sheet"
          detail={detail ?? 'Hold the file against what was promised'}
          onPress={() =>
            loadSheet ? router.navigate(`/file/${record.id}/finding?check=loadSheet`) : setIsChoosing(true)
          }
        />
        {differing > 0 && (
          <Touchable onPress={() => router.navigate(`/file/${record.id}/text`)} style={styles.line}>
            <Icon icon={tones.info.icon} size={22} />
            <Text variant="caption" color="inkMuted" style={styles.fill}>
              {`The text header states ${countOf(differing, 'value')} that the file does not have`}
            </Text>
            <Icon icon={ChevronRight} size={18} />
          </Touchable>
        )}
      </Panel>
      {isChoosing && <LoadSheetChooser fileIds={[record.id]} onClose={() => setIsChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
