import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { cloudServer } from '../../../dev/cloudServer';
import { memoryStorage } from '../../../dev/memoryStorage';
import { restoreBackup } from '../../../src/redux/backup/thunks';
import { importFile } from '../../../src/utils/formats/importFile';
import { finishJob } from '../../../src/utils/job';
import { makeEvents } from '../../../src/utils/pattern/repair';
import { sync, syncingPhone } from '../sync/phones';
import { incoming, launch, taps } from './phone';

// Users hold files like these, so never edit or remake one. For a new format, add a folder beside them.
const FIXTURES = 'tests/fixtures/stored';

const groove = {
  name: 'Groove “No. 1” 🥁',
  tempo: { bpm: 96, beatsPerBar: 3, stepsPerBeat: 6, countIn: false, loopBars: 2 },
  events: makeEvents([
    { type: 'transient', time: 0, intensity: 0.6, sharpness: 0.4 },
    {
      type: 'continuous',
      time: 0.12,
      duration: 0.3,
      intensity: 0.8,
      sharpness: 0.2,
      envelope: { enabled: true, attack: 0.05, decay: 0.08, sustain: 0.5, release: 0.1 },
    },
    {
      type: 'continuous',
      time: 0.625,
      duration: 1,
      intensity: 1,
      sharpness: 0.125,
      envelope: { enabled: false, attack: 2, decay: 1, sustain: 0.3, release: 0 },
      intensityCurve: [
        { time: 0, value: 0.1 },
        { time: 1, value: 0.9 },
      ],
      sharpnessCurve: [{ time: 0.25, value: -0.5 }],
    },
  ]),
};

async function expectWholeLibrary(phone) {
  expect(await phone.designs()).toEqual([
    { ...groove, folder: 'Drums' },
    { name: 'Tap', events: taps(0, 2) },
    { name: 'Tap (conflict)', events: taps(0, 1) },
  ]);
  expect(phone.getState().library).toMatchObject({
    folders: [{ name: 'Drums' }, { name: 'Empty' }],
    unreadable: 0,
  });
}

describe.each(readdirSync(FIXTURES))('what %s stored still opens', version => {
  const read = name => readFileSync(`${FIXTURES}/${version}/${name}`, 'utf8');

  test('on the phone', async () => {
    const storage = memoryStorage(new Map(Object.entries(JSON.parse(read('local.json')))));
    await expectWholeLibrary(await launch({ storage }));
  });

  test('in the cloud', async () => {
    const server = cloudServer();
    for (const name of readdirSync(`${FIXTURES}/${version}/cloud`)) {
      server.put(name.replace('.json', ''), read(`cloud/${name}`));
    }
    const phone = await syncingPhone({ server });
    await sync(phone);
    await expectWholeLibrary(phone);
    expect(phone.badge()).toMatchObject({ state: 'synced', skipped: [] });
  });

  test('in a backup', async () => {
    const phone = await launch();
    await phone.dispatch(restoreBackup(incoming(read('backup.thrum.json'))));
    await expectWholeLibrary(phone);
  });

  test('in a JSON export', () => {
    const imported = finishJob(importFile('export.json', new TextEncoder().encode(read('export.json'))));
    expect(imported).toMatchObject({ designs: [groove], notes: [] });
  });
});
