import { MAX_EVENTS, MAX_SECONDS } from '../../pattern/limits';
import { clamp, round3 } from '../../pattern/precision';
import { Refusal } from '../../refusal';
import { countOf } from '../../words';

const events = (count: number): string => countOf(count, 'event');
const skipped = (what: string): string => `Skipped ${what} with a missing or unusable value.`;

const SENTENCES = {
  skippedEvent: count => skipped(events(count)),
  skippedEntry: count => skipped(countOf(count, 'entry', 'entries')),
  skippedPoint: count => skipped(countOf(count, 'curve point')),
  skippedParameter: count => skipped(countOf(count, 'event parameter')),
  unknownParameter: count => `Left out ${countOf(count, 'event parameter')} that Thrum doesn't use.`,
  outsideTime: count => `Skipped ${events(count)} outside a pattern's ${MAX_SECONDS} s.`,
  overCount: count => `Skipped ${events(count)} beyond the ${MAX_EVENTS} that a pattern holds.`,
  clamped: count => `Clamped ${countOf(count, 'value')} to the allowed range.`,
  trimmed: count => `Trimmed ${events(count)} to end at ${MAX_SECONDS} s.`,
  widened: count => `Widened ${countOf(count, 'continuous event')} to the shortest duration, 10 ms.`,
  scaledEnvelope: count => `Scaled down ${countOf(count, 'envelope')} to fit.`,
  simplified: count =>
    `Simplified the curves by ${countOf(count, 'point')}, to fit the 8,192 that a pattern holds.`,
  tempo: () => "Left out the tempo, which can't be read.",
  garbledName: () => "Some letters of the name can't be read. Save the file as UTF-8 to keep them.",
  audio: count => `Left out ${countOf(count, 'audio event')}.`,
  control: count => `Left out ${countOf(count, 'control')} of something other than intensity or sharpness.`,
  impulses: count => `Left out ${countOf(count, 'impulse')}, which version 1 of the format doesn't have.`,
  strayCurves: () => 'Left out curves that are not entries of the "Pattern" list, as an iPhone would.',
  noTime: count => `Gave time 0 to ${events(count)} with none.`,
  noIntensity: count => `Gave intensity 1 to ${events(count)} with none.`,
  noSharpness: count => `Gave sharpness 0.5 to ${events(count)} with none.`,
  approximate: count =>
    `Attack, decay and release are approximate in ${events(count)}: Apple doesn't publish their timing.`,
  unmuted: count =>
    `Kept ${events(count)} as written that an earlier curve, ending at 0, would have silenced.`,
  silenced: count => `The file's intensity controls leave ${countOf(count, 'transient')} at intensity 0.`,
  absoluteTimes: () =>
    "Counted curve times from the pattern's start, as Lofelt's and Meta's tools write them.",
} satisfies Record<string, (count: number) => string>;

export type Change = keyof typeof SENTENCES;

/** Counts what an import changes, so that nothing changes unannounced. */
export class Report {
  private readonly counts: Partial<Record<Change, number>> = {};

  /** Returns the total so far. */
  add(change: Change, count: number = 1): number {
    return (this.counts[change] = (this.counts[change] ?? 0) + count);
  }

  /** Brings a value into range. Float noise, such as 1.0000001, isn't worth a mention. */
  clamp(value: number, min: number = 0, max: number = 1): number {
    const clamped = clamp(value, min, max);
    if (clamped !== value && round3(value) !== clamped) this.add('clamped');
    return clamped;
  }

  notes(): string[] {
    return (Object.keys(SENTENCES) as Change[]).flatMap(change => {
      const count = this.counts[change];
      return count ? [SENTENCES[change](count)] : [];
    });
  }

  /** For a file that gave events, of which none is left. */
  nothingUsable(): Refusal {
    return new Refusal(['This file has no haptic event that Thrum can use.', ...this.notes()].join(' '));
  }
}
