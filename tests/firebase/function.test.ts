import { expect, test } from 'vitest';
import { MAX_BODY_BYTES, RETENTION_MS, WRITES_PER_HOUR } from '../../functions/src/limits';
import { createDiagnostics } from '../../src/utils/diagnostics/client';
import { MAX_FRAMES } from '../../src/utils/diagnostics/schema';
import { testServices } from '../logic/support/testServices';
import { endpoint, storedRecords } from './emulators';

const origin = { version: 1, appVersion: '1.0.0', os: 'ios', osVersion: '18.1', model: 'iPhone 15' };
const crash = {
  ...origin,
  kind: 'crash',
  payload: { source: 'uncaught', type: 'TypeError', stack: [{ line: 1, column: 2048 }] },
};
const timing = { ...origin, kind: 'performance', payload: { metric: 'start-up', ms: 420 } };

const changed = fields => JSON.stringify({ ...crash, ...fields });
const changedPayload = fields => changed({ payload: { ...crash.payload, ...fields } });

async function statusOf({ method = 'POST', type = 'application/json', body }) {
  const response = await fetch(endpoint, { method, body, headers: { 'Content-Type': type } });
  await response.arrayBuffer();
  return response.status;
}

async function sendFromApp({ kind, payload }) {
  const diagnostics = createDiagnostics(endpoint, testServices());
  diagnostics.setEnabled(true);
  await diagnostics.report(kind, payload);
  await diagnostics.flush();
}

test.each([crash, timing])("stores exactly the allowed fields of the app's $kind report", async report => {
  const before = Date.now();
  await sendFromApp(report);

  const records = await storedRecords();
  expect(records).toStrictEqual([{ ...report, expiresAt: expect.anything() }]);
  expect(records[0].expiresAt.toMillis()).toBeGreaterThanOrEqual(before + RETENTION_MS);
  expect(records[0].expiresAt.toMillis()).toBeLessThanOrEqual(Date.now() + RETENTION_MS);
});

test('takes the longest stack that the app can send', async () => {
  const stack = Array(MAX_FRAMES).fill({ line: 2 ** 32 - 1, column: 2 ** 32 - 1 });
  await sendFromApp({ kind: 'crash', payload: { ...crash.payload, stack } });
  expect(await storedRecords()).toMatchObject([{ payload: { stack } }]);
});

test('takes a body of exactly 4 KB', async () => {
  expect(await statusOf({ body: changed({}).padEnd(MAX_BODY_BYTES) })).toBe(204);
});

test.each([
  ['GET', 405, { method: 'GET' }],
  ['PUT', 405, { method: 'PUT', body: changed({}) }],
  ['DELETE', 405, { method: 'DELETE' }],
  ['a report sent as plain text', 415, { type: 'text/plain', body: changed({}) }],
  ['bad JSON', 400, { body: '{"kind": ' }],
  ['an empty body', 400, { body: '' }],
  ['a list of reports', 400, { body: JSON.stringify([crash]) }],
  ['an extra field', 400, { body: changed({ userId: 'user-1' }) }],
  ['an extra field in the payload', 400, { body: changedPayload({ message: 'Soft tap' }) }],
  [
    'an extra field in a frame',
    400,
    { body: changedPayload({ stack: [{ line: 1, column: 1, file: 'a' }] }) },
  ],
  ['an expiry of its own', 400, { body: changed({ expiresAt: 0 }) }],
  ['a missing field', 400, { body: changed({ os: undefined }) }],
  ['text in place of a code', 400, { body: changedPayload({ type: 'Soft tap' }) }],
  ['a path in place of a model', 400, { body: changed({ model: '/data/Soft tap.json' }) }],
  ["another kind's payload", 400, { body: changed({ payload: timing.payload }) }],
  ['a body one byte over 4 KB', 413, { body: changed({}).padEnd(MAX_BODY_BYTES + 1) }],
])('answers %s with %i and stores nothing', async (_what, status, request) => {
  expect(await statusOf(request)).toBe(status);
  expect(await storedRecords()).toEqual([]);
});

// Last, because it uses up the hour's timings. The hour starts at the first write, so no boundary falls in
// the run. Requests go one at a time, since the emulator starts another instance for each that overlaps.
test('answers a burst past the cap with 429, stores none of the excess, and still takes a crash', async () => {
  const post = () => statusOf({ body: JSON.stringify(timing) });
  const statuses = [];
  while (statuses.length < WRITES_PER_HOUR + 20) statuses.push(await post());

  const accepted = statuses.filter(status => status === 204).length;
  expect(accepted).toBeGreaterThan(0);
  expect(accepted).toBeLessThanOrEqual(WRITES_PER_HOUR);
  expect(new Set(statuses.slice(accepted))).toEqual(new Set([429]));
  expect(await storedRecords()).toHaveLength(accepted);

  expect(await statusOf({ body: JSON.stringify(crash) })).toBe(204);
});
