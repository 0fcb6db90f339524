import { readFileSync } from 'node:fs';
import { expect, file, test } from './support/test';

/** Counts every finger that lands and every key typed into a number. Names are filled in, so they are free. */
async function countTouches(app) {
  await app.page.addInitScript(() => {
    window.touches = 0;
    for (const type of ['pointerdown', 'keydown']) addEventListener(type, () => window.touches++, true);
  });
  await app.launch();
  return async (outsideTheApp = 0) => {
    const count = (await app.page.evaluate(() => window.touches)) + outsideTheApp;
    console.log(`${test.info().title}: ${count}`);
    return count;
  };
}

async function type(app, name, text) {
  await app.field(name).tap();
  await expect
    .poll(() => app.field(name).evaluate(input => input.selectionEnd - input.selectionStart))
    .toBeGreaterThan(0);
  await app.page.keyboard.type(`${text}\n`);
}

test('an 8-bar phrase of 72 events loops at exactly 20 s, in 60 touches or fewer', async ({ app }) => {
  const touches = await countTouches(app);
  await app.create('Phrase');
  await app.press('Tempo…');
  await app.role('switch', 'Use a tempo').tap();
  await type(app, 'BPM', '96');
  await app.press('Close');

  // The view now holds exactly one bar.
  const { x, y, width, height } = await app.timeline.boundingBox();
  const sixteenths = [0, 2, 3, 6, 8, 10, 11, 12, 14];
  await app.axis();
  for (const [index, step] of sixteenths.entries()) {
    await app.hand.tap({ x: x + 16 + ((width - 32) * step) / 16, y: y + height * 0.45 });
    await expect(app.text(`${index + 1} of ${index + 1}`)).toBeVisible();
  }
  await app.press('Select', 'Select all', 'Repeat…');
  await type(app, 'Times', '8');
  await app.press('Repeat', 'Loop', 'Play');

  const { plan, loop } = (await app.plays()).at(-1);
  const played = plan.later.layers.flatMap(layer => layer.events.map(event => event.time));
  expect([loop, plan.later.duration, played.length]).toEqual([true, 20, 72]);
  played.forEach((time, i) =>
    expect(time).toBeCloseTo(2.5 * (Math.floor(i / 9) + sixteenths[i % 9] / 16), 2.9),
  );
  expect(await touches()).toBeLessThanOrEqual(60);
});

test('four variants are changed, compared three times and shared, in 50 touches or fewer', async ({
  app,
  page,
}) => {
  const touches = await countTouches(app);
  await app.create('Confirm');
  await app.tapAt(0);
  await app.tapAt(0.15);
  for (const number of [1, 2, 3, 4]) {
    if (number > 1) await app.press('More', 'New variant');
    await expect(app.button(number > 1 ? `Rename Confirm ${number}` : 'Rename Confirm')).toBeVisible();
    await app.hand.tap(await app.within(app.role('slider', 'Intensity'), number * 0.22));
  }
  await app.press('More', 'Compare variants');
  for (let round = 0; round < 3; round++) {
    await page.evaluate(() => (thrum.engine.calls.length = 0));
    await app.press('Play all in turn');
    await expect
      .poll(
        async () =>
          new Set((await app.plays()).map(({ plan }) => plan.first.layers[0].events[1].intensity)).size,
      )
      .toBe(4);
  }
  await app.press('Share set');
  const set = await app.download('Share');
  expect(await touches()).toBeLessThanOrEqual(50);

  await app.launch('?library=1');
  await app.import(set);
  await expect(app.role('heading', 'Added 4 patterns')).toBeVisible();
});

test('three AHAP files come in, one is changed, and the set ships, in 25 touches or fewer', async ({
  app,
  page,
}) => {
  const touches = await countTouches(app);
  const names = ['curve-times-relative', 'curve-times-absolute', 'loose-spelling'];
  await app.pick(
    'Import',
    names.map(name => file(`${name}.ahap`, readFileSync(`tests/fixtures/awkward/${name}.ahap`))),
  );
  await app.press('Open loose-spelling.ahap');
  await app.tapAt(0);
  await type(app, 'Intensity', '.37');
  await app.press('Back', 'More', 'Export library');
  const swift = await app.download('Share');
  await page.getByRole('radio', { name: 'Kotlin' }).tap();
  const kotlin = await app.download('Share');

  expect([swift.name, kotlin.name]).toEqual(['Patterns.swift', 'Patterns.kt']);
  for (const { buffer } of [swift, kotlin])
    for (const part of [...names, '0.37']) expect(String(buffer)).toContain(part);
  // Three files and Open in the system's picker, and a target in each of two share sheets.
  expect(await touches(6)).toBeLessThanOrEqual(25);
});

test('a pattern is built and exported by roles and keyboard alone', async ({ app, page }) => {
  const { keyboard } = page;
  async function reach(target) {
    await expect(target).toBeEnabled();
    const isFocused = () => target.evaluate(element => element === document.activeElement);
    for (let tabs = 0; tabs < 60 && !(await isFocused()); tabs++) await keyboard.press('Tab');
    await expect(target).toBeFocused();
  }
  async function activate(...targets) {
    for (const target of targets) {
      await reach(typeof target === 'string' ? app.button(target) : target);
      await keyboard.press('Enter');
    }
  }

  await app.launch();
  await activate('New pattern');
  await reach(app.field('Name'));
  await keyboard.type('By ear\n');
  await activate('Event list', 'Add transient', 'Add continuous', 'Previous event', 'Close');
  await reach(app.role('slider', 'Intensity'));
  await keyboard.press('ArrowRight');
  await keyboard.press('ArrowRight');
  await activate('Back', app.row('By ear'), 'Export', app.role('radio', 'Text'), 'Copy');
  expect(await app.clipboard()).toBe(
    '0.000s transient I 0.60 S 0.50\n0.100s continuous dur 0.250 I 0.50 S 0.50\n',
  );
});
