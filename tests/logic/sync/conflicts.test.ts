import { expect, test } from 'vitest';
import { cloudPeer } from '../../../dev/cloudPeer';
import { cloudServer } from '../../../dev/cloudServer';
import { selectIsDeleted } from '../../../src/redux/editor/selectors';
import { createFolder, deleteFolder, renameFolder } from '../../../src/redux/library/folders';
import { deletePattern, movePattern, renamePattern } from '../../../src/redux/library/patterns';
import { openPattern, saveNow } from '../../../src/redux/saving/thunks';
import { timesOf } from '../library/phone';
import { DAY, pair, sync, syncingPhone } from './phones';

async function expectOnAll(phones, contents) {
  await sync(...phones);
  for (const phone of phones) {
    expect([await phone.contents(), phone.badge().label]).toEqual([contents, 'Synced']);
  }
}

test('edits taken in turn make no copy, even with a clock a day behind', async () => {
  const { a, b, id } = await pair();
  await a.clock.advance(DAY);
  await a.edit(id, 1);
  await sync(a, b);
  await b.edit(id, 2);
  await expectOnAll([a, b], ['Tap: 0 1 2']);
});

test('a conflict leaves the newer pattern and exactly one copy on both devices', async () => {
  const { a, b, id } = await pair();
  b.network.set(false);
  await a.edit(id, 1);
  await sync(a, b);
  await b.edit(id, 2);
  b.network.set(true);
  await expectOnAll([a, b], ['Tap (conflict): 0 1', 'Tap: 0 2']);
});

test("the cloud's conflict version saves the edit of a device that never returns", async () => {
  const { a, b, id, server } = await pair(cloudServer({ keepsConflicts: true }));
  b.cloud.setLate(true);
  await a.edit(id, 1);
  await sync(a, b);
  await b.edit(id, 2);
  await sync(b);
  b.cloud.setLate(false);
  await expectOnAll([b], ['Tap (conflict): 0 1', 'Tap: 0 2']);
  expect(server.files.get(id).conflicts).toEqual([]);
});

test('a delete reaches the other device, and purges the content from the cloud', async () => {
  const { a, b, id, server } = await pair();
  await a.dispatch(deletePattern(id));
  await expectOnAll([a, b], []);
  expect(JSON.parse(server.files.get(id).text)).toMatchObject({ name: '', events: [] });
});

test('an edit that a delete never saw survives it', async () => {
  const { a, b, id } = await pair();
  b.network.set(false);
  await b.edit(id, 2);
  await sync(a, b);
  await a.dispatch(deletePattern(id));
  b.network.set(true);
  await expectOnAll([a, b], ['Tap (conflict): 0 2']);
});

test('a clean Editor follows a remote edit, and keeps its undo steps through a remote rename', async () => {
  const { a, b, id } = await pair();
  await a.dispatch(openPattern(id));
  a.tapAt(1);
  await sync(a, b);
  await b.dispatch(renamePattern(id, 'Knock'));
  await sync(a, b);
  expect([a.open().name, a.getState().editor.past.length]).toEqual(['Knock', 1]);

  await b.edit(id, 2);
  await sync(a, b);
  expect([timesOf(a.open()), a.getState().editor.past]).toEqual([[0, 1, 2], []]);
  a.tapAt(3);
  await expectOnAll([a, b], ['Knock: 0 1 2 3']);
});

test.each([
  ['an unsaved edit', async a => void (await a.clock.advance(500))],
  ['a saved edit', a => a.dispatch(saveNow())],
])('when %s loses, the Editor follows it to the copy and says so', async (_kind, then) => {
  const { a, b, id } = await pair();
  await a.dispatch(openPattern(id));
  a.tapAt(1);
  await b.clock.advance(DAY);
  await b.edit(id, 2);
  await sync(b);
  await then(a);
  await sync(a, b);
  expect(a.message()).toContain('Your version is kept as “Tap (conflict)”');
  a.tapAt(3);
  await expectOnAll([a, b], ['Tap (conflict): 0 1 3', 'Tap: 0 2']);
});

test('a pattern deleted elsewhere stays open, and an edit keeps it', async () => {
  const { a, b, id } = await pair();
  await a.dispatch(openPattern(id));
  await b.dispatch(deletePattern(id));
  await expectOnAll([a, b], []);
  expect(selectIsDeleted(a.getState())).toBe(true);
  a.tapAt(1);
  await expectOnAll([a, b], ['Tap: 0 1']);
});

test('folders sync one by one, and a pattern moved into a deleted folder has none', async () => {
  const { a, b, id } = await pair();
  const [games, drums] = [await a.dispatch(createFolder('Games')), await a.dispatch(createFolder('Drums'))];
  await sync(a, b);
  await a.dispatch(deleteFolder(games));
  await b.dispatch(renameFolder(drums, 'Beats'));
  await b.dispatch(movePattern(id, games));
  await sync(a, b);
  for (const phone of [a, b]) {
    expect(phone.getState().library.folders).toMatchObject([{ name: 'Beats' }]);
    expect(phone.rows()).toMatchObject([{ folderId: null }]);
  }
});

test('a tombstone is cleared after a year, and a slower clock does not put it back', async () => {
  const { a, b, id, server } = await pair();
  await a.dispatch(deletePattern(id));
  await sync(a, b);
  for (const phone of [a, b]) {
    await phone.clock.advance(364 * DAY);
    phone.appState.set(true);
  }
  await sync(a, b);
  expect(server.files.has(id)).toBe(true);

  await a.clock.advance(2 * DAY);
  a.appState.set(true);
  await expectOnAll([a, b], []);
  expect(server.files.size).toBe(0);
  for (const phone of [a, b]) expect(await phone.stored(`pattern:${id}`)).toBeNull();
});

test('a copy whose work was deleted elsewhere is hidden, and still is after a year', async () => {
  const { a, b, id } = await pair();
  await a.edit(id, 1);
  await sync(a);
  a.network.set(false);
  await a.dispatch(deletePattern(id));
  b.network.set(false);
  await b.clock.advance(DAY);
  await b.edit(id, 2);
  b.network.set(true);
  await expectOnAll([b], ['Tap (conflict): 0 1', 'Tap: 0 2']);

  a.network.set(true);
  await expectOnAll([a, b], ['Tap: 0 2']);
  await a.clock.advance(400 * DAY);
  a.appState.set(true);
  await expectOnAll([a, b], ['Tap: 0 2']);
});

test('a pattern edited in turn 70 times remembers 64 writers, and makes no copy', async () => {
  const { a, b, id } = await pair();
  for (let turn = 0; turn < 70; turn++) {
    await [a, b][turn % 2].dispatch(renamePattern(id, `Tap ${turn}`));
    await sync(a, b);
  }
  expect([a.names(), Object.keys(a.rows()[0].lineage).length]).toEqual([['Tap 69'], 64]);
});

test('the screenless second device of the browser tests syncs like a phone', async () => {
  const phone = await syncingPhone();
  const peer = cloudPeer(phone.server, phone.clock);
  await peer.add('Tap', []);
  await peer.add('Gone', []);
  await peer.sync();
  await sync(phone);
  await phone.edit(phone.rows()[0].id, 1);
  await sync(phone);
  await peer.edit('Tap', [{ type: 'transient', time: 2 }]);
  await peer.delete('Gone');
  await peer.sync();
  await expectOnAll([phone], ['Tap (conflict): 1', 'Tap: 2']);
  expect((await peer.rows()).map(row => row.name).sort()).toEqual(phone.names());
});
