import { mapJob, type Job } from '../../job';
import { DEFAULT_ENVELOPE } from '../../pattern/envelope';
import { MAX_EVENTS, MAX_FOLDER_NAME, MAX_SECONDS, MIN_DURATION } from '../../pattern/limits';
import { eventEnd, patternLength } from '../../pattern/measure';
import { cleanName, withSuffix } from '../../pattern/names';
import { round3 } from '../../pattern/precision';
import { makeEvents } from '../../pattern/repair';
import { sliceEvents } from '../../pattern/slice';
import { barSeconds } from '../../pattern/tempo';
import type { Design, HapticEvent, Tempo } from '../../pattern/types';
import { Refusal } from '../../refusal';
import { inTimeOrder } from '../shapes/curves';
import type { Imported } from '../types';
import { fitPointBudget } from './pointBudget';
import { Report } from './report';

const MAX_PARTS = 100;
const PATTERN_HOLDS = `A pattern holds ${MAX_SECONDS} s and ${MAX_EVENTS} events`;
const TOO_MANY_PARTS = `${PATTERN_HOLDS}, and this file would need more than ${MAX_PARTS} patterns.`;

/** An event as a file gives it: it may start at any time from 0, and be of any length and density. */
export type FileEvent = Omit<HapticEvent, 'id' | 'envelope'>;

interface Part {
  from: number;
  to: number;
  /** Those that sound in it, uncut. */
  events: FileEvent[];
}

/** The bar line at or before a time. Without a tempo, any time will do. */
function barLineAt(time: number, tempo?: Tempo): number {
  if (!tempo) return time;
  const bar = barSeconds(tempo);
  return Math.min(time, round3(Math.floor((time + 0.0005) / bar) * bar));
}

/** Where a part must end, given the next events: one more than it can hold, if so many are left. */
function partEnd(from: number, next: FileEvent[], tempo?: Tempo): number {
  const latest = round3(from + MAX_SECONDS);
  if (next.length <= MAX_EVENTS && patternLength(next) <= latest) return Infinity;
  const limit = Math.min(latest, next[MAX_EVENTS]?.time ?? latest);
  if (limit <= from)
    throw new Refusal(`${PATTERN_HOLDS}, and this file plays more than that at once, at ${from} s.`);
  const barLine = barLineAt(limit, tempo);
  return barLine > from ? barLine : limit;
}

function planParts(ordered: FileEvent[], tempo?: Tempo): Part[] {
  const parts: Part[] = [];
  let next = ordered.slice(0, MAX_EVENTS + 1);
  let taken = next.length;
  for (let from = 0; next.length > 0;) {
    const to = partEnd(from, next, tempo);
    const events = next.filter(event => event.time < to);
    if (events.length === 0) {
      from = Math.max(to, barLineAt(next[0].time, tempo));
      continue;
    }
    if (parts.push({ from, to, events }) > MAX_PARTS) throw new Refusal(TOO_MANY_PARTS);
    next = next.filter(event => event.time >= to || eventEnd(event) > to);
    while (next.length <= MAX_EVENTS && taken < ordered.length) next.push(ordered[taken++]);
    from = to;
  }
  return parts;
}

function cutOut({ events, from, to }: Part, report: Report): HapticEvent[] {
  const cut = sliceEvents(
    events.map(event => ({ ...event, id: '', envelope: DEFAULT_ENVELOPE })),
    from,
    to,
  );
  report.add(
    'widened',
    cut.filter(({ type, duration }) => type === 'continuous' && duration < MIN_DURATION).length,
  );
  return makeEvents(cut);
}

/** A pattern doesn't keep the silence around it, so only this note tells how the parts fit together. */
function timingNotes(parts: Part[]): string[] {
  const starts = parts.map(part => part.from);
  const last = starts.pop();
  if (parts.length === 1) return last ? [`Left out the ${last} s of silence at the start.`] : [];
  return [
    `Split into ${parts.length} parts, which start at ${starts.join(', ')} and ${last} s. ${PATTERN_HOLDS}.`,
  ];
}

/** Lets a reader give up before it has done the work. */
export function refuseIfTooManyEvents(count: number): void {
  if (count > MAX_PARTS * MAX_EVENTS) throw new Refusal(TOO_MANY_PARTS);
}

/** Makes valid patterns of a foreign file's events: one if they fit, else consecutive parts in a folder. */
export function* splitIntoParts(
  name: string,
  { events, tempo }: { events: readonly FileEvent[]; tempo?: Tempo },
  report: Report = new Report(),
): Job<Imported> {
  if (events.length === 0) {
    if (report.notes().length > 0) throw report.nothingUsable();
    return { designs: [{ name, events: [] }], folderName: null, notes: ['The file has no events.'] };
  }

  const parts = planParts(inTimeOrder(events), tempo);
  const isSplit = parts.length > 1;
  const designs = yield* mapJob(parts, function* (part, index): Job<Design> {
    return {
      name: isSplit ? withSuffix(name, ` ${index + 1}/${parts.length}`) : name,
      events: yield* fitPointBudget(cutOut(part, report), report),
      ...(tempo && { tempo }),
    };
  });
  return {
    designs,
    folderName: isSplit ? cleanName(name, MAX_FOLDER_NAME) : null,
    notes: [...timingNotes(parts), ...report.notes()],
  };
}
