import { memo, type ReactNode } from 'react';
import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import type { HapticEvent } from '../../utils/pattern/types';
import { eventPaths, selectionPaths } from '../../utils/timeline/eventPaths';
import { units, type Frame } from '../../utils/timeline/frame';
import { useTheme } from '../theme/ThemeProvider';
import { LivePath } from './LivePath';
import type { Sight } from './sight';

interface Props {
  events: SharedValue<HapticEvent[]>;
  sight: Sight;
  frame: Frame;
  isCrowded: DerivedValue<boolean>;
}

export const EventLayer = memo(function EventLayer({
  events,
  sight: { picture, pictureWidth },
  frame,
  isCrowded,
}: Props): ReactNode {
  const theme = useTheme();
  const paths = useDerivedValue(() =>
    eventPaths(events.get(), picture.get(), { ...frame, width: pictureWidth }, isCrowded.get()),
  );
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
      {theme.tints.map((color, tint) => (
        <LivePath key={tint} paths={paths} part="ticks" tint={tint} fill={color} />
      ))}
    </>
  );
});

export const SelectionLayer = memo(function SelectionLayer({
  events,
  sight: { picture, pictureWidth },
  frame,
  isCrowded,
}: Props): ReactNode {
  const color = useTheme().text;
  const paths = useDerivedValue(() =>
    selectionPaths(events.get(), picture.get(), { ...frame, width: pictureWidth }, isCrowded.get()),
  );
  return (
    <>
      <LivePath paths={paths} part="outlines" stroke={color} strokeWidth={units(1.5)} />
      <LivePath paths={paths} part="handle" stroke={color} strokeWidth={units(8)} strokeLinecap="round" />
    </>
  );
});
