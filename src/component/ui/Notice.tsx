import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../theme/layout';
import { radius, space, TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { useControlFill } from './Surface';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  text: string;
  isProblem?: boolean;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** A message that stays for as long as it is true. */
export function Notice({ text, isProblem, action, style }: Props): ReactNode {
  useAnnouncement(text);
  return (
    <View
      role={isProblem ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: useControlFill() }, style]}
    >
      <Icon name={isProblem ? 'CircleAlert' : 'Info'} size={18} color={isProblem ? 'danger' : 'secondary'} />
      <Text variant="caption" color="text" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable {...action} style={[layout.centred, styles.action]}>
          <Text variant="label">{action.label}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  text: { flex: 1, paddingVertical: space.sm },
  action: { minHeight: TARGET, minWidth: TARGET },
});
