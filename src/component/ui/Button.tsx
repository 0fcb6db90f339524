import type { ReactNode } from 'react';
import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radius, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { useControlFill } from './Surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Pick<PressableProps, 'disabled' | 'onPressIn'> {
  label: string;
  onPress(): void;
  icon?: IconName;
  kind?: 'primary' | 'secondary' | 'danger';
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, icon, kind = 'secondary', style, ...props }: Props): ReactNode {
  const theme = useTheme();
  const backgroundColor = { primary: theme.text, secondary: useControlFill(), danger: theme.danger }[kind];
  const ink = kind === 'secondary' ? 'text' : 'background';
  return (
    <Touchable label={label} style={[styles.button, { backgroundColor }, style]} {...props}>
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="label" color={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
