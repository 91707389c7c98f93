import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { type DrawnScene, PlotPicture, Shapes } from '@/src/components/plot';
import type { Plot, PlotView, Rect, Size } from '@/src/libs/plot';

interface Props {
  plot: Plot;
  scene: DrawnScene;
  live: SharedValue<PlotView>;
  size: Size;
  area: Rect;
  overscan: number;
}

/** A scene that follows the fingers until the next is drawn. Its labels and scale would be wrong meanwhile, so they fade. */
export function MovingScene({ plot, scene, live, size, area, overscan }: Props) {
  const drawn = scene.view;
  const { width, height } = area;
  const following = useAnimatedStyle(() => {
    const { left, top, scaleX, scaleY } = live.get();
    const [growX, growY] = [scaleX / drawn.scaleX, scaleY / drawn.scaleY];
    // A view is scaled about its middle.
    const translateX = (drawn.left - left) * scaleX + ((growX - 1) * width) / 2;
    const translateY = (top - drawn.top) * scaleY + ((growY - 1) * height) / 2;
    return { transform: [{ translateX }, { translateY }, { scaleX: growX }, { scaleY: growY }] };
  });
  const fading = useAnimatedStyle(() => {
    const { left, top, scaleX } = live.get();
    return { opacity: left === drawn.left && top === drawn.top && scaleX === drawn.scaleX ? 1 : 0.15 };
  });

  const furniture = (
    <Animated.View style={fading}>
      <Shapes shapes={scene.furniture} {...size} />
    </Animated.View>
  );
  return (
    <PlotPicture plot={plot} area={area} furniture={furniture}>
      <Animated.View style={[{ width, height }, following]}>
        <Shapes shapes={scene.data} width={width} height={height} overscan={overscan} />
      </Animated.View>
    </PlotPicture>
  );
}
