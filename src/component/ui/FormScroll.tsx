import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type HostInstance,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { space } from '../theme/tokens';

/** Scrolls its content, and keeps the focused field in view when a keyboard squeezes it. */
export function FormScroll({
  style,
  children,
}: PropsWithChildren<{ style: StyleProp<ViewStyle> }>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<HostInstance | null>(null);

  function revealFocused({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!content.current) return;
    focused.current?.measureLayout?.(content.current, (_x, y, _width, height) =>
      scroller.current?.scrollTo({ y: Math.max(0, y + height + space.sm - layout.height), animated: false }),
    );
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      onLayout={revealFocused}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      persistentScrollbar
    >
      <View
        ref={content}
        collapsable={false}
        style={style}
        onFocus={event => (focused.current = event.target)}
        onBlur={() => (focused.current = null)}
      >
        {children}
      </View>
    </ScrollView>
  );
}
