import { expect, test } from 'vitest';
import { openNewVariant } from '../../../src/redux/editor/variants';
import { deletePattern, duplicatePattern } from '../../../src/redux/library/patterns';
import { closePattern, keepOpenPattern, openPattern, saveNow } from '../../../src/redux/saving/thunks';
import { keepSound } from '../../../src/redux/sound/keeping';
import { silentSound } from '../../../src/utils/audio/sound';
import { settle } from '../support/testServices';
import { pair, sync } from '../sync/phones';
import { launch } from './phone';

async function saveOverDamage(phone, id) {
  await phone.storage.setMany({ [`pattern:${id}`]: 'damaged' });
  phone.tapAt(1);
  await phone.dispatch(saveNow());
}

async function duplicateAndDelete(phone, id) {
  await phone.dispatch(duplicatePattern(id));
  await phone.dispatch(deletePattern(id));
}

test.each([
  ['Loop copy', duplicateAndDelete],
  ['Loop 2', phone => phone.dispatch(openNewVariant())],
  ['Loop (conflict)', saveOverDamage],
])('“%s” opens with the sound of its original', async (name, makeCopy) => {
  const phone = await launch();
  const id = await phone.add('Loop');
  await phone.dispatch(keepSound(id, silentSound(0.5)));
  await phone.dispatch(openPattern(id));
  await makeCopy(phone, id);
  await settle();
  await phone.dispatch(openPattern(phone.rows().find(row => row.name === name).id));
  await expect.poll(() => phone.getState().sound.kept?.backdrop.seconds).toBe(0.5);
});

test.each([
  ['stays if it is kept', keepOpenPattern, 1],
  ['is cleared if it is let go', closePattern, 0],
])('the sound of an open pattern that is deleted elsewhere %s', async (_outcome, decide, soundsLeft) => {
  const { a, b, id } = await pair();
  await a.dispatch(keepSound(id, silentSound(0.5)));
  await a.dispatch(openPattern(id));
  await b.dispatch(deletePattern(id));
  await sync(a, b);
  await a.dispatch(decide());
  await a.relaunch({ soundStorage: a.soundStorage });
  expect(await a.soundStorage.getAllKeys()).toHaveLength(soundsLeft);
});
