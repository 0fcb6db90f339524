import { expect, test } from 'vitest';
import { crashed, libraryUsable, playLatencyMeasured } from '../../../src/redux/diagnostics/actions';
import { testServices } from '../support/testServices';
import { faultAt, launch, queued } from './app';
import { never, recordingServer } from './server';

test('a launch reports its start-up once and three of its plays', async () => {
  const server = await recordingServer(never);
  const { store, clock, storage } = launch(server.endpoint);
  await clock.advance(420);
  store.dispatch(libraryUsable());
  store.dispatch(libraryUsable());
  for (let play = 1; play <= 200; play++) store.dispatch(playLatencyMeasured(play + 0.3));

  expect(await queued(storage)).toEqual([
    { metric: 'start-up', ms: 420 },
    { metric: 'first-play', ms: 1 },
    { metric: 'play', ms: 5 },
    { metric: 'play', ms: 25 },
  ]);
});

test('a fault that repeats is reported once', async () => {
  const server = await recordingServer(never);
  const { store, storage, unhandled } = launch(server.endpoint);
  for (let repeat = 0; repeat < 50; repeat++) {
    await unhandled(faultAt(7), 'rejection');
    store.dispatch(crashed(faultAt(8), 'render'));
  }

  expect(await queued(storage)).toEqual([
    { source: 'rejection', type: 'TypeError', stack: [{ line: 1, column: 7 }] },
    { source: 'render', type: 'TypeError', stack: [{ line: 1, column: 8 }] },
  ]);
});

test('a build without an endpoint keeps nothing', async () => {
  const { store, storage, unhandled } = launch(null);
  store.dispatch(libraryUsable());
  await unhandled(faultAt(1));
  expect(await queued(storage)).toEqual([]);
});

test('a crash from before the setting could be read is discarded if it turns out to be off', async () => {
  const server = await recordingServer();
  const { storage } = testServices();
  await storage.setMany({ settings: JSON.stringify({ diagnostics: false }) });
  storage.failing.reads = true;
  const { clock, unhandled, switchTo } = launch(server.endpoint, { storage });
  await unhandled(faultAt(1));
  await clock.advance(5000);
  storage.failing.reads = false;
  await clock.advance(5000);

  // Requests go out in order, so the first to arrive shows that none came before it.
  switchTo(true);
  await unhandled(faultAt(2));
  await server.received(1);
  expect(server.payloads()).toMatchObject([{ stack: [{ column: 2 }] }]);
});

test.each(['network', 'appState'])('a failed report goes again when the %s comes back', async service => {
  const server = await recordingServer(() => 503);
  const app = launch(server.endpoint);
  await app.unhandled(faultAt(1));

  await expect
    .poll(
      () => {
        app[service].set(true);
        return server.requests.length;
      },
      { timeout: 60_000 },
    )
    .toBeGreaterThan(1);
});
