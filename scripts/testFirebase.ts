import { spawnSync } from 'node:child_process';

const NEEDED = [
  { check: 'firebase --version', name: 'the Firebase CLI (https://firebase.google.com/docs/cli)' },
  { check: 'java -version', name: 'Java, which runs the Firestore emulator' },
];

const STEPS = [
  'npm run --silent build --workspace functions',
  // A project whose id starts with "demo-" needs no login and can reach no real service.
  'firebase emulators:exec --project demo-thrum --only functions,firestore --log-verbosity QUIET' +
    ' "vitest run --config tests/firebase/vitest.config.mts"',
];

const env = {
  ...process.env,
  // Keeps Google's auth library from probing for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // In seconds. A busy machine can take longer than the default of 10 to load the function.
  FUNCTIONS_DISCOVERY_TIMEOUT: '180',
};

function succeeds(command: string, stdio: 'ignore' | 'inherit'): boolean {
  return spawnSync(command, { shell: true, stdio, env }).status === 0;
}

const missing = NEEDED.filter(({ check }) => !succeeds(check, 'ignore'));
for (const { check, name } of missing) {
  console.error(`The Firebase tests need ${name}. Install it so that "${check}" works, then try again.`);
}

process.exitCode = missing.length === 0 && STEPS.every(step => succeeds(step, 'inherit')) ? 0 : 1;
