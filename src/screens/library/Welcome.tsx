import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSheets } from '../../component/sheet/sheets';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { EmptyState } from '../../component/ui/EmptyState';
import { PatternShape } from '../../component/waveform/PatternShape';
import { useAppDispatch } from '../../redux/hooks';
import { pickAndImport } from '../../redux/importing/thunks';
import { makeEvents } from '../../utils/pattern/repair';
import { useAppNavigation } from '../routes';
import { NewPatternSheet } from './NewPatternSheet';

const ILLUSTRATION = makeEvents([
  { type: 'transient', time: 0.02, intensity: 0.5, sharpness: 0.3 },
  { type: 'transient', time: 0.1, intensity: 0.75, sharpness: 0.6 },
  {
    type: 'continuous',
    time: 0.18,
    duration: 0.4,
    intensity: 0.9,
    sharpness: 0,
    envelope: { enabled: true, attack: 0.06, decay: 0.12, sustain: 0.5, release: 0.14 },
  },
  { type: 'transient', time: 0.64, intensity: 1, sharpness: 1 },
]);

/** The Library before its first pattern. */
export function Welcome(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const sheets = useSheets();
  const picture = (
    <View style={{ marginBottom: space.xl }}>
      <PatternShape events={ILLUSTRATION} height={96} />
    </View>
  );
  return (
    <EmptyState
      picture={picture}
      title="No patterns yet"
      text="Draw a haptic pattern, feel it at once and ship it as code."
    >
      <Button
        label="New pattern"
        icon="Plus"
        kind="primary"
        onPress={() => sheets.show(<NewPatternSheet initialFolderId={null} />)}
      />
      <Button
        label="Starters"
        icon="Sparkles"
        onPress={() => navigation.navigate('Starters', { folderId: null })}
      />
      <Button label="Import" icon="FileDown" onPress={() => dispatch(pickAndImport(null))} />
    </EmptyState>
  );
}
