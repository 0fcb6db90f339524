import { useEffect, useId, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { CurveName, HapticEvent } from '../../utils/pattern/types';
import type { Transport } from '../../utils/playback/transport';
import { curveArea, dotPath, dotsPath } from '../../utils/timeline/curvePaths';
import { units, type Frame } from '../../utils/timeline/frame';
import { tintOf } from '../../utils/timeline/tints';
import { layout } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { SharpnessGradient } from '../ui/SharpnessTrack';
import { Text } from '../ui/Text';
import type { Size } from '../ui/useSize';
import { usePlayhead } from '../waveform/usePlayhead';
import { useCamera } from './camera';
import { Grid } from './Grid';
import { LivePath } from './LivePath';
import { Playhead } from './Playhead';
import { useCurveGestures, type CurveEditing } from './useCurveGestures';
import { wheelProps } from './wheel';

interface Props extends CurveEditing, Size {
  event: HapticEvent;
  name: CurveName;
  transport: Transport | null;
}

const ENDS = { intensityCurve: ['Full', 'Silent'], sharpnessCurve: ['Sharp', 'Round'] };

export function CurveCanvas({ width, height, event, name, transport, ...editing }: Props): ReactNode {
  const theme = useTheme();
  const gradientId = useId();
  const frame = useMemo(
    (): Frame => ({ width, height, rulerTop: 0, rulerBottom: 24, top: 46, floor: height - 24 }),
    [width, height],
  );
  const camera = useCamera(width, event.duration, event.duration);
  const { picture, pictureWidth, reveal } = camera;
  const { gesture, shown } = useCurveGestures(camera, frame, editing);

  const selectedTime: number | undefined = editing.points[editing.selectedIndex]?.time;
  useEffect(() => {
    if (selectedTime !== undefined) scheduleOnUI(reveal, selectedTime, selectedTime);
  }, [reveal, selectedTime]);

  const eventStart = event.time;
  const patternTime = usePlayhead(transport, 0);
  const playhead = useDerivedValue(() => patternTime.get() - eventStart);
  const paths = useDerivedValue(() => {
    const view = picture.get();
    const wide = { ...frame, width: pictureWidth };
    const { points, index } = shown.get();
    return {
      area: curveArea(points, 0, frame.floor - frame.top, view, wide),
      dots: dotsPath(points, view, wide),
      chosen: points[index] ? dotPath(points[index], view, frame) : '',
    };
  });

  const fill = name === 'sharpnessCurve' ? `url(#${gradientId})` : theme.tints[tintOf(event.sharpness)];
  return (
    <GestureDetector gesture={gesture}>
      <View
        role="group"
        aria-label="Curve"
        collapsable={false}
        style={{ width, height, overflow: 'hidden' }}
        {...wheelProps(camera)}
      >
        <Grid camera={camera} frame={frame} end={event.duration}>
          <SharpnessGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x2={0}
            y1={units(frame.floor)}
            y2={units(frame.top)}
          />
          <LivePath key={fill} paths={paths} part="area" fill={fill} fillOpacity={0.7} />
          <LivePath
            paths={paths}
            part="dots"
            stroke={theme.secondary}
            strokeWidth={units(10)}
            strokeLinecap="round"
          />
          <LivePath
            paths={paths}
            part="chosen"
            stroke={theme.text}
            strokeWidth={units(18)}
            strokeLinecap="round"
          />
        </Grid>
        <View style={[layout.overlay, styles.ends]} aria-hidden>
          {ENDS[name].map(word => (
            <Text key={word} variant="tick" color="secondary" maxFontSizeMultiplier={1.2}>
              {word}
            </Text>
          ))}
        </View>
        {transport && <Playhead camera={camera} frame={frame} time={playhead} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ ends: { top: 25, bottom: 4, left: 26, justifyContent: 'space-between' } });
