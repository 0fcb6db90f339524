import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../component/theme/layout';
import { EmptyState, Loading } from '../../component/ui/EmptyState';
import { Header } from '../../component/ui/Header';
import { Progress } from '../../component/ui/Progress';
import { useAppDispatch } from '../../redux/hooks';
import { readPatterns } from '../../redux/library/patterns';
import type { JobWatcher } from '../../utils/job';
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
  // Read again on coming back from the Editor.
  const [wanted, setWanted] = useState(ids);
  useEffect(() => {
    let hasLeft = false;
    const stops = [
      navigation.addListener('blur', () => (hasLeft = true)),
      navigation.addListener('focus', () => hasLeft && setWanted([...ids])),
    ];
    return () => stops.forEach(stop => stop());
  }, [navigation, ids]);
  const { result, failure, progress } = useTask(
    useCallback((watcher: JobWatcher) => dispatch(readPatterns(wanted, watcher)), [dispatch, wanted]),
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
      ) : progress > 0 && progress < 1 ? (
        <View style={layout.footer}>
          <Progress label="Reading your patterns" value={progress} />
        </View>
      ) : (
        <Loading />
      )}
    </>
  );
}
