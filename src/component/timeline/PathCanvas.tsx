import type { PropsWithChildren, ReactNode } from 'react';
import Svg from 'react-native-svg';
import { units, type Frame } from '../../utils/timeline/frame';
import { Picture } from './Picture';
import type { Sight } from './sight';

/** Holds paths in `units`, from the ruler down. A phone paints all of it again when any one changes. */
export function PathCanvas({
  sight,
  frame,
  children,
}: PropsWithChildren<{ sight: Sight; frame: Frame }>): ReactNode {
  const [width, height] = [sight.pictureWidth, frame.height - frame.rulerTop];
  return (
    <Picture sight={sight}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 ${units(frame.rulerTop)} ${units(width)} ${units(height)}`}
        aria-hidden
      >
        {children}
      </Svg>
    </Picture>
  );
}
