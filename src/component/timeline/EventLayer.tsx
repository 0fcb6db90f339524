import { memo, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { eventPaths } from '../../utils/timeline/eventPaths';
import { units, type Frame } from '../../utils/timeline/frame';
import { useTheme } from '../theme/ThemeProvider';
import type { Camera } from './camera';
import { LivePath } from './LivePath';
import type { Scratch } from './scratch';

interface Props {
  scratch: Scratch;
  camera: Camera;
  frame: Frame;
}

export const EventLayer = memo(function EventLayer({
  scratch: { shown },
  camera: { picture, pictureWidth },
  frame,
}: Props): ReactNode {
  const theme = useTheme();
  const paths = useDerivedValue(() => {
    const { events, selection } = shown.get();
    return eventPaths(events, selection, picture.get(), { ...frame, width: pictureWidth });
  });
  return (
    <>
      <LivePath paths={paths} part="boxes" fill={theme.secondary} fillOpacity={0.13} />
      {theme.tints.map((color, tint) => (
        <LivePath
          key={tint}
          paths={paths}
          part="bars"
          tint={tint}
          fill={color}
          fillOpacity={0.62}
          stroke={color}
          strokeWidth={units(1)}
        />
      ))}
      <LivePath paths={paths} part="selection" stroke={theme.text} strokeWidth={units(1.5)} />
      {theme.tints.map((color, tint) => (
        <LivePath key={tint} paths={paths} part="ticks" tint={tint} fill={color} />
      ))}
      <LivePath
        paths={paths}
        part="handle"
        stroke={theme.text}
        strokeWidth={units(8)}
        strokeLinecap="round"
      />
    </>
  );
});
