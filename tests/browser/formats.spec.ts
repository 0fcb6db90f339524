import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { expect, file, patternFile, tap, test } from './support/test';

const awkward = name => file(name, readFileSync(`tests/fixtures/awkward/${name}`));

test('each file gets its result, and a bad one does not stop the rest', async ({ app, page }) => {
  await app.launch();
  await app.import(
    ...['not-json.ahap', 'two-bad-events.json', 'loose-spelling.ahap', 'taps-at-both-ends.haptic'].map(
      awkward,
    ),
  );
  await expect(app.role('heading', 'Added 3 patterns, refused 1 file')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('JSON');
  await expect(app.text(/skipped 2|2 .*skipped/i)).toBeVisible();
  await expect(app.text(/audio/i)).toBeVisible();
  await app.press('Done');
  await expect(app.rows()).toHaveCount(3);
});

test('a long file becomes a folder of parts, which exports as a set', async ({ app }) => {
  const Pattern = [0, 29, 45].map(Time => ({ Event: { EventType: 'HapticTransient', Time } }));
  await app.launch();
  await app.import(file('Long.ahap', JSON.stringify({ Pattern })), patternFile('Other', [tap(0)]));
  await app.press('Done');
  await app.choose('Long');
  await app.press('More', 'Export folder');
  await app.choose('AHAP');
  const zip = await app.download('Save to Files');
  expect([zip.name, Object.keys(unzipSync(zip.buffer)).length]).toEqual(['Long.zip', 2]);
  await expect(app.button('Copy')).toBeDisabled();
});

test('a file that another app opens is imported over the Editor', async ({ app, page }) => {
  await app.edit([tap(0)]);
  await app.tapAt(0.5);
  await page.evaluate(
    text => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([text], 'sent.json'));
      dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    String(patternFile('Sent', [tap(0)]).buffer),
  );
  await app.press('Open');
  await expect(app.button('Rename Sent')).toBeVisible();
  await app.press('Back');
  await expect(app.row('Sample')).toContainText('2 events');
});

test('Export draws what a format will play, and says what it loses', async ({ app }) => {
  await app.launch();
  await app.import(awkward('taps-in-and-after-fade.json'));
  await app.press('Open', 'Export');
  const shape = () => app.role('img', 'What will play, over the design').innerHTML();
  await app.copy('JSON');
  const designed = await shape();
  await app.copy('Web');
  await expect(app.role('region', 'Preview')).toContainText('navigator.vibrate');
  await expect(app.text(/Grey is your design.*sharpness/is)).toBeVisible();
  expect(await shape()).not.toBe(designed);
});
