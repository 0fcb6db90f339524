import { useCallback, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../component/theme/layout';
import { space } from '../../component/theme/tokens';
import { Choices } from '../../component/ui/Choices';
import { Header } from '../../component/ui/Header';
import { Notice } from '../../component/ui/Notice';
import { Screen } from '../../component/ui/Screen';
import { Card } from '../../component/ui/Surface';
import { Text } from '../../component/ui/Text';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { settingsChanged } from '../../redux/settings/slice';
import { EXPORT_FORMATS } from '../../utils/formats';
import { runJob, type JobWatcher } from '../../utils/job';
import type { Design } from '../../utils/pattern/types';
import { prepareShipment } from '../../utils/shipment';
import type { ScreenProps } from '../routes';
import { HandOver } from '../shared/HandOver';
import { useTask } from '../shared/useTask';
import { WithPatterns } from '../shared/WithPatterns';
import { FilePreview } from './FilePreview';
import { ShippedShapes } from './ShippedShapes';

const FORMAT_CHOICES = EXPORT_FORMATS.map(({ id, label }) => ({ value: id, label }));

function Exporter({
  designs,
  setName,
  onBack,
}: {
  designs: Design[];
  setName?: string;
  onBack(): void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const format = useAppSelector(
    state => EXPORT_FORMATS.find(({ id }) => id === state.settings.exportFormat) ?? EXPORT_FORMATS[0],
  );
  const task = useTask(
    useCallback(
      (watcher: JobWatcher) => runJob(prepareShipment(format, designs, setName), watcher),
      [format, designs, setName],
    ),
  );
  const shipment = task.result;

  return (
    <>
      <Header title="Export" subtitle={shipment?.file.name ?? ' '} onBack={onBack} />
      <ScrollView contentContainerStyle={layout.grow} alwaysBounceVertical={false}>
        <ShippedShapes designs={designs} renditions={shipment?.renditions} />
        <Choices
          label="Format"
          choices={FORMAT_CHOICES}
          value={format.id}
          onChange={exportFormat => dispatch(settingsChanged({ exportFormat }))}
          scrolls
        />
        <View style={styles.details}>
          <Text variant="caption">{format.usage}</Text>
          {!!shipment?.losses.length && (
            <Notice
              text={['Grey is your design; colour is what will play.', ...shipment.losses].join('\n• ')}
            />
          )}
          <Card style={styles.preview}>
            <View style={StyleSheet.absoluteFill}>
              <FilePreview {...task} />
            </View>
          </Card>
        </View>
      </ScrollView>
      <View style={layout.footer}>
        <HandOver file={shipment?.file} offersCopy />
      </View>
    </>
  );
}

export function ExportScreen({ route: { params }, navigation }: ScreenProps<'Export'>): ReactNode {
  return (
    <Screen>
      <WithPatterns title="Export" ids={params.ids}>
        {patterns => <Exporter designs={patterns} setName={params.setName} onBack={navigation.goBack} />}
      </WithPatterns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs },
  preview: { flexGrow: 1, minHeight: 160 },
});
