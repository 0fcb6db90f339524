import { mapInSteps, type Job } from '../job';
import type { Design } from '../pattern/types';
import { planEnvelope } from '../playback/android/envelope';
import { planStrikes } from '../playback/android/primitives';
import { planPulses } from '../playback/android/pulses';
import { makeTrack, type Track } from '../playback/android/track';
import { planWaveform } from '../playback/android/waveform';
import { Refusal } from '../refusal';
import { countOf } from '../words';
import { commentText, identifier, uniqueIdentifiers } from './codeText';
import { kotlinImports, kotlinPlayer, type RichTiers } from './kotlinPlayer';
import { listText, titleText } from './sourceLayout';
import type { ExportFormat } from './types';
import { waveformRendition, waveformSharpnessLoss } from './waveform';

// A JVM method holds 64 KB of code. Each list has a function of its own, which the longest pattern
// fills less than half of. An enum makes all its entries in one method, so a set has a limit.
const MAX_SET = 2000;

const INDENT = '    ';
const SUPPRESS = '@Suppress("DEPRECATION", "InlinedApi") // Each call is guarded by its Android version.';

/** A pattern's plan for each tier, as Kotlin functions. */
interface Data extends RichTiers {
  code: string;
}

function dataOf({ events }: Design, margin: string, keyword: string): Data {
  const track = makeTrack(events);
  const envelope = planEnvelope(track);
  const strikes = planStrikes(track);
  const waveform = planWaveform(track);
  const lines: string[] = [];
  const add = (name: string, maker: string, items: (string | number)[], perLine?: number): void => {
    lines.push(`${margin}${keyword} ${name}() = ${maker}(${listText(items, margin, INDENT, perLine)})`);
  };

  if (envelope) {
    const { intensities, sharpnesses, timings } = envelope;
    const points = timings.map((ms, i) => `Triple(${intensities[i]}f, ${sharpnesses[i]}f, ${ms}L)`);
    lines.push(`${margin}// Intensity, sharpness, and milliseconds from the point before.`);
    add('envelope', 'listOf', points, 2);
  }
  if (strikes) {
    const taps = strikes.map(
      ({ primitive, scale, atMs }) => `Triple(Composition.PRIMITIVE_${primitive}, ${scale}f, ${atMs})`,
    );
    lines.push(`${margin}// Primitive, scale, and milliseconds from the start.`);
    add('taps', 'listOf', taps, 1);
  }
  add('timings', 'longArrayOf', waveform.timings);
  add('amplitudes', 'intArrayOf', waveform.amplitudes);
  add('offOnTimings', 'longArrayOf', planPulses(track).timings);
  return { code: lines.join('\n'), envelope: envelope !== null, primitives: strikes !== null };
}

function header(title: string, tiers: RichTiers): string {
  return `// ${title}. Made with Thrum.
// Needs compileSdk ${tiers.envelope ? 36 : 33}, minSdk 23 and <uses-permission android:name="android.permission.VIBRATE" />.

${kotlinImports(tiers)}`;
}

function write(design: Design): string {
  const data = dataOf(design, INDENT, 'fun');
  return `${header(titleText(design), data)}

/** Plays the pattern once, in the richest way that this phone can. */
${SUPPRESS}
fun play${identifier(design.name, 'pascal', 'kotlin')}(context: Context) {
${data.code}

${kotlinPlayer(data, INDENT)}
}
`;
}

function* writeSet(name: string, designs: Design[]): Job<string> {
  if (designs.length > MAX_SET) {
    throw new Refusal('One Kotlin file holds up to 2,000 patterns. Move some to another folder.');
  }
  const cases = uniqueIdentifiers(
    designs.map(design => design.name),
    'constant',
    'kotlin',
  );
  const entries = yield* mapInSteps(designs, (design, i): Data => {
    const data = dataOf(design, INDENT + INDENT, 'override fun');
    return { ...data, code: `    /** ${titleText(design)}. */\n    ${cases[i]} {\n${data.code}\n    }` };
  });
  const tiers = {
    envelope: entries.some(one => one.envelope),
    primitives: entries.some(one => one.primitives),
  };
  const declarations = [
    tiers.envelope ? ['open fun envelope(): List<Triple<Float, Float, Long>> = emptyList()'] : [],
    tiers.primitives ? ['open fun taps(): List<Triple<Int, Float, Int>> = emptyList()'] : [],
    'abstract fun timings(): LongArray',
    'abstract fun amplitudes(): IntArray',
    'abstract fun offOnTimings(): LongArray',
  ].flat();
  return `${header(`"${commentText(name)}", ${countOf(designs.length, 'pattern')}`, tiers)}

${SUPPRESS}
enum class ${identifier(name, 'pascal', 'kotlin')}Haptics {
${entries.map(entry => entry.code).join(',\n\n')};

${declarations.map(line => `    protected ${line}`).join('\n')}

    /** Plays the pattern once, in the richest way that this phone can. */
    fun play(context: Context) {
${kotlinPlayer(tiers, INDENT + INDENT)}
    }
}
`;
}

function tierLosses(track: Track): string[] {
  const losses = waveformSharpnessLoss(track);
  if (losses.length === 0) return [];
  const onOrOff = 'A phone whose motor is only on or off plays just the rhythm.';
  if (planEnvelope(track))
    return ['Only some phones with Android 16 or later play sharpness in full.', onOrOff];
  if (planStrikes(track))
    return ['Sharpness picks one of three kinds of click, on phones that have them.', onOrOff];
  return [...losses, onOrOff];
}

export const kotlinFormat: ExportFormat = {
  id: 'kotlin',
  label: 'Kotlin',
  extension: 'kt',
  mimeType: 'text/plain',
  usage:
    'Add the file and the VIBRATE permission to your Android app, then call its function with a Context.',
  write,
  writeSet,
  // The waveform is the tier that most phones play.
  rendition: ({ events }) => waveformRendition(events, tierLosses),
};
