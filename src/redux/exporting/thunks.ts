import type { OutgoingFile } from '../../utils/services/files';
import { attempt } from '../messages/attempt';
import { noticeShown } from '../messages/slice';
import type { AppThunk } from '../types';

export function copyText(text: string): AppThunk<Promise<unknown>> {
  return attempt(async (dispatch, _getState, { clipboard }) => {
    await clipboard.copy(text);
    dispatch(noticeShown('Copied'));
  }, "Couldn't copy. Try Save to Files.");
}

export function saveFile(file: OutgoingFile): AppThunk<Promise<unknown>> {
  return attempt(async (dispatch, _getState, { files }) => {
    if (await files.save(file)) dispatch(noticeShown(`Saved ${file.name}`));
  }, "Couldn't save the file. Check that there is free space, and try again.");
}

export function shareFile(file: OutgoingFile): AppThunk<Promise<unknown>> {
  return attempt(
    (_dispatch, _getState, { files }) => files.share(file),
    "Couldn't share the file. Try Save to Files.",
  );
}
