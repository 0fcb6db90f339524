import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../component/theme/layout';
import { space } from '../../component/theme/tokens';
import { Text } from '../../component/ui/Text';
import { PatternShape, SHAPE_COLUMNS } from '../../component/waveform/PatternShape';
import { playLength } from '../../utils/pattern/measure';
import { sampleOutline } from '../../utils/pattern/thumbnail';
import type { Design, HapticEvent } from '../../utils/pattern/types';

const MOST_SHOWN = 4;

function Overlaid({
  drawn,
  played = drawn,
  height,
}: {
  drawn: HapticEvent[];
  played?: HapticEvent[];
  height: number;
}): ReactNode {
  const seconds = Math.max(playLength(drawn), playLength(played));
  const behind = useMemo(
    () => (played === drawn ? undefined : sampleOutline(drawn, SHAPE_COLUMNS, seconds)),
    [drawn, played, seconds],
  );
  return <PatternShape events={played} behind={behind} seconds={seconds} height={height} />;
}

/** What the chosen format will play, in colour, over the design in grey. */
export function ShippedShapes({
  designs,
  renditions,
}: {
  designs: Design[];
  renditions?: HapticEvent[][];
}): ReactNode {
  const isSet = designs.length > 1;
  return (
    <View accessible role="img" aria-label="What will play, over the design" style={styles.shapes}>
      {designs.slice(0, MOST_SHOWN).map(({ name, events }, index) => (
        <View key={index} style={layout.spacedRow}>
          {isSet && (
            <Text variant="caption" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
          )}
          <View style={layout.fill}>
            <Overlaid drawn={events} played={renditions?.[index]} height={isSet ? 24 : 56} />
          </View>
        </View>
      ))}
      {designs.length > MOST_SHOWN && <Text variant="caption">and {designs.length - MOST_SHOWN} more</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  shapes: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
  name: { width: '30%' },
});
