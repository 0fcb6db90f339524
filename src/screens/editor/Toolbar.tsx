import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../component/theme/layout';
import { Choices } from '../../component/ui/Choices';
import { IconButton } from '../../component/ui/IconButton';
import { useSize } from '../../component/ui/useSize';
import { addAtPlayhead } from '../../redux/editor/thunks';
import { useAppDispatch } from '../../redux/hooks';
import type { EventType } from '../../utils/pattern/types';
import { TYPE_CHOICES } from '../shared/eventWords';

export type Tool = 'draw' | 'select' | 'record';

interface Props {
  type: EventType;
  tool: Tool;
  onType(type: EventType): void;
  onTool(tool: Tool): void;
}

const ROOMY_WIDTH = 215;

export const Toolbar = memo(function Toolbar({ type, tool, onType, onTool }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const [{ width }, onLayout] = useSize();
  const toggle = (which: Tool): void => onTool(tool === which ? 'draw' : which);
  function chooseType(next: EventType): void {
    onType(next);
    onTool('draw');
  }
  return (
    <>
      <View style={layout.fill} onLayout={onLayout}>
        <Choices
          label="Event type"
          choices={TYPE_CHOICES}
          value={type}
          onChange={chooseType}
          scrolls
          isDense={width > 0 && width < ROOMY_WIDTH}
        />
      </View>
      <IconButton label="Add at playhead" icon="Plus" onPress={() => dispatch(addAtPlayhead(type))} />
      <IconButton label="Record" icon="CircleDot" isOn={tool === 'record'} onPress={() => toggle('record')} />
      <IconButton
        label="Select"
        icon="SquareDashed"
        isOn={tool === 'select'}
        onPress={() => toggle('select')}
      />
    </>
  );
});
