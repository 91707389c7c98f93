import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button, space } from '@/components';
import { type OpenedFile, RereadingStatus, useRereading } from '@/src/components/shared';
import { canDecode, isDecoded } from '@/src/libs/segy';

import { AlwaysDecode } from './AlwaysDecode';
import { ReadAsButton } from './ReadAsButton';

interface Props {
  file: OpenedFile;
  style?: StyleProp<ViewStyle>;
}

function Decode({ file }: { file: OpenedFile }) {
  const rereading = useRereading(file.record.id);
  return (
    <RereadingStatus rereading={rereading}>
      <AlwaysDecode>
        <Button grow label="Decode samples" onPress={() => rereading.apply({ decode: true })} />
      </AlwaysDecode>
    </RereadingStatus>
  );
}

/** The way to a picture for a file that is not decoded: one tap, or Read as… where its format code is no use. */
export function DecodeOffer({ file, style }: Props) {
  const { layout } = file.segy;
  if (isDecoded(layout)) return null;
  return (
    <View style={[styles.offer, style]}>
      {canDecode(layout) ? <Decode file={file} /> : <ReadAsButton file={file} />}
    </View>
  );
}

const styles = StyleSheet.create({ offer: { gap: space.sm, width: '100%', maxWidth: 420 } });
