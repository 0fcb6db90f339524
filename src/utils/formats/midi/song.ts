import { DecodeUTF8, strToU8 } from 'fflate';
import { parseMidi, type MidiData, type MidiEvent, type MidiHeader } from 'midi-file';
import { valueAt } from '../../pattern/curve';
import { cleanName } from '../../pattern/names';
import { repairTempo } from '../../pattern/tempo';
import type { CurvePoint, Tempo } from '../../pattern/types';
import { Refusal } from '../../refusal';

export interface MidiNote {
  time: number;
  /** 0 if the note is never released, which is common for drums. */
  duration: number;
  key: number;
  velocity: number;
  isDrum: boolean;
}

/** One channel of one of the file's tracks. */
export interface MidiTrack {
  name: string;
  isDrums: boolean;
  notes: MidiNote[];
}

export interface MidiSong {
  /** Only those with notes. */
  tracks: MidiTrack[];
  /** At the first note. */
  tempo: Tempo;
  /** False if the tempo or the meter changes, or is one that a pattern cannot have. */
  keepsTempo: boolean;
}

type Timed = MidiEvent & { tick: number };

const MAX_MEGABYTES = 1;
const DRUM_CHANNEL = 9;
const DEFAULT_BEAT_MICROSECONDS = 500_000;

export function refuseIfMidiTooLarge(size: number): void {
  if (size > MAX_MEGABYTES * 1024 * 1024) {
    throw new Refusal(`This file is too large. A MIDI file can be up to ${MAX_MEGABYTES} MB.`);
  }
}

function parse(bytes: Uint8Array): MidiData {
  try {
    return parseMidi(bytes);
  } catch {
    throw new Refusal("This MIDI file is damaged: its events can't be read.");
  }
}

function withTicks(track: MidiEvent[]): Timed[] {
  let tick = 0;
  return track.map(event => Object.assign(event, { tick: (tick += Math.max(0, event.deltaTime)) }));
}

/** Seconds as a curve over ticks, which bends at each change of tempo. */
function clockOf(header: MidiHeader, changes: Timed[], lastTick: number): CurvePoint[] {
  const { ticksPerBeat, framesPerSecond = 0, ticksPerFrame = 0 } = header;
  const ticksPerSecond = (framesPerSecond === 29 ? 29.97 : framesPerSecond) * ticksPerFrame;
  if (!ticksPerBeat && !ticksPerSecond)
    throw new Refusal('This MIDI file is damaged: it has no unit of time.');

  const clock = [{ time: 0, value: 0 }];
  let beat = DEFAULT_BEAT_MICROSECONDS;
  const runTo = (tick: number): void => {
    const { time, value } = clock[clock.length - 1];
    const tickSeconds = ticksPerBeat ? beat / 1e6 / ticksPerBeat : 1 / ticksPerSecond;
    clock.push({ time: tick, value: value + (tick - time) * tickSeconds });
  };
  for (const change of changes) {
    if (change.type !== 'setTempo') continue;
    runTo(change.tick);
    beat = change.microsecondsPerBeat || beat;
  }
  runTo(lastTick);
  return clock;
}

function tracksOf(events: Timed[], index: number, clock: CurvePoint[]): MidiTrack[] {
  let title = '';
  const channels = new Map<number, MidiNote[]>();
  // For each key of each channel, the notes that are down, oldest first.
  const held: Record<number, MidiNote[]> = {};
  for (const event of events) {
    if (event.type === 'trackName')
      new DecodeUTF8(text => (title ||= text.trim())).push(strToU8(event.text, true));
    if (event.type !== 'noteOn' && event.type !== 'noteOff') continue;
    const { channel, noteNumber: key, velocity } = event;
    const time = valueAt(clock, event.tick);
    const down = (held[channel * 256 + key] ??= []);
    if (event.type === 'noteOff') {
      const note = down.shift();
      if (note) note.duration = time - note.time;
    } else if (velocity > 0) {
      const note = { time, duration: 0, key, velocity, isDrum: channel === DRUM_CHANNEL };
      down.push(note);
      if (!channels.has(channel)) channels.set(channel, []);
      channels.get(channel)?.push(note);
    }
  }
  const name = cleanName(title || `Track ${index + 1}`);
  return [...channels].map(([channel, notes]) => ({
    name: channels.size > 1 ? `${name}, channel ${channel + 1}` : name,
    isDrums: channel === DRUM_CHANNEL,
    notes,
  }));
}

function tempoOf(changes: Timed[], firstTick: number): Pick<MidiSong, 'tempo' | 'keepsTempo'> {
  let first = { beat: DEFAULT_BEAT_MICROSECONDS, count: 4, unit: 4 };
  let now = first;
  let isSteady = true;
  for (const change of changes) {
    if (change.type === 'setTempo') now = { ...now, beat: change.microsecondsPerBeat || now.beat };
    if (change.type === 'timeSignature') now = { ...now, count: change.numerator, unit: change.denominator };
    if (change.tick <= firstTick) first = now;
    isSteady &&= now.beat === first.beat && now.count === first.count && now.unit === first.unit;
  }
  // MIDI counts quarter notes, and a pattern counts the meter's own beats: eighths in 6/8.
  const bpm = (60e6 / first.beat) * (first.unit / 4);
  const tempo = repairTempo({ bpm, beatsPerBar: first.count });
  const fits = Math.abs(tempo.bpm - bpm) < 0.001 && tempo.beatsPerBar === first.count;
  return { tempo, keepsTempo: isSteady && fits };
}

export function readMidi(bytes: Uint8Array): MidiSong {
  refuseIfMidiTooLarge(bytes.length);
  const { header, tracks: written } = parse(bytes);
  const isWhole = written[header.numTracks - 1]?.some(event => event.type === 'endOfTrack');
  if (!isWhole) throw new Refusal('This MIDI file is damaged: it is cut short.');
  if (header.format === 2 && written.length > 1) {
    throw new Refusal('This MIDI file holds several separate songs (type 2). Save one as type 0 or 1.');
  }

  const timed = written.map(withTicks);
  const events = timed.flat();
  const changes = events
    .filter(event => event.type === 'setTempo' || event.type === 'timeSignature')
    .sort((a, b) => a.tick - b.tick);
  const lastTick = events.reduce((last, event) => Math.max(last, event.tick), 0);
  const clock = clockOf(header, changes, lastTick);
  const tracks = timed.flatMap((track, index) => tracksOf(track, index, clock));
  if (tracks.length === 0) throw new Refusal('This MIDI file has no notes.');
  const firstTick = events.reduce(
    (first, { type, tick }) => (type === 'noteOn' ? Math.min(first, tick) : first),
    lastTick,
  );
  return { tracks, ...tempoOf(changes, firstTick) };
}
