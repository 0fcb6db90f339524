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
}

/** How far in from the left a choice that was made earlier is brought. */
const REVEAL_AT = 160;

export function Choices<Value>({ label, choices, value, onChange, scrolls }: Props<Value>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const reveal = ({ nativeEvent }: LayoutChangeEvent): void =>
    scroller.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - REVEAL_AT), animated: false });

  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, scrolls ? styles.line : styles.wrapped]}>
      {choices.map(choice => (
        <View key={String(choice.value)} onLayout={event => choice.value === value && reveal(event)}>
          <Chip
            label={choice.label}
            isChosen={choice.value === value}
            onPress={() => onChange(choice.value)}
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
  wrapped: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
