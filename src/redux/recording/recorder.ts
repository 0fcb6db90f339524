import { HOLD_SECONDS, strokeToEvent, type PadSample, type PadTouch } from '../../utils/editing/recording';
import { MAX_SECONDS } from '../../utils/pattern/limits';
import { makeEvents } from '../../utils/pattern/repair';
import type { EventType } from '../../utils/pattern/types';
import { selectTransport } from '../playback/slice';
import { feel, stopPlayback } from '../playback/thunks';
import type { AppThunk } from '../types';
import { finishTake, PLAY_ALONG, recordTouch } from './thunks';

interface Stroke {
  samples: PadSample[];
  /** The levels that its buzz was last started with; null until it is a hold. */
  felt: PadSample | null;
  cancelHold(): void;
}

/** A sliding finger restarts its buzz only for a change that can be felt. */
const FELT_CHANGE = 0.07;
/** A touch this little ahead of the first beat is meant for it; an earlier one is counting along. */
const EARLY_SECONDS = 0.15;

interface Recorder {
  touch(touch: PadTouch): void;
  /** Lifts any finger that is still down, and adds the take to the pattern. */
  finish(): void;
}

/** Turns the pad's touches into a take, and lets each be felt as it is made. */
export function createRecorder(): AppThunk<Recorder> {
  return (dispatch, getState, { clock }) => {
    const strokes = new Map<string, Stroke>();
    /** The touch timestamp of the pattern's time 0. */
    let zero = 0;

    const play = (type: EventType, sample: PadSample): void =>
      dispatch(feel(makeEvents([{ ...sample, type, time: 0, duration: MAX_SECONDS }])));

    function buzz(stroke: Stroke): void {
      stroke.felt = stroke.samples[stroke.samples.length - 1];
      play('continuous', stroke.felt);
    }

    /** A take starts where the playhead is. Every later touch is timed from the first one's own stamp. */
    function startTake(timestamp: number): void {
      const along = selectTransport(getState(), PLAY_ALONG);
      if (!along && getState().playback.current) dispatch(stopPlayback());
      zero = timestamp - getState().editor.playhead * 1000 - (along ? clock.now() - along.startedAt : 0);
    }

    function land({ finger, timestamp, intensity, sharpness }: PadTouch): void {
      if (strokes.size === 0 && getState().recording.take.length === 0) startTake(timestamp);
      const { playhead } = getState().editor;
      const time = (timestamp - zero) / 1000;
      if (time < playhead - EARLY_SECONDS) return;
      const sample = { time: Math.max(playhead, time), intensity, sharpness };
      const stroke: Stroke = {
        samples: [sample],
        felt: null,
        cancelHold: clock.after(HOLD_SECONDS * 1000, () => buzz(stroke)),
      };
      strokes.set(finger, stroke);
      play('transient', sample);
    }

    function lift(stroke: Stroke, finger: string): void {
      strokes.delete(finger);
      stroke.cancelHold();
      if (stroke.felt) dispatch(feel([]));
      dispatch(recordTouch(strokeToEvent(stroke.samples)));
    }

    function follow({ finger, phase, timestamp, intensity, sharpness }: PadTouch): void {
      const stroke = strokes.get(finger);
      if (!stroke) return;
      const { felt, samples } = stroke;
      samples.push({ time: Math.max(samples[0].time, (timestamp - zero) / 1000), intensity, sharpness });
      if (phase === 'up') lift(stroke, finger);
      else if (felt && Math.hypot(intensity - felt.intensity, sharpness - felt.sharpness) > FELT_CHANGE)
        buzz(stroke);
    }

    return {
      touch: touch => (touch.phase === 'down' ? land(touch) : follow(touch)),
      finish() {
        strokes.forEach(lift);
        dispatch(finishTake());
      },
    };
  };
}
