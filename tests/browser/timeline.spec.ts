import { bar, expect, tap, test } from './support/test';

test('a drag snaps to the grid and is one undo step', async ({ app }) => {
  await app.edit([tap(0.2)]);
  await app.hand.drag(await app.at(0.21), await app.at(0.9), await app.at(0.67));
  await expect(app.field('Start')).toHaveValue('0.650');
  await app.press('Undo');
  await expect(app.button('Undo')).toBeDisabled();
});

test('a cancelled drag, and one that ends where it began, change nothing', async ({ app }) => {
  await app.edit([tap(0.2)]);
  const [from, to] = [await app.at(0.2), await app.at(0.7)];
  await app.hand.down(from);
  await app.hand.slide(from, to);
  await app.hand.cancel();
  await app.hand.drag(from, to, from);
  await expect(app.field('Start')).toHaveValue('0.200');
  await expect(app.button('Undo')).toBeDisabled();
});

test('shrinking and regrowing a bar in one drag keeps its envelope', async ({ app }) => {
  const envelope = { enabled: true, attack: 0.1, decay: 0.1, sustain: 0.5, release: 0.2 };
  await app.edit([bar(0.1, 0.4, { envelope })]);
  await app.tapAt(0.3);
  await app.hand.drag(await app.at(0.53), await app.at(0.18), await app.at(0.83));
  await expect(app.field('Duration')).toHaveValue('0.700');
  expect((await app.exported()).events).toEqual([bar(0.1, 0.7, { envelope })]);
});

test('a pinch zooms about the fingers and a drag scrolls, and neither adds an event', async ({ app }) => {
  await app.edit([tap(0.1)]);
  const before = await app.axis();
  const centre = await app.at(0.6);
  await app.hand.pinch(centre, [60, 260]);
  const zoomed = await app.axis();
  expect(zoomed.scale).toBeGreaterThan(before.scale * 1.8);
  expect(zoomed.xOf(0.6)).toBeCloseTo(centre.x, -1.5);

  await app.hand.drag(centre, { ...centre, x: centre.x - 120 });
  expect((await app.axis()).xOf(0.6)).toBeLessThan(centre.x - 100);
  await expect(app.button('Undo')).toBeDisabled();
});

test('a mouse wheel zooms and scrolls', async ({ app, page }) => {
  await app.edit([tap(0.1)]);
  const before = await app.axis();
  const { x, y } = await app.at(0.6);
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -300);
  await expect.poll(async () => (await app.axis()).scale).toBeGreaterThan(before.scale * 2);
  await page.mouse.wheel(100, 0);
  await expect.poll(async () => (await app.axis()).xOf(0.6)).toBeCloseTo(x - 100, -1);
});

test('dragging at an edge scrolls, and stops at 30 s', async ({ app }) => {
  await app.edit([bar(20, 2), tap(27)]);
  const from = await app.at(21);
  await app.hand.down(from);
  await app.hand.slide(from, { ...from, x: 388 });
  await expect.poll(async () => (await app.axis()).xOf(30)).toBeLessThan(375);
  await app.hand.up();
  await expect(app.field('Start')).toHaveValue('28.000');
});

test('the nearest event wins a tap, and a second tap steps to the one beneath', async ({ app }) => {
  await app.edit([bar(0.2, 0.6), tap(0.5)]);
  await app.tapAt(0.51);
  await expect(app.field('Start')).toHaveValue('0.500');
  await app.tapAt(0.51);
  await expect(app.field('Start')).toHaveValue('0.200');
});

test('the ruler moves the playhead, where events are added and Play starts', async ({ app }) => {
  await app.edit([bar(0, 1)]);
  await app.tapAt(0.4, 'ruler');
  await app.press('Add at playhead');
  await expect(app.field('Start')).toHaveValue('0.400');
  await app.press('Play');
  const { plan } = (await app.plays()).at(-1);
  expect(plan.first.layers[0].events).toMatchObject([
    { time: 0, duration: 0.6 },
    { time: 0, type: 'transient' },
  ]);
});

test('a loop goes on with an edit, until Stop or an interruption', async ({ app, page }) => {
  await app.edit([tap(0), tap(1)]);
  await app.press('Loop', 'Play');
  await app.tapAt(0.5);
  await expect
    .poll(async () => (await app.plays()).map(({ plan, loop }) => [loop, plan.later.layers[0].events.length]))
    .toEqual([
      [true, 2],
      [true, 3],
    ]);
  await page.evaluate(() => thrum.engine.interrupt());
  await app.press('Play', 'Stop');
  expect(await page.evaluate(() => thrum.engine.calls.at(-1))).toEqual({ method: 'stop' });
});

test('both limits block an event with their message', async ({ app }) => {
  await app.edit(Array.from({ length: 255 }, (_, i) => tap(20 + i / 26, { intensity: 0.1 })));
  await app.hand.tap({ ...(await app.at(0, 'above')), x: 386 });
  await expect(app.text("can't be longer than 30 s")).toBeVisible();
  await app.tapAt(2);
  await app.tapAt(10);
  await expect(app.text("can't hold more than 256 events")).toBeVisible();
  expect((await app.exported()).events).toHaveLength(256);
});

test('the playhead goes back to where it stood when playback stops', async ({ app, page }) => {
  await app.edit([tap(0), tap(1)]);
  const playheadX = async () => (await page.getByTestId('playhead').boundingBox()).x;
  const atRest = await playheadX();
  await app.press('Loop', 'Play');
  await expect.poll(playheadX).toBeGreaterThan(atRest);
  await app.press('Stop');
  await app.axis();
  expect(await playheadX()).toBe(atRest);
});

test('a double tap on a Library row adds no event', async ({ app, page }) => {
  await page.clock.setFixedTime(Date.now());
  await app.launch('?library=3');
  const spot = await app.within(app.rows().first(), 0.9, 0.3);
  await app.hand.tap(spot);
  await app.axis();
  await app.hand.tap(spot);
  await app.axis();
  await expect(app.button('Undo')).toBeDisabled();
  await page.clock.setFixedTime(Date.now() + 1000);
  await app.hand.tap(spot);
  await expect(app.button('Undo')).toBeEnabled();
});

test('with Reduce Motion the playhead moves and the waveform holds still', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.edit([bar(0, 1)]);
  await app.axis();
  const atRest = await page.getByTestId('waveform').innerHTML();
  await app.press('Loop', 'Play');
  await expect.poll(async () => (await page.getByTestId('playhead').boundingBox()).x).toBeGreaterThan(20);
  expect(await page.getByTestId('waveform').innerHTML()).toBe(atRest);
});

/** The left, right and top on screen of all that is drawn in each paint, on whichever canvas. */
async function extents(app) {
  await app.axis();
  return app.timeline.evaluate(timeline => {
    const found = {};
    for (const path of timeline.querySelectorAll('g > path:not([d="M0 0"])')) {
      const { left, right, top } = path.getBoundingClientRect();
      const paint = path.parentNode.cloneNode().outerHTML;
      const [leftmost, rightmost, highest] = found[paint] ?? [left, right, top];
      found[paint] = [Math.min(left, leftmost), Math.max(right, rightmost), Math.min(top, highest)];
    }
    return found;
  });
}

const ROW_OF_TAPS = Array.from({ length: 10 }, (_, i) => tap(0.2 + i * 0.02, { sharpness: 1 }));

for (const [gesture, from, prepare] of [
  ['a move', 0.05, () => {}],
  ['a resize', 0.13, app => app.tapAt(0.05)],
  ['a move of a large group', 0.05, app => app.press('Select', 'Select all')],
]) {
  test(`what shows during ${gesture} is what its release keeps`, async ({ app }) => {
    await app.edit([bar(0, 0.1, { sharpness: 0 }), ...ROW_OF_TAPS]);
    await prepare(app);
    const before = await extents(app);
    const [start, end] = [await app.at(from), await app.at(from + 0.7)];
    await app.hand.down(start);
    await app.hand.slide(start, end, 12);
    const held = await extents(app);
    await app.hand.up();
    await expect(app.button('Undo')).toBeEnabled();
    const kept = await extents(app);

    const furthest = other =>
      Math.max(
        ...Object.keys(other).flatMap(paint => other[paint].map((at, i) => Math.abs(at - kept[paint][i]))),
      );
    expect(Object.keys(held).sort()).toEqual(Object.keys(kept).sort());
    // A column of the waveform is 3 points wide.
    expect(furthest(held)).toBeLessThan(3.5);
    expect(kept).not.toEqual(before);
  });
}
