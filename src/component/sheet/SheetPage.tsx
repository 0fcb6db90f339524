import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { space } from '../theme/tokens';
import { FormScroll } from '../ui/FormScroll';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useSheets } from './sheets';

interface Props {
  title: string;
  /** Stays in view below the content, which scrolls. */
  footer?: ReactNode;
  /** The content is a list that does its own scrolling. */
  isList?: boolean;
}

export function SheetPage({ title, footer, isList, children }: PropsWithChildren<Props>): ReactNode {
  const { dismiss } = useSheets();
  // A screen reader lands on the sheet's unnamed backdrop, which says nothing of what has opened.
  useAnnouncement(title);
  return (
    <View style={styles.page} onAccessibilityEscape={dismiss}>
      <View style={[layout.row, styles.header]}>
        <Text variant="heading" role="heading" numberOfLines={3} style={layout.fill}>
          {title}
        </Text>
        <IconButton label="Close" icon="X" onPress={dismiss} />
      </View>
      {isList ? children : <FormScroll style={styles.content}>{children}</FormScroll>}
      {footer && <View style={styles.content}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexShrink: 1 },
  header: { paddingLeft: space.lg, paddingRight: 6, paddingBottom: space.xs },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
