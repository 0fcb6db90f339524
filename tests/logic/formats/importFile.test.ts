import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sampleEvents } from '../../../dev/samplePatterns';
import { ahapFormat } from '../../../src/utils/formats/ahap/write';
import { hapticFormat } from '../../../src/utils/formats/haptic/write';
import { importFile, refuseIfTooLarge } from '../../../src/utils/formats/importFile';
import { jsonFormat } from '../../../src/utils/formats/json/write';
import { DEFAULT_TEMPO } from '../../../src/utils/pattern/tempo';
import { Refusal } from '../../../src/utils/refusal';
import { ahap, awkwardBytes, buzz, clip, curve, expectValid, open, setting, tap, times } from './files';

test('content decides the format, not the extension', () => {
  const bytes = awkwardBytes('loose-spelling.ahap');
  expect(open(bytes, 'Knock.haptic')).toEqual(open(bytes, 'Knock.ahap.json'));
});

test.each([
  ['This file is empty', ' \n'],
  ['on line 1, "let" doesn\'t belong', awkwardBytes('not-json.ahap')],
  ['on line 3, a comma is missing', '{\r\n"version": 1\r\n"events": []}'],
  ['on line 2, the file ends too early', '{"Pattern": [\n{"Event": {'],
  ['save it as UTF-8', Buffer.from('\uFEFF{"Pattern": []}', 'utf16le')],
  ["isn't a Thrum pattern, an AHAP file or a .haptic clip", '{"timings": [1]}'],
  ["isn't a Thrum pattern, an AHAP file or a .haptic clip", 'null'],
  ["isn't a list", '{"Pattern": 3}'],
  ['nested too deeply', '['.repeat(200_000)],
  ['3 million values', `{"Pattern": [${'[],'.repeat(1_600_000)}]}`],
  ['too damaged', `{"Pattern": [${'0,'.repeat(20_000)}0]}`],
  [
    'too dense',
    ahap(
      ...times(200, () => buzz(0, 30)),
      curve(
        0,
        times(20_000, i => [i / 1000, i % 2]),
      ),
    ),
  ],
  ['too dense', clip(times(80_000, i => [i * 10, i % 2]))],
])('refuses with "%s"', (cause, content) => {
  expect(() => open(content)).toThrow(
    expect.objectContaining({ name: 'Refusal', message: expect.stringContaining(cause) }),
  );
});

test('refuses a file over 25 MB unread', () => {
  const limit = 25 * 1024 * 1024;
  expect(() => refuseIfTooLarge(limit)).not.toThrow();
  expect(() => importFile('Big.json', new Uint8Array(limit + 1)).next()).toThrow('25 MB');
});

test('a large file is read in many steps, with progress that only grows', () => {
  const file = ahap(
    ...times(1000, i => [
      buzz(i / 10, 0.1),
      curve(i / 10, [
        [0, 1],
        [0.1, 0.5],
      ]),
    ]).flat(),
  );
  const progress = [...importFile('Long.ahap', Buffer.from(JSON.stringify(file)))];
  expect(progress.length).toBeGreaterThan(1000);
  expect(progress.filter((value, i) => !(value >= (progress[i - 1] ?? 0) - 1e-9 && value <= 1))).toEqual([]);
});

describe('a damaged file gives valid patterns or a refusal', () => {
  const design = { name: 'Design', events: sampleEvents(8, 3), tempo: DEFAULT_TEMPO };
  const shaped = { AttackTime: 0.1, DecayTime: 0.2, ReleaseTime: 0.3, Sustained: 1 };
  const handWritten = ahap(
    buzz(0, 1, shaped),
    tap(0.5),
    setting(0.2, 0.5),
    curve(0.5, [
      [0.5, 1],
      [1, 0],
    ]),
  );
  const originals = [
    ...[jsonFormat, ahapFormat, hapticFormat].map(format => format.write(design)),
    JSON.stringify(handWritten),
  ];
  const VALUES = [
    'null',
    'true',
    '""',
    '"x"',
    '[]',
    '{}',
    '0',
    '-1',
    '0.0004',
    '29.999',
    '31',
    '999999',
    '1e308',
    '-1e308',
    '1e999',
    '{"__proto__": {"Pattern": []}}',
    '['.repeat(20_000) + ']'.repeat(20_000),
  ];

  function survives(pattern, replacement) {
    const edits = fc.array(fc.tuple(fc.noBias(fc.nat()), replacement), { minLength: 1, maxLength: 6 });
    fc.assert(
      fc.property(fc.constantFrom(...originals), edits, (original, changes) => {
        // Every other piece is a match.
        const pieces = original.split(pattern);
        for (const [place, text] of changes) pieces[1 + 2 * (place % (pieces.length >> 1))] = text;
        try {
          expectValid(open(pieces.join('')));
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
      }),
      { numRuns: 250 },
    );
  }

  test('with values replaced', () =>
    survives(/((?<=: ?)(?:-?[\d.]+|"[^"]*"|true|false))/, fc.constantFrom(...VALUES)));
  test('with keys swapped', () =>
    survives(/("\w+"(?=:))/, fc.constantFrom(...new Set(originals.join().match(/"\w+"(?=:)/g)))));
  test('with its punctuation broken', () =>
    survives(
      /([[\]{},:"])/,
      fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('/*', '//', ',]', '['.repeat(20_000))),
    ));
});
