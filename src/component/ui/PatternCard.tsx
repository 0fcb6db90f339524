import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { layout } from '../theme/layout';
import { space, TARGET } from '../theme/tokens';
import { Card } from './Surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Omit<PressableProps, 'children' | 'style'> {
  name: string;
  onPress(): void;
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
      <Touchable label={[name, detail, corner].filter(Boolean).join(', ')} style={styles.body} {...pressable}>
        <View style={styles.upper}>
          <Text variant="title" style={layout.fill}>
            {name}
          </Text>
          {corner && <Text variant="caption">{corner}</Text>}
        </View>
        <View style={styles.lower}>
          <Text variant="caption">{detail}</Text>
          {children}
        </View>
      </Touchable>
      <View style={[layout.centred, styles.control]}>{control}</View>
    </Card>
  );
}

export const CARD_SHAPE_HEIGHT = 28;

const styles = StyleSheet.create({
  body: { paddingHorizontal: 14, paddingTop: space.md, paddingBottom: 10 },

  upper: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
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
