import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, makeStyles, space } from '@/components';

/** Controls that scroll where they do not fit, with an arrow while more of them lie below. */
export function ControlsPage({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [height, setHeight] = useState(Infinity);
  const [content, setContent] = useState(0);
  const [offset, setOffset] = useState(0);
  return (
    <View style={styles.fill}>
      <ScrollView
        contentContainerStyle={styles.page}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, all) => setContent(all)}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
      >
        {children}
      </ScrollView>
      {content - height - offset > space.sm && (
        <View testID="more-controls" style={styles.more}>
          <Icon icon={ChevronDown} color="accent" size={16} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  page: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs, gap: space.sm },
  more: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
