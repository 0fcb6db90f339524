import type { ReactNode } from 'react';
import { Menu } from '../../../component/sheet/Menu';
import { selectTempo } from '../../../redux/editor/selectors';
import { applyAndFeel, applyEdit, copySelected } from '../../../redux/editor/thunks';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { changeType } from '../../../utils/editing/edits';
import { duplicate } from '../../../utils/editing/groupEdits';
import { useAppNavigation } from '../../routes';
import { eventTitle } from '../../shared/eventWords';
import { EventListSheet } from './EventListSheet';
import { RepeatSheet } from './GroupSheets';
import { useSheetSelection } from './useSheetSelection';

export function EventMenu(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const tempo = useAppSelector(selectTempo);
  const [event] = useSheetSelection();
  if (!event) return null;
  const other = event.type === 'transient' ? 'continuous' : 'transient';
  return (
    <Menu
      title={eventTitle(event)}
      items={[
        event.type === 'continuous' && {
          label: 'Draw curves',
          icon: 'Spline',
          run: () => navigation.navigate('Curves'),
        },
        {
          label: `Change to ${other}`,
          icon: 'Activity',
          run: () => dispatch(applyAndFeel(changeType(other))),
        },
        { label: 'Duplicate', icon: 'CopyPlus', run: () => dispatch(applyEdit(duplicate(tempo))) },
        { label: 'Repeat…', icon: 'Repeat2', page: <RepeatSheet /> },
        { label: 'Copy', icon: 'Copy', run: () => dispatch(copySelected()) },
        { label: 'Event list', icon: 'List', page: <EventListSheet /> },
      ]}
    />
  );
}
