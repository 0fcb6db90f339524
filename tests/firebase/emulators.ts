import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeEach } from 'vitest';
import config from '../../firebase.json';

const projectId = process.env.GCLOUD_PROJECT;
const { host, port } = config.emulators.functions;

export const endpoint = `http://${host}:${port}/${projectId}/us-central1/diagnostics`;

/** No rules are passed, so the emulator keeps those that firebase.json deploys. */
export const environment = await initializeTestEnvironment({ projectId });

// The SDK logs every refused write.
setLogLevel('silent');
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

const database = getFirestore(initializeApp({ projectId }));

/** The client SDK reads through a listener, and the emulator can fail a write that lands as one closes. */
export async function storedRecords() {
  const { docs } = await database.collection('diagnostics').get();
  return docs.map(record => record.data());
}
