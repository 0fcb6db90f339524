import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { renderSound } from '../../utils/audio/synthesis';
import { playLength } from '../../utils/pattern/measure';
import type { HapticEvent } from '../../utils/pattern/types';
import { planPlayback } from '../../utils/playback/plan';
import type { Sound } from '../../utils/services/audio';
import type { TapFeedback } from '../../utils/services/system';
import { playLatencyMeasured } from '../diagnostics/actions';
import { problemShown } from '../messages/slice';
import type { AppThunk } from '../types';
import { playbackStarted, playbackStopped, type Cue, type Playback } from './slice';

/** A start that takes longer than a frame is worth moving the playhead for. */
const NOTICEABLE_MS = 16;
const TURN_GAP_SECONDS = 0.45;

export interface Performance extends Cue {
  from: number;
  length: number;
  loop: boolean;
  /** Heard alongside, or alone where nothing can be felt. */
  sound: Sound | null;
  next?: Cue[];
}

/** The last plan is kept, since a dense pattern takes several frames to plan. */
const planFor = lruMemoize(planPlayback, { equalityCheck: shallowEqual });

/** Makes the plan now, so that `perform` finds it ready. */
export function rehearse({ events, from, length, loop }: Performance): AppThunk {
  return (_dispatch, _getState, { engine }) => {
    if (engine.isSupported()) planFor(events, { from, length, loop }, engine.capabilities());
  };
}

export function stopPlayback(): AppThunk {
  return (dispatch, getState, { engine, audio }) => {
    engine.stop();
    audio.stop();
    if (getState().playback.current) dispatch(playbackStopped());
  };
}

export function perform({ source, events, sound, next = [], ...span }: Performance): AppThunk<Promise<void>> {
  return async (dispatch, getState, { engine, audio, clock }) => {
    const pressedAt = clock.now();
    let playback: Playback = {
      source,
      next,
      isFelt: engine.isSupported() && events.length > 0,
      transport: { ...span, startedAt: pressedAt },
    };
    const isCurrent = (): boolean => getState().playback.current === playback;
    async function start(): Promise<void> {
      const plan = playback.isFelt && planFor(events, span, engine.capabilities());
      let haptics: Promise<void> | undefined;
      const startHaptics = (): void => {
        if (plan) haptics = engine.play(plan, span.loop);
      };
      if (sound) {
        // Sound is the slower to start, so the haptics wait for it.
        engine.stop();
        await audio.play(sound, { ...span, onStart: startHaptics });
      } else {
        audio.stop();
        startHaptics();
      }
      await haptics;
    }

    // Begun before the screen hears of it, or it would wait for a render.
    const starting = start();
    dispatch(playbackStarted(playback));
    try {
      await starting;
    } catch {
      if (!isCurrent()) return;
      dispatch(stopPlayback());
      dispatch(problemShown("Couldn't start playing. Try again in a moment."));
    }
    if (!isCurrent()) return;

    const startedAt = clock.now();
    dispatch(playLatencyMeasured(startedAt - pressedAt));
    if (startedAt - pressedAt > NOTICEABLE_MS) {
      playback = { ...playback, transport: { ...span, startedAt } };
      dispatch(playbackStarted(playback));
    }
    // Only the haptic engine says when it has finished.
    if (!playback.isFelt && !span.loop)
      clock.after((span.length - span.from) * 1000, () => isCurrent() && dispatch(playbackEnded()));
  };
}

/** Plays each cue once, one after another: as sound too with Listen on, or where nothing can be felt. */
export function playInTurn([cue, ...next]: Cue[]): AppThunk {
  return (dispatch, getState, { engine }) => {
    const length = playLength(cue.events) + (next.length > 0 ? TURN_GAP_SECONDS : 0);
    const isHeard = getState().settings.listen || !engine.isSupported();
    void dispatch(
      perform({
        ...cue,
        next,
        from: 0,
        length,
        loop: false,
        sound: isHeard ? renderSound(cue.events, length) : null,
      }),
    );
  };
}

export function playbackEnded(): AppThunk {
  return (dispatch, getState) => {
    const next = getState().playback.current?.next ?? [];
    if (next.length > 0) dispatch(playInTurn(next));
    else dispatch(playbackStopped());
  };
}

/** Lets events be felt with no playhead. A pattern that is being felt is left alone, as this would cut it. */
export function feel(events: HapticEvent[]): AppThunk {
  return (_dispatch, getState, { engine }) => {
    if (!engine.isSupported() || getState().playback.current?.isFelt) return;
    if (events.length === 0) return engine.stop();
    const plan = planPlayback(
      events,
      { from: 0, length: playLength(events), loop: false },
      engine.capabilities(),
    );
    // Feedback that fails is not worth a message; Play reports a failing engine.
    engine.play(plan, false).catch(() => {});
  };
}

export function giveFeedback(meaning: Parameters<TapFeedback['give']>[0]): AppThunk {
  return (_dispatch, getState, { feedback }) => {
    if (!getState().playback.current) feedback.give(meaning);
  };
}
