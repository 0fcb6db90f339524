import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetPage } from '../../component/sheet/SheetPage';
import { useSheets } from '../../component/sheet/sheets';
import { layout } from '../../component/theme/layout';
import { TARGET } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { Chip } from '../../component/ui/Chip';
import { Progress } from '../../component/ui/Progress';
import { Text } from '../../component/ui/Text';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { filesSkipped } from '../../redux/importing/slice';
import { endImport } from '../../redux/importing/thunks';
import { patternNameOf } from '../../utils/formats/fileName';
import { FromMidi } from './FromMidi';
import { FromSound } from './FromSound';
import { ImportResults } from './ImportResults';

function ImportSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const { close } = useSheets();
  const { queue, progress, asking, results } = useAppSelector(state => state.importing);
  useEffect(() => () => dispatch(endImport()), [dispatch]);

  if (queue.length === 0) return <ImportResults results={results} />;
  const { file, name = patternNameOf(file.name) } = queue[0];
  const total = results.length + queue.length;
  // Among several files, what became of the others is still to be shown.
  const skip = (count: number): void => (total === 1 ? close() : void dispatch(filesSkipped(count)));

  const working = (
    <SheetPage title="Importing">
      <View style={layout.spacedRow}>
        <View style={layout.fill}>
          <Progress label={file.name} value={(results.length + progress) / total} />
        </View>
        <Chip label="Cancel" onPress={() => skip(queue.length)} />
      </View>
      <Text variant="caption" style={styles.clearOfButtons}>
        Files are read on this device, and left as they are.
      </Text>
    </SheetPage>
  );
  if (!asking) return working;
  const Form = asking === 'sound' ? FromSound : FromMidi;
  const skipButton = (
    <Button label={total === 1 ? 'Cancel' : 'Skip'} onPress={() => skip(1)} style={layout.grow} />
  );
  return <Form key={results.length} file={file} name={name} skipButton={skipButton} whileOpening={working} />;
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

// Keeps Cancel above where Add just was, out of reach of a double tap.
const styles = StyleSheet.create({ clearOfButtons: { minHeight: TARGET } });
