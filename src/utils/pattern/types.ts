export type EventType = 'transient' | 'continuous';

export interface Envelope {
  enabled: boolean;
  attack: number;
  decay: number;
  /** A level, relative to the event's intensity. */
  sustain: number;
  release: number;
}

/** Curves are linear between points and hold their end values. Times count from the event's start. */
export interface CurvePoint {
  time: number;
  value: number;
}

/** Times are seconds in whole milliseconds; levels have three decimals. */
export interface HapticEvent {
  /** Unique within its pattern, and never written to a file. */
  id: string;
  type: EventType;
  time: number;
  /** 0 for a transient. */
  duration: number;
  intensity: number;
  sharpness: number;
  envelope: Envelope;
  /** 0 to 1; multiplies `intensity`. An enabled envelope takes its place. */
  intensityCurve?: CurvePoint[];
  /** −1 to 1; adds to `sharpness`. */
  sharpnessCurve?: CurvePoint[];
}

export type CurveName = 'intensityCurve' | 'sharpnessCurve';

/** An event before `repairEvent` has filled it in and rounded it. */
export type EventDraft = Pick<HapticEvent, 'type' | 'time'> & Partial<HapticEvent>;

export interface Tempo {
  bpm: number;
  beatsPerBar: number;
  /** Grid steps in a beat: 1, 2 or 4, or 3 or 6 for triplets. */
  stepsPerBeat: number;
  /** One bar is counted before a recording. */
  countIn: boolean;
  /** Bars in one pass of a loop; 0 ends it on the bar after the last event. */
  loopBars: number;
}

/** What can be played. Events are ordered by time. */
export interface Score {
  events: HapticEvent[];
  tempo?: Tempo;
}

/** What a pattern file carries. */
export interface Design extends Score {
  name: string;
}

/** One saved version of a pattern, locally or in the cloud. */
export interface Pattern extends Design {
  id: string;
  folderId: string | null;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  /** Names the run of saves that made this version. */
  writer: string;
  /** For each writer that this version descends from, that writer's last `updatedAt`. */
  lineage: Record<string, string>;
  /** A conflict copy that the user has not saved since. */
  autoCopy: boolean;
}

export interface Folder {
  id: string;
  name: string;
  order: number;
}
