import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeProvider';
import { radius, space } from '../theme/tokens';
import { HEADER_HEIGHT } from './Header';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  text: string;
  isProblem: boolean;
  /** Over the screen, just under its header. Otherwise it takes up room of its own. */
  floats: boolean;
}

/** A passing message. Touches go through it, so it never gets in the way. */
export function Toast({ text, isProblem, floats }: Props): ReactNode {
  const theme = useTheme();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  useAnnouncement(text);
  return (
    <View style={[styles.band, floats && [styles.floating, { top }]]}>
      <View
        role={isProblem ? 'alert' : 'status'}
        style={[styles.toast, { backgroundColor: isProblem ? theme.danger : theme.text }]}
      >
        <Icon name={isProblem ? 'CircleAlert' : 'Info'} size={18} color="background" />
        <Text color="background" maxFontSizeMultiplier={1.3} style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: 0, right: 0 },
  band: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.md,
  },
  text: { flexShrink: 1 },
});
