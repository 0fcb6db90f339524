import type { ReactNode } from 'react';
import { SheetPage } from '../../component/sheet/SheetPage';
import { useSheets } from '../../component/sheet/sheets';
import { Row } from '../../component/ui/Row';
import { useDevice } from '../../redux/device';
import { describeVibrator } from '../../utils/playback/android/describe';
import type { EngineCapabilities } from '../../utils/services/engine';
import { Entry, Section } from './Section';

type Tip = [title: string, detail: string];

const TIPS: Record<EngineCapabilities['kind'], Tip[]> = {
  none: [
    [
      'Use a phone',
      'Most tablets, and simulators, have nothing to vibrate with. An iPhone 8 or later works, and so does nearly any Android phone.',
    ],
    ['Listen instead', 'The speaker button in the Editor plays a pattern as sound.'],
  ],
  'core-haptics': [
    ['Turn on Vibration', 'In the Settings app: Accessibility, Touch, Vibration.'],
    ['End any call or recording', 'An iPhone mutes haptics while its microphone is in use.'],
    ['Hold the phone, and raise the intensity', 'A soft event is easy to miss on a desk or in a thick case.'],
  ],
  android: [
    [
      'Turn on media vibration',
      "In the phone's settings: Sound and vibration, Vibration and haptics. On Android 12 or earlier, turn on Touch feedback too.",
    ],
    ['Turn off Battery Saver', 'It silences vibration on many phones, as can Do Not Disturb.'],
    ['Hold the phone, and raise the intensity', 'A soft event is easy to miss on a desk or in a thick case.'],
  ],
};

function describe(haptics: EngineCapabilities): string {
  if (haptics.kind === 'none')
    return "This device can't play haptics. You can still edit, listen and export.";
  return haptics.kind === 'android'
    ? describeVibrator(haptics)
    : 'This iPhone plays all that you draw: intensity, sharpness, envelopes and curves.';
}

export function HapticsSettings(): ReactNode {
  const sheets = useSheets();
  const { haptics, canFeel } = useDevice();
  const help = (
    <SheetPage title="Can't feel it?">
      {TIPS[haptics.kind].map(([title, detail]) => (
        <Entry key={title} title={title} detail={detail} />
      ))}
    </SheetPage>
  );
  return (
    <Section title="Haptics">
      <Entry title={canFeel ? 'What this phone plays' : 'Haptics unsupported'} detail={describe(haptics)} />
      <Row label="Can't feel it?" trailing="ChevronRight" onPress={() => sheets.show(help)} />
    </Section>
  );
}
