import { MAX_SECONDS } from './limits';
import { clamp, round3 } from './precision';
import type { Tempo } from './types';

export const MIN_BPM = 20;
export const MAX_BPM = 400;
export const MAX_BEATS_PER_BAR = 16;
const STEPS_PER_BEAT = [1, 2, 3, 4, 6];
export const DEFAULT_TEMPO: Tempo = { bpm: 120, beatsPerBar: 4, stepsPerBeat: 4, countIn: true, loopBars: 0 };

export function beatSeconds(tempo: Tempo): number {
  return 60 / tempo.bpm;
}

export function barSeconds(tempo: Tempo): number {
  return beatSeconds(tempo) * tempo.beatsPerBar;
}

/** What times snap to: the tempo's grid if the pattern has one, else the setting (0 is off). */
export function gridSeconds(tempo: Tempo | undefined, snap: number): number {
  return tempo ? beatSeconds(tempo) / tempo.stepsPerBeat : snap;
}

export function maxLoopBars(tempo: Tempo): number {
  return Math.ceil(MAX_SECONDS / barSeconds(tempo));
}

export function repairTempo(draft: Partial<Tempo>): Tempo {
  return {
    bpm: round3(clamp(draft.bpm ?? DEFAULT_TEMPO.bpm, MIN_BPM, MAX_BPM)),
    beatsPerBar: Math.round(clamp(draft.beatsPerBar ?? DEFAULT_TEMPO.beatsPerBar, 1, MAX_BEATS_PER_BAR)),
    stepsPerBeat: STEPS_PER_BEAT.find(steps => steps === draft.stepsPerBeat) ?? DEFAULT_TEMPO.stepsPerBeat,
    countIn: draft.countIn ?? DEFAULT_TEMPO.countIn,
    loopBars: Math.round(clamp(draft.loopBars ?? 0, 0, (MAX_SECONDS * MAX_BPM) / 60)),
  };
}
