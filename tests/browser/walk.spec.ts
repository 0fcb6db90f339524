import { seededRandom } from '../../dev/random';
import { sampleEvents } from '../../dev/samplePatterns';
import { drumLoop, song } from './support/media';
import { expect, file, patternFile, test } from './support/test';

const ACTIONS = Number(process.env.WALK ?? 150);
const SEED = Number(process.env.SEED ?? 1);
const ACTIONS_PER_AUDIT = 50;
const NUMBERS = ['0', '0,3', '1.7', '8', '29.995', '-4', '1e9', ''];

/** Runs in the page: every control that a finger could land on now. */
async function findControls() {
  for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);
  return [
    ...document.querySelectorAll(
      'button:enabled, input, [role=radio], [role=switch], [role=slider], [role=checkbox], [role=group]',
    ),
  ].flatMap(control => {
    const { x, y, width, height } = control.getBoundingClientRect();
    const kind = control.matches('input') ? (control.inputMode ? 'number' : 'text') : control.role;
    return control.contains(document.elementFromPoint(x + width / 2, y + height / 2))
      ? [{ kind, label: control.ariaLabel, x, y, width, height }]
      : [];
  });
}

/** Every pattern as a backup holds it, read after a fresh launch. */
async function libraryAfterLaunch(app) {
  await app.launch();
  if (await app.text('No patterns yet').isVisible()) return [];
  await app.press('More', 'Back up library');
  const { records } = JSON.parse((await app.download('Save to Files')).buffer);
  await app.press('Close');
  return records.filter(record => record.events);
}

test(`a random walk of ${ACTIONS} actions raises no error and loses no saved edit`, async ({ app, page }) => {
  test.setTimeout(180_000 + ACTIONS * 1000);
  const random = seededRandom(SEED);
  const oneOf = items => items[Math.floor(random() * items.length)];
  const failWrites = fails => page.evaluate(value => (thrum.storage.failing.writes = value), fails);
  const used = new Set();
  let known = [];
  let deletions = 0;

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.edit(sampleEvents(6, SEED));
  const files = [
    drumLoop([0.1, 0.5], 1),
    song(),
    file('a.json', '{'),
    patternFile('Imported', sampleEvents(40, SEED)),
  ];
  let picks = SEED;
  // The page may have been reloaded by the time that the chooser answers.
  page.on('filechooser', chooser => chooser.setFiles(files[picks++ % files.length]).catch(() => {}));
  page.on('console', message => message.type() === 'error' && app.errors.push(message.text()));

  async function act(step) {
    const controls = await page.evaluate(findControls);
    // Most of the app is behind the Editor, so the walk leans toward it.
    const weightOf = ({ kind, label }) =>
      kind === 'group' ? 12 : / events?, /.test(label) ? 6 : label === 'Back' ? 1 : 2;
    const control = oneOf(controls.flatMap(each => Array(weightOf(each)).fill(each)));
    if (!control) return;
    const { kind, label, x, y, width, height } = control;
    const anywhere = () => ({ x: x + 1 + (width - 2) * random(), y: y + 1 + (height - 2) * random() });
    used.add(label);
    if (label === 'Delete' && (await app.text("can't be undone").isVisible())) deletions++;

    if (kind === 'group' && random() < 0.1)
      await app.hand.pinch({ x: x + width / 2, y: y + height / 2 }, [150, 300 * random()], 4);
    else if (kind === 'group' || kind === 'slider')
      await (random() < 0.6 ? app.hand.tap(anywhere()) : app.hand.drag(anywhere(), anywhere()));
    else await app.hand.tap({ x: x + width / 2, y: y + height / 2 });
    if (kind === 'number' || kind === 'text') {
      await page.keyboard.press('ControlOrMeta+A');
      await page.keyboard.insertText(
        kind === 'number' ? oneOf(NUMBERS) : label === 'Search' ? oneOf(['e', ' ']) : `Name ${step}`,
      );
    }
  }

  async function audit() {
    await failWrites(false);
    // The last action may still be on its way out of the Editor.
    let shown;
    await expect(async () => (shown = (await app.timeline.isVisible()) && (await app.exported()))).toPass();
    if (shown) await expect(app.text(' · Saved')).toBeVisible();

    const stored = await libraryAfterLaunch(app);
    const lost = known.filter(
      old =>
        !stored.some(
          now =>
            now.id === old.id &&
            (now.updatedAt > old.updatedAt || JSON.stringify(now) === JSON.stringify(old)),
        ),
    );
    expect(lost.slice(deletions)).toEqual([]);
    [known, deletions] = [stored, 0];
    if (!shown) return;

    await app.field('Search').fill(shown.name);
    await expect(app.row(shown.name).first()).toBeVisible();
    const namesakes = [];
    for (const row of await app.row(shown.name).all()) {
      await row.tap();
      namesakes.push(await app.exported());
      await app.press('Back');
    }
    expect(namesakes).toContainEqual(shown);
  }

  for (let step = 1; step <= ACTIONS; step++) {
    const chance = random();
    if (chance < 0.01) await app.launch();
    else if (chance < 0.06) await failWrites(chance < 0.025);
    else await act(step);
    if (step % ACTIONS_PER_AUDIT === 0) await audit();
    expect(app.errors).toEqual([]);
  }
  console.log(`The walk used ${used.size} different controls, and left ${known.length} patterns.`);
  expect(used.size).toBeGreaterThan(10);
});
