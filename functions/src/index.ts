import { initializeApp } from 'firebase-admin/app';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { onRequest, type Request } from 'firebase-functions/v2/https';
import { reportSchema } from '../../src/utils/diagnostics/schema';
import { allowance } from './allowance';
import { HOUR_MS, MAX_BODY_BYTES, MAX_INSTANCES, RETENTION_MS, WRITES_PER_HOUR } from './limits';

const records = getFirestore(initializeApp()).collection('diagnostics');

const mayWrite = {
  crash: allowance(WRITES_PER_HOUR, HOUR_MS),
  performance: allowance(WRITES_PER_HOUR, HOUR_MS),
};

/** Stores the report and nothing else of the request. Resolves with the HTTP status. */
async function receive(request: Request): Promise<number> {
  if (request.method !== 'POST') return 405;
  if (!request.is('application/json')) return 415;
  if (request.rawBody.length > MAX_BODY_BYTES) return 413;

  const report = reportSchema.safeParse(request.body);
  if (!report.success) return 400;

  const now = Date.now();
  if (!mayWrite[report.data.kind](now)) return 429;

  await records.add({ ...report.data, expiresAt: Timestamp.fromMillis(now + RETENTION_MS) });
  return 204;
}

export const diagnostics = onRequest(
  { invoker: 'public', maxInstances: MAX_INSTANCES },
  async (request, response) => {
    const status = await receive(request);
    response.set('Allow', 'POST').status(status).end();
  },
);
