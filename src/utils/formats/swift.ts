import { chunks } from '../chunks';
import { mapInSteps, type Job } from '../job';
import { patternLength, playLength } from '../pattern/measure';
import { round3 } from '../pattern/precision';
import { orderEvents } from '../pattern/repair';
import type { Design, HapticEvent } from '../pattern/types';
import { arrangeEvents, mixNotice } from '../playback/coreHaptics/arrange';
import { mixEvents } from '../playback/mix/mixEvents';
import { planCoreHaptics } from '../playback/coreHaptics/plan';
import type { Layer, PlannedCurve, PlannedEvent } from '../playback/coreHaptics/types';
import { countOf, decimals } from '../words';
import { commentText, identifier, uniqueIdentifiers } from './codeText';
import { SWIFT_MEMBERS, SWIFT_PLAYER } from './swiftPlayer';
import type { ExportFormat, Rendition } from './types';

const ITEMS_PER_ROW = 5;
const CURVES_PER_FUNCTION = 8;
const CONTROLS = { intensity: '.hapticIntensityControl', sharpness: '.hapticSharpnessControl' };

const indented = (lines: string[]): string[] => lines.map(line => line && `    ${line}`);
const rows = (items: string[]): string[] => chunks(items, ITEMS_PER_ROW).map(row => `${row.join(', ')},`);

function block(opening: string, lines: string[], closing: string): string[] {
  return lines.length === 0 ? [opening + closing] : [opening, ...indented(lines), closing];
}

function eventLine({ type, time, duration, intensity, sharpness }: PlannedEvent): string {
  const length = type === 'continuous' ? `duration: ${duration}, ` : '';
  return `${type}(at: ${time}, ${length}intensity: ${intensity}, sharpness: ${sharpness}),`;
}

function curveLines({ parameter, time, points }: PlannedCurve): string[] {
  const pairs = points.map(point => `(${point.time}, ${round3(point.value)})`);
  return block(`curve(${CONTROLS[parameter]}, at: ${time}, [`, rows(pairs), ']),');
}

/** Swift's compile time grows with the square of a function's size, so a long list of curves is split. */
function layerLines({ events, curves }: Layer, name: string): string[] {
  const declaration = (curveList: string[]): string[] =>
    block(
      `let ${name} = try CHHapticPattern(`,
      [...block('events: [', events.map(eventLine), '],'), ...curveList],
      ')',
    );
  const parts = chunks(curves, CURVES_PER_FUNCTION).map(part => part.flatMap(curveLines));
  if (parts.length <= 1) return declaration(block('parameterCurves: [', parts.flat(), ']'));

  const calls = parts.map((_, i) => `${name}Curves${i + 1}()`);
  return [
    '// These curves are in parts, which compile much faster than one long list.',
    ...parts.flatMap((part, i) =>
      block(`func ${calls[i]} -> [CHHapticParameterCurve] {`, block('[', part, ']'), '}'),
    ),
    ...declaration(block('parameterCurves: [', rows(calls), '].flatMap { $0 }')),
  ];
}

function playLines(events: HapticEvent[]): string[] {
  const { layers } = planCoreHaptics(events, playLength(events));
  const names = layers.map((_, i) => `layer${i + 1}`);
  return [
    ...layers.flatMap((layer, i) => layerLines(layer, names[i])),
    `try playLayers([${names.join(', ')}])`,
  ];
}

function losses(events: HapticEvent[]): string[] {
  const silent = events.filter(event => event.intensity === 0).length;
  const leftOut = silent > 0 ? `Leaves out ${countOf(silent, 'event')} with intensity 0.` : null;
  return [mixNotice(events), leftOut].filter(loss => loss !== null);
}

function summary({ name, events }: Design): string[] {
  const size = `${decimals(patternLength(events))} s, ${countOf(events.length, 'event')}`;
  return [`"${commentText(name)}": ${size}.`, ...losses(events)];
}

const member = (lines: string[]): string => indented(lines).join('\n');

function sourceFile(about: string[], player: string, declaration: string, members: string[]): string {
  const header = [...about, `Made with Thrum. To play it: try ${player}.play()`];
  return `${header.map(line => `// ${line}`).join('\n')}

import CoreHaptics

enum ${declaration} {
${members.join('\n')}

${SWIFT_PLAYER}
}
`;
}

const PLAY_COMMENT =
  '/// Plays from the start, in place of the last play. Does nothing without haptics hardware.';

function write(design: Design): string {
  const type = `${identifier(design.name, 'pascal', 'swift')}Haptic`;
  const play = block('@MainActor static func play() throws {', playLines(design.events), '}');
  return sourceFile(summary(design), type, type, [member([PLAY_COMMENT, ...play])]);
}

function* writeSet(name: string, designs: Design[]): Job<string> {
  const type = `${identifier(name, 'pascal', 'swift')}Haptics`;
  const names = designs.map(design => design.name);
  const cases = uniqueIdentifiers(names, 'camel', 'swift', SWIFT_MEMBERS);
  const verbs = cases.map(id => `play ${id}`);
  const functions = uniqueIdentifiers(verbs, 'camel', 'swift', [...SWIFT_MEMBERS, ...cases]);
  const branches = cases.map((id, i) => `case .${id}: try Self.${functions[i]}()`);
  const about = `"${commentText(name)}": ${countOf(designs.length, 'pattern')}.`;
  const patterns = yield* mapInSteps(designs, (design, i) => ({
    listed: member([...summary(design).map(line => `/// ${line}`), `case ${cases[i]}`]),
    played: member([
      '',
      ...block(`@MainActor private static func ${functions[i]}() throws {`, playLines(design.events), '}'),
    ]),
  }));
  return sourceFile([about], `${type}.${cases[0] ?? 'pattern'}`, `${type}: CaseIterable`, [
    ...patterns.map(pattern => pattern.listed),
    member([
      '',
      PLAY_COMMENT,
      ...block('@MainActor func play() throws {', ['switch self {', ...branches, '}'], '}'),
    ]),
    ...patterns.map(pattern => pattern.played),
  ]);
}

function rendition({ events }: Design): Rendition {
  const { plain, lanes } = arrangeEvents(events);
  return { events: orderEvents([...plain, ...lanes.flat().map(mixEvents)]), losses: losses(events) };
}

export const swiftFormat: ExportFormat = {
  id: 'swift',
  label: 'Swift',
  extension: 'swift',
  mimeType: 'text/x-swift',
  usage: 'Add the file to an iOS target and call play(), as its first lines show.',
  write,
  writeSet,
  rendition,
};
