import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  synced: 'CloudCheck',
  syncing: 'RefreshCw',
  offline: 'CloudOff',
  unavailable: 'CloudAlert',
} as const;

interface Props {
  state: keyof typeof ICONS;
  label: string;
  onPress(): void;
}

export function SyncBadge({ state, label, onPress }: Props): ReactNode {
  const color = state === 'unavailable' ? 'danger' : 'secondary';
  return (
    <Touchable label={label} onPress={onPress} style={styles.badge}>
      <Icon name={ICONS[state]} size={16} color={color} />
      <Text
        variant="caption"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    minWidth: TARGET,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.sm,
  },
  label: { flexShrink: 1, fontSize: 12, lineHeight: 15 },
});
