import type { ReactNode } from 'react';
import { layout } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { radius, TARGET } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { useControlFill } from './Surface';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  kind?: 'plain' | 'filled' | 'primary';
  /** Makes it a toggle. */
  isOn?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, kind = 'plain', isOn, ...props }: IconButtonProps): ReactNode {
  const theme = useTheme();
  const fill = useControlFill();
  const isInverted = isOn || kind === 'primary';
  const size = kind === 'primary' ? 62 : TARGET;
  const backgroundColor = isInverted ? theme.text : kind === 'filled' ? fill : 'transparent';
  return (
    <Touchable
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      style={[layout.centred, { width: size, height: size, borderRadius: radius.round, backgroundColor }]}
      {...props}
    >
      <Icon
        name={icon}
        size={{ plain: 22, filled: 18, primary: 26 }[kind]}
        color={isInverted ? 'background' : 'text'}
      />
    </Touchable>
  );
}
