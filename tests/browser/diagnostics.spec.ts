import { expect, file, patternFile, tap, test } from './support/test';

const MARKER = 'Zebrafinch';

async function collectReports(page) {
  const reports = [];
  const requests = [];
  page.on('request', request =>
    requests.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
  );
  await page.route('/diagnostics', route => {
    reports.push(route.request().postData());
    return route.fulfill({ status: 204 });
  });
  return { reports, requests };
}

/** The error quotes the marker, in what looks like a line of its stack. */
async function crashWhileEditing(app) {
  await app.crashEditor(`Can't show\n    at ${MARKER} (${MARKER}.js:1:1)`);
  await app.press('Back to your patterns');
}

test('a crash saves the open pattern, and no request carries a name', async ({ app, page }) => {
  const { reports, requests } = await collectReports(page);
  await app.launch('?diagnostics&cloud=refusing');
  await app.import(file(`${MARKER}.json`, `{ ${MARKER}`), patternFile(MARKER, [tap(0)]));
  await app.press('Done', 'Settings', 'New folder');
  await app.enter('Name', MARKER);
  await app.press('Back');
  await app.row(MARKER).tap();
  await page.evaluate(() => (thrum.storage.failing.writes = true));
  await app.tapAt(0.4);
  await expect(app.text('Not saved')).toBeVisible();
  await page.evaluate(() => (thrum.storage.failing.writes = false));
  await crashWhileEditing(app);

  await expect(app.row(MARKER)).toContainText('3 events');
  await expect.poll(() => reports.join()).toContain('render');
  expect(requests.join()).not.toContain(MARKER);
});

test('with the switch off there are no requests', async ({ app, page }) => {
  const { reports } = await collectReports(page);
  await app.launch();
  await app.press('Settings');
  await app.role('switch', 'Send anonymous diagnostics').tap();
  await expect
    .poll(() => page.evaluate(async () => (await thrum.storage.getMany(['settings'])).settings))
    .toContain('"diagnostics":false');
  await app.edit([tap(0)], '?diagnostics');
  await app.press('Play');
  await crashWhileEditing(app);
  await expect(app.row('Sample')).toBeVisible();
  expect(reports).toEqual([]);
});
