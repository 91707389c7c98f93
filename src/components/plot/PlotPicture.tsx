import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Plot, Rect } from '@/src/libs/plot';

interface Props {
  plot: Plot;
  area: Rect;
  /** The data, which is clipped to the area. */
  children: ReactNode;
  furniture: ReactNode;
}

export function PlotPicture({ plot, area, children, furniture }: Props) {
  const { x, y, width, height } = area;
  const { title, ramp, legend } = plot;
  const label = `${title}: ${[...(ramp ? [ramp.description] : []), ...legend.map((entry) => entry.label)].join(', ')}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.picture}>
      <View style={[styles.area, { left: x, top: y, width, height }]}>{children}</View>
      <View style={StyleSheet.absoluteFill}>{furniture}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, pointerEvents: 'none' },
  area: { position: 'absolute', overflow: 'hidden' },
});
