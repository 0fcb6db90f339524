import { expect, test } from 'vitest';
import { sampleDesigns } from '../../../dev/samplePatterns';
import { backUp, restoreBackup } from '../../../src/redux/backup/thunks';
import { createFolder, deleteFolder } from '../../../src/redux/library/folders';
import { addPatterns, deletePattern } from '../../../src/redux/library/patterns';
import { backupWriter, isBackup, refuseOversizeBackup } from '../../../src/utils/backup/file';
import { DEFAULT_TEMPO } from '../../../src/utils/pattern/tempo';
import { incoming, launch, taps } from '../library/phone';
import { sync, syncingPhone } from '../sync/phones';

const folderNames = phone => phone.getState().library.folders.map(folder => folder.name);

/** Three patterns, one of them in a folder, and an empty folder. */
async function stocked() {
  const phone = await syncingPhone();
  const games = await phone.dispatch(createFolder('Games [1]'));
  await phone.dispatch(createFolder('Empty'));
  const awkward = { name: '}] "Tap" \\ {🥁', events: taps(0, 1), tempo: DEFAULT_TEMPO };
  const ids = [
    await phone.add('Hit', games),
    ...(await phone.dispatch(addPatterns([awkward, ...sampleDesigns(1, 1)], null))),
  ];
  return { phone, ids, games, text: (await phone.dispatch(backUp('all', 'Library'))).content };
}

test('a backup of 2,000 patterns restores whole, with progress', async () => {
  const [from, to] = [await launch(), await launch()];
  await from.dispatch(addPatterns(sampleDesigns(2000, 1), await from.dispatch(createFolder('All'))));
  const [making, restoring] = [[], []];
  const file = await from.dispatch(backUp('all', '../My library', { onProgress: part => making.push(part) }));
  const { message } = await to.dispatch(
    restoreBackup(incoming(file.content), { onProgress: part => restoring.push(part) }),
  );

  expect([file.name, message]).toEqual(['My library.thrum.json', 'Restored 2000 patterns.']);
  expect(JSON.stringify(await to.designs())).toBe(JSON.stringify(await from.designs()));
  for (const progress of [making, restoring]) {
    expect(progress.length).toBeGreaterThan(20);
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
    expect(progress.at(-1)).toBe(1);
  }
});

test.each([
  ['as written', text => text],
  ['with a BOM and CRLF', text => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
  ['indented by an editor', text => JSON.stringify(JSON.parse(text), null, 2)],
  ['on one line', text => JSON.stringify(JSON.parse(text))],
])('a library restores with its folders, %s', async (_how, resave) => {
  const { phone, text } = await stocked();
  const [other, file] = [await launch(), incoming(resave(text))];
  expect(isBackup(await file.read())).toBe(true);
  await other.dispatch(restoreBackup(file));
  expect([await other.designs(), folderNames(other)]).toEqual([
    await phone.designs(),
    ['Games [1]', 'Empty'],
  ]);
});

test('a pattern file is not taken for a backup, whatever its name', async () => {
  const text = JSON.stringify({ format: 'haptic-pattern', name: '"format":"thrum-backup"' });
  expect(isBackup(await incoming(text).read())).toBe(false);
});

test('chosen patterns bring only their own folders, and join one of the same name', async () => {
  const { phone, ids } = await stocked();
  const other = await launch();
  const games = await other.dispatch(createFolder('Games [1]'));
  await other.dispatch(restoreBackup(incoming((await phone.dispatch(backUp([ids[0]], 'Set'))).content)));
  expect([other.rows(), folderNames(other)]).toMatchObject([
    [{ name: 'Hit', folderId: games }],
    ['Games [1]'],
  ]);
});

test('restoring overwrites nothing, brings back what was deleted, and doubles nothing', async () => {
  const { phone, ids, games, text } = await stocked();
  const before = await phone.contents();
  await phone.edit(ids[0], 2);
  await phone.dispatch(deletePattern(ids[1]));
  await phone.dispatch(deleteFolder(games));
  await sync(phone);

  const restore = async () => (await phone.dispatch(restoreBackup(incoming(text)))).message;
  expect(await restore()).toBe('Restored 2 patterns. Skipped 1 already in your library.');
  expect(await restore()).toBe('Restored 0 patterns. Skipped 3 already in your library.');
  await sync(phone);
  expect(await phone.contents()).toEqual([...before, 'Hit: 0 2'].sort());
  expect(folderNames(phone)).toEqual(['Empty', 'Games [1]']);
});

test('identical patterns are each restored, once', async () => {
  const [from, to] = [await launch(), await launch()];
  for (const phone of [from, from, from, to]) await phone.add('Tap');
  await to.dispatch(restoreBackup(incoming((await from.dispatch(backUp('all', 'All'))).content)));
  expect(to.names()).toEqual(['Tap', 'Tap', 'Tap']);
});

test('two records with one id are both restored', async () => {
  const { ids, text } = await stocked();
  const other = await launch();
  await other.dispatch(restoreBackup(incoming(text.replace(ids[1], ids[0]))));
  expect(other.rows()).toHaveLength(3);
});

test('a new phone that restores and then syncs has each pattern once', async () => {
  const { phone, ids, text } = await stocked();
  await phone.edit(ids[0], 2);
  await sync(phone);
  const other = await syncingPhone({ server: phone.server });
  await other.dispatch(restoreBackup(incoming(text)));
  await sync(other, phone);
  expect([await other.contents(), other.rows().length]).toEqual([await phone.contents(), 3]);
  expect(folderNames(other)).toEqual(['Games [1]', 'Empty']);
});

test('an edit that failed to save is in the backup', async () => {
  const { phone, ids } = await stocked();
  phone.storage.failing.writes = true;
  await phone.edit(ids[0], 2);
  const other = await syncingPhone();
  await other.dispatch(restoreBackup(incoming((await phone.dispatch(backUp([ids[0]], 'Hit'))).content)));
  expect(await other.contents()).toEqual(['Hit: 0 2']);
});

test.each([
  ['is cut short', text => text.slice(0, -40)],
  ['has a damaged record', text => text.replace('"name":"Hit"', '{"name":"Hit')],
])('a backup that %s restores the rest, and says so', async (_how, spoil) => {
  const { text } = await stocked();
  const { message } = await (await launch()).dispatch(restoreBackup(incoming(spoil(text))));
  expect(message).toBe("Restored 2 patterns. Couldn't read 1 item of the backup.");
});

test.each([
  ['newer', text => incoming(text.replace('"version":1', '"version":2')), 'Unsupported file version'],
  ['headless', text => incoming(text.slice(0, 30)), 'damaged at its start'],
  ['oversize', () => ({ name: 'Large', size: 51 * 1024 * 1024 }), 'up to 50 MB'],
])('a backup that is %s is refused, and adds nothing', async (_kind, spoil, reason) => {
  const { text } = await stocked();
  const other = await launch();
  await expect(other.dispatch(restoreBackup(spoil(text)))).rejects.toThrow(reason);
  expect([other.rows(), folderNames(other)]).toEqual([[], []]);
});

test('the largest backup that Thrum writes is one that it opens', () => {
  const writer = backupWriter();
  for (const length of [2 ** 20, 2 ** 10, 1]) {
    expect(() => {
      for (;;) writer.add('é'.repeat(length));
    }).toThrow('up to 50 MB');
  }
  const size = Buffer.byteLength(writer.finish('Large').content);
  expect(() => refuseOversizeBackup(size)).not.toThrow();
  expect(() => refuseOversizeBackup(size + 4096)).toThrow();
});

test('a restore that is cancelled or fails part way is finished by the next', async () => {
  const [from, to] = [await launch(), await launch()];
  await from.dispatch(addPatterns(sampleDesigns(100, 1), null));
  const file = incoming((await from.dispatch(backUp('all', 'All'))).content);

  const { ids } = await to.dispatch(restoreBackup(file, { isCancelled: () => to.rows().length > 0 }));
  expect(ids.length).toBeLessThan(50);
  const onProgress = () => (to.storage.failing.writes = to.rows().length > 50);
  await expect(to.dispatch(restoreBackup(file, { onProgress }))).rejects.toThrow('Restoring stopped after');
  to.storage.failing.writes = false;
  await to.dispatch(restoreBackup(file));
  expect(to.names()).toEqual(from.names());
});
