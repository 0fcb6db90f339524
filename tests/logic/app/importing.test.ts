import { strToU8 } from 'fflate';
import { expect, test, vi } from 'vitest';
import { filesArrived } from '../../../src/redux/importing/slice';
import { endImport } from '../../../src/redux/importing/thunks';
import { createStore } from '../../../src/redux/store';
import { settle, testServices } from '../support/testServices';

const GOOD = strToU8('{"Pattern":[{"Event":{"EventType":"HapticTransient","Time":0}}]}');
const arrival = (name, more = {}) => ({
  folderId: null,
  file: { name, size: GOOD.length, read: async () => GOOD, ...more },
});

async function imported(services, ...arrivals) {
  const store = createStore(services);
  store.dispatch(filesArrived(arrivals));
  while (store.getState().importing.queue.length > 0) await settle();
  return store.getState();
}

test('an oversized file is refused unread, and an unreadable one stops nothing', async () => {
  const read = vi.fn(async () => GOOD);
  const unreadable = arrival('b', { read: () => Promise.reject(new Error('EIO')) });
  const { importing, library } = await imported(
    testServices(),
    arrival('a', { size: 26 * 2 ** 20, read }),
    unreadable,
    arrival('c.ahap'),
  );
  expect(importing.results.map(result => result.refusal)).toEqual([
    expect.stringContaining('25 MB'),
    expect.stringContaining("Couldn't read"),
    undefined,
  ]);
  expect(read.mock.calls).toEqual([[256]]);
  expect(library.summaries).toMatchObject([{ name: 'c' }]);
});

test('a file that cannot be saved is reported as not added', async () => {
  const services = testServices();
  services.storage.failing.writes = true;
  const { importing } = await imported(services, arrival('a'));
  expect(importing.results).toMatchObject([{ ids: [], refusal: expect.stringContaining("Couldn't save") }]);
});

test('a long file that is imported twice gets two folders that can be told apart', async () => {
  const Pattern = [0, 40].map(Time => ({ Event: { EventType: 'HapticTransient', Time } }));
  const read = async () => strToU8(JSON.stringify({ Pattern }));
  const { library } = await imported(
    testServices(),
    arrival('Song.ahap', { read }),
    arrival('song.ahap', { read }),
  );
  expect(library.folders.map(folder => folder.name)).toEqual(['Song', 'song 2']);
});

test('a cancelled import adds nothing more, and says so', async () => {
  const store = createStore(testServices());
  store.dispatch(filesArrived([arrival('a'), arrival('b')]));
  store.dispatch(endImport());
  await settle();
  expect(store.getState().library.summaries).toEqual([]);
  expect(store.getState().messages.current.text).toContain('2 files unfinished');
});
