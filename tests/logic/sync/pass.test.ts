import { expect, test, vi } from 'vitest';
import { createFolder } from '../../../src/redux/library/folders';
import { addPatterns } from '../../../src/redux/library/patterns';
import { taps } from '../library/phone';
import { pair, sync, syncingPhone } from './phones';

test.each([
  ['truncated', text => text.slice(0, 60), 'damaged'],
  ['foreign', () => '{"hello":"world"}', "isn't a Thrum file"],
  ['newer', text => text.replace('"version":1', '"version":2'), 'newer Thrum'],
])('a %s cloud file is left alone, and the rest sync', async (_kind, spoil, reason) => {
  const { a, b, id, server } = await pair();
  await a.dispatch(createFolder('Games'));
  await sync(a, b);
  const spoiled = ['_folders', id].map(each => [each, spoil(server.files.get(each).text)]);
  for (const [each, text] of spoiled) server.put(each, text);
  await a.edit(id, 1);
  await a.dispatch(createFolder('Drums'));
  await a.add('Other');
  await sync(a, b);

  for (const [each, text] of spoiled) expect(server.files.get(each).text).toBe(text);
  expect(await b.contents()).toEqual(['Other: 0', 'Tap: 0']);
  expect(a.badge()).toMatchObject({
    state: 'unavailable',
    skipped: spoiled.map(([each]) => ({ name: `${each}.json`, reason: expect.stringContaining(reason) })),
  });

  for (const [each] of spoiled) server.remove(each);
  await sync(a, b);
  expect([await b.contents(), b.getState().library.folders.length]).toEqual([['Other: 0', 'Tap: 0 1'], 2]);
  expect(a.badge()).toMatchObject({ state: 'synced', skipped: [] });
});

test("someone else's file is reported, read once, and does not stop Synced", async () => {
  const { a, id, server } = await pair();
  server.put('renamed-by-hand', server.files.get(id).text);
  const reads = vi.spyOn(a.cloud, 'read');
  await sync(a);
  a.appState.set(true);
  await sync(a);
  expect(a.badge()).toMatchObject({ state: 'synced', skipped: [{ name: 'renamed-by-hand.json' }] });
  expect([a.names(), reads.mock.calls.length]).toEqual([['Tap'], 1]);
});

test('a file that is not downloaded yet is waited for, not overwritten', async () => {
  const { a, id, server } = await pair();
  const before = server.files.get(id);
  const listing = vi.spyOn(a.cloud, 'list').mockResolvedValue([{ id, mark: 'new', downloaded: false }]);
  await a.edit(id, 1);
  await sync(a);
  expect([server.files.get(id), a.badge().label]).toEqual([before, 'Syncing']);
  listing.mockRestore();
  await a.clock.advance(10_000);
  expect(server.files.get(id)).not.toEqual(before);
  expect(a.badge().label).toBe('Synced');
});

test('one file that the cloud will not give holds up no other', async () => {
  const { a, b, id } = await pair();
  const { read } = b.cloud;
  b.cloud.read = each => (each === id ? Promise.reject(new Error('Refused')) : read(each));
  await a.edit(id, 1);
  await a.add('Other');
  await sync(a, b);
  expect([await b.contents(), b.badge().state]).toEqual([['Other: 0', 'Tap: 0'], 'unavailable']);
});

test('a damaged local record is neither replaced nor uploaded', async () => {
  const { a, b, id } = await pair();
  await a.storage.setMany({ [`pattern:${id}`]: 'damaged' });
  await b.edit(id, 1);
  await sync(b, a);
  expect([await a.stored(`pattern:${id}`), a.getState().library.unreadable]).toEqual(['damaged', 1]);
  expect(await b.contents()).toEqual(['Tap: 0 1']);
});

test('an emptied container deletes nothing, and is filled again', async () => {
  const { a, id, server } = await pair();
  await a.dispatch(createFolder('Games'));
  await sync(a);
  for (const each of [...server.files.keys()]) server.remove(each);
  await sync(a);
  expect([a.names(), [...server.files.keys()]]).toEqual([['Tap'], ['_folders', id]]);
});

test('among 2,000 patterns one edit reads and writes only its own file, and an idle pass none', async () => {
  const first = await syncingPhone();
  const designs = Array.from({ length: 2000 }, (_, i) => ({ name: `Tap ${i}`, events: taps(0) }));
  const [id] = await first.dispatch(addPatterns(designs, null));
  await sync(first);
  expect(first.server.files.size).toBe(2000);

  const phone = await first.relaunch();
  const spies = ['list', 'read', 'write'].map(call => vi.spyOn(phone.cloud, call));
  const filesTouched = () => spies.slice(1).map(spy => spy.mock.calls.map(([each]) => each));
  await sync(phone);
  expect(spies[0]).toHaveBeenCalledOnce();
  expect(filesTouched()).toEqual([[], []]);

  await phone.edit(id, 1);
  await sync(phone);
  expect(filesTouched()).toEqual([[id], [id]]);
});
