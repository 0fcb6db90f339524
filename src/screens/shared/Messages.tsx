import type { ReactNode } from 'react';
import { Toast } from '../../component/ui/Toast';
import { useAppSelector } from '../../redux/hooks';

export function Messages({ isOnSheet }: { isOnSheet: boolean }): ReactNode {
  const message = useAppSelector(state => state.messages.current);
  return message && <Toast {...message} floats={!isOnSheet} />;
}
