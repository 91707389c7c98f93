import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/src/libs/plot';

/** A view's size, and its `onLayout`. In a browser a covered screen has no size, which must not redraw its plots. */
export function useMeasuredSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  return [size, ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)];
}
