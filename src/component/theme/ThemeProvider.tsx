import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK, LIGHT, type Theme } from './tokens';

const ThemeContext = createContext(DARK);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  return <ThemeContext value={useColorScheme() === 'dark' ? DARK : LIGHT}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
