import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable, type PressableProps } from 'react-native-gesture-handler';
import { layout } from '../theme/layout';
import { space, TARGET } from '../theme/tokens';
import { Card } from './Surface';
import { Text } from './Text';

interface Props extends Omit<PressableProps, 'children' | 'style'> {
  name: string;
  detail: string;
  corner?: string;
  /** Stands beside the shape. It is a sibling of the card's own button, so a screen reader reaches both. */
  control: ReactNode;
}

/** A pattern in a list. Its child is its shape. */
export function PatternCard({
  name,
  detail,
  corner,
  control,
  children,
  ...pressable
}: PropsWithChildren<Props>): ReactNode {
  return (
    <Card>
      <Pressable
        role="button"
        aria-label={[name, detail, corner].filter(Boolean).join(', ')}
        style={({ pressed }) => [styles.body, pressed && styles.pressed]}
        {...pressable}
      >
        <View style={layout.spacedRow}>
          <Text variant="title" numberOfLines={1} style={layout.fill}>
            {name}
          </Text>
          {corner && <Text variant="caption">{corner}</Text>}
        </View>
        <View style={styles.lower}>
          <Text variant="caption" numberOfLines={3}>
            {detail}
          </Text>
          {children}
        </View>
      </Pressable>
      <View style={[layout.centred, styles.control]}>{control}</View>
    </Card>
  );
}

export const CARD_SHAPE_HEIGHT = 28;

const styles = StyleSheet.create({
  body: { paddingHorizontal: 14, paddingTop: space.md, paddingBottom: 10 },
  pressed: { opacity: 0.6 },
  lower: { gap: space.xs, paddingRight: TARGET + space.lg },
  control: {
    position: 'absolute',
    right: 14,
    bottom: 14,
    width: TARGET,
    height: TARGET,
    pointerEvents: 'box-none',
  },
});
