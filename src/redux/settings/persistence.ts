import { problemShown } from '../messages/slice';
import type { Runtime } from '../types';
import { settingsChanged, settingsLoaded, settingsSchema, type Settings } from './slice';

const KEY = 'settings';
const RETRY_MS = 3000;

function decode(text: string | null): Settings {
  try {
    return settingsSchema.parse(JSON.parse(text ?? '{}'));
  } catch {
    // The damaged record may have said no, so assume that it did.
    return settingsSchema.parse({ cloudSync: false, diagnostics: false });
  }
}

export function startSettings({ listen, dispatch, getState, services: { storage, clock } }: Runtime): void {
  let changedBeforeLoad: Partial<Settings> | null = null;
  let cancelRetry = (): void => {};

  async function save(isRetry: boolean): Promise<void> {
    cancelRetry();
    const { loaded, ...settings } = getState().settings;
    try {
      await storage.setMany({ [KEY]: JSON.stringify(settings) });
    } catch {
      if (!isRetry) dispatch(problemShown("Couldn't save your settings. Thrum will keep trying."));
      cancelRetry = clock.after(RETRY_MS, () => save(true));
    }
  }

  async function load(): Promise<void> {
    const stored = await storage.getMany([KEY]).catch(() => null);
    if (!stored) return void clock.after(RETRY_MS, load);
    dispatch(settingsLoaded({ ...decode(stored[KEY]), ...changedBeforeLoad }));
    if (changedBeforeLoad) await save(false);
  }

  listen({
    actionCreator: settingsChanged,
    async effect({ payload }) {
      if (getState().settings.loaded) await save(false);
      else changedBeforeLoad = { ...changedBeforeLoad, ...payload };
    },
  });
  void load();
}
