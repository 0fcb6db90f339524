import { hum, meter, series, tap, taps, type Recipe } from './notation';

/** The times of the x's in a row of steps, each `step` milliseconds long. */
function steps(step: number, row: string): number[] {
  return [...row].flatMap((mark, i) => (mark === 'x' ? [i * step] : []));
}

export const RHYTHM: Recipe[] = [
  [
    'Metronome',
    'One bar of four at 120, with the first beat marked.',
    meter(500, 4),
    tap(0, 1, 0.9),
    taps(steps(500, '.xxx'), 0.5, 0.55),
  ],
  [
    'Countdown',
    'Three, two, one, go.',
    ...series(0, 3, 1000).map(start => hum(start, 140, 0.6, 0.4)),
    hum(3000, 650, 1, 0.9),
  ],
  [
    'Waltz',
    'A weighty step and two light ones.',
    meter(340, 3),
    ...steps(340, 'x..x..').map(start => hum(start, 240, [0.9, 0.4, 0], 0.1)),
    taps(steps(340, '.xx.xx'), 0.45, 0.7),
  ],
  [
    'Rock beat',
    'Kick, snare and hi-hat: a backbeat to build on.',
    meter(540, 4),
    taps(steps(270, 'x...xx..'), 0.9, 0.1),
    taps(steps(270, '..x...x.'), 1, 0.65),
    taps(steps(270, '.x.x...x'), 0.3, 1),
  ],
  [
    'Dance floor',
    'A kick on every beat, with bass pumping in between.',
    meter(480, 4),
    taps(series(0, 4, 480), 1, 0.2),
    ...series(120, 4, 480).map(start => hum(start, 320, [0, 0.35, 0.5, 0.1], 0.1)),
  ],
  [
    'Clave',
    'The three-two key of Afro-Cuban music.',
    meter(560, 4),
    taps(steps(140, 'x..x..x...x.x'), 0.85, 0.85),
  ],
  [
    'Swing',
    'A lilting ride cymbal over a walking bass.',
    meter(450, 4, 3),
    taps(steps(150, 'x..x.xx..x.x'), [0.4, 0.6, 0.3, 0.4, 0.6, 0.3], 0.95),
    ...series(0, 4, 450).map((start, i) => hum(start, 280, [0.25, 0.1], 0.1 * i)),
  ],
  [
    'March',
    'A parade snare with a ruff into the beat.',
    meter(500, 4),
    taps(steps(250, 'x.x.xxx'), [0.95, 0.7, 1], 0.6),
    taps([410, 455, 865, 910, 955], 0.35, 0.75),
  ],
  [
    'Gallop',
    'Hooves in threes, for a chase.',
    meter(430, 4),
    ...series(0, 4, 430).map(start => taps(series(start, 3, 90), [0.4, 0.55, 0.95], [0.5, 0.2])),
  ],
  [
    'Drum roll',
    'Suspense that ends on a cymbal, before a reveal.',
    taps(series(0, 24, 52), [0.2, 0.35, 0.8], 0.55),
    tap(1380, 1, 0.8),
    hum(1410, 750, [0.7, 0.25, 0.1, 0], 1),
  ],
  [
    'Tom fill',
    'A run down the drums into the next section.',
    ...[0.85, 0.55, 0.25].map((pitch, i) => taps(series(i * 440, 4, 110), [0.95, 0.5, 0.6, 0.5], pitch)),
    hum(1320, 280, [1, 0.3, 0], 0),
  ],
  [
    'Bouncing ball',
    'Each bounce comes sooner and softer.',
    taps(series(0, 9, 400, 0.72), [1, 0.5, 0.15], [0.3, 0.6]),
  ],
];
