import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { space } from '../theme/tokens';
import { Text } from './Text';

interface Props {
  picture?: ReactNode;
  title: string;
  text: string;
}

/** Fills a screen that is empty or has failed, and says what to do next. Its children are the ways on. */
export function EmptyState({ picture, title, text, children }: PropsWithChildren<Props>): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {picture}
      <Text variant="heading" role="heading" centred>
        {title}
      </Text>
      <Text color="secondary" centred>
        {text}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

export function Loading(): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={useTheme().secondary} style={layout.fill} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  actions: { alignSelf: 'center', minWidth: 200, maxWidth: '100%', gap: space.sm, marginTop: space.md },
});
