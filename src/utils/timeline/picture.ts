import { timeAt, xOf, type Viewport } from './viewport';

// Paths are drawn into a picture a little wider than the view. Most frames of a scroll or a pinch only
// move that picture, which costs far less than drawing it again.

/** Points that the picture reaches past each side of the view. */
export const OVERSCAN = 72;
/** How far the picture may be out of proportion in the middle of a pinch. */
const MOST_STRETCH = 1.3;

export function pictureFor({ start, scale }: Viewport): Viewport {
  'worklet';
  return { start: start - OVERSCAN / scale, scale };
}

export function placement(picture: Viewport, view: Viewport): { left: number; stretch: number } {
  'worklet';
  return { left: xOf(timeAt(0, picture), view), stretch: view.scale / picture.scale };
}

export function stillServes(picture: Viewport, view: Viewport, width: number, isPinching: boolean): boolean {
  'worklet';
  const { left, stretch } = placement(picture, view);
  const covers = left <= 0 && left + (width + 2 * OVERSCAN) * stretch >= width;
  return covers && (isPinching ? Math.max(stretch, 1 / stretch) <= MOST_STRETCH : stretch === 1);
}
