import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { sampleDesigns, sampleEvents } from '../../../dev/samplePatterns';
import { createFolder, deleteFolder, renameFolder } from '../../../src/redux/library/folders';
import { loadLibrary } from '../../../src/redux/library/loading';
import {
  addPatterns,
  deletePattern,
  duplicatePattern,
  movePattern,
  readPattern,
  readPatterns,
  renamePattern,
} from '../../../src/redux/library/patterns';
import { anyEvents, anyTempo } from '../support/arbitraries';
import { settle } from '../support/testServices';
import { launch, taps } from './phone';

test('any pattern reads back after a relaunch exactly as it was added', async () => {
  await fc.assert(
    fc.asyncProperty(anyEvents(), fc.option(anyTempo, { nil: undefined }), async (events, tempo) => {
      const phone = await launch();
      const [id] = await phone.dispatch(addPatterns([{ name: '"Tap" \\ 🥁', events, tempo }], null));
      const read = await (await phone.relaunch()).dispatch(readPattern(id));
      expect([read.name, read.events, read.tempo]).toEqual(['"Tap" \\ 🥁', events, tempo]);
    }),
    { numRuns: 40 },
  );
});

test('a record is under a third the size of the model as JSON', async () => {
  const phone = await launch();
  const events = sampleEvents(256, 1);
  const [id] = await phone.dispatch(addPatterns([{ name: 'Full', events }], null));
  expect((await phone.stored(`pattern:${id}`)).length).toBeLessThan(JSON.stringify(events).length / 3);
});

test('rename, duplicate, move and delete last', async () => {
  const phone = await launch();
  const [kept, deleted] = [await phone.add('One'), await phone.add('Secret')];
  const folderId = await phone.dispatch(createFolder('Games'));
  await phone.dispatch(renamePattern(kept, '  Knock '));
  await phone.dispatch(movePattern(kept, folderId));
  await phone.dispatch(duplicatePattern(kept));
  await phone.dispatch(deletePattern(deleted));

  const again = await phone.relaunch();
  expect(again.rows()).toEqual(phone.rows());
  expect(again.rows()).toMatchObject([
    { name: 'Knock', folderId, eventCount: 1 },
    { name: 'Knock copy', folderId, eventCount: 1 },
  ]);
  expect(await again.stored(`pattern:${deleted}`)).not.toContain('Secret');
  await expect(again.dispatch(readPattern(deleted))).rejects.toThrow('has been deleted');
});

test('folders keep their order, and a deleted one leaves its patterns with none', async () => {
  const phone = await launch();
  const ids = [];
  for (const name of ['C', 'B', 'A']) ids.push(await phone.dispatch(createFolder(name)));
  await phone.add('Tap', ids[1]);
  await phone.dispatch(renameFolder(ids[0], 'Z'));
  await phone.dispatch(deleteFolder(ids[1]));

  const again = await phone.relaunch();
  expect(again.getState().library.folders.map(folder => folder.name)).toEqual(['Z', 'A']);
  expect(again.rows()).toMatchObject([{ name: 'Tap', folderId: null }]);
});

test('a failed write rejects and changes nothing', async () => {
  const phone = await launch();
  const id = await phone.add('Tap');
  const folderId = await phone.dispatch(createFolder('Games'));
  const before = phone.getState().library;
  phone.storage.failing.writes = true;
  for (const change of [
    addPatterns(sampleDesigns(3, 1), null),
    renamePattern(id, 'Other'),
    movePattern(id, folderId),
    duplicatePattern(id),
    deletePattern(id),
    createFolder('More'),
    renameFolder(folderId, 'Other'),
    deleteFolder(folderId),
  ]) {
    await expect(phone.dispatch(change)).rejects.toThrow();
  }
  expect(phone.getState().library).toBe(before);
  expect((await phone.relaunch()).getState().library).toEqual(before);
});

test('a pattern past a limit is refused, since its record would not open', async () => {
  const phone = await launch();
  const events = taps(...Array(257).fill(0));
  await expect(phone.dispatch(addPatterns([{ name: 'Many', events }], null))).rejects.toThrow('256 events');
});

test('a failed read is a failure, not an empty library', async () => {
  const phone = await launch();
  await phone.add('Tap');
  phone.storage.failing.reads = true;
  const again = await phone.relaunch();
  expect(again.getState().library.status).toBe('failed');
  phone.storage.failing.reads = false;
  await again.dispatch(loadLibrary());
  expect([again.getState().library.status, again.names()]).toEqual(['ready', ['Tap']]);
});

test.each([
  ['truncated', text => text.slice(0, 40)],
  ['newer', text => text.replace('"version":1', '"version":2')],
])('a %s record is left untouched and reported, and the rest open', async (_kind, spoil) => {
  const phone = await launch();
  const [bad, good] = [await phone.add('Bad'), await phone.add('Good')];
  const spoiled = spoil(await phone.stored(`pattern:${bad}`));
  await phone.storage.setMany({ [`pattern:${bad}`]: spoiled });

  await expect(phone.dispatch(renamePattern(bad, 'Other'))).rejects.toThrow('left as it is');
  for (const each of [phone, await phone.relaunch()]) {
    expect([each.names(), each.getState().library.unreadable]).toEqual([['Good'], 1]);
    expect((await each.dispatch(readPattern(good))).name).toBe('Good');
  }
  expect(await phone.stored(`pattern:${bad}`)).toBe(spoiled);
});

test('missing or damaged summaries are rebuilt', async () => {
  const phone = await launch();
  await phone.dispatch(addPatterns(sampleDesigns(60, 1), null));
  const [missing, damaged] = [await phone.add('One'), await phone.add('Two')];
  await phone.storage.removeMany([`summary:${missing}`]);
  await phone.storage.setMany({ [`summary:${damaged}`]: '{', 'summaries:0': '[' });
  expect((await phone.relaunch()).rows()).toEqual(phone.rows());
});

test('among 2,000 patterns a launch reads a few keys, and a save only its own', async () => {
  const phone = await launch();
  const designs = Array.from({ length: 2000 }, (_, i) => ({ name: `Tap ${i}`, events: taps(0) }));
  const [id] = await phone.dispatch(addPatterns(designs, null));
  await settle();
  const [reads, writes] = [vi.spyOn(phone.storage, 'getMany'), vi.spyOn(phone.storage, 'setMany')];

  await phone.dispatch(renamePattern(id, 'Renamed'));
  await settle();
  expect([...new Set(reads.mock.calls.flat(2))]).toEqual([`pattern:${id}`]);
  expect(writes.mock.calls.flat().flatMap(Object.keys)).toEqual([`pattern:${id}`, `summary:${id}`]);

  const again = await phone.relaunch();
  expect(again.rows()).toEqual(phone.rows());
  expect(reads.mock.calls.flat(2).length).toBeLessThan(15);
});

test('many patterns are read in the order asked for, and a cancelled read stops', async () => {
  const phone = await launch();
  const ids = (await phone.dispatch(addPatterns(sampleDesigns(200, 1), null))).reverse();
  expect((await phone.dispatch(readPatterns(ids, {}))).map(pattern => pattern.id)).toEqual(ids);

  const progress = [];
  const watcher = { onProgress: part => progress.push(part), isCancelled: () => progress.length === 2 };
  expect(await phone.dispatch(readPatterns(ids, watcher))).toBeNull();
  expect(progress.at(-1)).toBeLessThan(0.5);
});
