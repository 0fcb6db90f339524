import {
  createContext,
  memo,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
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

const Contents = createContext<{ face?: ReactNode; buttons?: ReactNode }>({});

function Slot({ name }: { name: 'face' | 'buttons' }): ReactNode {
  return useContext(Contents)[name];
}

interface DrawerProps {
  actionCount: number;
  onOpenChange(isOpen: boolean): void;
}

/** It goes by the row's place, as the library tells of no closing after a cancelled swipe. */
function Drawer({ slid, actionCount, onOpenChange }: DrawerProps & { slid: SharedValue<number> }): ReactNode {
  useAnimatedReaction(
    () => slid.get() < -1,
    (isOpen, wasOpen) => {
      if (isOpen !== (wasOpen ?? false)) scheduleOnRN(onOpenChange, isOpen);
    },
  );
  return (
    <View style={[styles.actions, { width: actionCount * ACTION_WIDTH }]}>
      <Slot name="buttons" />
    </View>
  );
}

interface ShellProps extends DrawerProps {
  row: RefObject<SwipeableMethods | null>;
  isOpen: boolean;
}

/** The dear part of a row. Its contents come by context, so it stays as it is when a list reuses the row. */
const Shell = memo(function Shell({ row, isOpen, ...drawer }: ShellProps): ReactNode {
  function closeOther(): void {
    if (lastOpened !== row) lastOpened?.current?.close();
    lastOpened = row;
  }

  return (
    <Swipeable
      ref={row}
      enabled={drawer.actionCount > 0}
      overshootRight={false}
      rightThreshold={48}
      containerStyle={layout.banner}
      renderRightActions={(_progress, slid) => <Drawer {...drawer} slid={slid} />}
      onSwipeableOpenStartDrag={closeOther}
    >
      {/* A browser would take letting go of a slid row for a click. */}
      <View style={Platform.OS === 'web' && isOpen && styles.untouchable}>
        <Slot name="face" />
      </View>
    </Swipeable>
  );
});

/** A list row that slides aside for its actions. `id` closes it when the list reuses it for another item. */
export function SwipeRow({
  id,
  actions,
  children,
}: PropsWithChildren<{ id: string; actions: MenuItem[] }>): ReactNode {
  const sheets = useSheets();
  const row = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (lastOpened !== row) return;
    lastOpened = undefined;
    row.current?.reset();
    // Resetting leaves the row's tap gesture on, which on a phone would take every press.
    row.current?.close();
  }, [id]);

  function act(action: MenuItem): void {
    row.current?.close();
    choose(action, sheets);
  }

  // Hidden actions are not rendered: they would cost every row, and clutter a screen reader.
  const buttons =
    isOpen &&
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
    ));

  return (
    <Contents value={{ face: children, buttons }}>
      <Shell row={row} actionCount={actions.length} isOpen={isOpen} onOpenChange={setIsOpen} />
    </Contents>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'box-only' },
  actions: { flexDirection: 'row' },
  action: { alignItems: 'center', gap: space.xs, paddingTop: 22 },
});
