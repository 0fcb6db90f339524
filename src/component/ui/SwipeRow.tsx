import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode, type RefObject } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { choose, type MenuItem } from '../sheet/Menu';
import { useSheets } from '../sheet/sheets';
import { layout } from '../theme/layout';
import { space } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 68;

/** Only one row is open at a time. */
let lastOpened: RefObject<SwipeableMethods | null> | undefined;

/** A list row that slides aside for its actions. `id` closes it when the list reuses it for another item. */
export function SwipeRow({
  id,
  actions,
  children,
}: PropsWithChildren<{ id: string; actions: MenuItem[] }>): ReactNode {
  const sheets = useSheets();
  const row = useRef<SwipeableMethods>(null);
  const [openId, setOpenId] = useState<string | null>(null);

  useEffect(() => {
    if (openId === null || openId === id) return;
    row.current?.reset();
    setOpenId(null);
  }, [id, openId]);

  function open(): void {
    if (lastOpened !== row) lastOpened?.current?.close();
    lastOpened = row;
    setOpenId(id);
  }

  function act(action: MenuItem): void {
    row.current?.close();
    choose(action, sheets);
  }

  // Hidden actions are not rendered: they would cost every row, and clutter a screen reader.
  const renderActions = (): ReactNode => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {openId === id &&
        actions.map(action => (
          <Touchable
            key={action.label}
            label={action.label}
            onPress={() => act(action)}
            style={[layout.fill, styles.action]}
          >
            <Icon name={action.icon} size={20} color={action.isDanger ? 'danger' : 'text'} />
            <Text
              variant="caption"
              color={action.isDanger ? 'danger' : 'text'}
              centred
              maxFontSizeMultiplier={1.1}
            >
              {action.label}
            </Text>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={row}
      enabled={actions.length > 0}
      overshootRight={false}
      rightThreshold={48}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={open}
      onSwipeableWillOpen={open}
      onSwipeableWillClose={() => setOpenId(null)}
    >
      {/* A browser would take letting go of a slid row for a click. */}
      <View style={Platform.OS === 'web' && openId === id && styles.untouchable}>{children}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'box-only' },
  actions: { flexDirection: 'row' },
  action: { alignItems: 'center', gap: space.xs, paddingTop: 22 },
});
