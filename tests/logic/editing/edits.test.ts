import { expect, test } from 'vitest';
import { fullOfPoints } from '../../../dev/heavyPatterns';
import { undone } from '../../../src/redux/editor/slice';
import { applyEdit, changeTempo, selectAll } from '../../../src/redux/editor/thunks';
import { addEvent, adjust } from '../../../src/utils/editing/edits';
import {
  duplicate,
  nudge,
  quantize,
  repeat,
  reverse,
  scaleLevels,
  stretch,
} from '../../../src/utils/editing/groupEdits';
import { TOO_LONG, TOO_MANY_EVENTS, TOO_MANY_POINTS } from '../../../src/utils/pattern/limits';
import { DEFAULT_TEMPO } from '../../../src/utils/pattern/tempo';
import { openEditor, taps } from '../support/openEditor';

const curve = (...pairs) => pairs.map(([time, value]) => ({ time, value }));
const RAMP = {
  type: 'continuous',
  time: 0.2,
  duration: 0.4,
  intensityCurve: curve([0, 0], [0.1, 1], [0.4, 0.5]),
};

async function afterEdit(drafts, edit) {
  const editor = await openEditor(drafts);
  editor.dispatch(selectAll());
  editor.dispatch(applyEdit(edit));
  return editor;
}

test.each([
  ['nudge', taps(0.1, 0.3), nudge(-0.1), [0, 0.2]],
  ['duplicate', taps(0.1, 0.3), duplicate(undefined), [0.1, 0.3, 0.5, 0.7]],
  ['duplicate to the next bar', taps(0, 1.25), duplicate(DEFAULT_TEMPO), [0, 1.25, 2, 3.25]],
  ['repeat, without drift', taps(0), repeat(4, 1 / 3), [0, 0.333, 0.667, 1]],
  ['stretch', taps(1, 1.5), stretch(3), [1, 2.5]],
  ['reverse', taps(1, 1.1, 2), reverse, [1, 1.9, 2]],
  ['quantize', taps(0.11, 0.49), quantize(0.25), [0, 0.5]],
])('%s', async (_name, drafts, edit, times) => {
  expect((await afterEdit(drafts, edit)).times()).toEqual(times);
});

test('curves stretch and reverse with their event', async () => {
  const curveAfter = async edit => (await afterEdit([RAMP], edit)).events()[0].intensityCurve;
  expect(await curveAfter(adjust(['1'], { duration: 0.8 }))).toEqual(curve([0, 0], [0.2, 1], [0.8, 0.5]));
  expect(await curveAfter(stretch(0.5))).toEqual(curve([0, 0], [0.05, 1], [0.2, 0.5]));
  expect(await curveAfter(reverse)).toEqual(curve([0, 0.5], [0.3, 1], [0.4, 0]));
});

test('a pattern with all the points that it may hold reverses, and reverses back', () => {
  const events = fullOfPoints(0.1, 1);
  const once = reverse({ events, selection: events.map(event => event.id) });
  expect(once.events[0].id).toBe('256');
  expect(reverse(once).events).toEqual(events);
});

test('scaling multiplies levels, up to 1', async () => {
  const { events } = await afterEdit(taps(0), scaleLevels(0.5, 3));
  expect(events()).toMatchObject([{ intensity: 0.25, sharpness: 1 }]);
});

const DENSE = {
  type: 'continuous',
  time: 0,
  duration: 5,
  intensityCurve: Array.from({ length: 5000 }, (_, i) => ({ time: i / 1000, value: i % 2 })),
};

test.each([
  [taps(0, 29.95), nudge(0.1), TOO_LONG],
  [taps(0, 0.01), repeat(129, 0.1), TOO_MANY_EVENTS],
  [[DENSE], duplicate(undefined), TOO_MANY_POINTS],
  [taps(0, 1), nudge(-0.1), "Events can't start before 0 s."],
])('an edit past a limit is refused whole (%#)', async (drafts, edit, message) => {
  const editor = await afterEdit(drafts, edit);
  expect(editor.times()).toEqual(drafts.map(draft => draft.time));
  expect([editor.message(), editor.getState().editor.past]).toEqual([message, []]);
});

test('a bar added near the end is trimmed', async () => {
  expect((await afterEdit([], addEvent('continuous', 29.9))).events()).toMatchObject([
    { time: 29.9, duration: 0.1 },
  ]);
});

test('undo keeps the last 50 steps, tempo changes among them', async () => {
  const { dispatch, pattern } = await openEditor([]);
  for (let i = 0; i < 59; i++) dispatch(applyEdit(addEvent('transient', i / 10)));
  dispatch(changeTempo({ bpm: 90 }));
  for (let i = 0; i < 60; i++) dispatch(undone());
  expect([pattern().events.length, pattern().tempo]).toEqual([10, undefined]);
});

test('events can follow a new tempo, in the same undo step', async () => {
  const { dispatch, times, pattern } = await openEditor(taps(0.5, 1));
  dispatch(changeTempo({ bpm: 120, loopBars: 8 }));
  dispatch(changeTempo({ bpm: 40 }, true));
  expect([times(), pattern().tempo.loopBars]).toEqual([[1.5, 3], 8]);
  dispatch(undone());
  expect([times(), pattern().tempo.bpm]).toEqual([[0.5, 1], 120]);
});

test('squeezing points out of a curve is reported', async () => {
  expect((await afterEdit([DENSE], adjust(['1'], { duration: 0.01 }))).message()).toContain(
    '4989 curve points',
  );
});
