import type { ReactNode, RefObject } from 'react';
import { View } from 'react-native';
import { useSheets } from '../../../component/sheet/sheets';
import { layout } from '../../../component/theme/layout';
import type { Framing } from '../../../component/timeline/useFraming';
import { Chip } from '../../../component/ui/Chip';
import { IconButton } from '../../../component/ui/IconButton';
import { Notice } from '../../../component/ui/Notice';
import { Text } from '../../../component/ui/Text';
import { selectEvents, selectTempo } from '../../../redux/editor/selectors';
import { pasteAtPlayhead } from '../../../redux/editor/thunks';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { muteToggled } from '../../../redux/sound/slice';
import { mixNotice } from '../../../utils/playback/coreHaptics/arrange';
import { EventListSheet } from '../sheets/EventListSheet';
import { TempoSheet } from '../sheets/TempoSheet';
import { Panel } from './Panel';

const FIRST_HINT = 'Tap the timeline to add an event. A transient is a tap; a continuous event is a buzz.';
const HINT =
  'Tap an event to shape it, or drag it to move it. Pinch to zoom, and drag the waveform to scroll.';

/** What the panel holds while nothing is selected. */
export function PatternTools({ framing }: { framing: RefObject<Framing | null> }): ReactNode {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const events = useAppSelector(selectEvents);
  const tempo = useAppSelector(selectTempo);
  const canPaste = useAppSelector(state => state.editor.copied.length > 0);
  const { kept, isMuted } = useAppSelector(state => state.sound);
  const mixed = mixNotice(events);

  const header = (
    <>
      <Text variant="label" style={layout.fill}>
        {tempo ? `${tempo.bpm} BPM` : 'Pattern'}
      </Text>
      <IconButton label="Zoom out" icon="ZoomOut" onPress={() => framing.current?.zoom(0.5)} />
      <IconButton label="Zoom in" icon="ZoomIn" onPress={() => framing.current?.zoom(2)} />
      <IconButton label="Fit" icon="Scan" onPress={() => framing.current?.fit()} />
    </>
  );
  return (
    <Panel header={header}>
      <View style={layout.stack}>
        {mixed ? (
          <Notice text={mixed} />
        ) : (
          <Text color="secondary">{events.length === 0 ? FIRST_HINT : HINT}</Text>
        )}
        <View style={layout.chips}>
          <Chip label="Event list" icon="List" onPress={() => sheets.show(<EventListSheet />)} />
          <Chip label="Tempo…" icon="Metronome" onPress={() => sheets.show(<TempoSheet />)} />
          {canPaste && (
            <Chip label="Paste" icon="ClipboardPaste" onPress={() => dispatch(pasteAtPlayhead())} />
          )}
          {kept && (
            <Chip
              label={isMuted ? 'Unmute sound' : 'Mute sound'}
              icon={isMuted ? 'AudioLines' : 'VolumeOff'}
              onPress={() => dispatch(muteToggled())}
            />
          )}
        </View>
      </View>
    </Panel>
  );
}
