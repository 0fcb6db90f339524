import { expect, test } from 'vitest';
import { listeners } from '../../../dev/listeners';
import { renamed, selected, undone } from '../../../src/redux/editor/slice';
import { deletePattern, readPattern, renamePattern } from '../../../src/redux/library/patterns';
import { selectSaveStatus } from '../../../src/redux/saving/slice';
import { closePattern, openPattern, saveNow } from '../../../src/redux/saving/thunks';
import { settle } from '../support/testServices';
import { launch, timesOf } from './phone';

async function editing() {
  const errors = listeners();
  const phone = await launch({
    diagnostics: { endpoint: null, onUnhandled: errors.add, raise: errors.tell },
  });
  const id = await phone.add('Tap');
  await phone.dispatch(openPattern(id));
  return {
    phone,
    id,
    status: () => selectSaveStatus(phone.getState()),
    savedTimes: async () => timesOf(await (await phone.relaunch()).dispatch(readPattern(id))),
  };
}

test('an edit is saved 1 s after the last change', async () => {
  const { phone, status, savedTimes } = await editing();
  phone.dispatch(selected(['1']));
  expect(status()).toBe('saved');
  phone.tapAt(1);
  await phone.clock.advance(600);
  phone.tapAt(2);
  await phone.clock.advance(999);
  expect([status(), await savedTimes()]).toEqual(['saving', [0]]);
  await phone.clock.advance(1);
  expect([status(), await savedTimes()]).toEqual(['saved', [0, 1, 2]]);

  phone.dispatch(undone());
  await phone.clock.advance(1000);
  expect(await savedTimes()).toEqual([0, 1]);
});

test('unbroken editing is saved 5 s after the first change', async () => {
  const { phone, savedTimes } = await editing();
  for (let i = 1; i <= 10; i++) {
    expect(await savedTimes()).toEqual([0]);
    phone.tapAt(i);
    await phone.clock.advance(500);
  }
  expect(await savedTimes()).toHaveLength(11);
});

test.each([
  ['Back', phone => phone.dispatch(closePattern())],
  ['Export', phone => phone.dispatch(saveNow())],
  ['an uncaught error', phone => phone.diagnostics.raise(new Error('Fatal'))],
  ['backgrounding', phone => phone.appState.set(false)],
])('%s saves at once', async (_name, act) => {
  const { phone, savedTimes } = await editing();
  phone.tapAt(1);
  act(phone);
  await settle();
  expect(await savedTimes()).toEqual([0, 1]);
});

test('edits made during a write are saved next, with no conflict', async () => {
  const { phone, status, savedTimes } = await editing();
  const { setMany } = phone.storage;
  phone.storage.setMany = entries => {
    phone.storage.setMany = setMany;
    phone.tapAt(2);
    phone.dispatch(renamed('Knock'));
    return setMany(entries);
  };
  phone.tapAt(1);
  await phone.dispatch(saveNow());
  expect(status()).toBe('saving');
  await Promise.all([phone.dispatch(saveNow()), phone.dispatch(saveNow())]);
  expect([phone.names(), await savedTimes()]).toEqual([['Knock'], [0, 1, 2]]);
});

test('a failed save is shown, outlives Back, and is retried until it works', async () => {
  const { phone, id, status, savedTimes } = await editing();
  phone.storage.failing.writes = true;
  phone.tapAt(1);
  await phone.dispatch(closePattern());
  expect(phone.message()).toContain("Couldn't save “Tap”");
  await phone.clock.advance(20_000);
  expect(status()).toBe('failed');
  expect(timesOf(await phone.dispatch(readPattern(id)))).toEqual([0, 1]);

  await phone.dispatch(openPattern(id));
  phone.tapAt(2);
  await phone.dispatch(closePattern());
  phone.storage.failing.writes = false;
  await phone.clock.advance(3000);
  expect([status(), phone.names(), await savedTimes()]).toEqual(['saved', ['Tap'], [0, 1, 2]]);
});

test('renaming an open pattern keeps its unsaved edit and its undo steps', async () => {
  const { phone, id, savedTimes } = await editing();
  phone.tapAt(1);
  await phone.dispatch(renamePattern(id, 'Knock'));
  expect(await savedTimes()).toEqual([0, 1]);
  phone.dispatch(undone());
  await phone.dispatch(closePattern());
  expect([phone.names(), await savedTimes()]).toEqual([['Knock'], [0]]);
});

test('an unsaved edit does not bring back a pattern that the user then deleted', async () => {
  const { phone, id, status } = await editing();
  phone.tapAt(1);
  await phone.dispatch(deletePattern(id));
  await phone.clock.advance(5000);
  expect([status(), phone.names()]).toEqual(['saved', []]);
});

test('an edit whose record was damaged meanwhile is saved beside it', async () => {
  const { phone, id } = await editing();
  await phone.storage.setMany({ [`pattern:${id}`]: 'damaged' });
  phone.tapAt(1);
  await phone.dispatch(saveNow());
  expect((await phone.relaunch()).rows()).toMatchObject([{ name: 'Tap (conflict)', eventCount: 2 }]);
  expect(await phone.stored(`pattern:${id}`)).toBe('damaged');
});
