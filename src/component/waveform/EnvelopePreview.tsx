import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { envelopeShape } from '../../utils/pattern/envelope';
import type { HapticEvent } from '../../utils/pattern/types';
import { tintOf } from '../../utils/timeline/tints';
import { useTheme } from '../theme/ThemeProvider';
import { useSize } from '../ui/useSize';

const HEIGHT = 72;
const INSET = 2;

/** The envelope's shape, in grey while it is off. */
export function EnvelopePreview({
  event: { envelope, duration, sharpness },
}: {
  event: HapticEvent;
}): ReactNode {
  const theme = useTheme();
  const [{ width }, onLayout] = useSize();
  const color = envelope.enabled ? theme.tints[tintOf(sharpness)] : theme.line;
  const shape = envelopeShape(envelope, duration);
  const points = [{ time: 0, value: 0 }, ...shape, { time: duration, value: 0 }].map(
    ({ time, value }) =>
      `${INSET + (time / duration) * (width - 2 * INSET)},${HEIGHT - INSET - value * (HEIGHT - 2 * INSET)}`,
  );
  return (
    <View role="img" aria-label="Envelope shape" onLayout={onLayout}>
      <Svg width="100%" height={HEIGHT}>
        <Polygon
          points={points.join(' ')}
          fill={color}
          fillOpacity={0.45}
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
