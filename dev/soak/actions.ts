import { edited, renamed } from '../../src/redux/editor/slice';
import { createFolder, deleteFolder, renameFolder } from '../../src/redux/library/folders';
import { addPatterns, deletePattern, movePattern, readPattern } from '../../src/redux/library/patterns';
import { selectVisibleSummaries } from '../../src/redux/library/selectors';
import { closePattern, openPattern } from '../../src/redux/saving/thunks';
import type { AppDispatch, RootState } from '../../src/redux/types';
import { settingsChanged } from '../../src/redux/settings/slice';
import type { Device } from './device';
import type { Dice } from './dice';
import { tokensOf, withToken, type Ledger } from './ledger';

const DAY_MS = 86_400_000;

interface Scene {
  device: Device;
  dispatch: AppDispatch;
  state: RootState;
  dice: Dice;
  ledger: Ledger;
}

/** It may reject, as the app's own actions do when storage fails. */
type Action = (scene: Scene) => unknown;

/** Mostly the same one on every device, so that conflicts are common. */
function somePattern({ state, dice }: Scene): string | undefined {
  const ids = selectVisibleSummaries(state).map(row => row.id);
  return dice.chance(0.5) ? ids.sort()[0] : dice.pick(ids);
}

function someFolder({ state, dice }: Scene): string | null {
  return dice.pick(state.library.folders)?.id ?? null;
}

async function create(scene: Scene): Promise<void> {
  const token = ++scene.ledger.lastToken;
  await scene.dispatch(
    addPatterns([{ name: `Pattern ${token}`, events: withToken([], token) }], someFolder(scene)),
  );
  scene.ledger.saved.add(token);
}

async function open(scene: Scene): Promise<void> {
  const id = somePattern(scene);
  await (id ? scene.dispatch(openPattern(id)) : create(scene));
}

function edit(scene: Scene): Promise<void> | void {
  const { pattern } = scene.state.editor;
  if (!pattern) return open(scene);
  const token = ++scene.ledger.lastToken;
  scene.device.unsavedTokens.add(token);
  scene.dispatch(edited({ events: withToken(pattern.events, token), selection: [] }));
  if (scene.dice.chance(0.1)) scene.dispatch(renamed(`Pattern ${token}`));
}

/** A move is a save, so it takes a token with it: no other save may be ahead of it in the queue. */
async function move(scene: Scene): Promise<void> {
  const { pattern } = scene.state.editor;
  if (!pattern || scene.device.app.calls.some(call => call.to === 'storage')) return;
  edit(scene);
  await scene.dispatch(movePattern(pattern.id, someFolder(scene)));
}

/** Deleting is done from the Library, so the Editor closes first and no other is on its way. */
async function remove(scene: Scene): Promise<void> {
  const { dispatch, ledger, device } = scene;
  const id = somePattern(scene);
  if (!id || device.app.calls.some(call => call.to === 'storage')) return;
  void dispatch(closePattern());
  // The ledger must learn exactly what is deleted, so the read just ahead of the delete is spared failure.
  const { app } = device;
  app.isSpared = true;
  const reading = dispatch(readPattern(id)).finally(() => (app.isSpared = false));
  const [pattern] = await Promise.all([reading, dispatch(deletePattern(id))]);
  ledger.deleted.push(tokensOf(pattern));
}

function changeFolder(scene: Scene): Promise<unknown> {
  const { dispatch, dice } = scene;
  const id = someFolder(scene);
  const name = dice.uuid().slice(0, 4);
  if (!id || dice.chance(0.3)) return dispatch(createFolder(name));
  return dispatch(dice.chance(0.6) ? renameFolder(id, name) : deleteFolder(id));
}

/** What users do, and what befalls their phones, each with its weight. */
export const ACTIONS: [number, Action][] = [
  [50, edit],
  [8, open],
  [2, create],
  [4, move],
  [6, remove],
  [6, changeFolder],
  [5, ({ dispatch }) => dispatch(closePattern())],
  [3, ({ device, dice }) => device.app.foreground.tell(dice.chance(0.5))],
  [2, ({ dispatch, dice }) => dispatch(settingsChanged({ cloudSync: dice.chance(0.75) }))],
  [6, ({ device, dice }) => device.setOnline(dice.chance(0.7))],
  [3, ({ device, dice }) => device.cloud.setMode(dice.chance(0.75) ? 'normal' : 'full')],
  [3, ({ device, dice }) => (device.clockError = dice.pick([-DAY_MS, 0, DAY_MS]) ?? 0)],
  [5, ({ device }) => device.killAndRelaunch()],
];
