import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Words {
  label: string;
  detail?: string;
  isDanger?: boolean;
}

function RowWords({ label, detail, isDanger }: Words): ReactNode {
  return (
    <View style={layout.fill}>
      <Text color={isDanger ? 'danger' : 'text'}>{label}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </View>
  );
}

interface RowProps extends Words {
  onPress(): void;
  icon?: IconName;
  trailing?: IconName;
  /** Makes it one of several choices. */
  isChosen?: boolean;
  disabled?: boolean;
}

/** A line of a menu or of Settings. */
export function Row({ icon, trailing, isChosen, onPress, disabled, ...words }: RowProps): ReactNode {
  return (
    <Touchable
      label={words.label}
      accessibilityHint={words.detail}
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-checked={isChosen}
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
    >
      {icon && <Icon name={icon} size={20} color={words.isDanger ? 'danger' : 'secondary'} />}
      <RowWords {...words} />
      {isChosen && <Icon name="Check" size={20} />}
      {trailing && <Icon name={trailing} size={18} color="secondary" />}
    </Touchable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...words
}: Words & { value: boolean; onChange(value: boolean): void }): ReactNode {
  const theme = useTheme();
  return (
    <Touchable
      label={words.label}
      accessibilityHint={words.detail}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowWords {...words} />
      <View style={[styles.track, { backgroundColor: value ? theme.text : theme.line }, value && styles.on]}>
        <View style={[styles.thumb, { backgroundColor: value ? theme.card : theme.secondary }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  track: { width: 48, padding: 3, borderRadius: 15 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
