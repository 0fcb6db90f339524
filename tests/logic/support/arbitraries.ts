import fc from 'fast-check';
import { makeEvents } from '../../../src/utils/pattern/repair';
import { repairTempo } from '../../../src/utils/pattern/tempo';

const thousandths = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map(n => n / 1000);
const level = thousandths(0, 1);
const stage = fc.oneof(fc.constant(0), thousandths(0, 1));

const curve = (duration, min) =>
  fc.option(
    fc.array(fc.record({ time: level.map(part => part * duration), value: thousandths(min, 1) }), {
      maxLength: 40,
      size: 'max',
    }),
    { nil: undefined, freq: 2 },
  );

/** Any event that starts within `seconds`. */
export const anyDraft = (seconds = 30) =>
  thousandths(0.01, 2).chain(duration =>
    fc.record({
      type: fc.constantFrom('transient', 'continuous'),
      time: thousandths(0, seconds),
      duration: fc.constant(duration),
      intensity: level,
      sharpness: level,
      envelope: fc.record({
        enabled: fc.boolean(),
        attack: stage,
        decay: stage,
        sustain: level,
        release: stage,
      }),
      intensityCurve: curve(duration, 0),
      sharpnessCurve: curve(duration, -1),
    }),
  );

/** Valid events, from piled up to spread over the whole 30 s. */
export const anyEvents = (maxLength = 40) =>
  fc
    .constantFrom(1, 4, 30)
    .chain(seconds => fc.array(anyDraft(seconds), { maxLength, size: 'max' }))
    .map(drafts => makeEvents(drafts));

export const anyTempo = fc
  .record({
    bpm: thousandths(20, 400),
    beatsPerBar: fc.integer({ min: 1, max: 16 }),
    stepsPerBeat: fc.constantFrom(1, 2, 3, 4, 6),
    countIn: fc.boolean(),
    loopBars: fc.nat(8),
  })
  .map(repairTempo);
