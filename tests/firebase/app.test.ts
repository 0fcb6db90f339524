import { expect, test } from 'vitest';
import { memoryCloud } from '../../dev/cloud';
import { sampleEvents } from '../../dev/samplePatterns';
import { crashed, libraryUsable, playLatencyMeasured } from '../../src/redux/diagnostics/actions';
import { renamed } from '../../src/redux/editor/slice';
import { createFolder } from '../../src/redux/library/folders';
import { addPatterns, duplicatePattern, readPattern } from '../../src/redux/library/patterns';
import { selectSaveStatus } from '../../src/redux/saving/slice';
import { openPattern, saveNow } from '../../src/redux/saving/thunks';
import { importFile } from '../../src/utils/formats/importFile';
import { runJob } from '../../src/utils/job';
import { faultAt, launch, queued } from '../logic/diagnostics/app';
import { never, recordingServer } from '../logic/diagnostics/server';
import { manualClock, settle } from '../logic/support/testServices';
import { endpoint, storedRecords } from './emulators';

// Shaped like a place in a script, so that its digits would show if it were ever read as one.
const MARKER = 'Zebra.js:7654321:1234567';
const ANY_PART_OF_MARKER = /zebra|7654321|1234567/i;

async function passToFunction(body) {
  const headers = { 'Content-Type': 'application/json' };
  return (await fetch(endpoint, { method: 'POST', headers, body })).status;
}

/** Launches with a cloud that refuses each file and quotes it in the error, as a file system would. */
async function launchWithBrokenCloud(server) {
  const clock = manualClock();
  const cloud = {
    ...memoryCloud(clock),
    async write(id, json) {
      cloud.error = new Error(`Cannot write ${id}.json: ${json}`);
      throw cloud.error;
    },
  };
  const app = launch(server.endpoint, { clock, cloud });
  await settle();
  return app;
}

/** Forces the four failures. The app handles most, so each error is also let loose as if nothing had. */
async function failWithMarker({ store: { dispatch, getState }, storage, cloud, clock, unhandled }) {
  const folder = await dispatch(createFolder(MARKER));
  const [id] = await dispatch(addPatterns([{ name: MARKER, events: sampleEvents(3, 1) }], folder));

  const file = { format: 'haptic-pattern', version: 1, name: MARKER, events: [{ type: MARKER, time: 0 }] };
  const importError = await runJob(importFile(MARKER, Buffer.from(JSON.stringify(file)))).catch(
    error => error,
  );

  await clock.advance(1000);
  expect(getState().sync.problem).not.toBeNull();

  await dispatch(openPattern(id));
  storage.failing.writes = true;
  dispatch(renamed(`${MARKER} 2`));
  await dispatch(saveNow());
  expect(selectSaveStatus(getState())).toBe('failed');
  const saveError = await dispatch(duplicatePattern(id)).catch(error => error);

  expect(importError).toBeInstanceOf(Error);
  expect(cloud.error.message).toContain(MARKER);
  expect(saveError.message).toContain(MARKER);
  for (const error of [importError, cloud.error, saveError]) await unhandled(error, 'rejection');
  dispatch(crashed(Object.assign(new Error(`Cannot draw\n    at ${MARKER}`), { name: MARKER }), 'render'));
}

test('a marker used as a pattern, folder and file name is in no request', async () => {
  const server = await recordingServer(passToFunction);
  await failWithMarker(await launchWithBrokenCloud(server));

  await expect.poll(storedRecords).toHaveLength(4);
  expect(server.requests).toHaveLength(4);
  expect(JSON.stringify(server.requests)).not.toMatch(ANY_PART_OF_MARKER);
  for (const { stack } of server.payloads()) expect(stack).not.toEqual([]);
});

test('with the switch off there are no requests', async () => {
  const server = await recordingServer(passToFunction);
  const app = await launchWithBrokenCloud(server);
  app.switchTo(false);
  app.store.dispatch(libraryUsable());
  app.store.dispatch(playLatencyMeasured(12));
  await failWithMarker(app);
  expect(await queued(app.storage)).toEqual([]);

  // Crashes go out in order, so the first to arrive shows that none came before it.
  app.switchTo(true);
  await app.unhandled(faultAt(1));
  await expect.poll(storedRecords).not.toEqual([]);
  expect(server.payloads()).toMatchObject([{ stack: [{ column: 1 }] }]);
});

test.each([
  ['hanging', never],
  ['failing', () => 500],
])('a %s server leaves the app working, and the newest 20 reports for later', async (_how, answer) => {
  const server = await recordingServer(answer);
  const { store, storage, clock, unhandled } = launch(server.endpoint);
  const columns = Array.from({ length: 50 }, (_, column) => column);
  for (const column of columns) {
    await unhandled(faultAt(column));
    await server.received(1);
    await clock.advance(3000);
    expect((await queued(storage)).length).toBeLessThanOrEqual(20);
  }
  const [id] = await store.dispatch(addPatterns([{ name: 'Tap', events: sampleEvents(1, 1) }], null));

  const relaunched = launch(endpoint, { storage });
  expect(await relaunched.store.dispatch(readPattern(id))).toMatchObject({ name: 'Tap' });
  await expect.poll(() => queued(storage)).toEqual([]);
  const stored = (await storedRecords()).map(record => record.payload.stack[0].column);
  expect(stored.sort((a, b) => a - b)).toEqual(columns.slice(-20));
});
