import { cycles, hum, meter, series, tap, taps, type Recipe } from './notation';

export const NATURE: Recipe[] = [
  [
    'Heartbeat',
    'A resting pulse, for health readings or suspense.',
    meter(850, 3, 3),
    ...series(0, 3, 850).flatMap(start => [
      hum(start, 120, [0.5, 0.95, 0.4, 0], 0.05),
      tap(start + 270, 0.55, 0.2),
    ]),
  ],
  [
    'Deep breath',
    'In, hold and a longer out, to pace a breathing exercise.',
    meter(1000, 3),
    hum(0, 3000, [0, 0.2, 0.45, 0.55], [0.1, 0.4]),
    hum(4000, 4000, [0.55, 0.35, 0.15, 0], [0.3, 0]),
  ],
  [
    'Light rain',
    'Scattered drops for a calm backdrop.',
    taps(
      [0, 230, 310, 640, 820, 885, 1240, 1410, 1730, 1800, 2050],
      [0.3, 0.5, 0.2, 0.4, 0.25, 0.55, 0.3, 0.2, 0.45, 0.25, 0.35],
      cycles(3, 0.95, 0.6),
    ),
  ],
  [
    'Thunder',
    'A crackle overhead, then a roll into the distance.',
    taps([0, 45, 110], [0.6, 1, 0.7], 0.95),
    hum(260, 2400, [0.2, 1, 0.5, 0.8, 0.35, 0.55, 0.2, 0.3, 0.1, 0], [0.25, 0]),
  ],
  [
    'Ocean wave',
    'A swell rises, breaks and fizzes out.',
    hum(0, 3200, [0, 0.12, 0.35, 0.85, 0.5, 0.25, 0.12, 0.05, 0], [0, 0.15, 0.7, 0.9]),
    taps(series(2000, 6, 130, 1.25), [0.2, 0.12], 1),
  ],
  [
    'Wind gusts',
    'Uneven air for weather or open country.',
    hum(0, 2800, [0, 0.3, 0.4, 0.15, 0.2, 0.6, 0.45, 0.65, 0.2, 0.3, 0], [0.4, 0.7, 0.4, 0.95, 0.7, 0.4]),
  ],
  [
    'Campfire',
    'Low warmth with sudden crackles.',
    hum(0, 2200, cycles(4, 0.12, 0.22), 0.05),
    taps([180, 225, 700, 1130, 1175, 1240, 1850], [0.6, 0.3, 0.45, 0.3, 0.75, 0.25, 0.5], 1),
  ],
  [
    'Cat purr',
    'A contented flutter, out and in.',
    hum(0, 960, [0, ...cycles(11, 0.55, 0.2), 0], 0.05),
    hum(1100, 680, [0, ...cycles(8, 0.35, 0.12), 0], 0.2),
  ],
  [
    'Woodpecker',
    'Two fast bursts on hollow wood.',
    taps(series(0, 9, 50), [0.9, 0.8, 0.35], 0.65),
    taps(series(900, 6, 50), [0.75, 0.3], 0.65),
  ],
  [
    'Water drop',
    'One drip and its ripples.',
    tap(0, 0.75, 0.9),
    ...[0.35, 0.22, 0.12].map((level, i) => hum(110 + i * 210, 170, [0, level, 0], level)),
  ],
  [
    'Earthquake',
    'Tremors grow into violent shaking.',
    hum(0, 3000, [0.1, 0.25, 0.1, 0.35, 0.15, 0.3, 0.8, 0.5, 1, 0.55, 1, 0.6, 0.9, 0.3, 0.4, 0], 0),
    taps([1400, 1810, 2200], 0.5, 0.3),
  ],
  [
    'Cricket',
    'Tiny chirps in threes, for a night scene.',
    meter(520, 3),
    taps(
      [0, 520, 1040].flatMap(start => series(start, 3, 45)),
      0.35,
      1,
    ),
  ],
  [
    'Passing bee',
    'A buzz that comes close and drops in pitch as it leaves.',
    hum(0, 1500, [0.05, 0.12, 0.3, 0.8, 0.3, 0.12, 0.05], [1, 0.95, 0.55, 0.5]),
  ],
  [
    'Cracking ice',
    'Fractures spread faster until the sheet gives way.',
    taps(series(0, 8, 420, 0.68), [0.35, 0.6, 0.4, 1], 0.95),
    hum(1270, 420, [0.85, 0.6, 0], [0.3, 0]),
  ],
];
