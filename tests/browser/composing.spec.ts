import { bar, expect, patternFile, tap, test } from './support/test';

const times = async app => (await app.exported()).events.map(event => event.time);

test('a box and taps select events, which move together in one step', async ({ app }) => {
  await app.edit([tap(0.1), tap(0.3), tap(0.5), tap(0.7)]);
  await app.press('Select');
  await app.hand.drag(await app.at(0.2, 'above'), await app.at(0.8));
  await app.tapAt(0.5);
  await expect(app.text('2 selected')).toBeVisible();
  await app.hand.drag(await app.at(0.3), await app.at(0.6));
  expect(await times(app)).toEqual([0.1, 0.5, 0.6, 1]);
  await app.press('Undo');
  await expect(app.button('Undo')).toBeDisabled();
});

test('copied events paste at the playhead of another pattern', async ({ app }) => {
  await app.edit([tap(0.2), bar(0.3, 0.2)]);
  await app.press('Select', 'Select all', 'Copy', 'Back');
  await app.create('Other');
  await app.tapAt(0.6, 'ruler');
  await app.press('Paste');
  expect((await app.exported()).events).toEqual([tap(0.6), bar(0.7, 0.2)]);
});

test('a stretch past the limit is refused whole, and a typed amount counts', async ({ app }) => {
  await app.edit([tap(0), tap(10)]);
  await app.press('Select', 'Select all', 'Stretch…');
  await app.field('Length').fill('4');
  await app.press('Stretch');
  await expect(app.text("can't be longer than 30 s")).toBeVisible();
  await app.field('Length').fill('2');
  await app.press('Stretch');
  expect(await times(app)).toEqual([0, 20]);
});

test('curve points are added, dragged and deleted, and a drawn curve is simplified', async ({ app }) => {
  await app.edit([bar(0, 1)]);
  await app.tapAt(0.5);
  await app.press('Envelope…', 'Draw curves');
  const at = (across, down) => app.within(app.role('group', 'Curve'), across, down);
  await app.hand.tap(await at(0.25, 0.5));
  await app.press('Delete point');
  await app.hand.tap(await at(0.7, 0.5));
  await app.hand.drag(await at(0.7, 0.5), await at(0.5, 0.99));
  await expect(app.text('Point 2 of 3')).toBeVisible();

  await app.choose('Sharpness');
  await app.press('Draw');
  await app.hand.drag(await at(0.01, 0.9), await at(0.5, 0.2), await at(0.99, 0.9));
  const [{ intensityCurve, sharpnessCurve }] = (await app.exported()).events;
  expect(intensityCurve).toEqual([
    { time: 0, value: 1 },
    { time: 0.5, value: 0 },
    { time: 1, value: 1 },
  ]);
  expect(sharpnessCurve.length).toBeLessThan(7);
  expect(sharpnessCurve.find(point => point.time === 0.5).value).toBeGreaterThan(0.3);
  expect(sharpnessCurve[0].value).toBeLessThan(-0.3);
});

test('a take is timed by its touches, felt as it is made, and undone in one step', async ({ app }) => {
  await app.edit([tap(0)]);
  await app.tapAt(0.2, 'ruler');
  await app.press('Record');
  const at = (across, down) => app.within(app.role('group', 'Pad'), across, down);
  const [high, low, corner] = [await at(0.75, 0.25), await at(0.25, 0.75), await at(0.25, 0.25)];
  const start = Date.now() / 1000;
  await app.hand.down(high, start);
  await app.hand.up(start + 0.05);
  await app.hand.down(low, start + 0.3);
  await app.hand.move(corner, start + 0.8);
  await app.hand.up(start + 0.8);
  await expect(app.text('2 recorded')).toBeVisible();
  expect((await app.plays()).length).toBeGreaterThanOrEqual(2);
  await app.press('Done');

  const near = value => expect.closeTo(value, 1.7);
  expect((await app.exported()).events).toMatchObject([
    tap(0),
    { type: 'transient', time: 0.2, intensity: near(0.75), sharpness: near(0.75) },
    {
      type: 'continuous',
      time: 0.5,
      duration: 0.5,
      intensity: near(0.75),
      intensityCurve: [{ value: near(0.333) }, { value: 1 }],
    },
  ]);
  await app.press('Undo');
  expect(await times(app)).toEqual([0]);
});

test('a take that is left by Back is kept', async ({ app }) => {
  await app.edit([tap(0.5)]);
  await app.press('Record');
  await app.role('group', 'Pad').tap();
  await app.press('Back');
  await expect(app.row('Sample')).toContainText('2 events');
});

test('a tempo is tapped in, and round-trips in JSON', async ({ app }) => {
  await app.edit([tap(0)]);
  await app.press('Tempo…');
  await app.role('switch', 'Use a tempo').tap();
  const button = await app.within(app.button('Tap tempo'), 0.5);
  const start = Date.now() / 1000;
  for (const beat of [0, 0.6, 1.2]) {
    await app.hand.down(button, start + beat);
    await app.hand.up(start + beat);
  }
  await expect(app.field('BPM')).toHaveValue('100');
  await app.choose('1/8 triplets');
  await app.press('Close');
  expect((await app.exported()).tempo).toMatchObject({ bpm: 100, stepsPerBeat: 3 });
});

test('patterns picked in the Library play one by one and in turn', async ({ app }) => {
  await app.launch();
  await app.import(...[0.2, 0.9].map(intensity => patternFile(`At ${intensity}`, [tap(0, { intensity })])));
  await app.press('Done', 'More', 'Compare or export…');
  for (const name of ['At 0.2', 'At 0.9']) await app.page.getByRole('checkbox', { name }).tap();
  await app.press('Compare', 'Play At 0.9', 'Play all in turn');
  await expect
    .poll(async () => (await app.plays()).map(({ plan }) => plan.first.layers[0].events[0].intensity))
    .toEqual([0.9, 0.2, 0.9]);
});

test('the event list follows the selection to the end of a full pattern', async ({ app }) => {
  await app.edit(Array.from({ length: 256 }, (_, i) => tap(i / 10)));
  await app.press('Event list', 'Previous event');
  await expect(app.role('radio', 'Transient at 25.50 s')).toBeInViewport();
});
