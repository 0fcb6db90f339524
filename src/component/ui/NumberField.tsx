import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { parseTypedNumber } from '../../utils/words';
import { useTheme } from '../theme/ThemeProvider';
import { radius, TARGET, type } from '../theme/tokens';
import { commitEntry, holdEntry } from './pendingEntry';
import { useControlFill } from './Surface';

interface Props {
  label: string;
  text: string;
  canBeNegative: boolean;
  /** Gets any number that was typed, in range or not. Other text just restores the old value. */
  onCommit(value: number): void;
}

const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const WIDTH = 68;
const MAX_FONT_SCALE = 1.4;

export function NumberField({ label, text, canBeNegative, onCommit }: Props): ReactNode {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const [typed, setTyped] = useState<string | null>(null);
  const isTyping = useRef(false);

  function onChangeText(next: string): void {
    setTyped(next);
    isTyping.current = true;
    holdEntry(() => {
      setTyped(null);
      isTyping.current = false;
      const value = parseTypedNumber(next);
      if (value !== null) onCommit(value);
    });
  }

  // A field that is removed while it has the focus gets no blur.
  useEffect(() => () => void (isTyping.current && commitEntry()), []);

  return (
    <TextInput
      aria-label={label}
      value={typed ?? text}
      onChangeText={onChangeText}
      onBlur={commitEntry}
      onSubmitEditing={commitEntry}
      // The decimal keypad has no minus.
      keyboardType={canBeNegative ? SIGNED_KEYBOARD : 'decimal-pad'}
      enterKeyHint="done"
      selectTextOnFocus
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        type.number,
        styles.field,
        {
          color: theme.text,
          backgroundColor: useControlFill(),
          width: WIDTH * Math.min(MAX_FONT_SCALE, Math.max(1, fontScale)),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: { minHeight: TARGET, padding: 0, borderRadius: radius.sm, textAlign: 'center' },
});
