import type { ReactNode } from 'react';
import { layout } from '../../component/theme/layout';
import { Notice } from '../../component/ui/Notice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSaveStatus } from '../../redux/saving/slice';
import { saveNow } from '../../redux/saving/thunks';

export function SaveProblem(): ReactNode {
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(state => selectSaveStatus(state) === 'failed');
  const action = { label: 'Retry', onPress: () => void dispatch(saveNow()) };
  return (
    hasFailed && (
      <Notice
        isProblem
        text="Your latest edits aren't saved yet. Keep Thrum open."
        action={action}
        style={layout.banner}
      />
    )
  );
}
