import { drumLoop, song } from './support/media';
import { bar, expect, file, test } from './support/test';

const sounds = page => page.evaluate(() => window.sounds);

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.sounds = [];
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (when, from) {
      const isAudible = this.buffer.getChannelData(0).some(sample => sample > 0.05);
      window.sounds.push({ seconds: this.buffer.duration, loop: this.loop, from, isAudible });
      start.call(this, when, from);
    };
  }),
);

test('Listen accompanies Play', async ({ app, page }) => {
  await app.edit([bar(0, 0.2)]);
  await app.press('Listen');
  await expect.poll(app.plays).toHaveLength(1);
  await app.press('Play');
  await expect.poll(app.plays).toHaveLength(2);
  expect(await sounds(page)).toHaveLength(2);
});

test('Listen loops from the playhead where Play is disabled', async ({ app, page }) => {
  await app.edit([bar(0, 1)], '?haptics=unsupported');
  await app.tapAt(0.4, 'ruler');
  await app.press('Loop', 'Listen');
  await expect.poll(() => sounds(page)).toEqual([{ seconds: 1, loop: true, from: 0.4, isAudible: true }]);
  await expect(app.button('Play')).toBeDisabled();
  expect(await app.plays()).toEqual([]);
});

test('a starter is found, played, tuned and added', async ({ app, page }) => {
  await app.launch();
  await app.press('Starters');
  await app.field('Search').fill('heartbeat');
  await page
    .getByRole('button', { name: /^Play / })
    .first()
    .tap();
  const [{ plan }] = await app.plays();
  await page
    .getByRole('button', { name: /^[^,]*heart[^,]*, /i })
    .first()
    .tap();
  await app.enter('Speed', 0.5);
  await app.press('Add');
  const lastTime = Math.max(...plan.first.layers.flatMap(layer => layer.events.map(event => event.time)));
  expect((await app.exported()).events.at(-1).time).toBeCloseTo(lastTime * 2);
  await app.press('Back');
  await expect(app.rows()).toHaveCount(1);
});

test('a sound becomes taps, then shows behind the timeline and plays with it', async ({ app, page }) => {
  await app.launch();
  await app.press('New pattern');
  await app.pick('Sound or MIDI', [drumLoop([0.2, 0.7, 1.1, 1.6], 2)]);
  await app.choose('Taps');
  await app.enter('Start', 0.5);
  await expect(app.text('1.50 s · 3 events')).toBeVisible();
  await app.press('Add', 'Done');

  await page.reload();
  await app.row('Drums').tap();
  await expect(page.getByTestId('sound-outline')).toBeVisible();
  const { x, width } = await page.getByTestId('sound-outline').boundingBox();
  expect(x + width).toBeGreaterThanOrEqual(page.viewportSize().width);
  await app.press('Play');
  await expect.poll(() => sounds(page)).toMatchObject([{ seconds: 1.5, isAudible: true }]);
  expect((await app.exported()).events.map(event => event.time)).toEqual(
    [0.2, 0.6, 1.1].map(time => expect.closeTo(time, 1.5)),
  );
});

test('silence and a damaged sound say so and add nothing', async ({ app }) => {
  await app.launch();
  await app.import(drumLoop([], 1));
  await expect(app.text('silent')).toBeVisible();
  await expect(app.button('Add')).toBeDisabled();
  await app.press('Cancel');
  await app.import(file('Broken.mp3', 'ID3 and then nothing that makes sense'));
  await expect(app.text('damaged')).toBeVisible();
  await app.press('Done');
  await expect(app.text('No patterns yet')).toBeVisible();
});

test('the chosen MIDI tracks come in with their tempo', async ({ app, page }) => {
  await app.launch();
  await app.import(song());
  await page.getByRole('switch', { name: 'Bass' }).tap();
  await app.press('Add', 'Open');
  expect(await app.exported()).toMatchObject({
    name: 'Song',
    tempo: { bpm: 100 },
    events: [0, 0.6].map(time => ({ type: 'transient', time })),
  });
});

test('skipping one sound leaves the other files, and a typed name is used', async ({ app }) => {
  await app.launch();
  await app.press('New pattern');
  await app.field('Name').fill('Groove');
  await app.pick('Sound or MIDI', [drumLoop([0.2], 1), song()]);
  await app.press('Skip');
  await expect(app.role('heading', 'From MIDI')).toBeVisible();
  await app.press('Add', 'Done');
  await expect.poll(app.rowNames).toEqual(['Groove']);
});
