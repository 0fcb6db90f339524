import { expect, test, vi } from 'vitest';
import { playheadMoved, undone } from '../../../src/redux/editor/slice';
import { applyAndFeel, applyEdit, changeTempo } from '../../../src/redux/editor/thunks';
import { playEditor } from '../../../src/redux/playback/editorPlayback';
import { loopToggled } from '../../../src/redux/playback/slice';
import { giveFeedback, stopPlayback } from '../../../src/redux/playback/thunks';
import { createRecorder } from '../../../src/redux/recording/recorder';
import { playAlong } from '../../../src/redux/recording/thunks';
import { settingsChanged } from '../../../src/redux/settings/slice';
import { soundSeconds } from '../../../src/utils/audio/sound';
import { addEvent } from '../../../src/utils/editing/edits';
import { openEditor, taps } from '../support/openEditor';
import { settle } from '../support/testServices';

const timesOf = pass => pass.layers.flatMap(layer => layer.events.map(event => event.time));

test('an edit in a loop carries on from where the loop was', async () => {
  const { dispatch, clock, plays } = await openEditor(taps(0, 0.97));
  dispatch(loopToggled());
  dispatch(playEditor());
  await clock.advance(2400);
  dispatch(applyAndFeel(addEvent('transient', 0.5)));
  const [, { plan }, ...more] = plays();
  expect([timesOf(plan.first), timesOf(plan.later), more]).toEqual([[0.1, 0.57], [0, 0.5, 0.97], []]);
});

test('Play never plays a plan or a sound that was made before the last change', async () => {
  const { dispatch, clock, plays, audio } = await openEditor(taps(0, 0.5));
  const sounded = vi.spyOn(audio, 'play');
  dispatch(settingsChanged({ listen: true }));
  const playAfter = async change => {
    dispatch(stopPlayback());
    await clock.advance(500);
    for (const action of [change, playEditor()]) dispatch(action);
    await settle();
    return [timesOf(plays().at(-1).plan.first), soundSeconds(sounded.mock.lastCall[0])];
  };
  expect(await playAfter(applyEdit(addEvent('transient', 1)))).toEqual([[0, 0.5, 1], 1.03]);
  expect(await playAfter(playheadMoved(0.25))).toEqual([[0.25, 0.75], 1.03]);
  expect(await playAfter(undone())).toEqual([[0.25], 0.53]);
});

test('one tap loops every 100 ms, and a playhead past the end starts over', async () => {
  const { dispatch, plays } = await openEditor(taps(0));
  for (const action of [loopToggled(), playheadMoved(5), playEditor()]) dispatch(action);
  expect(plays()).toMatchObject([{ plan: { first: { duration: 0.1 }, later: { duration: 0.1 } } }]);
});

test('tap feedback is silent until playback stops, as it does in the background', async () => {
  const { dispatch, feedback, appState } = await openEditor(taps(0, 5), { feedback: { give: vi.fn() } });
  dispatch(playEditor());
  dispatch(giveFeedback('refuse'));
  appState.set(false);
  dispatch(giveFeedback('select'));
  expect(feedback.give.mock.calls).toEqual([['select']]);
});

test('Stop while the sound is still starting leaves the haptics still', async () => {
  const { dispatch, plays } = await openEditor(taps(0));
  for (const action of [settingsChanged({ listen: true }), playEditor(), stopPlayback()]) dispatch(action);
  await settle();
  expect(plays()).toEqual([]);
});

test('an engine that fails says so, and the next Play works', async () => {
  const { dispatch, engine, getState, message } = await openEditor(taps(0));
  vi.spyOn(engine, 'play').mockRejectedValueOnce(new Error('reset'));
  dispatch(playEditor());
  await settle();
  expect([getState().playback.current, message()]).toEqual([null, expect.stringContaining("Couldn't start")]);
  dispatch(playEditor());
  await settle();
  expect(getState().playback.current).not.toBeNull();
});

function tapPad(recorder, timestamp) {
  for (const phase of ['down', 'up'])
    recorder.touch({ finger: '0', phase, timestamp, intensity: 1, sharpness: 1 });
}

test('a count-in is felt, and the take counts from its end', async () => {
  const { dispatch, clock, plays, times } = await openEditor([]);
  const recorder = dispatch(createRecorder());
  dispatch(changeTempo({ bpm: 120 }));
  dispatch(playAlong());
  expect(timesOf(plays()[0].plan.first)).toEqual([0, 0.5, 1, 1.5]);

  await clock.advance(1000);
  tapPad(recorder, 71_000);
  await clock.advance(1250);
  tapPad(recorder, 72_250);
  tapPad(recorder, 72_750);
  recorder.finish();
  expect(times()).toEqual([0.25, 0.75]);
});

test('a take keeps all that fits, and is saved when the app leaves the screen', async () => {
  const { dispatch, events, message, appState, getState } = await openEditor(taps(...Array(254).fill(9)));
  const onLimit = vi.fn();
  const recorder = dispatch(createRecorder(onLimit));
  tapPad(recorder, 0);
  appState.set(false);
  await settle();
  expect(getState().library.summaries).toMatchObject([{ eventCount: 255 }]);
  for (const timestamp of [100, 200]) tapPad(recorder, timestamp);
  expect([events().length, message()]).toEqual([256, expect.stringContaining('256 events')]);
  expect(onLimit).toHaveBeenCalledOnce();
});

test('a take over a loop goes round with it', async () => {
  const { dispatch, times } = await openEditor([]);
  const recorder = dispatch(createRecorder());
  for (const action of [changeTempo({ bpm: 120, countIn: false }), loopToggled(), playAlong()])
    dispatch(action);
  for (const timestamp of [0, 3500]) tapPad(recorder, timestamp);
  recorder.finish();
  expect(times()).toEqual([0, 1.5]);
});
