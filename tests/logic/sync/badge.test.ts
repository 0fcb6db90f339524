import { expect, test, vi } from 'vitest';
import { cloudServer } from '../../../dev/cloudServer';
import { settingsChanged } from '../../../src/redux/settings/slice';
import { retrySync } from '../../../src/redux/sync/slice';
import { answerNewAccount, chooseSyncFolder } from '../../../src/redux/sync/thunks';
import { pair, sync, syncingPhone } from './phones';

test('an offline edit shows Offline, outlasts a relaunch, and syncs on reconnect', async () => {
  const { a, b, id } = await pair();
  a.network.set(false);
  await a.edit(id, 1);
  await sync(a, b);
  expect([a.badge().label, await b.contents()]).toEqual(['Offline', ['Tap: 0']]);

  const again = await a.relaunch();
  again.network.set(false);
  await sync(again);
  expect([again.badge().label, await again.contents()]).toEqual(['Offline', ['Tap: 0 1']]);
  again.network.set(true);
  expect(again.badge().label).toBe('Syncing');
  await sync(again, b);
  expect([again.badge().label, await b.contents()]).toEqual(['Synced', ['Tap: 0 1']]);
});

test('Synced means uploaded', async () => {
  const { a, id } = await pair();
  a.cloud.setLate(true);
  await a.edit(id, 1);
  expect(a.badge().label).toBe('Syncing');
  await sync(a);
  expect(a.badge().label).toBe('Syncing');
  a.cloud.deliver(id);
  await sync(a);
  expect(a.badge().label).toBe('Synced');
});

test('a slow cloud never blocks editing', async () => {
  const { a, b, id } = await pair();
  a.cloud.setMode('slow');
  for (const time of [1, 2, 3, 4, 5]) {
    await a.edit(id, time);
    await a.clock.advance(1000);
    expect(a.badge().label).toBe('Syncing');
  }
  await a.clock.advance(20_000);
  await sync(b);
  expect([a.badge().label, await b.contents()]).toEqual(['Synced', ['Tap: 0 1 2 3 4 5']]);
});

test.each([
  ['refusing', 'refused'],
  ['full', 'is full'],
  ['signed-out', 'signed out'],
])('a %s cloud shows Cloud unavailable with the reason, and keeps the data', async (mode, reason) => {
  const { a, b, id } = await pair();
  a.cloud.setMode(mode);
  await a.edit(id, 1);
  await sync(a);
  expect(a.badge()).toMatchObject({ label: 'Cloud unavailable', reason: expect.stringContaining(reason) });
  a.cloud.setMode('normal');
  await sync(a, b);
  expect([a.badge().label, await b.contents()]).toEqual(['Synced', ['Tap: 0 1']]);
});

test('retries back off to five minutes; a save waits its turn, and Retry does not', async () => {
  const phone = await syncingPhone({ mode: 'refusing' });
  const times = [];
  vi.spyOn(phone.cloud, 'list').mockImplementation(async () => {
    times.push(phone.clock.now());
    throw new Error('Refused');
  });
  await phone.clock.advance(1_200_000);
  const waits = times.slice(1).map((time, i) => (time - times[i]) / 1000);
  expect(waits).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);

  await phone.add('Tap');
  await phone.clock.advance(1000);
  expect(times).toHaveLength(11);
  phone.dispatch(retrySync());
  expect(phone.badge().label).toBe('Syncing');
  await phone.clock.advance(1000);
  expect(times).toHaveLength(12);
});

test('with sync off the cloud is untouched, also at launch, and turning it on loses nothing', async () => {
  const { a, b, id } = await pair();
  a.dispatch(settingsChanged({ cloudSync: false }));
  const off = await a.relaunch();
  const listing = vi.spyOn(off.cloud, 'list');
  await off.edit(id, 1);
  await sync(off, b);
  await b.edit(id, 2);
  await sync(off, b);
  expect([off.badge(), listing.mock.calls]).toEqual([null, []]);

  off.dispatch(settingsChanged({ cloudSync: true }));
  await sync(off, b);
  for (const phone of [off, b]) expect(await phone.contents()).toEqual(['Tap (conflict): 0 1', 'Tap: 0 2']);
});

test('a different account gets nothing until the user agrees', async () => {
  const { a, id } = await pair();
  const server = cloudServer({ account: 'another' });
  const phone = await a.relaunch({ server });
  await sync(phone);
  expect(phone.badge()).toMatchObject({ state: 'unavailable', remedy: 'confirm-account' });

  await phone.dispatch(answerNewAccount(false));
  expect(phone.badge()).toBeNull();
  phone.dispatch(settingsChanged({ cloudSync: true }));
  await sync(phone);
  expect([phone.badge().remedy, server.files.size]).toEqual(['confirm-account', 0]);

  await phone.dispatch(answerNewAccount(true));
  await sync(phone);
  expect([phone.badge().label, [...server.files.keys()]]).toEqual(['Synced', [id]]);
});

test('on Android there is no badge until a folder is chosen, and a lost folder is asked for again', async () => {
  const phone = await syncingPhone({ usesFolder: true, mode: 'no-folder' });
  await phone.add('Tap');
  expect(phone.badge()).toBeNull();
  await sync(phone);
  expect(phone.badge()).toBeNull();

  await phone.dispatch(chooseSyncFolder());
  await sync(phone);
  expect(phone.badge()).toMatchObject({
    label: 'Synced',
    reason: expect.stringContaining('written to “Thrum”'),
  });

  phone.cloud.setMode('folder-lost');
  await sync(phone);
  expect(phone.badge()).toMatchObject({ label: 'Cloud unavailable', remedy: 'choose-folder' });
});
