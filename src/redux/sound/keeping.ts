import { decodeSound, encodeSound } from '../../utils/audio/excerpt';
import { soundOutline } from '../../utils/audio/outline';
import { soundSeconds } from '../../utils/audio/sound';
import { runJob } from '../../utils/job';
import type { Sound } from '../../utils/services/audio';
import { editorOpened, editorRebased } from '../editor/slice';
import { problemShown } from '../messages/slice';
import type { AppThunk, Runtime } from '../types';
import { soundLoaded } from './slice';

const OUTLINE_COLUMNS_PER_SECOND = 200;

function storeSound(patternId: string, read: () => Promise<string | null>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { soundStorage }) => {
    try {
      const text = await read();
      if (text) await soundStorage.setMany({ [patternId]: text });
    } catch {
      dispatch(problemShown("The pattern is saved, but its sound couldn't be kept with it."));
    }
  };
}

/** Keeps a pattern's sound on this device. It is never synced or backed up: the user has the file. */
export function keepSound(patternId: string, sound: Sound): AppThunk<Promise<void>> {
  return storeSound(patternId, () => runJob(encodeSound(sound)));
}

/** Gives a copy of a pattern the original's sound, if that has one. */
export function copySound(fromId: string, toId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { soundStorage }) =>
    dispatch(storeSound(toId, async () => (await soundStorage.getMany([fromId]))[fromId]));
}

export function startKeepingSounds({
  listen,
  dispatch,
  getState,
  services: { soundStorage, records },
}: Runtime): void {
  listen({
    actionCreator: editorOpened,
    async effect({ payload: { id } }) {
      const text = (await soundStorage.getMany([id]).catch(() => null))?.[id];
      const sound = text && (await runJob(decodeSound(text)));
      if (!sound || getState().editor.pattern?.id !== id) return;
      const seconds = soundSeconds(sound);
      const levels = Array.from(soundOutline(sound, Math.ceil(seconds * OUTLINE_COLUMNS_PER_SECOND)));
      dispatch(soundLoaded({ sound, backdrop: { levels, seconds } }));
    },
  });
  // The Editor follows its version into a conflict copy.
  listen({
    actionCreator: editorRebased,
    effect({ payload: { id } }, { getOriginalState }) {
      const oldId = getOriginalState().editor.pattern?.id;
      if (id && oldId && id !== oldId) return dispatch(copySound(oldId, id));
    },
  });

  // An open pattern can still be kept, so its sound is left for the next launch to clear.
  records.onChange(({ summaries }, changed) => {
    const isLaunch = changed.size === 0;
    const openId = getState().editor.pattern?.id;
    const deleted = summaries.filter(
      ({ id, deletedAt }) => deletedAt && id !== openId && (isLaunch || changed.has(id)),
    );
    if (deleted.length > 0) soundStorage.removeMany(deleted.map(summary => summary.id)).catch(() => {});
  });
}
