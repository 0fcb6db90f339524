import {
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeProvider';
import { radius, space } from '../theme/tokens';
import { OnCard } from '../ui/Surface';

interface Props {
  /** A held sheet does not close on a swipe or a tap outside it. */
  isHeld: boolean;
  onClosed(): void;
  onBack(): void;
}

const RISE = 80;
const HANDLE_HEIGHT = 25;

/** A bottom sheet as tall as its content, open for as long as it is mounted. */
export function SheetFrame({ isHeld, onClosed, onBack, children }: PropsWithChildren<Props>): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isStill = useReducedMotion();
  const sheet = useRef<ComponentRef<typeof RBSheet>>(null);
  const [top] = useState(() => new Animated.Value(isStill ? 0 : RISE));

  useLayoutEffect(() => {
    sheet.current?.open();
    Animated.timing(top, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    }).start();
  }, [top]);

  return (
    <RBSheet
      ref={sheet}
      draggable={!isHeld}
      closeOnPressMask={!isHeld}
      openDuration={0}
      closeDuration={0}
      onClose={onClosed}
      customModalProps={{
        'aria-label': 'Sheet',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onRequestClose: onBack,
      }}
      customAvoidingViewProps={{ behavior: 'padding', keyboardVerticalOffset: -insets.bottom }}
      customStyles={{
        wrapper: { backgroundColor: theme.scrim, paddingTop: insets.top + space.sm },
        container: [
          styles.sheet,
          {
            top,
            backgroundColor: theme.card,
            paddingTop: isHeld ? HANDLE_HEIGHT : 0,
            paddingBottom: insets.bottom,
          },
        ],
        draggableIcon: { backgroundColor: theme.line },
      }}
    >
      <GestureHandlerRootView style={styles.content}>
        <OnCard value>{children}</OnCard>
      </GestureHandlerRootView>
    </RBSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    height: 'auto',
    flexShrink: 1,
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  content: { flexShrink: 1 },
});
