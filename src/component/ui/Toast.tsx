import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radius, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  text: string;
  isProblem: boolean;
  top: number;
}

/** A passing message. Touches go through it, so it never gets in the way. */
export function Toast({ text, isProblem, top }: Props): ReactNode {
  const theme = useTheme();
  useAnnouncement(text);
  return (
    <View style={[styles.band, { top }]}>
      <View
        role={isProblem ? 'alert' : 'status'}
        style={[styles.toast, { backgroundColor: isProblem ? theme.danger : theme.text }]}
      >
        <Icon name={isProblem ? 'CircleAlert' : 'Info'} size={18} color="background" />
        <Text color="background" style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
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
