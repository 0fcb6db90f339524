import { strToU8 } from 'fflate';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { playheadMoved, redone, selected, undone } from '../../../src/redux/editor/slice';
import {
  applyEdit,
  changeTempo,
  copySelected,
  pasteAtPlayhead,
  selectAll,
  selectNeighbour,
} from '../../../src/redux/editor/thunks';
import { setCurve } from '../../../src/utils/editing/curveEdits';
import { addEvent, addEvents, adjust, changeType, deleteSelected } from '../../../src/utils/editing/edits';
import {
  duplicate,
  nudge,
  quantize,
  repeat,
  reverse,
  scaleLevels,
  stretch,
} from '../../../src/utils/editing/groupEdits';
import { importFile } from '../../../src/utils/formats/importFile';
import { jsonFormat } from '../../../src/utils/formats/json/write';
import { finishJob } from '../../../src/utils/job';
import { playLength } from '../../../src/utils/pattern/measure';
import { planPlayback } from '../../../src/utils/playback/plan';
import { anyDraft, anyEvents, anyTempo } from '../support/arbitraries';
import { assertPlaysAsDrawn } from '../support/coreHapticsModel';
import { openEditor } from '../support/openEditor';

const between = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map(n => n / 1e4);
const anyType = fc.constantFrom('transient', 'continuous');
const anyAdjustment = fc.record(
  { time: between(0, 30), duration: between(0, 31), intensity: between(-1, 2) },
  { requiredKeys: [] },
);
const anyPoints = fc.option(fc.array(fc.record({ time: between(0, 2), value: between(0, 1) })));

const anyEdit = fc.oneof(
  fc.tuple(anyType, between(0, 31)).map(([type, time]) => addEvent(type, time)),
  fc.array(anyDraft(4), { maxLength: 3 }).map(addEvents),
  anyAdjustment.map(adjustment => before => adjust(before.selection, adjustment)(before)),
  anyType.map(changeType),
  fc
    .tuple(fc.constantFrom('intensityCurve', 'sharpnessCurve'), anyPoints)
    .map(([name, points]) => setCurve(name, points)),
  between(-2, 2).map(nudge),
  between(0.1, 4).map(stretch),
  between(0, 0.3).map(quantize),
  fc.tuple(fc.integer({ min: 2, max: 40 }), between(0.01, 2)).map(([times, period]) => repeat(times, period)),
  fc.tuple(between(0.1, 4), between(0.1, 4)).map(factors => scaleLevels(...factors)),
  fc.constantFrom(reverse, deleteSelected, duplicate(undefined)),
);
const anyAction = fc.oneof(
  { weight: 6, arbitrary: anyEdit.map(applyEdit) },
  {
    weight: 3,
    arbitrary: fc.constantFrom(
      selectAll(),
      selectNeighbour(1),
      selected([]),
      copySelected(),
      pasteAtPlayhead(),
      undone(),
      redone(),
    ),
  },
  between(0, 30).map(playheadMoved),
  fc.option(anyTempo).map(changeTempo),
);

function expectValid(events) {
  const faults = [];
  const check = (what, value, min, max) =>
    (value >= min && value <= max && Number(value.toFixed(3)) === value) || faults.push(`${what} ${value}`);
  let points = 0;
  events.forEach(
    (
      { type, time, duration, intensity, sharpness, envelope, intensityCurve = [], sharpnessCurve = [] },
      index,
    ) => {
      check('time', time, events[index - 1]?.time ?? 0, 30);
      check('duration', duration, ...(type === 'transient' ? [0, 0] : [0.01, 30.0001 - time]));
      for (const level of [intensity, sharpness, envelope.sustain]) check('level', level, 0, 1);
      if (envelope.enabled)
        check('release', envelope.release, 0, duration + 0.0001 - envelope.attack - envelope.decay);
      for (const [curve, least] of [
        [intensityCurve, 0],
        [sharpnessCurve, -1],
      ]) {
        points += curve.length;
        curve.forEach((point, i) => {
          check('point time', point.time, i > 0 ? curve[i - 1].time + 0.0009 : 0, duration);
          check('point value', point.value, least, 1);
        });
      }
    },
  );
  check('events', events.length, 0, 256);
  check('points', points, 0, 8192);
  check('ids', new Set(events.map(event => event.id)).size, events.length, events.length);
  expect(faults).toEqual([]);
}

const content = ({ events, tempo }) => ({ tempo, events: events.map(({ id, ...event }) => event) });

test('after any edits a pattern is valid, plays as drawn, round-trips, and undoes to its start', () =>
  fc.assert(
    fc.asyncProperty(
      anyEvents(8),
      fc.array(anyAction, { maxLength: 25, size: 'max' }),
      async (drafts, actions) => {
        const { dispatch, pattern, events } = await openEditor(drafts);
        const start = pattern();
        for (const action of [selectAll(), ...actions]) {
          dispatch(action);
          expectValid(events());
        }

        const plan = planPlayback(
          events(),
          { from: 0, length: playLength(events()), loop: false },
          { kind: 'core-haptics' },
        );
        assertPlaysAsDrawn(plan.first.layers, events());
        const { designs } = finishJob(importFile('a.json', strToU8(jsonFormat.write(pattern()))));
        expect(content(designs[0])).toEqual(content(pattern()));

        actions.forEach(() => dispatch(undone()));
        expect(pattern()).toEqual(start);
      },
    ),
    { numRuns: 80 },
  ));
