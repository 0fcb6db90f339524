import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { notePress } from './lastPress';
import { commitEntry } from './pendingEntry';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed: it has a name, and shows the press. */
export function Touchable({ label, onPress, style, disabled, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={({ nativeEvent }) => {
        // A key press has no place.
        if (nativeEvent) notePress(nativeEvent.pageX, nativeEvent.pageY);
        commitEntry();
        onPress();
      }}
      style={({ pressed }) => [style, { opacity: disabled ? 0.35 : pressed ? 0.6 : 1 }]}
      {...props}
    />
  );
}
