import type { CurvePoint, EventType } from '../../pattern/types';

export interface PlannedEvent {
  type: EventType;
  time: number;
  duration: number;
  intensity: number;
  sharpness: number;
}

export interface PlannedCurve {
  parameter: 'intensity' | 'sharpness';
  time: number;
  /** Times count from the curve's own. */
  points: CurvePoint[];
}

/** One Core Haptics pattern, with a player of its own, because a curve reaches every event beside it. */
export interface Layer {
  events: PlannedEvent[];
  curves: PlannedCurve[];
}

export interface CoreHapticsPass {
  /** Seconds until playback ends or the next pass starts. */
  duration: number;
  layers: Layer[];
}
