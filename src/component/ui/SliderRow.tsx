import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../utils/pattern/precision';
import { space } from '../theme/tokens';
import { NumberField } from './NumberField';
import { commitEntry } from './pendingEntry';
import { Slider, type SliderProps } from './Slider';
import { Text } from './Text';

interface Props extends Omit<SliderProps, 'onSlide' | 'onCommit'> {
  /** Each value of a drag, and null when it ends. */
  onSlide?(value: number | null): void;
  /** Once per drag or entry, always in range. */
  onChange(value: number): void;
}

/** The thumb moves every frame; the number need not change faster than it can be read. */
const READOUT_MS = 60;

/** Shows up to three decimals where the range's usual number would hide part of the value. */
function spell(value: number, decimals: number): string {
  const usual = value.toFixed(decimals);
  return Number(usual) === value ? usual : String(Number(value.toFixed(3)));
}

/** A number that can be slid or typed. */
export function SliderRow({ onChange, onSlide, ...slider }: Props): ReactNode {
  const { label, value, range } = slider;
  const [sliding, setSliding] = useState<number | null>(null);
  const latest = useRef<number | null>(undefined);
  const slide = useCallback(
    (next: number | null) => {
      const isWaiting = latest.current !== undefined;
      latest.current = next;
      const show = (): void => {
        if (latest.current === undefined) return;
        setSliding(latest.current);
        onSlide?.(latest.current);
        latest.current = undefined;
      };
      if (next === null) show();
      else if (!isWaiting) setTimeout(show, READOUT_MS);
    },
    [onSlide],
  );
  const onCommit = useCallback(
    (next: number) => {
      commitEntry();
      slide(null);
      onChange(clamp(next, range.min, range.max));
    },
    [onChange, slide, range.min, range.max],
  );
  return (
    <View style={styles.row}>
      <Text color="secondary" maxFontSizeMultiplier={1.4} aria-hidden style={styles.label}>
        {label}
      </Text>
      <Slider {...slider} onSlide={slide} onCommit={onCommit} />
      <NumberField
        label={label}
        canBeNegative={range.min < 0}
        text={spell(sliding ?? value, range.decimals)}
        onCommit={onCommit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 2 },
  label: { minWidth: 78 },
});
