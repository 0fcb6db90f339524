import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { READABLE_WIDTH } from '../theme/tokens';

/** Keeps its content clear of the system's bars and the keyboard. A wide one fills a tablet. */
export function Screen({ wide, children }: PropsWithChildren<{ wide?: boolean }>): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const backgroundColor = useTheme().background;
  return (
    <View
      role="main"
      style={[
        layout.fill,
        { backgroundColor, paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.column, !wide && styles.readable]}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  readable: { maxWidth: READABLE_WIDTH },
});
