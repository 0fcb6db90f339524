import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../component/theme/layout';
import { READABLE_WIDTH, space } from '../../component/theme/tokens';
import { useSize, type Size } from '../../component/ui/useSize';
import { TransportBar } from './TransportBar';

interface Props {
  renderCanvas(size: Size): ReactNode;
  toolbar: ReactNode;
}

/** The toolbar, a full inspector and the transport bar. */
const CONTROLS_HEIGHT = 392;
const LEAST_CANVAS = 184;
/** Only a keyboard leaves less than this. The field being typed in then gets the room. */
const CRAMPED_HEIGHT = 440;
const LEAST_FOR_TRANSPORT = 330;

/** A canvas over its tools. The canvas is sized by the screen alone, so it holds still as panels change. */
export function Workbench({ renderCanvas, toolbar, children }: PropsWithChildren<Props>): ReactNode {
  const [{ width, height }, onLayout] = useSize();
  const canvasHeight = Math.round(Math.max(LEAST_CANVAS, Math.min(height - CONTROLS_HEIGHT, width * 0.92)));
  return (
    <View style={layout.fill} onLayout={onLayout}>
      {width > 0 && (
        <>
          <View style={height < CRAMPED_HEIGHT && styles.hidden}>
            {renderCanvas({ width, height: canvasHeight })}
            <View style={[styles.column, layout.row, styles.toolbar]}>{toolbar}</View>
          </View>
          <View style={[styles.column, styles.panel]}>{children}</View>
          <View style={[styles.column, height < LEAST_FOR_TRANSPORT && styles.hidden]}>
            <TransportBar />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  toolbar: { paddingVertical: 6, paddingRight: 6 },
  panel: { flex: 1, paddingHorizontal: space.sm },
  hidden: { display: 'none' },
});
