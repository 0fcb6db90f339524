import { expect, test } from 'vitest';
import { makeEvents } from '../../../src/utils/pattern/repair';
import { beginDrag, dragAdjustment } from '../../../src/utils/timeline/drag';
import { frameOf } from '../../../src/utils/timeline/frame';
import { pictureFor, stillServes } from '../../../src/utils/timeline/picture';
import { selectionAfterTap } from '../../../src/utils/timeline/tap';
import { taps } from '../support/openEditor';

// 100 points a second, with time 0 at x = 16.
const scene = (drafts, selection = []) => ({
  events: makeEvents(drafts),
  selection,
  view: { start: 0, scale: 100 },
  frame: frameOf(390, 300),
});
const BAR = { type: 'continuous', time: 1, duration: 1 };
const tapped = (x, y, where) => selectionAfterTap({ x, y }, { x: -99, y: 0 }, where, false);

test('even a silent tick can be hit over 44 pt each way', () => {
  const where = scene([{ type: 'transient', time: 1, intensity: 0 }]);
  expect([tapped(94, 256, where), tapped(138, 300, where), tapped(139, 280, where)]).toEqual([
    ['1'],
    ['1'],
    null,
  ]);
});

test('a tap on the resize handle adds nothing', () => {
  expect(tapped(224, 245, scene([BAR], ['1']))).toEqual(['1']);
});

test.each([
  [{ x: 160, y: 20 }, [], 'scroll'],
  [{ x: 160, y: 70 }, [], 'seek'],
  [{ x: 160, y: 250 }, [], 'move'],
  [{ x: 214, y: 250 }, [], 'resize'],
  [{ x: 250, y: 250 }, [], 'scroll'],
  [{ x: 250, y: 250 }, ['1'], 'resize'],
])('a drag from %o with %o selected is a %s', (point, selection, kind) => {
  expect(beginDrag(point, scene([BAR], selection), false).kind).toBe(kind);
});

test('a selection moves as one, and stops at both ends', () => {
  const drag = beginDrag({ x: 316, y: 250 }, scene([BAR, ...taps(3, 29)], ['1', '2', '3']), false);
  expect([-5, 0.52, 5].map(offset => dragAdjustment(drag, offset, 0.05).shift)).toEqual([-1, 0.5, 1]);
});

test('the picture is drawn again before an edge of it shows, and is never left stretched', () => {
  const picture = pictureFor({ start: 5, scale: 100 });
  const serves = (start, scale, isPinching) => stillServes(picture, { start, scale }, 390, isPinching);
  expect([5.7, 4.3, 5.8, 4.2].map(start => serves(start, 100, false))).toEqual([true, true, false, false]);
  expect([serves(5, 120, true), serves(5, 140, true), serves(5, 120, false)]).toEqual([true, false, false]);
});
