import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { fingers } from './fingers';

export const tap = (time, more = {}) => ({
  type: 'transient',
  time,
  intensity: 0.5,
  sharpness: 0.5,
  ...more,
});
export const bar = (time, duration, more = {}) => ({ ...tap(time), type: 'continuous', duration, ...more });
export const file = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});
export const patternFile = (name, events, more = {}) =>
  file('pattern.json', JSON.stringify({ format: 'haptic-pattern', version: 1, name, events, ...more }));

/** Uses Thrum as a person would: by role and name, and by touch. */
export async function drive(page) {
  const cdp = await page.context().newCDPSession(page);
  const hand = fingers(cdp);
  const role = (kind, name) => page.getByRole(kind, { name, exact: true });

  const app = {
    page,
    cdp,
    hand,
    role,
    button: name => role('button', name),
    field: name => role('textbox', name),
    text: text => page.getByText(text).filter({ visible: true }),
    rows: () => page.getByRole('button', { name: / · \d+ events?, / }),
    row: name => app.rows().filter({ has: page.getByText(name, { exact: true }) }),
    rowNames: () =>
      app
        .rows()
        .evaluateAll(rows =>
          rows
            .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
            .map(row => row.innerText.split('\n')[0]),
        ),
    timeline: role('group', 'Timeline'),

    async launch(query = '') {
      await page.goto(`/${query}`);
      await expect(app.button('New pattern')).toBeVisible();
    },
    async press(...names) {
      for (const name of names) await app.button(name).tap();
    },
    choose: name => role('radio', name).tap(),
    async enter(name, value) {
      await app.field(name).tap();
      await app.field(name).fill(String(value));
      await app.field(name).press('Enter');
    },
    async create(name) {
      await app.press('New pattern');
      await app.field('Name').fill(name);
      await app.press('Create');
      await expect(app.timeline).toBeVisible();
    },
    async pick(button, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press(button)]);
      await chooser.setFiles(files);
    },
    async import(...files) {
      await app.press('More');
      await expect(page.getByRole('dialog')).toBeVisible();
      await app.pick('Import', files);
    },
    /** Starts in the Editor, on a pattern with these events. */
    async edit(events, query = '', more = {}) {
      await app.launch(query);
      await app.import(patternFile('Sample', events, more));
      await app.press('Open');
      await expect(app.timeline).toBeVisible();
    },
    async download(button) {
      const [download] = await Promise.all([page.waitForEvent('download'), app.press(button)]);
      return file(download.suggestedFilename(), await readFile(await download.path()));
    },
    async copy(format) {
      await page.evaluate(() => navigator.clipboard.writeText(''));
      await app.choose(format);
      await app.press('Copy');
      return app.clipboard();
    },
    async clipboard() {
      const read = () => page.evaluate(() => navigator.clipboard.readText());
      await expect.poll(read).not.toBe('');
      return read();
    },
    /** The open pattern, as its JSON export has it. */
    async exported() {
      await app.press('Export');
      const json = await app.copy('JSON');
      await app.press('Back');
      return JSON.parse(json);
    },
    async deleteElsewhere(name) {
      const namesThere = async () => {
        await thrum.secondDevice.sync();
        return (await thrum.secondDevice.rows()).map(row => row.name);
      };
      await expect.poll(() => page.evaluate(namesThere)).toContain(name);
      await page.evaluate(doomed => thrum.secondDevice.delete(doomed).then(thrum.secondDevice.sync), name);
      await expect(app.text('Not saved')).toBeVisible();
    },
    /** Adds an event, and makes the Editor's header throw this error as it shows the new length. */
    async crashEditor(message) {
      const spot = await app.at(0.75);
      await page.evaluate(text => {
        const { toFixed } = Number.prototype;
        window.mend = () => (Number.prototype.toFixed = toFixed);
        Number.prototype.toFixed = function (digits) {
          if (Number(this) === 0.75) throw new Error(text);
          return toFixed.call(this, digits);
        };
      }, message);
      await hand.tap(spot);
      await expect(app.text('Your work is saved.')).toBeVisible();
      await page.evaluate(() => void window.mend());
    },
    plays: () => page.evaluate(() => thrum.engine.calls.filter(call => call.method === 'play')),

    /** A point at these fractions of an element's width and height. */
    async within(locator, across, down = 0.5) {
      await locator.tap({ trial: true });
      const { x, y, width, height } = await locator.boundingBox();
      return { x: x + width * across, y: y + height * down };
    },
    /** Reads the time axis off the ruler, once it is still. With a tempo, times are in bars. */
    async axis() {
      const labels = await page.evaluate(async () => {
        const read = () =>
          JSON.stringify(
            [...document.querySelectorAll('[data-testid=ruler] > *')]
              .filter(label => label.innerText)
              .map(label => [label.innerText, label.getBoundingClientRect().x])
              .sort((a, b) => a[1] - b[1]),
          );
        let [last, still] = ['', 0];
        while (still < 4 || last === '[]') {
          await new Promise(requestAnimationFrame);
          still = read() === last ? still + 1 : 0;
          last = read();
        }
        return JSON.parse(last);
      });
      const [[firstText, firstX], [lastText, lastX]] = [labels[0], labels.at(-1)];
      const scale = (lastX - firstX) / (parseFloat(lastText) - parseFloat(firstText));
      return { scale, xOf: time => firstX + (time - parseFloat(firstText)) * scale };
    },
    /** The point on the timeline at this time, in this part of it. */
    async at(time, part = 'events') {
      const { y, height } = await app.timeline.boundingBox();
      const down = { waveform: 0.1, ruler: 0.33, above: 0.42, events: 0.85 }[part];
      return { x: (await app.axis()).xOf(time), y: y + height * down };
    },
    tapAt: async (time, part) => hand.tap(await app.at(time, part)),
    async longPress(locator) {
      await hand.down(await app.within(locator, 0.4));
      await expect(page.getByRole('dialog')).toBeVisible();
      await hand.up();
    },
  };
  return app;
}
