import type { PropsWithChildren, ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { placement } from '../../utils/timeline/picture';
import type { Sight } from './sight';

/** Holds what was drawn for a sight's picture, and slides and stretches it to the present view. */
export function Picture({
  sight: { start, scale, picture, pictureWidth },
  children,
}: PropsWithChildren<{ sight: Sight }>): ReactNode {
  const placed = useAnimatedStyle(() => {
    const { left, stretch } = placement(picture.get(), { start: start.get(), scale: scale.get() });
    // Whole points keep it sharp at rest.
    return { transform: [{ translateX: Math.round(left) }, { scaleX: stretch }] };
  });
  return (
    <Animated.View style={[{ width: pictureWidth, transformOrigin: 'left' }, placed]}>
      {children}
    </Animated.View>
  );
}
