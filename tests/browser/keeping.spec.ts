import { expect, tap, test } from './support/test';

test('an edit is saved without leaving the Editor', async ({ app, page }) => {
  await app.edit([tap(0.1)]);
  await app.tapAt(0.6);
  await expect(app.text('2 events · Saved')).toBeVisible();
  await page.reload();
  await expect(app.row('Sample')).toContainText('2 events');
});

test('a failed save is shown, outlives Back, and is retried', async ({ app, page }) => {
  await app.edit([tap(0.1)]);
  await page.evaluate(() => (thrum.storage.failing.writes = true));
  await app.tapAt(0.6);
  await expect(app.text('Not saved')).toBeVisible();
  await app.press('Back');
  await expect(app.text("aren't saved yet")).toBeVisible();
  await page.evaluate(() => (thrum.storage.failing.writes = false));
  await expect(app.row('Sample')).toContainText('2 events');
});

test('a failed read is never an empty library', async ({ app, page }) => {
  await app.edit([tap(0.1)]);
  await page.goto('/?storage=unreadable');
  await expect(app.text("Couldn't open your library")).toBeVisible();
  await page.evaluate(() =>
    addEventListener('pointerdown', () => (thrum.storage.failing.reads = false), true),
  );
  await app.press('Try again');
  await expect(app.row('Sample')).toBeVisible();
});

test('a refusing cloud says why, keeps the data, and syncs on a retry', async ({ app, page }) => {
  await app.edit([tap(0.1)], '?cloud=refusing');
  await page.reload();
  await expect(app.row('Sample')).toBeVisible();
  await app.press('Cloud unavailable');
  await expect(app.text('refused the request')).toBeVisible();
  await app.press('Retry');
  await page.evaluate(() => thrum.cloud.setMode('normal'));
  await expect(app.role('heading', 'Synced')).toBeVisible();
});

test('a conflict leaves the newer pattern and one copy on both devices', async ({ app, page }) => {
  await app.edit([tap(0.1)]);
  await app.press('Back');
  await expect(app.button('Synced')).toBeVisible();
  await page.evaluate(() => thrum.secondDevice.sync());
  await app.row('Sample').tap();
  await app.tapAt(0.6);
  await app.press('Back');
  await expect(app.row('Sample')).toContainText('2 events');
  await expect(app.button('Synced')).toBeVisible();

  await page.evaluate(
    events => thrum.secondDevice.edit('Sample', events).then(thrum.secondDevice.sync),
    [tap(0), tap(0.2), tap(0.4)],
  );
  await expect(app.row('Sample')).toContainText('3 events');
  await expect(app.row('Sample (conflict)')).toContainText('2 events');
  await expect(app.button('Synced')).toBeVisible();
  await expect(app.rows()).toHaveCount(2);
  const theirs = await page.evaluate(() => thrum.secondDevice.sync().then(thrum.secondDevice.rows));
  expect(theirs.map(row => `${row.name}: ${row.eventCount}`).sort()).toEqual([
    'Sample (conflict): 2',
    'Sample: 3',
  ]);
});

test('Android syncs once a folder is chosen, and says what Synced means there', async ({ app, page }) => {
  await app.launch('?phone=android&cloud=no-folder');
  await app.press('Settings');
  await expect(app.role('switch', 'Cloud sync')).not.toBeChecked();
  await app.role('switch', 'Cloud sync').tap();
  await app.press('Back', 'Synced');
  await expect(app.text('written to “Thrum”')).toBeVisible();
  await page.evaluate(() => thrum.cloud.setMode('folder-lost'));
  await expect(app.role('heading', 'Cloud unavailable')).toBeVisible();
  await app.press('Choose folder');
  await expect(app.role('heading', 'Synced')).toBeVisible();
});

test('a backup of 2,000 patterns restores whole, with progress', async ({ app, page }) => {
  await app.launch('?library=2000&cloud=offline');
  await app.press('More', 'Back up library');
  const backup = await app.download('Save to Files');

  await app.launch('?cloud=offline');
  await page.evaluate(() => {
    window.progress = new Set();
    const note = () =>
      document.querySelectorAll('[role=progressbar]').forEach(bar => progress.add(bar.ariaValueNow));
    new MutationObserver(note).observe(document.body, { subtree: true, attributes: true });
  });
  await app.import(backup);
  await expect(app.role('heading', 'Added 2000 patterns')).toBeVisible({ timeout: 120_000 });
  expect(await page.evaluate(() => progress.size)).toBeGreaterThan(1);
  await app.press('Done');
  await app.choose('Game');
  await app.field('Search').fill(' 2000');
  await expect(app.rows()).toHaveCount(1);
});

test('a pattern that another device deletes while it is open can be kept', async ({ app, page }) => {
  await app.edit([tap(0.1)]);
  await expect
    .poll(() => page.evaluate(() => thrum.secondDevice.sync().then(thrum.secondDevice.rows)))
    .toHaveLength(1);
  await app.deleteElsewhere('Sample');
  await app.press('Keep', 'Back');
  await expect(app.row('Sample')).toBeVisible();
});

test('a corrupt record is reported and left alone, and the rest open', async ({ app, page }) => {
  await app.launch('?library=3');
  const key = await page.evaluate(async () => {
    const found = (await thrum.storage.getAllKeys()).find(each => each.startsWith('pattern:'));
    await thrum.storage.setMany({ [found]: '{"form' });
    return found;
  });
  await page.reload();
  await expect(app.text("1 saved item can't be read")).toBeVisible();
  await expect(app.rows()).toHaveCount(2);
  expect(await page.evaluate(found => thrum.storage.getMany([found]), key)).toEqual({ [key]: '{"form' });
});
