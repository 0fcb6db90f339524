import { makeEvents } from '../../src/utils/pattern/repair';
import { assertPlaysAsDrawn } from '../logic/support/coreHapticsModel';
import { bar, expect, patternFile, tap, test } from './support/test';

const ENVELOPE = { enabled: true, attack: 0.05, decay: 0.1, sustain: 0.5, release: 0.1 };
const WITH_ENVELOPE = [tap(0, { intensity: 0.6 }), bar(0.12, 0.3, { intensity: 0.8, envelope: ENVELOPE })];

test('1. Empty start', async ({ app }) => {
  await app.launch();
  await expect(app.text('No patterns yet')).toBeVisible();
  await expect(app.button('New pattern')).toBeEnabled();
});

test('2. Create and add', async ({ app }) => {
  await app.launch();
  await app.create('Tap');
  await app.tapAt(0.5);
  await expect(app.field('Start')).toHaveValue('0.500');
  expect((await app.exported()).events).toEqual([tap(0.5)]);
  await app.press('Back');
  await expect(app.row('Tap')).toContainText('1 event');
  await app.page.reload();
  await expect(app.row('Tap')).toContainText('0.50 s · 1 event');
});

test('3. Clamping', async ({ app }) => {
  await app.edit([tap(0.5)]);
  await app.tapAt(0.5);
  await app.enter('Intensity', 1.7);
  await expect(app.field('Intensity')).toHaveValue('1.00');
});

test('4. Length limit', async ({ app }) => {
  await app.edit([bar(29, 0.25)]);
  await app.tapAt(29.1);
  await app.enter('Duration', 3);
  await expect(app.field('Duration')).toHaveValue('1.000');
});

test('5. Envelope scaling', async ({ app }) => {
  await app.edit([bar(0.2, 0.3)]);
  await app.tapAt(0.3);
  await app.press('Envelope…');
  await app.role('switch', 'Enable envelope').tap();
  for (const stage of ['Attack', 'Decay', 'Release']) await app.enter(stage, 0.2);
  for (const stage of ['Attack', 'Decay', 'Release']) await expect(app.field(stage)).toHaveValue('0.100');
  await expect(app.text('scaled down to fit')).toBeVisible();
});

test('6. Playback', async ({ app, page }) => {
  const events = [tap(0), bar(0.1, 1, { envelope: ENVELOPE }), tap(1.15)];
  await page.clock.install();
  await app.edit(events);
  const waveform = () => page.getByTestId('waveform').innerHTML();
  const playheadX = async () => (await page.getByTestId('playhead').boundingBox()).x + 6;
  const { xOf } = await app.axis();
  const atRest = await waveform();

  await page.clock.pauseAt(Date.now() + 3_600_000);
  await app.press('Play');
  await expect(app.button('Stop')).toBeVisible();
  await page.clock.runFor(600);
  expect(Math.abs((await playheadX()) - xOf(0.6))).toBeLessThan(15);
  expect(await waveform()).not.toBe(atRest);

  await page.clock.runFor(700);
  await expect(app.button('Play')).toBeVisible();
  const [{ plan, loop }] = await app.plays();
  expect([plan.first.duration, loop]).toEqual([1.18, false]);
  assertPlaysAsDrawn(plan.first.layers, makeEvents(events));
});

test('7. Unsupported device', async ({ app }) => {
  await app.edit([tap(0.5)], '?haptics=unsupported');
  await expect(app.button('Play')).toBeDisabled();
  await expect(app.text('Haptics unsupported')).toBeVisible();
  expect((await app.exported()).events).toEqual([tap(0.5)]);
});

test('8. Export round trip', async ({ app }) => {
  await app.edit(WITH_ENVELOPE);
  await app.press('Export');
  await app.choose('JSON');
  const saved = await app.download('Save to Files');
  expect(saved.name).toBe('Sample.json');
  await app.press('Back', 'Back');

  await app.longPress(app.row('Sample'));
  await app.press('Delete', 'Delete');
  await expect(app.text('No patterns yet')).toBeVisible();
  await app.import(saved);
  await app.press('Open');
  expect(await app.exported()).toEqual({
    format: 'haptic-pattern',
    version: 1,
    name: 'Sample',
    events: WITH_ENVELOPE,
  });
});

test('9. Swift export', async ({ app }) => {
  await app.edit(WITH_ENVELOPE);
  await app.press('Export');
  const swift = await app.copy('Swift');
  expect(swift).toContain('import CoreHaptics');
  expect(swift.match(/(transient|continuous)\(at: .*\)/g)).toEqual([
    'transient(at: 0, intensity: 0.6, sharpness: 0.5)',
    'continuous(at: 0.12, duration: 0.3, intensity: 0.8, sharpness: 0.5)',
  ]);
  expect(swift).toContain('(0, 0), (0.05, 1), (0.15, 0.5), (0.2, 0.5), (0.3, 0)');
});

test('10. Offline edits', async ({ app, page, context }) => {
  await app.edit([tap(0.1)], '?cloud=offline');
  await app.tapAt(0.6);
  await app.press('Back');
  await expect(app.button('Offline')).toBeVisible();
  await expect(app.row('Sample')).toContainText('2 events');
  await page.reload();
  await expect(app.button('Offline')).toBeVisible();
  await expect(app.row('Sample')).toContainText('2 events');

  await context.setOffline(true);
  await page.evaluate(() => {
    history.replaceState(null, '', '/');
    thrum.cloud.setMode('normal');
  });
  await context.setOffline(false);
  await expect(app.button('Synced')).toBeVisible();
  const rows = await page.evaluate(() => thrum.secondDevice.sync().then(thrum.secondDevice.rows));
  expect(rows).toMatchObject([{ name: 'Sample', eventCount: 2 }]);
});

test('11. Undo', async ({ app }) => {
  await app.edit([tap(0.2)]);
  await app.tapAt(0.6);
  await app.enter('Intensity', 0.9);
  await app.hand.drag(await app.at(0.2), await app.at(0.4));
  const edited = [tap(0.4), tap(0.6, { intensity: 0.9 })];
  expect((await app.exported()).events).toEqual(edited);

  await app.press('Undo', 'Undo', 'Undo');
  await expect(app.button('Undo')).toBeDisabled();
  expect((await app.exported()).events).toEqual([tap(0.2)]);
  await app.press('Redo', 'Redo', 'Redo');
  expect((await app.exported()).events).toEqual(edited);
});

test('12. Bad import', async ({ app }) => {
  await app.launch();
  await app.import(patternFile('Future', [tap(0)], { version: 2 }));
  await expect(app.text('Unsupported file version')).toBeVisible();
  await app.press('Done');
  await expect(app.text('No patterns yet')).toBeVisible();
});
