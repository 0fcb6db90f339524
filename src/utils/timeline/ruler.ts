import { barSeconds, beatSeconds, gridSeconds } from '../pattern/tempo';
import type { Tempo } from '../pattern/types';
import { units } from './frame';
import { timeAt, xOf, type Viewport } from './viewport';

/** Seconds between labelled lines, and between the faint ones. */
export interface RulerStep {
  major: number;
  minor: number;
}

export const LABEL_ROOM = 46;

const CLOCK_STEPS: RulerStep[] = [0.01, 0.1, 1, 10].flatMap(power => [
  { major: power, minor: power / 2 },
  { major: power * 2, minor: power / 2 },
  { major: power * 5, minor: power },
]);

/** From finest to coarsest. */
export function rulerSteps(tempo: Tempo | undefined): RulerStep[] {
  if (!tempo) return CLOCK_STEPS;
  const [beat, bar] = [beatSeconds(tempo), barSeconds(tempo)];
  return [
    { major: beat, minor: gridSeconds(tempo, 0) },
    { major: bar, minor: beat },
    ...[2, 4, 8, 16, 32, 64].map(bars => ({ major: bar * bars, minor: bar * Math.ceil(bars / 4) })),
  ];
}

export function stepFor(steps: readonly RulerStep[], scale: number): RulerStep {
  'worklet';
  return steps.find(step => step.major * scale >= LABEL_ROOM) ?? steps[steps.length - 1];
}

/** "0.4" in seconds; "3" or "3.2" in bars and beats. */
export function rulerLabel(index: number, major: number, tempo: Tempo | undefined): string {
  if (!tempo) return (index * major).toFixed(major < 0.1 ? 2 : major < 1 ? 1 : 0) + (index === 0 ? ' s' : '');
  const beats = Math.round((index * major) / beatSeconds(tempo));
  const beat = beats % tempo.beatsPerBar;
  return `${Math.floor(beats / tempo.beatsPerBar) + 1}${beat === 0 ? '' : `.${beat + 1}`}`;
}

/** A vertical line every `step` seconds. */
export function gridPath(step: number, view: Viewport, width: number, top: number, bottom: number): string {
  'worklet';
  const down = ` ${units(top)}V${units(bottom)}`;
  let path = '';
  for (let i = Math.max(0, Math.ceil(timeAt(0, view) / step)); i * step <= timeAt(width, view); i++) {
    path += `M${units(xOf(i * step, view))}${down}`;
  }
  return path;
}
