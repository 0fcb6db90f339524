import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { Keyboard, StatusBar } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SheetHost } from '../component/sheet/SheetHost';
import { useTheme } from '../component/theme/ThemeProvider';
import { useAppDispatch } from '../redux/hooks';
import { screenChanged } from '../redux/messages/slice';
import { stopPlayback } from '../redux/playback/thunks';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { CurvesScreen } from '../screens/curves/CurvesScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { ImportWatcher } from '../screens/importing/ImportWatcher';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import type { Routes } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { Messages } from '../screens/shared/Messages';
import { StartersScreen } from '../screens/starters/StartersScreen';

const Stack = createNativeStackNavigator<Routes>();

export function RootStack(): ReactNode {
  const dispatch = useAppDispatch();
  const { isDark, background } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background],
  );
  const animation = useReducedMotion() ? 'fade' : 'default';

  // Nothing may go on playing once its Stop button is out of sight.
  function onScreenChange(): void {
    dispatch(stopPlayback());
    dispatch(screenChanged());
    Keyboard.dismiss();
  }

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onStateChange={onScreenChange}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SheetHost renderMessages={isOnSheet => <Messages isOnSheet={isOnSheet} />}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}>
          <Stack.Screen name="Library" component={LibraryScreen} options={{ freezeOnBlur: true }} />
          {/* Time 0 lies at the left edge, where a swipe back would take drags that are meant for it. */}
          <Stack.Group screenOptions={{ gestureEnabled: false }}>
            <Stack.Screen name="Editor" component={EditorScreen} />
            <Stack.Screen name="Curves" component={CurvesScreen} />
          </Stack.Group>
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="Starters" component={StartersScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Navigator>
        <ImportWatcher />
      </SheetHost>
    </NavigationContainer>
  );
}
