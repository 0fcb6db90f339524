/** A random number in a range. */
export type Between = (low: number, high: number) => number;

/** Called for each sample in turn, with its time in seconds. */
type Wave = (time: number) => number;

interface Voice {
  wave: Wave;
  attack: number;
  /** The time in which it falls to 37%. */
  decay: number;
}

const sine = (cycles: number): number => Math.sin(2 * Math.PI * cycles);
const voice = (wave: Wave, decay: number, attack: number = 0.0005): Voice => ({ wave, attack, decay });

function both(first: Wave, second: Wave): Wave {
  return time => first(time) + second(time);
}

function partials(hertz: number, ratios: number[], level: number): Wave {
  return time => ratios.reduce((sum, ratio) => sum + (level * sine(hertz * ratio * time)) / ratio, 0);
}

/** A skin whose pitch starts `bend` times higher and falls back. */
function drum(hertz: number, bend: number): Wave {
  return time => sine(hertz * (time + (bend - 1) * 0.03 * (1 - Math.exp(-time / 0.03))));
}

/** White at a tilt of 0, a hiss at 1. */
function noise(between: Between, level: number, tilt: number): Wave {
  let last = 0;
  return () => -tilt * last + (last = between(-level, level));
}

export const KITS: Record<string, (between: Between) => Voice[]> = {
  'a dry kit': between => [
    voice(drum(between(48, 70), 3), between(0.05, 0.12)),
    voice(both(noise(between, 0.6, 0), partials(between(160, 240), [1, 1.6], 0.4)), between(0.03, 0.08)),
    voice(noise(between, 0.25, 1), between(0.008, 0.03)),
  ],
  'a ringing kit': between => [
    voice(drum(between(45, 60), 2.5), 0.2),
    voice(drum(between(90, 180), 1.4), between(0.15, 0.35)),
    voice(both(noise(between, 0.6, 0), partials(190, [1], 0.4)), between(0.08, 0.18)),
    voice(noise(between, 0.2, 1), between(0.1, 0.4)),
  ],
  'a drum machine': between => [
    voice(drum(between(36, 50), between(1, 1.6)), between(0.15, 0.35), 0.002),
    voice(noise(between, 0.5, -0.8), 0.04),
    voice(partials(between(3000, 3600), [1, 1.17, 1.34, 1.5], 0.1), 0.025),
    voice(partials(540, [1, 1.48, 3], 0.4), 0.07),
  ],
  'hand percussion': between => [
    voice(partials(between(700, 1900), [1, 2.3], 0.7), 0.012),
    voice(drum(between(170, 330), 1.15), 0.07, 0.002),
    voice(noise(between, 0.2, 1), 0.035, 0.012),
    voice(noise(between, 1, 0), 0.0015),
  ],
  'strings and bells': between =>
    [1, 1.26, 1.5, 1.68, 2].map((step, i) =>
      voice(
        partials(step * between(110, 400), i % 2 ? [1, 2.76, 5.4] : [1, 2, 3, 4, 5, 6], 0.5),
        between(0.15, 0.6),
        between(0.0005, 0.004),
      ),
    ),
};

export const BACKDROPS: Record<string, (between: Between, sampleRate: number) => Wave> = {
  silence: () => () => 0,
  hiss: between => noise(between, between(0.003, 0.025), 0),
  rumble(between, sampleRate) {
    let level = 0;
    return () => (level += between(-1, 1) / Math.sqrt(sampleRate) - (level * 600) / sampleRate);
  },
  'a swelling chord'(between) {
    const chord = partials(between(100, 260), [1, 1.26, 1.5, 2], between(0.05, 0.2));
    const pace = between(0.2, 4);
    return time => chord(time) * (0.7 + 0.3 * sine(pace * time));
  },
  'a detuned pad'(between) {
    const ratios = [1, 1.007, 1.5].flatMap(note => [1, 2, 3, 4, 5].map(harmonic => note * harmonic));
    const pad = partials(between(80, 220), ratios, between(0.03, 0.1));
    return time => pad(time + 0.0003 * sine(5 * time)) * Math.min(1, time / 0.5);
  },
  'a bass drone': between => partials(between(41, 80), [1, 2, 3, 4, 5, 6, 7, 8], between(0.05, 0.2)),
};
