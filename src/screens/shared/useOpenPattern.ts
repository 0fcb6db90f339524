import { useCallback } from 'react';
import { useAppDispatch } from '../../redux/hooks';
import { attempt } from '../../redux/messages/attempt';
import { openPattern } from '../../redux/saving/thunks';
import { useAppNavigation } from '../routes';

/** Opens a pattern in the Editor. With `replace`, Back skips the screen that opened it. */
export function useOpenPattern(): (id: string, how?: 'replace') => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return useCallback(
    async (id, how) => {
      if ((await dispatch(attempt(openPattern(id), "Couldn't open this pattern. Try again."))) === null)
        return;
      if (how === 'replace') navigation.replace('Editor');
      else navigation.navigate('Editor', undefined, { pop: true });
    },
    [dispatch, navigation],
  );
}
