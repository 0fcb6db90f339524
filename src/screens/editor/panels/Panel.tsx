import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../component/theme/layout';
import { space } from '../../../component/theme/tokens';
import { FormScroll } from '../../../component/ui/FormScroll';
import { Card } from '../../../component/ui/Surface';

/** The card under the timeline. Its content scrolls where the screen is short. */
export function Panel({ header, children }: PropsWithChildren<{ header?: ReactNode }>): ReactNode {
  return (
    <Card style={styles.panel}>
      {header && <View style={[layout.row, panelHeader]}>{header}</View>}
      <FormScroll style={styles.content}>{children}</FormScroll>
    </Card>
  );
}

export const panelHeader = { paddingLeft: space.md, paddingRight: space.xs, paddingVertical: space.xs };

const styles = StyleSheet.create({
  panel: { flexShrink: 1 },
  content: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
