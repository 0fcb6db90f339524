import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { space, TARGET, type } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Card } from './Surface';

interface Props {
  value: string;
  onChange(value: string): void;
}

export function SearchField({ value, onChange, children }: PropsWithChildren<Props>): ReactNode {
  const theme = useTheme();
  return (
    <Card style={styles.field}>
      <Icon name="Search" size={18} color="secondary" />
      <TextInput
        aria-label="Search"
        placeholder="Search"
        placeholderTextColor={theme.secondary}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.input, { color: theme.text }]}
      />
      {value !== '' && <IconButton label="Clear search" icon="X" onPress={() => onChange('')} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingLeft: space.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: space.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: type.body.fontFamily,
    fontSize: 16,
  },
});
