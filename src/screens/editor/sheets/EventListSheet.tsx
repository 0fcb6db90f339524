import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { SheetPage } from '../../../component/sheet/SheetPage';
import { useSheets } from '../../../component/sheet/sheets';
import { layout } from '../../../component/theme/layout';
import { Button } from '../../../component/ui/Button';
import { IconButton } from '../../../component/ui/IconButton';
import { Row } from '../../../component/ui/Row';
import { Text } from '../../../component/ui/Text';
import { useAnnouncement } from '../../../component/ui/useAnnouncement';
import { selectEvents, selectSelectedEvents } from '../../../redux/editor/selectors';
import { selected } from '../../../redux/editor/slice';
import { applyAndFeel, selectNeighbour } from '../../../redux/editor/thunks';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { appendEvent } from '../../../utils/editing/edits';
import { eventDetail, eventTitle } from '../../shared/eventWords';

/** The timeline as a list, for working without sight or gestures. */
export function EventListSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const { close } = useSheets();
  const events = useAppSelector(selectEvents);
  const [current] = useAppSelector(selectSelectedEvents);
  const status = current
    ? `${events.indexOf(current) + 1} of ${events.length}: ${eventTitle(current)}`
    : 'Nothing selected';
  useAnnouncement(current ? status : null);

  const list = useRef<FlatList>(null);
  const index = events.indexOf(current);
  // A row far down is reached in steps, as the list renders its way there.
  const isSeeking = useRef(false);
  const seek = useCallback(() => {
    isSeeking.current = false;
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [index]);
  useEffect(seek, [seek]);

  function edit(id: string): void {
    dispatch(selected([id]));
    close();
  }

  const footer = (
    <>
      <View style={layout.row}>
        <IconButton
          label="Previous event"
          icon="ChevronLeft"
          disabled={events.length === 0}
          onPress={() => dispatch(selectNeighbour(-1))}
        />
        <Text variant="caption" role="status" centred style={layout.fill}>
          {status}
        </Text>
        <IconButton
          label="Next event"
          icon="ChevronRight"
          disabled={events.length === 0}
          onPress={() => dispatch(selectNeighbour(1))}
        />
      </View>
      <View style={layout.wrap}>
        {(['transient', 'continuous'] as const).map(type => (
          <Button
            key={type}
            label={`Add ${type}`}
            style={layout.grow}
            onPress={() => dispatch(applyAndFeel(appendEvent(type)))}
          />
        ))}
      </View>
    </>
  );
  return (
    <SheetPage title="Events" isList footer={footer}>
      <FlatList
        ref={list}
        data={events}
        onContentSizeChange={() => isSeeking.current && seek()}
        onScrollToIndexFailed={({ averageItemLength }) => {
          isSeeking.current = true;
          list.current?.scrollToOffset({ offset: averageItemLength * index, animated: false });
        }}
        extraData={current}
        contentContainerStyle={layout.margins}
        ListEmptyComponent={
          <Text color="secondary">No events yet. Each one that you add here goes after the last.</Text>
        }
        renderItem={({ item }) => (
          <Row
            label={eventTitle(item)}
            detail={eventDetail(item)}
            isChosen={item === current}
            onPress={() => edit(item.id)}
          />
        )}
      />
    </SheetPage>
  );
}
