import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import type { Tempo } from '../../utils/pattern/types';
import { backdropPath, type Backdrop } from '../../utils/timeline/backdropPath';
import { units, type Frame } from '../../utils/timeline/frame';
import { gridPath, rulerSteps, stepFor } from '../../utils/timeline/ruler';
import { xOf } from '../../utils/timeline/viewport';
import { layout } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import type { Camera } from './camera';
import { LivePath } from './LivePath';
import { PathCanvas } from './PathCanvas';
import { RulerLabels } from './RulerLabels';

export interface GridProps {
  camera: Camera;
  frame: Frame;
  /** What lies after this time is shaded, as it does not play. */
  end: number;
  tempo?: Tempo;
  backdrop?: Backdrop;
}

/** The ruler, its lines and a sound's outline. Its children are more paths on the same canvas. */
export function Grid({
  camera,
  frame,
  end,
  tempo,
  backdrop,
  children,
}: PropsWithChildren<GridProps>): ReactNode {
  const theme = useTheme();
  const { picture, pictureWidth: width } = camera;
  const steps = useMemo(() => rulerSteps(tempo), [tempo]);
  const paths = useDerivedValue(() => {
    const view = picture.get();
    const { major, minor } = stepFor(steps, view.scale);
    const endX = Math.max(0, xOf(end, view));
    return {
      minor: gridPath(minor, view, width, frame.rulerBottom + 6, frame.floor),
      major: gridPath(major, view, width, frame.rulerTop + 8, frame.floor),
      sound: backdrop ? backdropPath(backdrop, view, { ...frame, width }) : '',
      beyond:
        endX < width
          ? `M${units(endX)} ${units(frame.rulerTop)}H${units(width)}V${units(frame.height)}H${units(endX)}z`
          : '',
    };
  });
  return (
    <View style={[layout.overlay, { top: frame.rulerTop, backgroundColor: theme.card }]}>
      <PathCanvas sight={camera} frame={frame}>
        <LivePath paths={paths} part="minor" stroke={theme.raised} strokeWidth={units(1)} />
        <LivePath paths={paths} part="major" stroke={theme.line} strokeWidth={units(1)} />
        {backdrop && (
          <LivePath
            paths={paths}
            part="sound"
            fill={theme.secondary}
            fillOpacity={0.25}
            testID="sound-outline"
          />
        )}
        <LivePath paths={paths} part="beyond" fill={theme.background} fillOpacity={0.7} />
        {children}
      </PathCanvas>
      <RulerLabels camera={camera} frame={frame} steps={steps} tempo={tempo} />
    </View>
  );
}
