import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SheetPage } from '../../component/sheet/SheetPage';
import { layout } from '../../component/theme/layout';
import { Button } from '../../component/ui/Button';
import { SwitchRow } from '../../component/ui/Row';
import { Text } from '../../component/ui/Text';
import { useAppDispatch } from '../../redux/hooks';
import { converted } from '../../redux/importing/steps';
import { runStep } from '../../redux/importing/thunks';
import { importMidi, readMidi, refuseIfMidiTooLarge, type MidiTrack } from '../../utils/formats/midi';
import { countOf } from '../../utils/words';
import { useOpened, type MediaFormProps } from './useOpened';

export function FromMidi({ file, name, skipButton, whileOpening }: MediaFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const [leftOut, setLeftOut] = useState<MidiTrack[]>([]);
  const song = useOpened(
    useCallback(async () => {
      refuseIfMidiTooLarge(file.size);
      return readMidi(await file.read());
    }, [file]),
  );
  if (!song) return whileOpening;

  const chosen = song.tracks.filter(track => !leftOut.includes(track));
  const add = (): void => void dispatch(runStep(converted(importMidi(name, song, chosen))));
  return (
    <SheetPage
      title="From MIDI"
      footer={
        <View style={layout.wrap}>
          {skipButton}
          <Button
            label="Add"
            icon="Plus"
            kind="primary"
            disabled={chosen.length === 0}
            onPress={add}
            style={layout.grow}
          />
        </View>
      }
    >
      <Text color="secondary">Choose the tracks of {file.name} to feel.</Text>
      <View>
        {song.tracks.map((track, index) => (
          <SwitchRow
            key={index}
            label={track.name}
            detail={countOf(track.notes.length, track.isDrums ? 'drum hit' : 'note')}
            value={chosen.includes(track)}
            onChange={isOn =>
              setLeftOut(isOn ? leftOut.filter(other => other !== track) : [...leftOut, track])
            }
          />
        ))}
      </View>
    </SheetPage>
  );
}
