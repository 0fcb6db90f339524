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

interface ShellProps {
  row: RefObject<SwipeableMethods | null>;
  actionCount: number;
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
}

/** Half the cost of a row. Its contents come by context, so it stays as it is when a list reuses the row. */
const Shell = memo(function Shell({ row, actionCount, isOpen, onOpenChange }: ShellProps): ReactNode {
  function open(): void {
    if (lastOpened !== row) lastOpened?.current?.close();
    lastOpened = row;
    onOpenChange(true);
  }

  return (
    <Swipeable
      ref={row}
      enabled={actionCount > 0}
      overshootRight={false}
      rightThreshold={48}
      containerStyle={layout.banner}
      renderRightActions={() => (
        <View style={[styles.actions, { width: actionCount * ACTION_WIDTH }]}>
          <Slot name="buttons" />
        </View>
      )}
      onSwipeableOpenStartDrag={open}
      onSwipeableWillOpen={open}
      onSwipeableWillClose={() => onOpenChange(false)}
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
    row.current?.reset();
    setIsOpen(false);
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
