import { memo, type ReactNode } from 'react';
import { useTheme } from '../theme/ThemeProvider';
import type { Colors } from '../theme/tokens';
import * as icons from './icons';

export type IconName = keyof typeof icons;

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

const KEEP_SIZE = { flexShrink: 0 };

export const Icon = memo(function Icon({ name, size = 22, color = 'text' }: Props): ReactNode {
  const Glyph = icons[name];
  return <Glyph size={size} color={useTheme()[color]} strokeWidth={1.8} style={KEEP_SIZE} aria-hidden />;
});
