import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { space } from '../theme/tokens';
import { Chip } from './Chip';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** One line that scrolls from edge to edge of the screen, where otherwise they wrap. */
  scrolls?: boolean;
  isDense?: boolean;
}

/** The chosen one is brought this far from the left, which shows its neighbours on both sides. */
const REVEAL_AT = 140;

export function Choices<Value>({
  label,
  choices,
  value,
  onChange,
  scrolls,
  isDense,
}: Props<Value>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>());
  function reveal(chosen: Value): void {
    scroller.current?.scrollTo({
      x: Math.max(0, (offsets.current.get(chosen) ?? 0) - REVEAL_AT),
      animated: false,
    });
  }
  function place(placed: Value, { nativeEvent }: LayoutChangeEvent): void {
    offsets.current.set(placed, nativeEvent.layout.x);
    if (placed === value) reveal(placed);
  }
  function choose(chosen: Value): void {
    onChange(chosen);
    reveal(chosen);
  }

  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, scrolls ? styles.line : styles.wrapped, isDense && styles.dense]}
    >
      {choices.map(choice => (
        <View key={String(choice.value)} onLayout={event => place(choice.value, event)}>
          <Chip
            label={choice.label}
            isChosen={choice.value === value}
            isDense={isDense}
            onPress={() => choose(choice.value)}
          />
        </View>
      ))}
    </View>
  );
  if (!scrolls) return group;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: space.sm },
  line: { paddingHorizontal: space.lg },
  dense: { columnGap: 2, paddingLeft: space.sm, paddingRight: 0 },
  wrapped: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
