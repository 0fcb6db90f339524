import { memo, useMemo, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { space } from '../theme/tokens';
import { Text } from './Text';

const CHUNK_LINES = 60;
/** A wider line of text is more than a phone will draw. */
const MAX_COLUMNS = 240;

function chunksOf(text: string): string[][] {
  const lines = text.trimEnd().split('\n');
  return Array.from({ length: Math.ceil(lines.length / CHUNK_LINES) }, (_, i) =>
    lines.slice(i * CHUNK_LINES, (i + 1) * CHUNK_LINES),
  );
}

/** Read-only numbered text that scrolls both ways. Only the lines near the view are rendered. */
export const CodePreview = memo(function CodePreview({ text }: { text: string }): ReactNode {
  const chunks = useMemo(() => chunksOf(text), [text]);
  const digits = String((chunks.length - 1) * CHUNK_LINES + chunks[chunks.length - 1].length).length;
  return (
    <ScrollView horizontal role="region" aria-label="Preview" contentContainerStyle={layout.grow}>
      <FlatList
        data={chunks}
        tabIndex={0}
        initialNumToRender={2}
        nestedScrollEnabled
        contentContainerStyle={styles.page}
        renderItem={({ item: lines, index }) => (
          <View style={styles.chunk}>
            <Text variant="code" color="secondary" aria-hidden>
              {lines.map((_, i) => String(index * CHUNK_LINES + i + 1).padStart(digits)).join('\n')}
            </Text>
            <Text variant="code">
              {lines
                .map(line => (line.length > MAX_COLUMNS ? `${line.slice(0, MAX_COLUMNS)}…` : line))
                .join('\n')}
            </Text>
          </View>
        )}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  page: { padding: space.md },
  chunk: { flexDirection: 'row', gap: space.md },
});
