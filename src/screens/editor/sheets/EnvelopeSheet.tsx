import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SheetPage } from '../../../component/sheet/SheetPage';
import { useSheets } from '../../../component/sheet/sheets';
import { layout } from '../../../component/theme/layout';
import { Button } from '../../../component/ui/Button';
import { Notice } from '../../../component/ui/Notice';
import { SwitchRow } from '../../../component/ui/Row';
import { SliderRow } from '../../../component/ui/SliderRow';
import { EnvelopePreview } from '../../../component/waveform/EnvelopePreview';
import { selectAudition } from '../../../redux/editor/selectors';
import { applyAndFeel } from '../../../redux/editor/thunks';
import { useAppDispatch } from '../../../redux/hooks';
import { playInTurn } from '../../../redux/playback/thunks';
import type { AppThunk } from '../../../redux/types';
import { changeSelected } from '../../../utils/editing/edits';
import { envelopeFits } from '../../../utils/pattern/envelope';
import { MAX_ENVELOPE_STAGE } from '../../../utils/pattern/limits';
import type { Envelope, HapticEvent } from '../../../utils/pattern/types';
import { LEVEL_RANGE, secondsRange } from '../../../utils/sliderRange';
import { decimals } from '../../../utils/words';
import { useAppNavigation } from '../../routes';
import { usePlayControl } from '../../shared/usePlayControl';
import { useSheetSelection } from './useSheetSelection';

const SOURCE = 'event';
const STAGE_RANGE = secondsRange(0, MAX_ENVELOPE_STAGE);
const FIELDS = [
  ['attack', 'Attack', STAGE_RANGE],
  ['decay', 'Decay', STAGE_RANGE],
  ['sustain', 'Sustain', LEVEL_RANGE],
  ['release', 'Release', STAGE_RANGE],
] as const;

function playSelected(): AppThunk {
  return (dispatch, getState) => {
    const events = selectAudition(getState());
    dispatch(playInTurn([{ source: SOURCE, events }]));
  };
}

function EnvelopeForm({ event }: { event: HapticEvent }): ReactNode {
  const dispatch = useAppDispatch();
  // Stages are scaled from what was asked for, or each entry would shrink the earlier ones again.
  const asked = useRef(event.envelope);
  const [wasScaled, setWasScaled] = useState(false);
  const [sliding, setSliding] = useState<Partial<Envelope>>({});
  const whileOn = event.intensityCurve && 'It takes the place of the intensity curve, which is kept.';

  function change(values: Partial<Envelope>): void {
    const wanted = { ...asked.current, ...values };
    asked.current = wanted;
    setWasScaled(!envelopeFits(wanted, event.duration));
    dispatch(
      applyAndFeel(
        changeSelected(old => ({
          ...old,
          envelope: wanted.enabled ? wanted : { ...old.envelope, ...values },
        })),
      ),
    );
  }

  return (
    <>
      <SwitchRow
        label="Enable envelope"
        detail={event.envelope.enabled ? whileOn : 'Off: its values are kept, but not played.'}
        value={event.envelope.enabled}
        onChange={enabled => change({ enabled })}
      />
      {wasScaled && (
        <Notice
          text={`Attack, decay and release were scaled down to fit the event's ${decimals(event.duration)} s.`}
        />
      )}
      <EnvelopePreview event={{ ...event, envelope: { ...event.envelope, ...sliding } }} />
      <View>
        {FIELDS.map(([field, label, range]) => (
          <SliderRow
            key={field}
            label={label}
            range={range}
            value={event.envelope[field]}
            onSlide={value => setSliding(value === null ? {} : { [field]: value })}
            onChange={value => change({ [field]: value })}
          />
        ))}
      </View>
    </>
  );
}

export function EnvelopeSheet(): ReactNode {
  const navigation = useAppNavigation();
  const sheets = useSheets();
  const [event] = useSheetSelection();
  const { button } = usePlayControl(SOURCE, 'event', playSelected);

  function drawCurves(): void {
    sheets.close();
    navigation.navigate('Curves');
  }

  const footer = (
    <View style={layout.wrap}>
      <Button label="Draw curves" onPress={drawCurves} style={layout.grow} />
      <Button {...button} kind="primary" style={layout.grow} />
    </View>
  );
  return (
    <SheetPage title="Envelope" footer={footer}>
      {event && <EnvelopeForm event={event} />}
    </SheetPage>
  );
}
