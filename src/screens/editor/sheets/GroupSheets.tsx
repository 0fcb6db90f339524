import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SheetPage } from '../../../component/sheet/SheetPage';
import { useSheets } from '../../../component/sheet/sheets';
import { Button } from '../../../component/ui/Button';
import { SliderRow } from '../../../component/ui/SliderRow';
import { Text } from '../../../component/ui/Text';
import { useLatestState } from '../../../component/ui/useLatestState';
import { selectTempo } from '../../../redux/editor/selectors';
import { applyEdit } from '../../../redux/editor/thunks';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import type { Edit } from '../../../utils/editing/edits';
import { naturalPeriod, repeat, scaleLevels, stretch } from '../../../utils/editing/groupEdits';
import { MAX_EVENTS, MAX_SECONDS, MIN_DURATION } from '../../../utils/pattern/limits';
import { countRange, factorRange, secondsRange, type SliderRange } from '../../../utils/sliderRange';
import { countOf } from '../../../utils/words';
import { useSheetSelection } from './useSheetSelection';

interface Props {
  verb: string;
  hint: string;
  amounts: { label: string; range: SliderRange; initial: number }[];
  /** Gets the amounts in their order. */
  edit(...amounts: number[]): Edit;
}

/** Asks for the amounts of an edit to the selection. It stays open if the edit is refused. */
function GroupSheet({ verb, hint, amounts, edit }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { close } = useSheets();
  const group = useSheetSelection();
  const [values, setValues, latest] = useLatestState(amounts.map(amount => amount.initial));

  function apply(): void {
    if (dispatch(applyEdit(edit(...latest())))) close();
  }

  return (
    <SheetPage
      title={`${verb} ${countOf(group.length, 'event')}`}
      footer={<Button label={verb} kind="primary" onPress={apply} />}
    >
      <Text color="secondary">{hint}</Text>
      <View>
        {amounts.map(({ label, range }, index) => (
          <SliderRow
            key={label}
            label={label}
            range={range}
            value={values[index]}
            onChange={next => setValues(latest().map((value, i) => (i === index ? next : value)))}
          />
        ))}
      </View>
    </SheetPage>
  );
}

const TIMES_RANGE = { ...countRange(2, MAX_EVENTS), bias: 4 };
const PERIOD_RANGE = secondsRange(MIN_DURATION, MAX_SECONDS);
const FACTOR_RANGE = factorRange(0.1, 4);

export function RepeatSheet(): ReactNode {
  const group = useSheetSelection();
  const tempo = useAppSelector(selectTempo);
  if (group.length === 0) return null;
  const amounts = [
    { label: 'Times', range: TIMES_RANGE, initial: 4 },
    { label: 'Every', range: PERIOD_RANGE, initial: naturalPeriod(group, tempo) },
  ];
  return (
    <GroupSheet
      verb="Repeat"
      hint="How many times it plays in all, and the seconds from one start to the next."
      amounts={amounts}
      edit={repeat}
    />
  );
}

export function StretchSheet(): ReactNode {
  const amounts = [{ label: 'Length', range: FACTOR_RANGE, initial: 1 }];
  return (
    <GroupSheet
      verb="Stretch"
      hint="2 makes it twice as long, and 0.5 twice as fast."
      amounts={amounts}
      edit={stretch}
    />
  );
}

export function ScaleSheet(): ReactNode {
  const amounts = ['Intensity', 'Sharpness'].map(label => ({ label, range: FACTOR_RANGE, initial: 1 }));
  return (
    <GroupSheet
      verb="Scale"
      hint="Each event's level is multiplied, up to 1."
      amounts={amounts}
      edit={scaleLevels}
    />
  );
}
