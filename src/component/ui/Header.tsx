import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const HEADER_HEIGHT = 56;

interface Props {
  title: string;
  subtitle?: ReactNode;
  onBack(): void;
  onRename?(): void;
}

export function Header({ title, subtitle, onBack, onRename, children }: PropsWithChildren<Props>): ReactNode {
  const words = (
    <>
      <Text
        variant="title"
        role="heading"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        ellipsizeMode="middle"
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" maxFontSizeMultiplier={1.1} numberOfLines={1} ellipsizeMode="middle">
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  return (
    <View style={styles.header}>
      <IconButton label="Back" icon="ChevronLeft" onPress={onBack} />
      {onRename ? (
        <Touchable label={`Rename ${title}`} onPress={onRename} style={styles.words}>
          {words}
        </Touchable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
  },
  words: { flex: 1, minHeight: TARGET, justifyContent: 'center', paddingRight: space.sm },
});
