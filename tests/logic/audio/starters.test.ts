import { expect, test } from 'vitest';
import { EXPORT_FORMATS } from '../../../src/utils/formats';
import { loopLength, passedLimit, patternLength, playLength } from '../../../src/utils/pattern/measure';
import { nameProblem } from '../../../src/utils/pattern/names';
import { makeEvents } from '../../../src/utils/pattern/repair';
import { sampleOutline } from '../../../src/utils/pattern/thumbnail';
import { findStarters, STARTER_CATEGORIES, STARTERS } from '../../../src/utils/starters';
import { DIAL_RANGES, NEUTRAL_DIALS, tuneStarter } from '../../../src/utils/starters/tune';

const stops = dial => [
  DIAL_RANGES[dial].min,
  NEUTRAL_DIALS[dial],
  DIAL_RANGES[dial].max * 0.77,
  DIAL_RANGES[dial].max,
];
const SETTINGS = stops('strength').flatMap(strength =>
  stops('sharpness').flatMap(sharpness => stops('speed').map(speed => ({ strength, sharpness, speed }))),
);
const tuned = (name, dials) => tuneStarter(findStarters(name)[0], { ...NEUTRAL_DIALS, ...dials }).events;

test('there are over 60, with their own valid names, and ten or more in each category', () => {
  expect(STARTERS.length).toBeGreaterThan(60);
  expect(new Set(STARTERS.map(starter => starter.name)).size).toBe(STARTERS.length);
  expect(STARTERS.filter(starter => nameProblem(starter.name))).toEqual([]);
  for (const category of STARTER_CATEGORIES) expect(findStarters('', category).length).toBeGreaterThan(9);
});

test('no two have nearly the same shape, whatever their speed and sharpness', () => {
  const shapes = STARTERS.map(starter => sampleOutline(tuneStarter(starter).events, 100).intensity);
  const sum = values => values.reduce((total, value) => total + value);
  const overlap = (a, b) => sum(a.map((v, i) => Math.min(v, b[i]))) / sum(a.map((v, i) => Math.max(v, b[i])));
  const twins = STARTERS.flatMap((a, i) =>
    STARTERS.filter((_, k) => k < i && overlap(shapes[i], shapes[k]) > 0.8).map(b => [a.name, b.name]),
  );
  expect(twins).toEqual([]);
});

test.each(STARTERS)('$name is valid wherever the dials stand', starter => {
  for (const dials of SETTINGS) {
    const { events } = tuneStarter(starter, dials);
    expect(passedLimit(events)).toBeNull();
    expect(JSON.stringify(makeEvents(events))).toBe(JSON.stringify(events));
    expect(events[0].time).toBe(0);
    expect(events.every(event => event.intensity > 0)).toBe(true);
    expect(playLength(events)).toBeLessThan(20);
  }
});

test('each dial turns its own quality, and accents survive', () => {
  const levels = (key, dials) => tuned('Success', dials).map(event => event[key]);
  expect(levels('intensity')).toEqual([0.45, 0.65, 1]);
  expect(levels('intensity', { strength: 0.5 })).toEqual([0.225, 0.325, 0.5]);
  expect(levels('intensity', { strength: 2 })).toEqual([0.671, 0.806, 1]);
  expect(levels('sharpness')).toEqual([0.3, 0.6, 0.9]);
  expect(levels('sharpness', { sharpness: 1 })).toEqual([0.86, 0.92, 0.98]);
  expect(levels('sharpness', { sharpness: -1 })).toEqual([0.06, 0.12, 0.18]);
  expect(patternLength(tuned('Deep breath', { speed: 2 }))).toBe(4);
});

test('search reads names, categories and uses, in any order and case', () => {
  const names = (...search) => findStarters(...search).map(starter => starter.name);
  expect(names(' TOGGLE ')).toEqual(['Switch on', 'Switch off']);
  expect(names('suspense nature')).toEqual(['Heartbeat']);
  expect(names('suspense', 'Rhythm')).toEqual(['Drum roll']);
});

test('a rhythm loops on its bar line at any speed', () => {
  const [metronome] = findStarters('Metronome');
  expect(loopLength(tuneStarter(metronome))).toBe(2);
  expect(loopLength(tuneStarter(metronome, { ...NEUTRAL_DIALS, speed: 1.25 }))).toBe(1.6);
});

test.each(EXPORT_FORMATS)('every starter exports as $label, and can be felt in it', format => {
  for (const design of STARTERS.map(starter => tuneStarter(starter))) {
    expect(format.write(design).length, design.name).toBeGreaterThan(0);
    expect(format.rendition(design).events, design.name).not.toEqual([]);
  }
});
