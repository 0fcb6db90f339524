import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../component/theme/layout';
import { CurveCanvas } from '../../component/timeline/CurveCanvas';
import { Choices, type Choice } from '../../component/ui/Choices';
import { Header } from '../../component/ui/Header';
import { IconButton } from '../../component/ui/IconButton';
import { commitEntry } from '../../component/ui/pendingEntry';
import { Screen } from '../../component/ui/Screen';
import { selectSelectedEvents } from '../../redux/editor/selectors';
import { applyAndFeel } from '../../redux/editor/thunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { EDITOR } from '../../redux/playback/editorPlayback';
import { selectTransport } from '../../redux/playback/slice';
import { setCurve, shownCurve } from '../../utils/editing/curveEdits';
import type { CurveName, CurvePoint, HapticEvent } from '../../utils/pattern/types';
import { ListenButton } from '../editor/ListenButton';
import { Workbench } from '../editor/Workbench';
import type { ScreenProps } from '../routes';
import { eventTitle } from '../shared/eventWords';
import { CurvePanel } from './CurvePanel';

const CURVES: Choice<CurveName>[] = [
  { value: 'intensityCurve', label: 'Intensity' },
  { value: 'sharpnessCurve', label: 'Sharpness' },
];

function CurveEditor({ event }: { event: HapticEvent }): ReactNode {
  const dispatch = useAppDispatch();
  const transport = useAppSelector(state => selectTransport(state, EDITOR));
  const [name, setName] = useState<CurveName>('intensityCurve');
  const [isDrawing, setIsDrawing] = useState(false);
  const [index, setIndex] = useState(-1);
  const points = useMemo(() => shownCurve(event, name), [event, name]);

  const editing = {
    points,
    isDrawing,
    selectedIndex: index < points.length ? index : -1,
    onSelect(next: number): void {
      commitEntry();
      setIndex(next);
    },
    onChange(next: CurvePoint[] | null, selectedIndex: number): void {
      editing.onSelect(selectedIndex);
      dispatch(applyAndFeel(setCurve(name, next)));
    },
  };

  function showCurve(next: CurveName): void {
    setName(next);
    setIndex(-1);
  }

  const toolbar = (
    <>
      <View style={layout.fill}>
        <Choices label="Curve" choices={CURVES} value={name} onChange={showCurve} scrolls />
      </View>
      <IconButton label="Draw" icon="Pencil" isOn={isDrawing} onPress={() => setIsDrawing(!isDrawing)} />
    </>
  );
  return (
    <Workbench
      toolbar={toolbar}
      eventId={event.id}
      renderCanvas={size => (
        <CurveCanvas
          key={`${size.width} ${event.duration}`}
          {...size}
          {...editing}
          event={event}
          name={name}
          transport={transport}
        />
      )}
    >
      <CurvePanel {...editing} event={event} />
    </Workbench>
  );
}

export function CurvesScreen({ navigation }: ScreenProps<'Curves'>): ReactNode {
  const selection = useAppSelector(selectSelectedEvents);
  const event = selection.length === 1 && selection[0].type === 'continuous' ? selection[0] : null;

  // Undo can go back to before this event was selected.
  useEffect(() => {
    if (!event && navigation.isFocused()) navigation.goBack();
  }, [event, navigation]);

  return (
    <Screen wide>
      <Header title="Curves" subtitle={event && eventTitle(event)} onBack={navigation.goBack}>
        <ListenButton />
      </Header>
      {event && <CurveEditor event={event} />}
    </Screen>
  );
}
