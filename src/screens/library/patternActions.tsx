import { ConfirmSheet } from '../../component/sheet/ConfirmSheet';
import type { MenuItem } from '../../component/sheet/Menu';
import { NameSheet } from '../../component/sheet/NameSheet';
import { deletePattern, duplicatePattern, renamePattern } from '../../redux/library/patterns';
import { attempt } from '../../redux/messages/attempt';
import type { AppDispatch, AppThunk } from '../../redux/types';
import type { Summary } from '../../utils/storage/summary';
import { MoveSheet } from './MoveSheet';

/** What a row offers on a swipe, on a long press and to a screen reader. */
export function patternActions({ id, name, folderId }: Summary, dispatch: AppDispatch): MenuItem[] {
  const run = (verb: string, thunk: AppThunk<Promise<unknown>>): Promise<unknown> =>
    dispatch(attempt(thunk, `Couldn't ${verb} “${name}”. Try again.`));
  return [
    {
      label: 'Rename',
      icon: 'Pencil',
      page: (
        <NameSheet
          title="Rename pattern"
          action="Rename"
          initial={name}
          onSubmit={next => run('rename', renamePattern(id, next))}
        />
      ),
    },
    { label: 'Duplicate', icon: 'Copy', run: () => run('duplicate', duplicatePattern(id)) },
    { label: 'Move to folder', icon: 'FolderInput', page: <MoveSheet id={id} folderId={folderId} /> },
    {
      label: 'Delete',
      icon: 'Trash',
      isDanger: true,
      page: (
        <ConfirmSheet
          title={`Delete “${name}”?`}
          text="It is also deleted from any device that you sync with. This can't be undone."
          action="Delete"
          onConfirm={() => run('delete', deletePattern(id))}
        />
      ),
    },
  ];
}
