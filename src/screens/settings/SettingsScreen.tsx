import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSheets } from '../../component/sheet/sheets';
import { space } from '../../component/theme/tokens';
import { Choices } from '../../component/ui/Choices';
import { Header } from '../../component/ui/Header';
import { Row, SwitchRow } from '../../component/ui/Row';
import { Screen } from '../../component/ui/Screen';
import { useDevice } from '../../redux/device';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { pickAndImport } from '../../redux/importing/thunks';
import { selectIsEmpty } from '../../redux/library/selectors';
import { settingsChanged, SNAP_STEPS, type Settings } from '../../redux/settings/slice';
import { IMPORT_KINDS } from '../importing/words';
import type { ScreenProps } from '../routes';
import { BackupSheet } from '../shared/BackupSheet';
import { TYPE_CHOICES } from '../shared/eventWords';
import { FolderSettings } from './FolderSettings';
import { HapticsSettings } from './HapticsSettings';
import { Entry, Section } from './Section';
import { SyncSettings } from './SyncSettings';

const SNAP_CHOICES = SNAP_STEPS.map(value => ({ value, label: value === 0 ? 'Off' : `${value} s` }));
const WHAT_IS_SENT =
  "Sends where in Thrum's code an error happened, start-up and Play times, the app and system versions, and the phone model. Never your patterns, their names or any identifier.";

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const { appVersion } = useDevice();
  const settings = useAppSelector(state => state.settings);
  const isEmpty = useAppSelector(selectIsEmpty);
  const change = (values: Partial<Settings>): void => void dispatch(settingsChanged(values));
  return (
    <Screen>
      <Header title="Settings" onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <Section title="Editing">
          <Entry title="Grid snap" detail="A pattern with a tempo uses its own grid.">
            <Choices
              label="Grid snap"
              choices={SNAP_CHOICES}
              value={settings.snap}
              onChange={snap => change({ snap })}
            />
          </Entry>
          <Entry title="Default event type">
            <Choices
              label="Default event type"
              choices={TYPE_CHOICES}
              value={settings.defaultType}
              onChange={defaultType => change({ defaultType })}
            />
          </Entry>
        </Section>
        <HapticsSettings />
        <Section title="Library">
          <SyncSettings />
          <Row
            label="Import"
            detail={IMPORT_KINDS}
            icon="FileDown"
            onPress={() => dispatch(pickAndImport(null))}
          />
          <Row
            label="Back up library"
            icon="Archive"
            disabled={isEmpty}
            onPress={() => sheets.show(<BackupSheet title="Back up library" />)}
          />
        </Section>
        <FolderSettings />
        <Section title="Privacy">
          <SwitchRow
            label="Send anonymous diagnostics"
            detail={WHAT_IS_SENT}
            value={settings.diagnostics}
            onChange={diagnostics => change({ diagnostics })}
          />
        </Section>
        <Section title="About">
          <Entry
            title={`Thrum ${appVersion}`}
            detail="Draw a haptic pattern, feel it at once and ship it as code. No sign-in, no tracking and no personal data."
          />
          <Entry
            title="Credits"
            detail="Inter and JetBrains Mono, under the SIL Open Font License. Lucide icons, under the ISC License."
          />
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.xl, padding: space.lg, paddingTop: space.sm } });
