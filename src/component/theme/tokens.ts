import type { TextStyle } from 'react-native';
import { TINT_COUNT } from '../../utils/timeline/tints';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { sm: 8, md: 14, lg: 22, round: 999 };
/** The smallest thing that a thumb is asked to hit. */
export const TARGET = 44;
/** Lists and forms stop growing here on a tablet. */
export const READABLE_WIDTH = 720;

export const type = {
  display: { fontFamily: 'Inter-SemiBold', fontSize: 30, letterSpacing: -0.6 },
  heading: { fontFamily: 'Inter-SemiBold', fontSize: 20, letterSpacing: -0.3 },
  title: { fontFamily: 'Inter-SemiBold', fontSize: 17, letterSpacing: -0.2 },
  label: { fontFamily: 'Inter-SemiBold', fontSize: 15 },
  body: { fontFamily: 'Inter-Regular', fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18 },
  number: { fontFamily: 'JetBrainsMono-Regular', fontSize: 14 },
  // The font file has its ligatures taken out, as a phone cannot turn them off in code.
  code: { fontFamily: 'JetBrainsMono-Regular', fontSize: 12, lineHeight: 20 },
  tick: { fontFamily: 'JetBrainsMono-Regular', fontSize: 11 },
} satisfies Record<string, TextStyle>;

export interface Colors {
  background: string;
  card: string;
  raised: string;
  line: string;
  text: string;
  secondary: string;
  danger: string;
  scrim: string;
}

export interface Theme extends Colors {
  isDark: boolean;
  /** Sharpness, from round to sharp. */
  tints: string[];
}

/** Even steps through three `#rrggbb` colours. */
function blend(...stops: [string, string, string]): string[] {
  const channel = (hex: string, at: number): number => parseInt(hex.slice(at, at + 2), 16);
  return Array.from({ length: TINT_COUNT }, (_, index) => {
    const position = (2 * index) / (TINT_COUNT - 1);
    const from = Math.min(1, Math.floor(position));
    const part = position - from;
    const mix = (at: number): number =>
      Math.round(channel(stops[from], at) * (1 - part) + channel(stops[from + 1], at) * part);
    return `rgb(${[1, 3, 5].map(mix).join(',')})`;
  });
}

export const DARK: Theme = {
  isDark: true,
  background: '#0E1014',
  card: '#181B21',
  raised: '#262A33',
  line: '#333845',
  text: '#F3F4F7',
  secondary: '#9BA2B0',
  danger: '#FF7B7B',
  scrim: '#000000A6',
  tints: blend('#FF9F45', '#E86FB0', '#5CC8FF'),
};

export const LIGHT: Theme = {
  isDark: false,
  background: '#F4F3F0',
  card: '#FFFFFF',
  raised: '#ECEAE5',
  line: '#D6D3CC',
  text: '#15171C',
  secondary: '#5E6470',
  danger: '#B9231C',
  scrim: '#15171C66',
  tints: blend('#C96200', '#BE3884', '#0077C2'),
};
