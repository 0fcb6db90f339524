import { bar, expect, tap, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.edit([bar(0.2, 0.5)]);
  await app.tapAt(0.4);
});

test('a slider drag is one undo step, and plays the event on release', async ({ app }) => {
  const slider = app.role('slider', 'Intensity');
  await app.hand.drag(await app.within(slider, 0.5), await app.within(slider, 0.99));
  await expect(app.field('Intensity')).toHaveValue('1.00');
  expect((await app.plays()).map(({ plan }) => plan.first.layers[0].events)).toMatchObject([
    [{ time: 0, intensity: 1 }],
  ]);
  await app.press('Undo');
  await expect(app.field('Intensity')).toHaveValue('0.50');
  await expect(app.button('Undo')).toBeDisabled();
});

test('a comma is a decimal mark, and other text restores the value', async ({ app }) => {
  await app.enter('Sharpness', '0,25');
  for (const nonsense of ['', 'abc', '1.2.3']) await app.enter('Sharpness', nonsense);
  await expect(app.field('Sharpness')).toHaveValue('0.25');
});

test('a number that is still being typed counts for Export and Back', async ({ app }) => {
  await app.field('Intensity').fill('0.9');
  expect((await app.exported()).events[0].intensity).toBe(0.9);
  await app.field('Duration').fill('2');
  await app.press('Back');
  await expect(app.row('Sample')).toContainText('2.20 s');
});

test('the last field stays in view when a keyboard takes half the screen', async ({ app, page }) => {
  await app.field('Duration').tap();
  await page.setViewportSize({ width: 390, height: 308 });
  await expect(app.field('Duration')).toBeInViewport({ ratio: 0.9 });
  await expect(app.field('Duration')).toBeFocused();
});

test('a disabled envelope keeps its values and plays flat', async ({ app }) => {
  const lastCurves = async () => (await app.plays()).at(-1).plan.first.layers.flatMap(layer => layer.curves);
  await app.press('Envelope…');
  await app.role('switch', 'Enable envelope').tap();
  await app.enter('Sustain', 0.4);
  await app.press('Play event');
  expect((await lastCurves())[0].points.map(point => point.value)).toEqual([0, 1, 0.4, 0.4, 0]);
  await app.role('switch', 'Enable envelope').tap();
  await app.press('Play event', 'Close');
  expect(await lastCurves()).toEqual([]);
  expect((await app.exported()).events[0].envelope).toMatchObject({ enabled: false, sustain: 0.4 });
});

test('an event changes type, and is deleted', async ({ app, page }) => {
  await page.getByRole('button', { name: 'Event actions' }).tap();
  await app.press('Change to transient');
  expect((await app.exported()).events).toEqual([tap(0.2)]);
  await app.press('Delete');
  await expect(app.button('Play')).toBeDisabled();
});
