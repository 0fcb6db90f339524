import { useCallback, type ReactNode } from 'react';
import { EmptyState, Loading } from '../../component/ui/EmptyState';
import { Header } from '../../component/ui/Header';
import { useAppDispatch } from '../../redux/hooks';
import { readPattern } from '../../redux/library/patterns';
import type { Pattern } from '../../utils/pattern/types';
import { messageFor } from '../../utils/refusal';
import { useAppNavigation } from '../routes';
import { useTask } from './useTask';

interface Props {
  title: string;
  ids: string[];
  children(patterns: Pattern[]): ReactNode;
}

/** Reads a screen's patterns, and stands in for the screen until they are there. */
export function WithPatterns({ title, ids, children }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { result, failure } = useTask(
    useCallback(() => Promise.all(ids.map(id => dispatch(readPattern(id)))), [dispatch, ids]),
  );
  if (result) return children(result);
  return (
    <>
      <Header title={title} onBack={navigation.goBack} />
      {failure ? (
        <EmptyState
          title="Couldn't read a pattern"
          text={messageFor(failure.error, 'Go back and try again.')}
        />
      ) : (
        <Loading />
      )}
    </>
  );
}
