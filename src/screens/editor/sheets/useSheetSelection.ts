import { useEffect } from 'react';
import { useSheets } from '../../../component/sheet/sheets';
import { selectSelectedEvents } from '../../../redux/editor/selectors';
import { useAppSelector } from '../../../redux/hooks';
import type { HapticEvent } from '../../../utils/pattern/types';

/** The events that a sheet is about. It closes if a change from another device takes them away. */
export function useSheetSelection(): HapticEvent[] {
  const { close } = useSheets();
  const events = useAppSelector(selectSelectedEvents);
  useEffect(() => {
    if (events.length === 0) close();
  }, [events.length, close]);
  return events;
}
