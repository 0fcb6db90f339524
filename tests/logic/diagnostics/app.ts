import { settingsChanged } from '../../../src/redux/settings/slice';
import { createStore } from '../../../src/redux/store';
import { settle, testServices } from '../support/testServices';

export async function queued(storage) {
  await settle();
  const { diagnostics } = await storage.getMany(['diagnostics']);
  return JSON.parse(diagnostics ?? '[]').map(report => report.payload);
}

/** The app's store, in a build that reports to `endpoint`. */
export function launch(endpoint, overrides = {}) {
  const services = testServices(overrides);
  const listeners = [];
  services.diagnostics = {
    ...services.diagnostics,
    endpoint,
    onUnhandled: listener => listeners.push(listener),
  };
  const store = createStore(services);
  return {
    ...services,
    store,
    unhandled: (error, source = 'uncaught') =>
      Promise.all(listeners.map(listener => listener(error, source))),
    switchTo: diagnostics => store.dispatch(settingsChanged({ diagnostics })),
  };
}

/** Errors with different columns count as different faults. */
export const faultAt = column =>
  Object.assign(new TypeError('x'), {
    stack: `TypeError: x\n    at f (address at main.jsbundle:1:${column})`,
  });
