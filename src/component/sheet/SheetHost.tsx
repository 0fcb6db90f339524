import {
  Fragment,
  useMemo,
  useReducer,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { Button } from '../ui/Button';
import { SheetFrame } from './SheetFrame';
import { SheetPage } from './SheetPage';
import { SheetsContext, type Sheets } from './sheets';

interface State {
  page: ReactElement | null;
  /** Counts pages, so that one never inherits the state of another. */
  key: number;
  hasTypedText: boolean;
  isAsking: boolean;
}

const CLOSED = { page: null, isAsking: false };

interface Props {
  /** Shown on whatever is in front: the open sheet, or else the screen. */
  renderMessages(isOnSheet: boolean): ReactNode;
}

/** The app's one sheet. Pages take turns in it, because iOS cannot present a modal while another is leaving. */
export function SheetHost({ renderMessages, children }: PropsWithChildren<Props>): ReactNode {
  const [{ page, key, hasTypedText, isAsking }, update] = useReducer(
    (state: State, change: (state: State) => Partial<State>): State => ({ ...state, ...change(state) }),
    { ...CLOSED, key: 0, hasTypedText: false },
  );
  const sheets = useMemo(
    (): Sheets => ({
      show: next => update(state => ({ page: next, key: state.key + 1, isAsking: false })),
      close: () => update(() => CLOSED),
      dismiss: () => update(state => (state.hasTypedText ? { isAsking: !state.isAsking } : CLOSED)),
      setHasTypedText: value => update(() => ({ hasTypedText: value })),
    }),
    [],
  );

  return (
    <SheetsContext value={sheets}>
      <View style={layout.fill} aria-hidden={page !== null} collapsable={false}>
        {children}
      </View>
      {page ? (
        <SheetFrame isHeld={hasTypedText} onClosed={sheets.close} onBack={sheets.dismiss}>
          {renderMessages(true)}
          <View style={isAsking ? styles.hidden : styles.shown}>
            <Fragment key={key}>{page}</Fragment>
          </View>
          {isAsking && (
            <SheetPage title="Discard what you typed?">
              <Button label="Keep editing" kind="primary" onPress={sheets.dismiss} />
              <Button label="Discard" onPress={sheets.close} />
            </SheetPage>
          )}
        </SheetFrame>
      ) : (
        renderMessages(false)
      )}
    </SheetsContext>
  );
}

const styles = StyleSheet.create({ shown: { flexShrink: 1 }, hidden: { display: 'none' } });
