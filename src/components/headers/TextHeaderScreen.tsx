import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useRef, useState } from 'react';
import { FlatList, type LayoutRectangle, View } from 'react-native';

import { IconButton, makeStyles, Row, Screen, space, Text } from '@/components';
import { type OpenedFile, WithFile } from '@/src/components/shared';
import { countOf, formatCount } from '@/src/utils/formatNumber';

import { TextCards } from './TextCards';
import { TextControls } from './TextControls';

function pageName(page: number, extended: number): string {
  if (page > 0) return `Extended header ${formatCount(page)} of ${formatCount(extended)}`;
  return extended > 0 ? `Main header, then ${countOf(extended, 'extended page')}` : 'Main header';
}

function TextHeader({ file }: { file: OpenedFile }) {
  const styles = useStyles();
  const extended = file.segy.layout.extTextHeaders;
  const pages = useMemo(() => Array.from({ length: extended + 1 }, (_, page) => page), [extended]);
  const pager = useRef<FlatList<number>>(null);
  const [page, setPage] = useState(0);
  const [isLarge, setIsLarge] = useState(false);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const turnTo = (index: number): void => pager.current?.scrollToIndex({ index });

  return (
    <Screen layout="fill" footer={<TextControls file={file} page={page} />}>
      <Row gap="xs" style={styles.bar}>
        <Text variant="caption" color="inkMuted" style={styles.fill}>
          {pageName(page, extended)}
        </Text>
        {extended > 0 && (
          <>
            <IconButton
              icon={ChevronLeft}
              label="Previous page"
              disabled={page === 0}
              onPress={() => turnTo(page - 1)}
            />
            <IconButton
              icon={ChevronRight}
              label="Next page"
              disabled={page === extended}
              onPress={() => turnTo(page + 1)}
            />
          </>
        )}
        <IconButton
          icon={isLarge ? ZoomOut : ZoomIn}
          label={isLarge ? 'Fit to width' : 'Larger text'}
          onPress={() => setIsLarge(!isLarge)}
        />
      </Row>
      <View style={styles.fill} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        {frame && frame.width > 0 && (
          <FlatList
            // A new list after rotation, so that it opens on the same page at the new width.
            key={frame.width}
            ref={pager}
            horizontal
            pagingEnabled
            // A sideways swipe belongs to the large text, and the arrows still turn the page.
            scrollEnabled={!isLarge}
            showsHorizontalScrollIndicator={false}
            data={pages}
            extraData={isLarge}
            initialScrollIndex={page}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_, index) => ({ index, length: frame.width, offset: index * frame.width })}
            onScroll={({ nativeEvent }) =>
              setPage(Math.max(0, Math.min(extended, Math.round(nativeEvent.contentOffset.x / frame.width))))
            }
            renderItem={({ item }) => (
              <View aria-hidden={item !== page} style={{ width: frame.width, height: frame.height }}>
                <TextCards file={file} page={item} width={frame.width} isLarge={isLarge} />
              </View>
            )}
          />
        )}
      </View>
    </Screen>
  );
}

export function TextHeaderScreen() {
  return <WithFile>{(file) => <TextHeader file={file} />}</WithFile>;
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  bar: { paddingLeft: space.lg, paddingRight: space.xs, borderBottomWidth: 1, borderColor: colors.rule },
}));
