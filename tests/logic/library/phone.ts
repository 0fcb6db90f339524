import { edited } from '../../../src/redux/editor/slice';
import { addPatterns, readPattern } from '../../../src/redux/library/patterns';
import { selectVisibleSummaries } from '../../../src/redux/library/selectors';
import { createStore } from '../../../src/redux/store';
import { makeEvents } from '../../../src/utils/pattern/repair';
import { settle, testServices } from '../support/testServices';

export const taps = (...times) => makeEvents(times.map(time => ({ type: 'transient', time })));

/** A real store over test services, with shorthand for what a user does. */
export async function launch(overrides = {}) {
  const services = testServices(overrides);
  const { dispatch, getState } = createStore(services);
  await settle();
  const rows = () => selectVisibleSummaries(getState());
  return {
    ...services,
    dispatch,
    getState,
    rows,
    names: () =>
      rows()
        .map(row => row.name)
        .sort(),
    message: () => getState().messages.current?.text,
    async add(name, folderId = null) {
      const [id] = await dispatch(addPatterns([{ name, events: taps(0) }], folderId));
      return id;
    },
    /** All that the user made, with folders by name. */
    async designs() {
      const patterns = await Promise.all(rows().map(row => dispatch(readPattern(row.id))));
      const folderName = id => getState().library.folders.find(folder => folder.id === id)?.name;
      return patterns
        .map(({ name, events, tempo, folderId }) => ({ name, events, tempo, folder: folderName(folderId) }))
        .sort((a, b) => (a.name < b.name ? -1 : 1));
    },
    tapAt(time) {
      const { events, tempo } = getState().editor.pattern;
      dispatch(edited({ events: makeEvents([...events, ...taps(time)]), tempo, selection: [] }));
    },
    stored: async key => (await services.storage.getMany([key]))[key],
    /** A new process on the same storage. The old one's clock stands still, so it does no more. */
    relaunch: (changes = {}) => launch({ storage: services.storage, ...changes }),
  };
}

export function incoming(text) {
  const bytes = new TextEncoder().encode(text);
  return { name: 'Backup.thrum.json', size: bytes.length, read: async () => bytes };
}

export const timesOf = pattern => pattern.events.map(event => event.time);
