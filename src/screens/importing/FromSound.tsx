import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetPage } from '../../component/sheet/SheetPage';
import { layout } from '../../component/theme/layout';
import { Button } from '../../component/ui/Button';
import { Choices, type Choice } from '../../component/ui/Choices';
import { Notice } from '../../component/ui/Notice';
import { Progress } from '../../component/ui/Progress';
import { SliderRow } from '../../component/ui/SliderRow';
import { Text } from '../../component/ui/Text';
import { useLatestState } from '../../component/ui/useLatestState';
import { PatternShape } from '../../component/waveform/PatternShape';
import { useAppDispatch } from '../../redux/hooks';
import { withSound } from '../../redux/importing/steps';
import { readRecording, runStep, UNREADABLE } from '../../redux/importing/thunks';
import { perform, stopPlayback } from '../../redux/playback/thunks';
import { analyseSound, type Analysis } from '../../utils/audio/analysis';
import { cutSound, type Span } from '../../utils/audio/excerpt';
import type { Recording } from '../../utils/audio/recording';
import { DEFAULT_SOUND_OPTIONS, soundEvents, type SoundOptions } from '../../utils/audio/soundEvents';
import { runJob, stage, type Job, type JobWatcher } from '../../utils/job';
import { MAX_SECONDS } from '../../utils/pattern/limits';
import { round3 } from '../../utils/pattern/precision';
import { messageFor } from '../../utils/refusal';
import type { Sound } from '../../utils/services/audio';
import { LEVEL_RANGE } from '../../utils/sliderRange';
import { sizeLabel } from '../../utils/words';
import { usePlayControl } from '../shared/usePlayControl';
import { useTask } from '../shared/useTask';
import { SpanPicker } from './SpanPicker';
import { useOpened, type MediaFormProps } from './useOpened';

const SOURCE = 'sound preview';
const SHAPE_HEIGHT = 56;
const MODES: Choice<SoundOptions['mode']>[] = [
  { value: 'taps', label: 'Taps' },
  { value: 'body', label: 'Body' },
  { value: 'both', label: 'Both' },
];

function* study(recording: Recording, span: Span): Job<{ sound: Sound; analysis: Analysis }> {
  const sound = yield* stage(cutSound(recording, span), 0, 0.2);
  return { sound, analysis: yield* stage(analyseSound(sound), 0.2, 1) };
}

function SoundForm({
  name,
  skipButton,
  recording,
}: Pick<MediaFormProps, 'name' | 'skipButton'> & { recording: Recording }): ReactNode {
  const dispatch = useAppDispatch();

  const [span, setSpan, latestSpan] = useLatestState({
    start: 0,
    end: Math.min(MAX_SECONDS, recording.seconds),
  });
  const [mode, setMode] = useState(DEFAULT_SOUND_OPTIONS.mode);
  const [sensitivity, setSensitivity, latestSensitivity] = useLatestState(DEFAULT_SOUND_OPTIONS.sensitivity);
  const { result, progress, failure } = useTask(
    useCallback((watcher: JobWatcher) => runJob(study(recording, span), watcher), [recording, span]),
  );
  const { events, notes } = useMemo(
    () => (result ? soundEvents(result.analysis, { mode, sensitivity }) : { events: [], notes: [] }),
    [result, mode, sensitivity],
  );

  const length = round3(span.end - span.start);
  const { transport, button } = usePlayControl(SOURCE, '', () =>
    perform({ source: SOURCE, events, from: 0, length, loop: false, sound: result?.sound ?? null }),
  );
  useEffect(() => () => dispatch(stopPlayback()), [dispatch, events]);

  function add(): void {
    // A span that was typed just now has yet to be studied.
    if (!result || latestSpan() !== span) return;
    const final = soundEvents(result.analysis, { mode, sensitivity: latestSensitivity() });
    if (final.events.length > 0)
      void dispatch(runStep(withSound({ name, events: final.events }, result.sound)));
  }

  const footer = (
    <View style={layout.wrap}>
      {skipButton}
      <Button {...button} disabled={!result} style={layout.grow} />
      <Button
        label="Add"
        icon="Plus"
        kind="primary"
        disabled={events.length === 0}
        onPress={add}
        style={layout.grow}
      />
    </View>
  );
  return (
    <SheetPage title="From a sound" footer={footer}>
      <SpanPicker name={name} recording={recording} span={span} onChange={setSpan} />
      <View style={styles.preview}>
        {failure ? (
          <Notice isProblem text={messageFor(failure.error, UNREADABLE)} />
        ) : !result ? (
          <Progress label="Listening to the sound" value={progress} />
        ) : events.length === 0 ? (
          <Notice text="Nothing stands out here. Raise the sensitivity, or choose Body." />
        ) : (
          <>
            <Text variant="caption">{[sizeLabel(length, events.length), ...notes].join('. ')}</Text>
            <PatternShape events={events} seconds={length} height={SHAPE_HEIGHT} transport={transport} />
          </>
        )}
      </View>
      <Choices label="What to feel" choices={MODES} value={mode} onChange={setMode} />
      <SliderRow label="Sensitivity" range={LEVEL_RANGE} value={sensitivity} onChange={setSensitivity} />
    </SheetPage>
  );
}

export function FromSound({ file, whileOpening, ...form }: MediaFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const recording = useOpened(useCallback(() => dispatch(readRecording(file)), [dispatch, file]));
  return recording ? <SoundForm {...form} recording={recording} /> : whileOpening;
}

const styles = StyleSheet.create({ preview: { minHeight: SHAPE_HEIGHT + 18, justifyContent: 'center' } });
