import { StyleSheet, View } from 'react-native';

import { Button, space } from '@/components';
import { type OpenedFile, RereadingStatus, useRereading } from '@/src/components/shared';
import { type Finding, isRaised } from '@/src/libs/qc';
import { isDecoded, sampleFormatName } from '@/src/libs/segy';

import { DecodeOffer } from './DecodeOffer';

interface Props {
  file: OpenedFile;
  finding: Finding;
  /** Under a row of a panel, which has no padding of its own. */
  inset?: boolean;
}

function TrustHeader({ file: { record, options, segy } }: { file: OpenedFile }) {
  const rereading = useRereading(record.id);
  const { formatCode } = segy.layout;
  return (
    <RereadingStatus rereading={rereading}>
      <Button
        variant="secondary"
        label={`Decode as ${sampleFormatName(formatCode)} anyway`}
        onPress={() => rereading.apply({ overrides: { ...options.overrides, formatCode } })}
      />
    </RereadingStatus>
  );
}

/** What can be done about the sample format finding. For any other finding, nothing. */
export function FormatActions({ file, finding, inset }: Props) {
  if (finding.check !== 'formatSupport' || !isRaised(finding)) return null;
  return (
    <View style={[styles.actions, inset ? styles.inset : styles.plain]}>
      {isDecoded(file.segy.layout) ? <TrustHeader file={file} /> : <DecodeOffer file={file} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm },
  plain: { paddingVertical: space.sm },
  inset: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
