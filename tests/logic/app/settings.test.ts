import { expect, test } from 'vitest';
import { settingsChanged } from '../../../src/redux/settings/slice';
import { createStore } from '../../../src/redux/store';
import { settle, testServices } from '../support/testServices';

test('a change made while storage cannot be read loses no stored setting', async () => {
  const services = testServices();
  await services.storage.setMany({ settings: '{"diagnostics":false}' });
  services.storage.failing.reads = true;
  const store = createStore(services);
  store.dispatch(settingsChanged({ snap: 0.1 }));
  await settle();
  expect(store.getState().settings.loaded).toBe(false);

  services.storage.failing.reads = false;
  await services.clock.advance(3000);
  const relaunched = createStore(services);
  await settle();
  expect(relaunched.getState().settings).toMatchObject({ loaded: true, diagnostics: false, snap: 0.1 });
});

test('damaged settings send nothing anywhere', async () => {
  const services = testServices();
  await services.storage.setMany({ settings: '{"diagn' });
  const store = createStore(services);
  await settle();
  expect(store.getState().settings).toMatchObject({
    loaded: true,
    diagnostics: false,
    cloudSync: false,
    snap: 0.05,
  });
});
