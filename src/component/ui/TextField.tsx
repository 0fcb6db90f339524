import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radius, space, type } from '../theme/tokens';
import { useControlFill } from './Surface';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props extends TextInputProps {
  label: string;
  problem: string | null;
}

/** Android raises no keyboard for a field that took the focus before its sheet had a window. */
const FOCUS_DELAY_MS = Platform.OS === 'android' ? 150 : 0;

export function TextField({ label, problem, autoFocus, ...props }: Props): ReactNode {
  const theme = useTheme();
  const input = useRef<TextInput>(null);
  useAnnouncement(problem);
  useEffect(() => {
    if (!autoFocus || !FOCUS_DELAY_MS) return;
    const timer = setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <View style={styles.field}>
      <Text variant="caption" aria-hidden>
        {label}
      </Text>
      <TextInput
        ref={input}
        aria-label={label}
        autoFocus={autoFocus && !FOCUS_DELAY_MS}
        placeholderTextColor={theme.secondary}
        enterKeyHint="done"
        style={[
          styles.input,
          {
            color: theme.text,
            backgroundColor: useControlFill(),
            borderColor: problem ? theme.danger : 'transparent',
          },
        ]}
        {...props}
      />
      {problem && (
        <Text variant="caption" color="danger" role="alert">
          {problem}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: 48,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    fontFamily: type.body.fontFamily,
    fontSize: 16,
  },
});
