import { useEffect, type ReactNode } from 'react';
import { SheetPage } from '../../component/sheet/SheetPage';
import { useSheets } from '../../component/sheet/sheets';
import { Button } from '../../component/ui/Button';
import { Progress } from '../../component/ui/Progress';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { endImport } from '../../redux/importing/thunks';
import { FromMidi } from './FromMidi';
import { FromSound } from './FromSound';
import { ImportResults } from './ImportResults';

function ImportSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const { close } = useSheets();
  const { queue, progress, asking, results } = useAppSelector(state => state.importing);
  useEffect(() => () => dispatch(endImport()), [dispatch]);

  if (queue.length === 0) return <ImportResults results={results} />;
  const { file } = queue[0];
  const working = (
    <SheetPage title="Importing" footer={<Button label="Cancel" onPress={close} />}>
      <Progress label={file.name} value={(results.length + progress) / (results.length + queue.length)} />
    </SheetPage>
  );
  if (asking === 'sound') return <FromSound key={results.length} file={file} whileOpening={working} />;
  if (asking === 'midi') return <FromMidi key={results.length} file={file} whileOpening={working} />;
  return working;
}

/** Shows the import sheet when files arrive, from the picker or from another app. */
export function ImportWatcher(): ReactNode {
  const { show } = useSheets();
  const isImporting = useAppSelector(
    ({ importing }) => importing.queue.length + importing.results.length > 0,
  );
  useEffect(() => {
    if (isImporting) show(<ImportSheet />);
  }, [isImporting, show]);
  return null;
}
