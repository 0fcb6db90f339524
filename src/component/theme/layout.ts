import { StyleSheet } from 'react-native';
import { space } from './tokens';

/** The few arrangements that most views need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spacedRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  stack: { gap: space.sm },
  margins: { paddingHorizontal: space.lg },
  banner: { marginHorizontal: space.lg, marginBottom: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  centred: { alignItems: 'center', justifyContent: 'center' },
  /** Covers its parent and lets touches through. */
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
