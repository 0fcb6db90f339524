import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../component/theme/layout';
import type { CurveEditing } from '../../component/timeline/useCurveGestures';
import { Chip } from '../../component/ui/Chip';
import { IconButton } from '../../component/ui/IconButton';
import { SliderRow } from '../../component/ui/SliderRow';
import { Text } from '../../component/ui/Text';
import { CURVE_SHAPES, movePoint, overwrite } from '../../utils/editing/curveEdits';
import { valueAt } from '../../utils/pattern/curve';
import { clamp, round3 } from '../../utils/pattern/precision';
import type { CurvePoint, HapticEvent } from '../../utils/pattern/types';
import { LEVEL_RANGE, secondsRange } from '../../utils/sliderRange';
import { countOf } from '../../utils/words';
import { Panel } from '../editor/panels/Panel';

interface Props extends CurveEditing {
  event: HapticEvent;
}

export function CurvePanel({
  event,
  points,
  selectedIndex: index,
  isDrawing,
  onSelect,
  onChange,
}: Props): ReactNode {
  const point: CurvePoint | undefined = points[index];
  const last = points.length - 1;

  function addAfter(): void {
    const before = clamp(index, 0, last - 1);
    const time = round3((points[before].time + points[before + 1].time) / 2);
    onChange(overwrite(points, [{ time, value: valueAt(points, time) }]), before + 1);
  }

  const header = (
    <>
      <Text variant="label" aria-live="polite" style={layout.fill}>
        {point ? `Point ${index + 1} of ${points.length}` : countOf(points.length, 'point')}
      </Text>
      <IconButton
        label="Previous point"
        icon="ChevronLeft"
        onPress={() => onSelect(index > 0 ? index - 1 : last)}
      />
      <IconButton
        label="Next point"
        icon="ChevronRight"
        onPress={() => onSelect(index < last ? index + 1 : 0)}
      />
      <IconButton label="Add point" icon="Plus" onPress={addAfter} />
      <IconButton
        label="Delete point"
        icon="Trash"
        disabled={index <= 0 || index === last}
        onPress={() =>
          onChange(
            points.filter(other => other !== point),
            -1,
          )
        }
      />
    </>
  );
  return (
    <Panel header={header}>
      {point ? (
        <>
          <SliderRow
            label="Value"
            range={LEVEL_RANGE}
            value={clamp(point.value, 0, 1)}
            onChange={value => onChange(movePoint(points, index, { ...point, value }), index)}
          />
          <SliderRow
            label="Time"
            range={{ ...secondsRange(0, event.duration), bias: 1, stride: 0.01 }}
            value={point.time}
            onChange={time => onChange(movePoint(points, index, { ...point, time }), index)}
          />
        </>
      ) : (
        <Text color="secondary">
          {isDrawing
            ? 'Draw across the graph with a finger.'
            : 'Tap to add a point, and drag to move one. Or start from a shape.'}
        </Text>
      )}
      <View style={layout.chips}>
        {Object.entries(CURVE_SHAPES).map(([label, shape]) => (
          <Chip key={label} label={label} onPress={() => onChange(shape(event), -1)} />
        ))}
        <Chip label="Flat" onPress={() => onChange(null, -1)} />
      </View>
    </Panel>
  );
}
