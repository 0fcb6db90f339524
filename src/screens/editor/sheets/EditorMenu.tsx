import type { ReactNode } from 'react';
import { Menu } from '../../../component/sheet/Menu';
import { NameSheet } from '../../../component/sheet/NameSheet';
import { renamed } from '../../../redux/editor/slice';
import { pasteAtPlayhead, selectAll } from '../../../redux/editor/thunks';
import { openNewVariant } from '../../../redux/editor/variants';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectVisibleSummaries } from '../../../redux/library/selectors';
import { attempt } from '../../../redux/messages/attempt';
import { MAX_COMPARED } from '../../../utils/pattern/limits';
import { variantsOf } from '../../../utils/pattern/variants';
import { useAppNavigation } from '../../routes';
import { EventListSheet } from './EventListSheet';
import { TempoSheet } from './TempoSheet';

export function RenameOpenPattern(): ReactNode {
  const dispatch = useAppDispatch();
  const name = useAppSelector(state => state.editor.pattern?.name);
  return (
    <NameSheet
      title="Rename pattern"
      action="Rename"
      initial={name}
      onSubmit={async next => dispatch(renamed(next))}
    />
  );
}

export function EditorMenu(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { pattern, copied } = useAppSelector(state => state.editor);
  const library = useAppSelector(selectVisibleSummaries);
  if (!pattern) return null;
  const ids = variantsOf<{ id: string; name: string }>(pattern, library, MAX_COMPARED).map(
    variant => variant.id,
  );
  return (
    <Menu
      title={pattern.name}
      items={[
        {
          label: 'New variant',
          icon: 'GitBranch',
          run: () => dispatch(attempt(openNewVariant(), "Couldn't make a variant. Try again.")),
        },
        ids.length > 1 && {
          label: 'Compare variants',
          icon: 'Columns2',
          run: () => navigation.navigate('Compare', { ids }),
        },
        { label: 'Tempo…', icon: 'Metronome', page: <TempoSheet /> },
        { label: 'Event list', icon: 'List', page: <EventListSheet /> },
        pattern.events.length > 1 && {
          label: 'Select all',
          icon: 'SquareDashed',
          run: () => dispatch(selectAll()),
        },
        copied.length > 0 && {
          label: 'Paste at playhead',
          icon: 'ClipboardPaste',
          run: () => dispatch(pasteAtPlayhead()),
        },
        { label: 'Rename', icon: 'Pencil', page: <RenameOpenPattern /> },
      ]}
    />
  );
}
