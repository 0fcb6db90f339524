import { expect, test } from 'vitest';
import { splitIntoParts } from '../../../src/utils/formats/reading/parts';
import { finishJob } from '../../../src/utils/job';
import { DEFAULT_TEMPO } from '../../../src/utils/pattern/tempo';
import { ahap, buzz, curve, expectSameFeel, expectValid, open, setting, tap, times } from './files';
import { playAhap, playImported } from './players';

function openIntact(file, name = 'Song.ahap') {
  const imported = open(file, name);
  expectValid(imported);
  expectSameFeel(playImported(imported), playAhap(file));
  return imported;
}

test('a long file becomes consecutive parts in a folder, with its curves cut to match', () => {
  const imported = openIntact(
    ahap(
      buzz(0, 70),
      curve(0, [
        [0, 0.1],
        [70, 1],
      ]),
      tap(30),
      tap(65),
    ),
  );
  expect(imported.designs.map(design => design.name)).toEqual(['Song 1/3', 'Song 2/3', 'Song 3/3']);
  expect(imported.folderName).toBe('Song');
  expect(imported.notes).toEqual([expect.stringContaining('3 parts, which start at 0, 30 and 60 s')]);
});

test('a jump at the very moment of a cut stays a jump', () => {
  const player = playImported(openIntact(ahap(buzz(0, 40), setting(30, 0.2))));
  expect([29.9, 30.1].map(time => player.at(time).intensity)).toEqual([1, 0.2]);
});

test('a crowded file is split by its count of events', () => {
  const { designs } = openIntact(ahap(buzz(0, 12), ...times(600, i => tap(i / 50))));
  expect(designs.map(design => design.events.length)).toEqual([256, 256, 91]);
});

test('what just fits stays whole', () => {
  const imported = openIntact(ahap(buzz(0, 30), ...times(255, i => tap(30 - i / 10))));
  expect(imported).toMatchObject({ designs: [{ name: 'Song' }], folderName: null, notes: [] });
});

test('a long silence makes no empty part', () => {
  expect(open(ahap(tap(0), tap(5000))).notes[0]).toContain('2 parts, which start at 0 and 5000 s');
  expect(open(ahap(tap(100))).notes).toEqual(['Left out the 100 s of silence at the start.']);
});

test('a long name leaves room for the part’s number', () => {
  const { designs, folderName } = openIntact(ahap(buzz(0, 40)), `${'n'.repeat(80)}.ahap`);
  expect(designs[1].name).toBe(`${'n'.repeat(56)} 2/2`);
  expect(folderName).toHaveLength(40);
});

test('dense curves are simplified to the point limit, and still feel the same', () => {
  const wave = times(10_000, i => [i / 1000, 0.5 + 0.5 * Math.sin(i / 8)]);
  expect(openIntact(ahap(buzz(0, 10), curve(0, wave))).notes).toEqual([
    expect.stringContaining('Simplified'),
  ]);
});

test('with a tempo, each part starts on a bar line and keeps the tempo', () => {
  const tempo = { ...DEFAULT_TEMPO, bpm: 100 };
  const events = times(100, i => ({
    type: 'transient',
    time: i * 0.6,
    duration: 0,
    intensity: 1,
    sharpness: 1,
  }));
  const { designs, notes } = finishJob(splitIntoParts('Song', { events, tempo }));
  expect(notes[0]).toContain('start at 0, 28.8 and 57.6 s');
  expect(designs.map(design => design.tempo)).toEqual([tempo, tempo, tempo]);
});

test('refuses what would need more than 100 parts, or can’t be split in time', () => {
  expect(open(ahap(buzz(0, 3000))).designs).toHaveLength(100);
  expect(() => open(ahap(buzz(0, 3001)))).toThrow('more than 100');
  expect(() => open(ahap(...times(257, () => tap(2))))).toThrow('at once, at 2 s');
});
