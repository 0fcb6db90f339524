import { useEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../component/theme/tokens';
import { Toast } from '../../component/ui/Toast';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { messageDismissed } from '../../redux/messages/slice';

const GLANCE_MS = 2200;
const MS_PER_LETTER = 55;

export function Messages({ isOnSheet }: { isOnSheet: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const message = useAppSelector(state => state.messages.current);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(
      () => dispatch(messageDismissed()),
      GLANCE_MS + message.text.length * MS_PER_LETTER,
    );
    return () => clearTimeout(timer);
  }, [dispatch, message]);
  return message && <Toast {...message} top={isOnSheet ? 0 : top + space.sm} />;
}
