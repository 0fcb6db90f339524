import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSheets } from '../../../component/sheet/sheets';
import { layout } from '../../../component/theme/layout';
import { Chip } from '../../../component/ui/Chip';
import type { IconName } from '../../../component/ui/Icon';
import { IconButton } from '../../../component/ui/IconButton';
import { Text } from '../../../component/ui/Text';
import { selectGrid, selectSelectedEvents, selectTempo } from '../../../redux/editor/selectors';
import { selected } from '../../../redux/editor/slice';
import { applyEdit, copySelected, pasteAtPlayhead, selectAll } from '../../../redux/editor/thunks';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { deleteSelected } from '../../../utils/editing/edits';
import { duplicate, nudge, quantize, reverse } from '../../../utils/editing/groupEdits';
import { RepeatSheet, ScaleSheet, StretchSheet } from '../sheets/GroupSheets';
import type { Tool } from '../Toolbar';
import { Panel } from './Panel';

const NUDGE_WITHOUT_GRID = 0.01;

export const SelectionTools = memo(function SelectionTools({
  onTool,
}: {
  onTool(tool: Tool): void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const count = useAppSelector(state => selectSelectedEvents(state).length);
  const canPaste = useAppSelector(state => state.editor.copied.length > 0);
  const tempo = useAppSelector(selectTempo);
  const grid = useAppSelector(selectGrid);
  const step = grid || NUDGE_WITHOUT_GRID;

  const actions: [string, IconName, () => void][] = [
    ['Earlier', 'ArrowLeft', () => dispatch(applyEdit(nudge(-step)))],
    ['Later', 'ArrowRight', () => dispatch(applyEdit(nudge(step)))],
    ['Quantize', 'Magnet', () => dispatch(applyEdit(quantize(grid)))],
    ['Duplicate', 'CopyPlus', () => dispatch(applyEdit(duplicate(tempo)))],
    ['Repeat…', 'Repeat2', () => sheets.show(<RepeatSheet />)],
    ['Copy', 'Copy', () => dispatch(copySelected())],
    ['Stretch…', 'MoveHorizontal', () => sheets.show(<StretchSheet />)],
    ['Reverse', 'ArrowLeftRight', () => dispatch(applyEdit(reverse))],
    ['Scale…', 'SlidersHorizontal', () => sheets.show(<ScaleSheet />)],
  ];

  function leave(): void {
    dispatch(selected([]));
    onTool('draw');
  }

  const header = (
    <>
      <Text variant="label" aria-live="polite" style={layout.fill}>
        {count} selected
      </Text>
      <Chip label="Select all" onPress={() => dispatch(selectAll())} />
      <IconButton
        label="Delete"
        icon="Trash"
        disabled={count === 0}
        onPress={() => dispatch(applyEdit(deleteSelected))}
      />
      <IconButton label="Deselect" icon="X" onPress={leave} />
    </>
  );
  return (
    <Panel header={header}>
      {count === 0 && (
        <Text color="secondary">Tap events, or drag a box over them. Drag any one to move them all.</Text>
      )}
      <View style={layout.chips}>
        {count > 0 &&
          actions.map(([label, icon, onPress]) => (
            <Chip key={label} label={label} icon={icon} onPress={onPress} />
          ))}
        {canPaste && <Chip label="Paste" icon="ClipboardPaste" onPress={() => dispatch(pasteAtPlayhead())} />}
      </View>
    </Panel>
  );
});
