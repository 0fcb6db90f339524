import { HOLD_SECONDS, strokeToEvent, type PadSample, type PadTouch } from '../../utils/editing/recording';
import { MAX_SECONDS } from '../../utils/pattern/limits';
import { makeEvents } from '../../utils/pattern/repair';
import type { EventType } from '../../utils/pattern/types';
import type { Transport } from '../../utils/playback/transport';
import { selectTransport } from '../playback/slice';
import { feel } from '../playback/thunks';
import type { AppThunk } from '../types';
import { finishTake, recordTouch, runPlayhead, TAKE } from './thunks';

interface Stroke {
  landedAt: number;
  samples: PadSample[];
  /** The levels that its buzz was last started with; null until it is a hold. */
  felt: PadSample | null;
  cancelHold(): void;
}

interface Recorder {
  touch(touch: PadTouch): void;
  /** Lifts any finger that is still down, and adds the take to the pattern. */
  finish(): void;
}

/** A sliding finger restarts its buzz only for a change that can be felt. */
const FELT_CHANGE = 0.07;
/** A touch this little ahead of the first beat is meant for it; an earlier one is counting along. */
const EARLY_SECONDS = 0.15;

/** Turns the pad's touches into a take, and lets each be felt as it is made. */
export function createRecorder(onLimit: () => void): AppThunk<Recorder> {
  return (dispatch, getState, { clock }) => {
    const strokes = new Map<string, Stroke>();
    /** When the playhead set off, on the touches' own clock. */
    let startStamp = 0;

    const play = (type: EventType, sample: PadSample): void =>
      dispatch(feel(makeEvents([{ ...sample, type, time: 0, duration: MAX_SECONDS }])));

    function buzz(stroke: Stroke): void {
      stroke.felt = stroke.samples[stroke.samples.length - 1];
      play('continuous', stroke.felt);
    }

    /** The first touch starts the playhead, unless Play along already has. */
    function transportAt(now: number): Transport {
      const running = selectTransport(getState(), TAKE);
      if (running) return running;
      const started = { startedAt: now, from: getState().editor.playhead, length: MAX_SECONDS, loop: false };
      dispatch(runPlayhead(started));
      return started;
    }

    function land({ finger, timestamp, intensity, sharpness }: PadTouch): void {
      const now = clock.now();
      const { startedAt, from, length, loop } = transportAt(now);
      // Only the first touch is placed by when it arrived. The rest follow by their own stamps.
      if (strokes.size === 0 && getState().recording.take.length === 0)
        startStamp = timestamp - (now - startedAt);
      const elapsed = (timestamp - startStamp) / 1000;
      if (elapsed < -EARLY_SECONDS) return;

      const time = from + Math.max(0, elapsed);
      const sample = { time: loop ? time % length : time, intensity, sharpness };
      const cancelHold = clock.after(HOLD_SECONDS * 1000, () => buzz(stroke));
      const stroke: Stroke = { landedAt: timestamp, samples: [sample], felt: null, cancelHold };
      strokes.set(finger, stroke);
      play('transient', sample);
    }

    function lift(stroke: Stroke, finger: string): void {
      strokes.delete(finger);
      stroke.cancelHold();
      if (stroke.felt) dispatch(feel([]));
      if (!dispatch(recordTouch(strokeToEvent(stroke.samples)))) onLimit();
    }

    function follow({ finger, phase, timestamp, intensity, sharpness }: PadTouch): void {
      const stroke = strokes.get(finger);
      if (!stroke) return;
      const { felt, samples, landedAt } = stroke;
      samples.push({ time: samples[0].time + (timestamp - landedAt) / 1000, intensity, sharpness });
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
