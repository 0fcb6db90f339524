import { valueAt } from '../../pattern/curve';
import { feltSharpness, mapValues, steady } from '../../pattern/levels';
import { MAX_SECONDS, MIN_DURATION } from '../../pattern/limits';
import { eventEnd } from '../../pattern/measure';
import { clamp, round3 } from '../../pattern/precision';
import type { CurvePoint } from '../../pattern/types';
import { buzzEvent, type Buzz } from '../shapes/buzz';
import { inTimeOrder, refineCurve, sliceUpTo } from '../shapes/curves';
import type { FileEvent } from '../reading/parts';
import type { Report } from '../reading/report';
import { isLeftMuted } from './control';
import type { Controls } from './readControls';
import type { EventParameters } from './schema';

/** A stored curve spreads a jump over 1 ms. This much jumping a second makes that a mean error of 0.005. */
const MAX_JUMPING = 10;

/** Core Haptics' own envelope as a curve, if the event has one. A release runs on past `duration`. */
export function builtInEnvelope(
  parameters: EventParameters,
  duration: number,
  report: Report,
): CurvePoint[] | undefined {
  const { attacktime = 0, decaytime = 0, releasetime = 0, sustained = 1 } = parameters;
  const [attack, decay, release] = [attacktime, decaytime, releasetime].map(seconds =>
    round3(report.clamp(seconds, 0, MAX_SECONDS)),
  );
  if (sustained && !attack && !decay && !release) return undefined;
  report.add('approximate');

  const rise = [
    { time: 0, value: 0 },
    { time: attack, value: 1 },
  ];
  if (!sustained) {
    const silent = { time: decay ? round3(attack + decay) : Math.max(attack, duration), value: 0 };
    return sliceUpTo([...rise, silent], 0, duration);
  }
  const held = sliceUpTo(rise, 0, duration);
  return release ? [...held, { time: round3(duration + release), value: 0 }] : held;
}

function multiply(gains: CurvePoint[], envelope: CurvePoint[]): CurvePoint[] {
  const productAt = (time: number): number => valueAt(gains, time) * valueAt(envelope, time);
  const corners = inTimeOrder([
    ...mapValues(gains, (gain, time) => gain * valueAt(envelope, time)),
    ...mapValues(envelope.slice(1, -1), (_, time) => productAt(time)),
  ]);
  return refineCurve(corners, productAt);
}

/** A buzz that is mostly steps becomes one buzz for each step, whose edges are exact. */
function cutAtJumps(buzz: Buzz): Buzz[] {
  const edges = [0];
  let jumping = 0;
  buzz.intensity.forEach(({ time, value }, i, points) => {
    if (time !== points[i - 1]?.time || value === points[i - 1].value) return;
    jumping += Math.abs(value - points[i - 1].value);
    if (round3(Math.min(time - edges[edges.length - 1], buzz.duration - time)) >= MIN_DURATION)
      edges.push(time);
  });
  if (jumping <= MAX_JUMPING * buzz.duration) return [buzz];
  return edges.map((from, i) => {
    const to = edges[i + 1] ?? buzz.duration;
    return {
      time: round3(buzz.time + from),
      duration: round3(to - from),
      intensity: sliceUpTo(buzz.intensity, from, to),
      sharpness: sliceUpTo(buzz.sharpness, from, to),
    };
  });
}

/** The event as it plays under the pattern's controls, which Thrum's patterns don't have. */
export function bake(event: FileEvent, controls: Controls, report: Report): FileEvent[] {
  const { time, duration, intensity, sharpness, intensityCurve } = event;
  const end = eventEnd(event);
  const isMuted = isLeftMuted(controls.intensity, time, end);
  if (isMuted) report.add('unmuted');
  const allGains = isMuted ? steady(1, end) : controls.intensity.points;
  const allShifts = controls.sharpness.points;

  if (event.type === 'transient') {
    const gain = valueAt(allGains, time);
    if (round3(gain) === 0) report.add('silenced');
    return [
      { ...event, intensity: intensity * gain, sharpness: clamp(sharpness + valueAt(allShifts, time), 0, 1) },
    ];
  }
  const gains = sliceUpTo(allGains, time, end);
  return cutAtJumps({
    time,
    duration,
    intensity: mapValues(intensityCurve ? multiply(gains, intensityCurve) : gains, gain => gain * intensity),
    sharpness: feltSharpness(sharpness, sliceUpTo(allShifts, time, end)),
  }).map(buzzEvent);
}
