import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheets } from '../../../component/sheet/sheets';
import { layout } from '../../../component/theme/layout';
import { TARGET } from '../../../component/theme/tokens';
import type { Scratch } from '../../../component/timeline/scratch';
import { Chip } from '../../../component/ui/Chip';
import { Icon } from '../../../component/ui/Icon';
import { IconButton } from '../../../component/ui/IconButton';
import { SliderRow } from '../../../component/ui/SliderRow';
import { Text } from '../../../component/ui/Text';
import { Touchable } from '../../../component/ui/Touchable';
import { selectEvents, selectSelectedEvents } from '../../../redux/editor/selectors';
import { selected } from '../../../redux/editor/slice';
import { applyAndFeel, applyEdit } from '../../../redux/editor/thunks';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { adjust, deleteSelected } from '../../../utils/editing/edits';
import { MAX_SECONDS, MIN_DURATION } from '../../../utils/pattern/limits';
import type { EventType } from '../../../utils/pattern/types';
import { LEVEL_RANGE, secondsRange, type SliderRange } from '../../../utils/sliderRange';
import { TYPE_WORDS } from '../../shared/eventWords';
import { EnvelopeSheet } from '../sheets/EnvelopeSheet';
import { EventMenu } from '../sheets/EventMenu';
import { Panel } from './Panel';

const START_RANGES = {
  transient: secondsRange(0, MAX_SECONDS),
  continuous: secondsRange(0, MAX_SECONDS - MIN_DURATION),
};
const DURATION_RANGE = secondsRange(MIN_DURATION, MAX_SECONDS);

interface FieldProps {
  scratch: Scratch;
  id: string;
  field: 'intensity' | 'sharpness' | 'time' | 'duration';
  label: string;
  value: number;
  range: SliderRange;
}

const Field = memo(function Field({ scratch: { preview }, id, field, ...row }: FieldProps): ReactNode {
  const dispatch = useAppDispatch();
  const previewValue = useMemo(
    () => (value: number) => {
      'worklet';
      preview([id], { [field]: value });
    },
    [preview, id, field],
  );
  const onChange = useCallback(
    (value: number) => dispatch(applyAndFeel(adjust([id], { [field]: value }))),
    [dispatch, id, field],
  );
  return (
    <SliderRow {...row} isSharpness={field === 'sharpness'} preview={previewValue} onChange={onChange} />
  );
});

const InspectorHeader = memo(function InspectorHeader({
  type,
  place,
}: {
  type: EventType;
  place: string;
}): ReactNode {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  return (
    <>
      <Touchable
        label={`Event actions, ${TYPE_WORDS[type]}, ${place}`}
        onPress={() => sheets.show(<EventMenu />)}
        style={styles.title}
      >
        <View style={layout.row}>
          <Text variant="label" numberOfLines={1} style={styles.type}>
            {TYPE_WORDS[type]}
          </Text>
          <Icon name="ChevronDown" size={16} color="secondary" />
        </View>
        <Text variant="caption">{place}</Text>
      </Touchable>
      {type === 'continuous' && <Chip label="Envelope…" onPress={() => sheets.show(<EnvelopeSheet />)} />}
      <IconButton label="Delete" icon="Trash" onPress={() => dispatch(applyEdit(deleteSelected))} />
      <IconButton label="Deselect" icon="X" onPress={() => dispatch(selected([]))} />
    </>
  );
});

export function Inspector({ scratch }: { scratch: Scratch }): ReactNode {
  const events = useAppSelector(selectEvents);
  const [event] = useAppSelector(selectSelectedEvents);
  if (!event) return null;
  const shared = { scratch, id: event.id };
  return (
    <Panel
      header={
        <InspectorHeader type={event.type} place={`${events.indexOf(event) + 1} of ${events.length}`} />
      }
    >
      <Field {...shared} field="intensity" label="Intensity" value={event.intensity} range={LEVEL_RANGE} />
      <Field {...shared} field="sharpness" label="Sharpness" value={event.sharpness} range={LEVEL_RANGE} />
      <Field {...shared} field="time" label="Start" value={event.time} range={START_RANGES[event.type]} />
      {event.type === 'continuous' && (
        <Field {...shared} field="duration" label="Duration" value={event.duration} range={DURATION_RANGE} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: TARGET, justifyContent: 'center' },
  type: { flexShrink: 1, marginRight: 2 },
});
