/** One level, or several spread evenly from the first moment to the last. */
export type Contour = number | number[];

/** Times are in milliseconds. */
export type Stroke = { intensity: Contour; sharpness: Contour } & (
  { kind: 'taps'; times: number[] } | { kind: 'hum'; start: number; length: number }
);

/** The tempo of a starter that is meant to loop in time. */
export interface Meter {
  kind: 'meter';
  beatMs: number;
  beatsPerBar: number;
  stepsPerBeat: number;
}

/** A name, a line on when to use it, and what it plays. */
export type Recipe = [name: string, use: string, ...parts: (Stroke | Meter)[]];

export function meter(beatMs: number, beatsPerBar: number, stepsPerBeat: number = 4): Meter {
  return { kind: 'meter', beatMs, beatsPerBar, stepsPerBeat };
}

export function taps(times: number[], intensity: Contour, sharpness: Contour): Stroke {
  return { kind: 'taps', times, intensity, sharpness };
}

export function tap(time: number, intensity: number, sharpness: number): Stroke {
  return taps([time], intensity, sharpness);
}

export function hum(start: number, length: number, intensity: Contour, sharpness: Contour): Stroke {
  return { kind: 'hum', start, length, intensity, sharpness };
}

/** `count` times from `start`. Each gap is `growth` times the one before. */
export function series(start: number, count: number, gap: number, growth: number = 1): number[] {
  const times = [start];
  for (let i = 0; i < count - 1; i++) times.push(times[i] + gap * growth ** i);
  return times;
}

/** A contour that goes through `levels` `count` times and ends where it began. */
export function cycles(count: number, ...levels: number[]): number[] {
  return Array.from({ length: count * levels.length + 1 }, (_, i) => levels[i % levels.length]);
}
