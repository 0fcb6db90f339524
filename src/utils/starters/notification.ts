import { cycles, hum, meter, series, tap, taps, type Recipe } from './notation';

export const NOTIFICATION: Recipe[] = [
  ['Success', 'A task ends well: three steps up.', taps([0, 90, 210], [0.45, 0.65, 1], [0.3, 0.9])],
  ['Warning', 'Something needs a second look before going on.', tap(0, 0.9, 0.8), hum(170, 220, 0.6, 0.45)],
  [
    'Failure',
    'An action did not go through: two knocks and a slump.',
    taps([0, 120], [1, 0.85], [0.7, 0.45]),
    hum(240, 380, [0.8, 0.65, 0], [0.35, 0]),
  ],
  [
    'Message in',
    'A friendly two-note arrival for chat.',
    hum(0, 110, [0.7, 0.2], 0.45),
    hum(160, 260, [0.85, 0.3, 0], 0.8),
  ],
  ['Message sent', 'Something gathers speed and leaves.', hum(0, 320, [0, 0.15, 0.35, 0.7, 0], [0.1, 1])],
  ['Mention', 'A tap on the shoulder when someone names you.', taps([0, 80, 340, 420], 0.75, 0.65)],
  [
    'Payment approved',
    'A short read, a pause, then a confident yes.',
    hum(0, 300, 0.18, 0.3),
    taps([430, 540], [0.7, 1], [0.6, 0.95]),
    hum(575, 260, [0.4, 0.12, 0], 0.95),
  ],
  ['Card declined', 'A flat, unmistakable no.', hum(0, 150, 0.9, 0.1), hum(230, 340, 0.9, 0.05)],
  [
    'Incoming call',
    'A double trill to repeat until it is answered.',
    meter(720, 4),
    ...[0, 720].map(start => hum(start, 500, cycles(6, 0.4, 0.95), 0.65)),
  ],
  [
    'Gentle alarm',
    'Three swells, each more insistent, for waking up.',
    hum(0, 800, [0, 0.3, 0], 0.15),
    hum(1000, 800, [0, 0.6, 0], 0.3),
    hum(2000, 900, [0, 1, 1, 0], 0.5),
  ],
  [
    'Timer done',
    'Two bursts of four, like a kitchen timer.',
    ...[...series(0, 4, 125), ...series(850, 4, 125)].map(start => hum(start, 65, 0.85, 0.95)),
  ],
  [
    'Reminder',
    'One soft chime and its echo, for things that can wait.',
    tap(0, 0.65, 0.6),
    hum(30, 450, [0.45, 0.15, 0], 0.55),
    hum(620, 380, [0.22, 0.08, 0], 0.55),
  ],
  [
    'Low battery',
    'Energy runs out in four steps.',
    ...[0.8, 0.55, 0.35, 0.2].map((level, i) => hum(i * 250, 180 - i * 30, level, level - 0.2)),
  ],
  [
    'Charging',
    'A plug seats and power flows in.',
    tap(0, 0.9, 0.4),
    hum(150, 800, [0.1, 0.4, 0.55, 0.6, 0.6, 0], [0, 0.8]),
  ],
  [
    'Turn ahead',
    'A long cue and two short ones, readable in a pocket.',
    hum(0, 420, 0.8, 0.4),
    taps([570, 720], 1, 0.7),
  ],
  [
    'Emergency',
    'A full-strength siren, only for what cannot be missed.',
    hum(0, 2100, cycles(3, 0.6, 1, 1), cycles(3, 0.2, 1)),
  ],
];
