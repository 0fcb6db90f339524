import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';

/** `value` runs from 0 to 1. */
export function Progress({ label, value }: { label: string; value: number }): ReactNode {
  const theme = useTheme();
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={layout.stack}
    >
      <Text variant="caption" numberOfLines={2}>
        {label}
      </Text>
      <View style={[styles.bar, { backgroundColor: theme.line }]}>
        <View style={[styles.bar, { backgroundColor: theme.text, width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
