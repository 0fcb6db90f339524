import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../component/theme/layout';
import { READABLE_WIDTH, space } from '../../component/theme/tokens';
import { useSize, type Size } from '../../component/ui/useSize';
import { TransportBar } from './TransportBar';

interface Props {
  renderCanvas(size: Size): ReactNode;
  toolbar: ReactNode;
  /** Given where the screen is about one event. */
  eventId?: string;
}

/** The toolbar, a full inspector and the transport bar. */
const CONTROLS_HEIGHT = 392;
const LEAST_CANVAS = 200;
const LEAST_KEYBOARD = 120;
const LEAST_FOR_TRANSPORT = 330;

/** A canvas over its tools. The canvas is sized by the screen alone, so it holds still as panels change. */
export function Workbench({ renderCanvas, toolbar, eventId, children }: PropsWithChildren<Props>): ReactNode {
  const [{ width, height }, onLayout] = useSize();
  const [hasFocus, setHasFocus] = useState(false);
  const [roomiest, setRoomiest] = useState({ width, height });
  if (width !== roomiest.width || height > roomiest.height) setRoomiest({ width, height });
  // With a keyboard up, the field being typed in gets the canvas's room.
  const isTyping = hasFocus && height < roomiest.height - LEAST_KEYBOARD;
  const canvasHeight = Math.round(Math.max(LEAST_CANVAS, Math.min(height - CONTROLS_HEIGHT, width * 0.92)));
  return (
    <View style={layout.fill} onLayout={onLayout}>
      {width > 0 && (
        <>
          <View style={isTyping && styles.hidden}>
            {renderCanvas({ width, height: canvasHeight })}
            <View style={[styles.column, layout.row, styles.toolbar]}>{toolbar}</View>
          </View>
          <View
            style={[styles.column, styles.panel]}
            onFocus={() => setHasFocus(true)}
            onBlur={() => setHasFocus(false)}
          >
            {children}
          </View>
          <View style={[styles.column, isTyping && height < LEAST_FOR_TRANSPORT && styles.hidden]}>
            <TransportBar eventId={eventId} />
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
