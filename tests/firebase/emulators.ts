import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { collection, getDocs, setLogLevel } from 'firebase/firestore';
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

export async function storedRecords() {
  let records;
  await environment.withSecurityRulesDisabled(async server => {
    const { docs } = await getDocs(collection(server.firestore(), 'diagnostics'));
    records = docs.map(record => record.data());
  });
  return records;
}
