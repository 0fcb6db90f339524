import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { PadTouch } from '../../utils/editing/recording';
import { clamp } from '../../utils/pattern/precision';
import { tintOf } from '../../utils/timeline/tints';
import { layout } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { radius, space } from '../theme/tokens';
import { SharpnessTrack } from './SharpnessTrack';
import { Text } from './Text';
import { useSize } from './useSize';

const DOT = 56;

/** Height is intensity and sideways is sharpness. It takes raw touches, as only they carry a timestamp. */
export function TouchPad({
  onTouch,
  children,
}: PropsWithChildren<{ onTouch(touch: PadTouch): void }>): ReactNode {
  const { tints } = useTheme();
  const [{ width, height }, onLayout] = useSize();
  const [fingers, setFingers] = useState<PadTouch[]>([]);
  const corner = useRef({ x: 0, y: 0 });

  const report =
    (phase: PadTouch['phase']) =>
    ({ nativeEvent }: GestureResponderEvent): void => {
      for (const { identifier, pageX, pageY, locationX, locationY } of nativeEvent.changedTouches) {
        // Once a finger has left the pad, its location counts from whatever it is over.
        if (phase === 'down' && nativeEvent.touches.length === 1)
          corner.current = { x: pageX - locationX, y: pageY - locationY };
        const touch = {
          finger: String(identifier),
          phase,
          timestamp: nativeEvent.timestamp,
          intensity: clamp(1 - (pageY - corner.current.y) / height, 0, 1),
          sharpness: clamp((pageX - corner.current.x) / width, 0, 1),
        };
        onTouch(touch);
        setFingers(all => [
          ...all.filter(other => other.finger !== touch.finger),
          ...(phase === 'up' ? [] : [touch]),
        ]);
      }
    };

  return (
    <View
      role="group"
      aria-label="Pad"
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderStart={report('down')}
      onResponderMove={report('move')}
      onResponderEnd={report('up')}
      onResponderTerminate={report('up')}
      style={styles.pad}
    >
      <View style={[layout.overlay, styles.wash]}>
        <SharpnessTrack />
      </View>
      <View style={[layout.overlay, styles.labels]}>
        <Text variant="caption" color="text" centred>
          Strong
        </Text>
        <View style={layout.spacedRow}>
          <Text variant="caption" color="text">
            Round
          </Text>
          <View style={layout.fill}>{children}</View>
          <Text variant="caption" color="text">
            Sharp
          </Text>
        </View>
        <Text variant="caption" color="text" centred>
          Soft
        </Text>
      </View>
      {fingers.map(({ finger, intensity, sharpness }) => (
        <View
          key={finger}
          style={[
            styles.dot,
            {
              left: sharpness * width,
              top: (1 - intensity) * height,
              backgroundColor: tints[tintOf(sharpness)],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    margin: space.sm,
    marginTop: 0,
    borderRadius: radius.sm,
    overflow: 'hidden',
    userSelect: 'none',
  },
  wash: { opacity: 0.16 },
  labels: { justifyContent: 'space-between', padding: space.sm },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderRadius: DOT / 2,
    pointerEvents: 'none',
  },
});
