import { hum, series, tap, taps, type Recipe } from './notation';

export const INTERFACE: Recipe[] = [
  ['Key press', 'A keyboard or keypad key, light enough to repeat all day.', tap(0, 0.45, 0.75)],
  [
    'Button click',
    'A main button that goes down firmly and springs back.',
    taps([0, 85], [0.85, 0.4], [0.45, 0.8]),
  ],
  [
    'Switch on',
    'A toggle that slides over and clicks home.',
    hum(0, 80, [0.1, 0.35], [0.2, 0.6]),
    tap(90, 0.8, 0.85),
  ],
  [
    'Switch off',
    'A toggle that unlatches and slides back.',
    tap(0, 0.6, 0.45),
    hum(35, 90, [0.3, 0], [0.4, 0.1]),
  ],
  [
    'Picker spin',
    'A flicked wheel that coasts to rest on a value.',
    taps(series(0, 10, 38, 1.22), [0.35, 0.4, 0.45, 0.65], 0.9),
  ],
  [
    'Long press',
    'Pressure builds under a held finger until a menu opens.',
    hum(0, 420, [0.08, 0.12, 0.25, 0.5], 0.25),
    tap(460, 0.95, 0.55),
  ],
  [
    'Pull to refresh',
    'A list stretches notch by notch, then lets go.',
    taps(series(0, 6, 130, 0.8), [0.25, 0.6], [0.3, 0.7]),
    tap(560, 1, 0.6),
    hum(595, 130, [0.3, 0], 0.2),
  ],
  [
    'Pick up',
    'A card lifts off the page at the start of a drag.',
    hum(0, 150, [0, 0.55, 0.4, 0], [0.15, 0.75]),
  ],
  [
    'Drop in place',
    'A dragged item lands and settles.',
    taps([0, 110, 170], [0.95, 0.4, 0.2], 0.2),
    hum(30, 60, [0.35, 0], 0.05),
  ],
  ['Snap to guide', 'An edge catches an alignment guide.', taps([0, 40], [0.3, 0.75], 1)],
  [
    'End of list',
    'Scrolling meets a soft, elastic stop.',
    hum(0, 300, [0.75, 0.35, 0.05, 0.25, 0.1, 0], 0.05),
  ],
  [
    'Swipe to delete',
    'A row tears away and the gap closes.',
    tap(0, 0.5, 0.9),
    hum(35, 230, [0.55, 0.4, 0.05], [0.9, 0.2]),
    tap(360, 0.8, 0.1),
  ],
  [
    'Camera shutter',
    'A photo or screenshot is taken.',
    taps([0, 150], [0.8, 1], [1, 0.7]),
    hum(35, 105, 0.2, 0.9),
  ],
  [
    'Unlock',
    'Pins line up and a bolt slides back.',
    taps([0, 50, 100], 0.4, 0.95),
    hum(190, 120, 0.35, [0.3, 0.5]),
    tap(320, 0.9, 0.35),
  ],
  ['Wrong passcode', 'A field shakes its head.', hum(0, 440, [0, 0.9, 0, 0.7, 0, 0.5, 0, 0.3, 0], 0.6)],
  [
    'Working',
    'A quiet sign of life to loop during a wait.',
    ...series(0, 3, 330).map((start, i) => hum(start, 260, [0, 0.3, 0], 0.2 + 0.2 * i)),
  ],
];
