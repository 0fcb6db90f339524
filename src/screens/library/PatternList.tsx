import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, type ReactNode, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { EmptyState } from '../../component/ui/EmptyState';
import { useAppSelector } from '../../redux/hooks';
import { selectSortedSummaries } from '../../redux/library/selectors';
import { filterSummaries, type FolderFilter } from '../../utils/libraryView';
import type { Summary } from '../../utils/storage/summary';
import { PatternRow } from './PatternRow';

interface Props {
  query: string;
  folder: FolderFilter;
  /** The ids picked to compare; null when not picking. */
  picked: string[] | null;
  /** Outlives the list, which comes back where it was. */
  scrollOffset: RefObject<number>;
  onPress(id: string): void;
}

/** A new or edited pattern goes to the top, where it should be seen rather than scrolled past. */
const NO_ANCHORING = { disabled: true };

export function PatternList({ query, folder, picked, scrollOffset, onPress }: Props): ReactNode {
  const sorted = useAppSelector(selectSortedSummaries);
  const sort = useAppSelector(state => state.settings.sort);
  const rows = useMemo(() => filterSummaries(sorted, query, folder), [sorted, query, folder]);
  const list = useRef<FlashListRef<Summary>>(null);

  const view = [sort, folder, query].map(String).join();
  const shownView = useRef(view);
  useLayoutEffect(() => {
    if (shownView.current === view) return;
    shownView.current = view;
    if (scrollOffset.current > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
    scrollOffset.current = 0;
  }, [view, scrollOffset]);

  if (rows.length === 0) {
    return query.trim() ? (
      <EmptyState title="Nothing found" text={`No pattern here has “${query.trim()}” in its name.`} />
    ) : (
      <EmptyState
        title="Nothing here yet"
        text="Create a pattern here, or press and hold one to move it in."
      />
    );
  }
  return (
    <FlashList
      ref={list}
      data={rows}
      extraData={picked}
      drawDistance={160}
      keyExtractor={summary => summary.id}
      renderItem={({ item }) => (
        <PatternRow summary={item} isPicked={picked?.includes(item.id)} onPress={onPress} />
      )}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onLoad={() => list.current?.scrollToOffset({ offset: scrollOffset.current, animated: false })}
      onScroll={event => {
        // A browser reports the end of a scroll late, and as 0 if the list has gone by then.
        if (list.current) scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
    />
  );
}
