import { createContext, useContext, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';

export const OnCard = createContext(false);

/** The fill that sets a control off from whatever it stands on. */
export function useControlFill(): string {
  const theme = useTheme();
  return useContext(OnCard) ? theme.raised : theme.card;
}

export function Card({ style, ...props }: ViewProps): ReactNode {
  const backgroundColor = useTheme().card;
  return (
    <OnCard value>
      <View style={[{ backgroundColor, borderRadius: radius.md, overflow: 'hidden' }, style]} {...props} />
    </OnCard>
  );
}
