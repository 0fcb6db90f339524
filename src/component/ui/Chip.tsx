import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radius, space, TARGET } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { useControlFill } from './Surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** Where several chips share a label. */
  spokenLabel?: string;
  onPress(): void;
  icon?: IconName;
  /** Makes it one of several choices. */
  isChosen?: boolean;
  disabled?: boolean;
  isDense?: boolean;
}

export function Chip({ label, spokenLabel = label, icon, isChosen, isDense, ...props }: Props): ReactNode {
  const theme = useTheme();
  const fill = useControlFill();
  const ink = isChosen ? 'background' : 'text';
  return (
    <Touchable
      label={spokenLabel}
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-checked={isChosen}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, isDense && styles.dense, { backgroundColor: isChosen ? theme.text : fill }]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text color={ink} numberOfLines={1} maxFontSizeMultiplier={isDense ? 1 : 1.4} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: 260, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
  },
  dense: { paddingHorizontal: space.sm },
  label: { flexShrink: 1, fontSize: 14 },
});
