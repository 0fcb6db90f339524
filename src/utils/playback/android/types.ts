/** The short effects that a phone's maker tunes for its motor. */
export type Primitive = 'CLICK' | 'TICK' | 'LOW_TICK';

/** What an Android phone reports of its vibrator. */
export interface VibratorCapabilities {
  amplitudeControl: boolean;
  /** How long each primitive lasts; 0 if the phone lacks it. */
  primitiveMs: Record<Primitive, number>;
  /** 0 if the phone plays no envelopes. */
  maxEnvelopePoints: number;
}

// The lists of an effect are parallel, and its times are whole milliseconds.

/** Straight ramps from silence to silence. Each timing is the ramp from the point before. */
export interface EnvelopeEffect {
  tier: 'envelope';
  timings: number[];
  intensities: number[];
  sharpnesses: number[];
}

/** Each delay counts from the end of the primitive before. */
export interface PrimitivesEffect {
  tier: 'primitives';
  primitives: Primitive[];
  scales: number[];
  delays: number[];
}

/** Flat segments, from 0 (off) to 255. */
export interface WaveformEffect {
  tier: 'waveform';
  timings: number[];
  amplitudes: number[];
}

/** Off, on, off, on and so on. */
export interface PulsesEffect {
  tier: 'pulses';
  timings: number[];
}

export type AndroidEffect = EnvelopeEffect | PrimitivesEffect | WaveformEffect | PulsesEffect;

export interface AndroidPass {
  /** Milliseconds until playback ends or the next pass starts. The effect may die away just after. */
  durationMs: number;
  /** Null if there is nothing to feel, since Android refuses an empty effect. */
  effect: AndroidEffect | null;
}
