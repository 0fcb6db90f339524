import { expect } from '@playwright/test';
import { bar, file, patternFile, tap } from './driver';
import { drumLoop, song } from './media';

const LONG_NAME = 'Payment went through after the second try, with a soft swell';
const LONG_FOLDER = 'Checkout flow for the winter campaign 02';
const envelope = { enabled: true, attack: 0.08, decay: 0.12, sustain: 0.5, release: 0.15 };

const SHOWPIECE = [
  tap(0.05, { intensity: 0.55, sharpness: 0.3 }),
  tap(0.15, { intensity: 0.75, sharpness: 0.6 }),
  bar(0.27, 0.5, { intensity: 0.8, sharpness: 0.05, envelope }),
  tap(0.58, { intensity: 0.9, sharpness: 0.85 }),
  tap(0.88, { intensity: 1, sharpness: 1 }),
  bar(0.95, 0.18, {
    intensity: 0.3,
    sharpness: 0.6,
    envelope: { ...envelope, attack: 0.01, decay: 0.05, release: 0.1 },
  }),
];

async function tourEditor(app, look) {
  const peek = async (name, ...buttons) => {
    await app.press(...buttons);
    await look(name);
    await app.press('Close');
  };
  await look('editor');
  await peek('editor-menu', 'More');
  await peek('event-list', 'Event list');
  await app.tapAt(0.4);
  await look('inspector');
  await peek('event-menu', 'Event actions, Continuous, 3 of 6');
  await app.press('Envelope…');
  await app.enter('Release', 0.4);
  await look('envelope');
  await app.press('Draw curves');
  await look('curves');
  await app.press('Next point', 'Next point');
  await look('curve-point');
  await app.press('Back', 'Select', 'Select all');
  await look('selection');
  await peek('repeat', 'Repeat…');
  await app.press('More', 'Tempo…');
  await app.role('switch', 'Use a tempo').tap();
  await peek('tempo');
  await app.press('Record');
  await look('record');
  await app.press('Export');
  await look('export');
  await app.choose('Web');
  await look('export-losses');
  await app.press('Back', 'More', 'New variant');
  await expect(app.text('Now editing')).toBeVisible();
  await app.press('More', 'Compare variants');
  await look('compare');
  await peek('share-set', 'Share set');
  await app.press('Back', 'Back');
}

/** What shows when things go wrong, or take long. */
async function tourFailures(app, look) {
  const { page } = app;
  await app.launch('?haptics=unsupported&storage=full');
  await app.rows().first().tap();
  await app.press('Add at playhead');
  await expect(app.text("aren't saved yet")).toBeVisible();
  await look('editor-failed');
  await page.goto('/?storage=unreadable');
  await expect(app.button('Try again')).toBeVisible();
  await look('library-failed');

  await app.launch();
  await app.create('Knock');
  await app.deleteElsewhere('Knock');
  await look('deleted-elsewhere');
  await app.press('Keep');
  await app.crashEditor('Broken');
  await look('recovery');
  await app.press('Back to your patterns');

  await expect(app.row('Knock')).toBeVisible();
  await page.evaluate(() => void (thrum.storage.setMany = () => new Promise(() => {})));
  await app.import({ ...patternFile('Slow', SHOWPIECE), name: `${LONG_NAME}.json` });
  await expect(app.role('heading', 'Importing')).toBeVisible();
  await look('importing');
}

/** Visits every screen and sheet, empty, full and failed, with the longest names. */
export async function tour(app, look) {
  const { page } = app;
  await app.launch();
  await look('library-empty');
  await app.press('Starters');
  await look('starters');
  await page
    .getByRole('button', { name: /, Interface$/ })
    .first()
    .tap();
  await look('tune');
  await app.press('Close', 'Back', 'New pattern');
  await app.field('Name').fill('Empty');
  await app.choose('New folder');
  await app.field('Folder name').fill(LONG_FOLDER);
  await look('new-pattern');
  await app.press('Create');
  await expect(app.timeline).toBeVisible();
  await look('editor-empty');
  await app.press('Back');

  await app.import(
    drumLoop([0.2, 0.7, 1.1], 2),
    song(),
    file('notes.txt', 'Hello'),
    patternFile(LONG_NAME, SHOWPIECE),
  );
  await expect(app.button('Add')).toBeEnabled();
  await look('from-sound');
  await app.press('Add');
  await expect(app.role('heading', 'From MIDI')).toBeVisible();
  await look('from-midi');
  await app.press('Add');
  await expect(app.button('Done')).toBeVisible();
  await look('import-results');
  await app.press('Open pattern.json');
  await expect(app.timeline).toBeVisible();
  await tourEditor(app, look);

  await page.evaluate(() => thrum.cloud.setMode('full'));
  await expect(app.button('Cloud unavailable')).toBeVisible();
  await look('library');
  await app.press('Cloud unavailable');
  await look('sync');
  await app.press('Close');
  for (const action of ['Move to folder', 'Delete']) {
    await app.longPress(app.rows().first());
    if (action === 'Delete') await look('row-menu');
    await app.press(action);
    await look(action.split(' ')[0].toLowerCase());
    await app.press('Close');
  }
  await app.press('More');
  await look('library-menu');
  await app.press('Compare or export…');
  await page.getByRole('checkbox').first().tap();
  await look('picking');
  await app.press('Settings');
  await look('settings');
  await app.press("Can't feel it?");
  await look('help');
  await tourFailures(app, look);
}
