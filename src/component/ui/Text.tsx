import type { ReactNode } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { type, type Colors } from '../theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof type;
  color?: keyof Colors;
  centred?: boolean;
}

export function Text({ variant = 'body', color, centred, style, ...props }: Props): ReactNode {
  const ink = useTheme()[color ?? (variant === 'caption' ? 'secondary' : 'text')];
  return (
    <PlainText
      maxFontSizeMultiplier={variant === 'display' ? 1.3 : 2}
      style={[type[variant], { color: ink }, centred && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
