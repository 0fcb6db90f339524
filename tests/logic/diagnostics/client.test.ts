import { expect, test } from 'vitest';
import { createDiagnostics } from '../../../src/utils/diagnostics/client';
import { testServices } from '../support/testServices';
import { queued } from './app';
import { never, recordingServer } from './server';

const crash = column => ({ source: 'uncaught', type: 'Error', stack: [{ line: 1, column }] });
const timing = ms => ({ metric: 'play', ms });
const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

async function setUp({ answer, enabled, ...overrides } = {}) {
  const server = await recordingServer(answer);
  const services = testServices(overrides);
  const client = createDiagnostics(server.endpoint, services);
  if (enabled !== undefined) client.setEnabled(enabled);
  return { ...services, server, client };
}

test('keeps a crash from before the setting is read, and sends it at the next launch', async () => {
  const first = await setUp();
  await first.client.report('crash', crash(1));
  await first.client.flush();
  expect(first.server.requests).toEqual([]);

  const { client, server, storage } = await setUp({ enabled: true, storage: first.storage });
  await client.flush();
  expect(server.payloads()).toEqual([crash(1)]);
  expect(await queued(storage)).toEqual([]);
});

test('turning off stops the request under way, empties the queue and ignores later reports', async () => {
  const { client, server, storage } = await setUp({ enabled: true, answer: never });
  await client.report('crash', crash(1));
  await client.report('crash', crash(2));
  await server.received(1);

  client.setEnabled(false);
  await client.report('crash', crash(3));
  await client.flush();
  expect(await queued(storage)).toEqual([]);

  client.setEnabled(true);
  await client.flush();
  expect(server.payloads()).toEqual([crash(1)]);
});

test('a full queue drops its oldest timing, and a crash only for another crash', async () => {
  const { client, storage } = await setUp();
  await client.report('crash', crash(0));
  for (const ms of range(0, 25)) await client.report('performance', timing(ms));
  expect(await queued(storage)).toEqual([crash(0), ...range(6, 25).map(timing)]);

  for (const column of range(1, 25)) await client.report('crash', crash(column));
  await client.report('performance', timing(99));
  expect(await queued(storage)).toEqual(range(5, 25).map(crash));
});

test('sends crashes before timings', async () => {
  const { client, server } = await setUp();
  await client.report('performance', timing(1));
  await client.report('crash', crash(2));
  client.setEnabled(true);
  await client.flush();
  expect(server.payloads()).toEqual([crash(2), timing(1)]);
});

test('gives up on a request after 10 s and keeps the report', async () => {
  const { client, server, storage, clock } = await setUp({ enabled: true, answer: never });
  await client.report('crash', crash(1));
  const flushed = client.flush();
  await server.received(1);
  await clock.advance(10_000);
  await flushed;
  expect(await queued(storage)).toEqual([crash(1)]);
});

test.each([
  [400, 0],
  [413, 0],
  [404, 1],
  [429, 1],
  [503, 1],
])('after a %i the queue holds %i', async (status, left) => {
  const { client, server, storage } = await setUp({ enabled: true, answer: () => status });
  await client.report('crash', crash(1));
  await client.flush();
  expect(server.requests).toHaveLength(1);
  expect(await queued(storage)).toHaveLength(left);
});

test('drops a payload that the schema does not allow', async () => {
  const { client, server } = await setUp({ enabled: true });
  await client.report('crash', { ...crash(1), message: 'Soft tap' });
  await client.report('performance', timing(NaN));
  await client.flush();
  expect(server.requests).toEqual([]);
});

test('still reports from a phone whose model is not a plain label', async () => {
  const device = { os: 'android', osVersion: '15', model: '模型/7', appVersion: '1.0 (3)' };
  const { client, server } = await setUp({ enabled: true, device });
  await client.report('crash', crash(1));
  await client.flush();
  expect(JSON.parse(server.requests[0].body)).toMatchObject({ ...device, model: 'unknown' });
});

test.each([
  ['fails', storage => Object.assign(storage.failing, { reads: true, writes: true })],
  ['holds a damaged queue', storage => storage.setMany({ diagnostics: '[{"kind' })],
  ['holds something else', storage => storage.setMany({ diagnostics: '[{"name":"Soft tap"}]' })],
])('sends new reports only, when the storage %s', async (_what, spoil) => {
  const { storage } = testServices();
  await spoil(storage);
  const { client, server } = await setUp({ enabled: true, storage });
  await client.report('crash', crash(1));
  await client.flush();
  expect(server.payloads()).toEqual([crash(1)]);
});
