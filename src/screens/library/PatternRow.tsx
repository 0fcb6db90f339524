import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { choose, Menu } from '../../component/sheet/Menu';
import { useSheets } from '../../component/sheet/sheets';
import { layout } from '../../component/theme/layout';
import { Icon } from '../../component/ui/Icon';
import { IconButton } from '../../component/ui/IconButton';
import { CARD_SHAPE_HEIGHT, PatternCard } from '../../component/ui/PatternCard';
import { SwipeRow } from '../../component/ui/SwipeRow';
import { Sweep } from '../../component/waveform/Sweep';
import { Waveform } from '../../component/waveform/Waveform';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectFolderName } from '../../redux/library/selectors';
import { playPattern } from '../../redux/playback/playPattern';
import { editedLabel } from '../../utils/libraryView';
import { decodeThumbnail, outlineSeconds } from '../../utils/pattern/thumbnail';
import type { Summary } from '../../utils/storage/summary';
import { sizeLabel } from '../../utils/words';
import { usePlayControl } from '../shared/usePlayControl';
import { patternActions } from './patternActions';

interface Props {
  summary: Summary;
  /** Given while patterns are being picked to compare. */
  isPicked?: boolean;
  onPress(id: string): void;
}

export const PatternRow = memo(function PatternRow({ summary, isPicked, onPress }: Props): ReactNode {
  const { id, name, thumbnail } = summary;
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const folderName = useAppSelector(state => selectFolderName(state, summary.folderId));
  const samples = useMemo(() => decodeThumbnail(thumbnail), [thumbnail]);
  const { transport, button } = usePlayControl(id, name, () => playPattern(id));
  const isPicking = isPicked !== undefined;
  const actions = isPicking ? [] : patternActions(summary, dispatch);

  const tick = (
    <View style={[layout.overlay, layout.centred]}>
      <Icon name={isPicked ? 'CircleCheck' : 'Circle'} size={28} color={isPicked ? 'text' : 'secondary'} />
    </View>
  );
  return (
    <SwipeRow id={id} actions={actions}>
      <PatternCard
        name={name}
        detail={`${folderName} · ${sizeLabel(summary.length, summary.eventCount)}`}
        corner={editedLabel(summary.updatedAt, Date.now())}
        control={
          isPicking ? tick : <IconButton {...button} kind="filled" disabled={summary.eventCount === 0} />
        }
        role={isPicking ? 'checkbox' : 'button'}
        aria-checked={isPicked}
        onPress={() => onPress(id)}
        onLongPress={isPicking ? undefined : () => sheets.show(<Menu title={name} items={actions} />)}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions
            .filter(action => action.label === nativeEvent.actionName)
            .forEach(action => choose(action, sheets))
        }
      >
        <View>
          <Waveform samples={samples} height={CARD_SHAPE_HEIGHT} />
          {transport && <Sweep transport={transport} seconds={outlineSeconds(transport.length)} />}
        </View>
      </PatternCard>
    </SwipeRow>
  );
});
