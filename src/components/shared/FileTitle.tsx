import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components';
import { shortenMiddle } from '@/src/utils/shortenMiddle';

import { useFilesQuery } from './storedApi';

// What the back button and one action leave of a header, and a generous width for a character of the name.
const BUTTONS_WIDTH = 140;
const CHARACTER_WIDTH = 8;

/** A screen's title over the name of its file. Like other header titles it keeps its size under large text. */
export function FileTitle({ title, fileId }: { title: string; fileId: string }) {
  const name = useFilesQuery().data?.find(({ id }) => id === fileId)?.name;
  const room = useWindowDimensions().width - BUTTONS_WIDTH;
  return (
    <View style={{ maxWidth: room }}>
      <Text role="heading" variant="heading" numberOfLines={1} allowFontScaling={false}>
        {title}
      </Text>
      {name && (
        <Text variant="caption" color="inkMuted" numberOfLines={1} allowFontScaling={false}>
          {shortenMiddle(name, Math.floor(room / CHARACTER_WIDTH))}
        </Text>
      )}
    </View>
  );
}
