import { expect, patternFile, tap, test } from './support/test';

async function withPatterns(app, ...names) {
  await app.launch();
  await app.import(...names.map(name => patternFile(name, [tap(0.1)])));
  await app.press('Done');
}

test('a name is required, and typed text is not lost without a question', async ({ app }) => {
  await app.launch();
  await app.press('New pattern', 'Create');
  await expect(app.text('Enter a name.')).toBeVisible();
  await app.field('Name').fill('x'.repeat(61));
  await expect(app.text('60 characters or fewer')).toBeVisible();
  await app.field('Name').fill('  Knock ');
  await app.press('Close', 'Keep editing');
  await app.choose('New folder');
  await app.field('Folder name').fill('Doors');
  await app.press('Create', 'Rename Knock');
  await app.enter('Name', 'Knock twice');
  await app.press('Back');
  await expect(app.row('Knock twice')).toContainText('Doors');
});

test('search ignores case and accents, and names sort as people count', async ({ app }) => {
  await withPatterns(app, 'Tap 10', 'Café', 'Tap 9');
  await app.press('Sort by name');
  await expect.poll(app.rowNames).toEqual(['Café', 'Tap 9', 'Tap 10']);
  await app.field('Search').fill('CAFE');
  await expect.poll(app.rowNames).toEqual(['Café']);
  await app.field('Search').fill('rain');
  await expect(app.text('Nothing found')).toBeVisible();
});

test('a swipe offers the actions without opening the pattern', async ({ app }) => {
  await withPatterns(app, 'Knock');
  await app.hand.drag(await app.within(app.row('Knock'), 0.75), await app.within(app.row('Knock'), 0.1));
  for (const action of ['Rename', 'Move to folder', 'Delete']) await expect(app.button(action)).toBeVisible();
  await app.press('Duplicate');
  await expect.poll(app.rowNames).toEqual(['Knock copy', 'Knock']);
});

test('a row opens after a cancelled swipe, and after the list has reused it while slid aside', async ({
  app,
}) => {
  await app.launch('?library=200');
  const [right, left] = [
    await app.within(app.rows().first(), 0.75),
    await app.within(app.rows().first(), 0.1),
  ];
  await app.hand.down(right);
  await app.hand.slide(right, left);
  await expect(app.button('Duplicate')).toBeVisible();
  await app.hand.cancel();
  await expect(app.button('Duplicate')).toBeHidden();

  await app.hand.drag(right, left);
  await expect(app.button('Duplicate')).toBeVisible();
  await app.press('Sort by name');
  await expect(app.button('Duplicate')).toBeHidden();
  await app.hand.tap(left);
  await expect(app.timeline).toBeVisible();
});

test('Delete asks first, and a row plays without opening', async ({ app }) => {
  await withPatterns(app, 'Knock');
  await app.longPress(app.row('Knock'));
  await app.press('Delete', 'Cancel', 'Play Knock');
  await expect.poll(app.plays).toHaveLength(1);
  await expect(app.row('Knock')).toBeVisible();
});

test('folders filter, rename, and leave their patterns behind when deleted', async ({ app }) => {
  await withPatterns(app, 'Knock', 'Rain');
  await app.longPress(app.row('Knock'));
  await app.press('Move to folder', 'New folder');
  await app.enter('Name', 'Doors');
  await app.choose('Doors');
  await expect.poll(app.rowNames).toEqual(['Knock']);

  await app.press('Settings', 'New folder');
  await app.enter('Name', ' doors');
  await expect(app.text('Another folder has this name.')).toBeVisible();
  await app.enter('Name', 'Windows');
  await app.press('Rename Doors');
  await app.enter('Name', 'Gates');
  await app.press('Delete Gates', 'Delete', 'Back');
  await expect(app.row('Knock')).toContainText('No folder');
  await expect(app.rows()).toHaveCount(2);
});

test('a long list comes back where it was', async ({ app, page }) => {
  await app.launch('?library=200');
  await app.rows().first().hover();
  await page.mouse.wheel(0, 3000);
  const row = app.rows().filter({ hasText: /^\D+ 33\d+ \D/ });
  // Opened in the middle of a scroll, whose end is reported 100 ms later, when the list has gone.
  await row.evaluate(async button => {
    const scrolled = new Promise(resolve => addEventListener('scroll', resolve, true));
    button.scrollIntoView();
    await scrolled;
    await new Promise(requestAnimationFrame);
    button.click();
    await new Promise(resolve => setTimeout(resolve, 100));
  });
  await app.press('Back');
  await expect(row).toBeInViewport();
  expect(await app.rows().count()).toBeLessThan(30);
});

test('settings and the export format last', async ({ app, page }) => {
  await app.edit([tap(0.1)]);
  await app.press('Export');
  expect(await app.copy('Text')).toBe('0.100s transient I 0.50 S 0.50\n');
  await app.press('Back', 'Back', 'Settings');
  await app.choose('0.1 s');
  await app.choose('Continuous');
  await expect
    .poll(() => page.evaluate(async () => (await thrum.storage.getMany(['settings'])).settings))
    .toContain('continuous');

  await page.reload();
  await app.row('Sample').tap();
  await app.tapAt(0.64);
  await expect(app.field('Start')).toHaveValue('0.600');
  await expect(app.field('Duration')).toHaveValue('0.250');
  await app.press('Export');
  await expect(app.role('radio', 'Text')).toBeChecked();
});
