import type { ReactNode } from 'react';
import { layout } from '../../component/theme/layout';
import { Notice } from '../../component/ui/Notice';
import { selectIsDeleted } from '../../redux/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { keepOpenPattern } from '../../redux/saving/thunks';

export function DeletedElsewhere(): ReactNode {
  const dispatch = useAppDispatch();
  const action = { label: 'Keep', onPress: () => void dispatch(keepOpenPattern()) };
  return (
    useAppSelector(selectIsDeleted) && (
      <Notice isProblem text="Deleted on another device." action={action} style={layout.banner} />
    )
  );
}
