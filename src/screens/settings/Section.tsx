import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../component/theme/layout';
import { space } from '../../component/theme/tokens';
import { Card } from '../../component/ui/Surface';
import { Text } from '../../component/ui/Text';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={layout.stack}>
      <Text variant="label" color="secondary" role="heading">
        {title}
      </Text>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

/** A titled part of a section that is not itself pressed. */
export function Entry({
  title,
  detail,
  children,
}: PropsWithChildren<{ title: string; detail?: string }>): ReactNode {
  return (
    <View style={styles.entry}>
      <Text>{title}</Text>
      {detail && <Text variant="caption">{detail}</Text>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: space.xs },
  entry: { paddingVertical: space.sm },
});
