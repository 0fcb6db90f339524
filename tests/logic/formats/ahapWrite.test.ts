import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleEvents } from '../../../dev/samplePatterns';
import { ahapFormat } from '../../../src/utils/formats/ahap/write';
import { anyEvents } from '../support/arbitraries';
import { designOf, expectSameFeel, open, openAwkward } from './files';
import { ahapEvents, ahapMoves, playAhap, playEvents, playImported } from './players';

const NEUTRAL = { HapticIntensityControl: 1, HapticSharpnessControl: 0 };
const NOISE = 1e-9;
const written = events => JSON.parse(ahapFormat.write({ name: 'Design', events }));

function brokenRules(file) {
  const broken = new Set();
  const rule = (name, holds) => holds || broken.add(name);
  const events = ahapEvents(file);
  const taps = events.filter(event => event.EventType === 'HapticTransient');
  const bars = events.filter(event => event.EventType === 'HapticContinuous');
  for (const { EventParameters } of events) {
    rule(
      'both parameters',
      EventParameters.map(one => one.ParameterID).join() === 'HapticIntensity,HapticSharpness',
    );
    rule(
      'levels in range',
      EventParameters.every(one => one.ParameterValue >= 0 && one.ParameterValue <= 1),
    );
  }
  bars.forEach((bar, i) => {
    rule('10 ms to 30 s', bar.EventDuration >= 0.01 && bar.EventDuration <= 30);
    rule('no layers', i === 0 || bars[i - 1].Time + bars[i - 1].EventDuration <= bar.Time + NOISE);
  });
  for (const { ParameterCurve } of file.Pattern) {
    rule('relative times', !ParameterCurve || ParameterCurve.ParameterCurveControlPoints[0].Time === 0);
  }
  for (const [id, neutral] of Object.entries(NEUTRAL)) {
    const curves = ahapMoves(file, id);
    curves.forEach((points, i) => {
      const [start, end] = [points[0][0] + NOISE, points.at(-1)[0] - NOISE];
      rule('2 to 16 points', points.length >= 2 && points.length <= 16);
      rule(
        'increasing times',
        points.every(([time], k) => k === 0 || time > points[k - 1][0]),
      );
      rule(
        'controls in range',
        points.every(([, value]) => value >= neutral - 1 && value <= 1),
      );
      rule('no overlapping curves', i === 0 || curves[i - 1].at(-1)[0] <= start);
      rule(
        'no curve during a tap',
        taps.every(tap => end <= tap.Time || start >= tap.Time + 0.03),
      );
    });
    for (const { Time } of events) {
      const [end, value] = curves.findLast(points => points[0][0] < Time - NOISE)?.at(-1) ?? [0, neutral];
      rule('neutral before the next event', value === neutral && end <= Time + NOISE);
    }
  }
  return [...broken];
}

test('any pattern obeys every writing rule, plays as drawn and as previewed, and reads back the same', () => {
  fc.assert(
    fc.property(anyEvents(), events => {
      const file = written(events);
      expect(brokenRules(file)).toEqual([]);
      const preview = playEvents(ahapFormat.rendition({ name: 'Design', events }).events);
      for (const player of [playAhap(file), preview, playImported(open(file))]) {
        expectSameFeel(player, playEvents(events), { outsideTaps: true });
      }
    }),
    { numRuns: 60 },
  );
});

test('a full pattern reads back the same across its parts', () => {
  const events = sampleEvents(256, 1);
  const imported = open(written(events));
  expect(brokenRules(written(events))).toEqual([]);
  expect(imported.designs.length).toBeGreaterThan(1);
  expectSameFeel(playImported(imported), playEvents(events), { outsideTaps: true });
});

test('taps in and after a fade keep their strength, and the fade goes on under them', () => {
  const player = playAhap(written(openAwkward('taps-in-and-after-fade.json').designs[0].events));
  expect(player.taps.map(tap => tap.intensity)).toEqual([expect.closeTo(1), expect.closeTo(0.6)]);
  expect([0.1, 0.4, 0.915].map(time => player.at(time).intensity)).toEqual(
    [0.8, 0.4, 0.085].map(level => expect.closeTo(level)),
  );
});

test('says what one file cannot carry, and only then', () => {
  const bar = time => ({ type: 'continuous', time, duration: 1 });
  const lossesOf = design => ahapFormat.rendition(design).losses;
  expect(lossesOf(designOf(bar(0), bar(1), { type: 'transient', time: 0.5 }))).toEqual([]);
  expect(lossesOf(designOf(bar(0), bar(0.5)))).toEqual([
    expect.stringContaining('2 overlapping events are flattened'),
  ]);
  expect(lossesOf(openAwkward('taps-in-and-after-fade.json').designs[0])).toEqual([
    expect.stringContaining('holds steady'),
  ]);
});
