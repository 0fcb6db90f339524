import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { layout } from '../../component/theme/layout';
import { Button } from '../../component/ui/Button';
import { Chip } from '../../component/ui/Chip';
import { Text } from '../../component/ui/Text';
import { MAX_COMPARED } from '../../utils/pattern/limits';
import { useAppNavigation } from '../routes';

export function PickBar({ ids, onDone }: { ids: string[]; onDone(): void }): ReactNode {
  const navigation = useAppNavigation();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onDone();
        return true;
      });
      return () => subscription.remove();
    }, [onDone]),
  );

  function compare(): void {
    onDone();
    navigation.navigate('Compare', { ids });
  }
  function exportSet(): void {
    onDone();
    navigation.navigate('Export', { ids, setName: ids.length > 1 ? 'Patterns' : undefined });
  }

  return (
    <>
      <View style={layout.spacedRow}>
        <Text variant="caption" role="status" style={layout.fill}>
          {ids.length} picked. Compare takes 2 to {MAX_COMPARED}.
        </Text>
        <Chip label="Cancel" onPress={onDone} />
      </View>
      <View style={layout.wrap}>
        <Button
          label="Export"
          icon="Share"
          disabled={ids.length === 0}
          onPress={exportSet}
          style={layout.grow}
        />
        <Button
          label="Compare"
          icon="Columns2"
          kind="primary"
          disabled={ids.length < 2 || ids.length > MAX_COMPARED}
          onPress={compare}
          style={layout.grow}
        />
      </View>
    </>
  );
}
