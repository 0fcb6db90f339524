import { useMemo } from 'react';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { OVERSCAN, pictureFor, stillServes } from '../../utils/timeline/picture';
import type { Viewport } from '../../utils/timeline/viewport';

/** A view of the time axis, and the picture that serves it. */
export interface Sight {
  start: DerivedValue<number>;
  scale: DerivedValue<number>;
  /** The wider view that paths are drawn for. It follows only when it must. */
  picture: DerivedValue<Viewport>;
  pictureWidth: number;
}

/** Events moved later look the same as a view moved earlier, so a drag too can slide a picture. */
export function useShiftedSight(
  { start: ownStart, scale, picture: ownPicture, pictureWidth }: Sight,
  shift: DerivedValue<number>,
): Sight {
  const start = useDerivedValue(() => ownStart.get() - shift.get());
  const redrawn = useSharedValue<Viewport | null>(null);
  const picture = useDerivedValue(() => {
    const now = { start: start.get(), scale: scale.get() };
    // At rest the two share a picture, so that outlines lie exactly on their events.
    if (shift.get() === 0) {
      if (redrawn.get()) redrawn.set(null);
    } else if (!stillServes(redrawn.get() ?? ownPicture.get(), now, pictureWidth - 2 * OVERSCAN, false)) {
      redrawn.set(pictureFor(now));
    }
    return redrawn.get() ?? ownPicture.get();
  });
  return useMemo(() => ({ start, scale, picture, pictureWidth }), [start, scale, picture, pictureWidth]);
}
