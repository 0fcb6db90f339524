import { addPatterns } from '../../../src/redux/library/patterns';
import { openPattern } from '../../../src/redux/saving/thunks';
import { createStore } from '../../../src/redux/store';
import { makeEvents } from '../../../src/utils/pattern/repair';
import { testServices } from './testServices';

/** A real store with a pattern of these events open. */
export async function openEditor(drafts, overrides = {}) {
  const services = testServices(overrides);
  const { dispatch, getState } = createStore(services);
  const [id] = await dispatch(addPatterns([{ name: 'Sample', events: makeEvents(drafts) }], null));
  await dispatch(openPattern(id));
  return {
    ...services,
    dispatch,
    getState,
    pattern: () => getState().editor.pattern,
    events: () => getState().editor.pattern.events,
    times: () => getState().editor.pattern.events.map(event => event.time),
    message: () => getState().messages.current?.text,
    plays: () => services.engine.calls.filter(call => call.method === 'play'),
  };
}

export const taps = (...times) => times.map(time => ({ type: 'transient', time }));
