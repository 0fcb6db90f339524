import assert from 'node:assert/strict';
import { swiftFormat } from '../../../src/utils/formats/swift';
import { finishJob } from '../../../src/utils/job';
import { makeEvents } from '../../../src/utils/pattern/repair';
import type { Design, EventDraft } from '../../../src/utils/pattern/types';
import awkwardName from '../../../tests/fixtures/awkward/awkward-name.json';
import fade from '../../../tests/fixtures/awkward/taps-in-and-after-fade.json';
import { sampleEvents } from '../../samplePatterns';
import { fullOfPoints, piledEnvelopes } from '../../heavyPatterns';

const SET: Design[] = [
  { name: 'Empty', events: [] },
  { name: '256 events', events: sampleEvents(256, 1) },
  { name: 'Overlapping envelopes', events: piledEnvelopes(5, 1) },
  { name: 'Mixed envelopes', events: piledEnvelopes(24, 1) },
  ...[fade, awkwardName].map(({ name, events }) => ({ name, events: makeEvents(events as EventDraft[]) })),
];

export const DESIGNS: Design[] = [...SET, { name: 'All the points', events: fullOfPoints(0.1, 1) }];

/** Names that could clash with each other, with the language or with the player. */
const CLASHING =
  `Tap, Tap, Play tap, Play, Stop, Layers, Layer 1, Curve, Engine, Start, All cases, Hash value,
  Raw value, Hash, None, Default, self, Type, init, 👍, 🔥, Мягкий удар, ガラス, नमस्ते, /* a, <#b#>`.split(
    /,\s+/,
  );

/** Source files for one project, and the calls that should play each design, as a reader would find them. */
export function exportedProject(): { sources: string[]; plays: [call: string, design: Design][] } {
  assert(swiftFormat.writeSet);
  const singles = DESIGNS.map(design => String(swiftFormat.write(design)));
  const set = finishJob(swiftFormat.writeSet('All', SET));
  const cases = [...set.matchAll(/^ {4}case (.+)$/gm)].map(match => match[1]);
  const plays = [
    ...singles.map((source, i): [string, Design] => [`${source.match(/: try (.+)\(\)/)?.[1]}`, DESIGNS[i]]),
    ...SET.map((design, i): [string, Design] => [`AllHaptics.${cases[i]}.play`, design]),
  ];
  const actions = [
    ...plays.map(([call]) => `"${call}": { try ${call}() }`),
    ...['FadeHaptic.prepare', 'FadeHaptic.stop'].map(call => `"${call}": { ${call}() }`),
  ];
  const sources = [
    // Exports may be pasted into one file, or each kept in its own.
    singles.slice(0, 2).join('\n'),
    ...singles.slice(2),
    set,
    finishJob(swiftFormat.writeSet('Nothing', [])),
    finishJob(
      swiftFormat.writeSet(
        awkwardName.name,
        CLASHING.map(name => ({ name, events: sampleEvents(2, 1) })),
      ),
    ),
    `@MainActor let exportedActions: [String: @MainActor () throws -> Void] = [${actions.join(', ')}]`,
  ];
  return { sources, plays };
}
