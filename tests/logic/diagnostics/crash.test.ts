import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeCrash } from '../../../src/utils/diagnostics/crash';
import { MAX_FRAMES } from '../../../src/utils/diagnostics/schema';
import { Refusal } from '../../../src/utils/refusal';

const stackOf = error =>
  describeCrash(error, 'uncaught').stack.map(({ line, column }) => `${line}:${column}`);
const errorWith = fields => Object.assign(new Error(), fields);

const hermesFrames = [
  '    at save (address at /var/containers/Bundle/Application/5E1F/Thrum.app/main.jsbundle:1:2048)',
  '    at map (native)',
  '    at tryCallOne (address at InternalBytecode.js:1:1222)',
  '    ... skipping 12 frames',
  '    at anonymous (address at index.android.bundle:1:77)',
].join('\n');

const misleadingText = fc
  .array(
    fc.oneof(
      fc.string(),
      fc.constantFrom(
        '\n',
        ': ',
        'Error',
        '\n    at pin (main.jsbundle:555:1234)\n',
        '\npin@a.js:555:1234\n',
      ),
    ),
  )
  .map(parts => parts.join(''));

test.each([
  ['Hermes', `Error: No\n${hermesFrames}`, ['1:2048', '1:77']],
  [
    'Chromium',
    'Error: No\n    at save (http://localhost:5173/a.js?t=1:12:5)\n    at http://localhost:5173/@fs/b.js:3:9',
    ['12:5', '3:9'],
  ],
  [
    'Safari and Firefox',
    'save@http://localhost:5173/a.js:12:5\nmap@[native code]\n@http://localhost:5173/b.js:3:9\n',
    ['12:5', '3:9'],
  ],
  ['an engine that keeps none', undefined, []],
])('reads the positions in a stack from %s', (_engine, stack, expected) => {
  expect(stackOf(errorWith({ message: 'No', stack }))).toEqual(expected);
});

test("a Hermes error's name and message make no difference to its report", () => {
  fc.assert(
    fc.property(misleadingText, misleadingText, (name, message) => {
      const error = errorWith({ name, message });
      error.stack = `${error}\n${hermesFrames}`;
      expect(stackOf(error)).toEqual(['1:2048', '1:77']);
    }),
    { numRuns: 1000 },
  );
});

test("a V8 error's name and message make no difference to its report", () => {
  fc.assert(
    fc.property(misleadingText, misleadingText, (name, message) => {
      // Vitest rewrites the heading of an error that has no message.
      fc.pre(message !== '');
      const [plain, misleading] = [{ message: 'No' }, { name, message }].map(fields =>
        describeCrash(Object.assign(new Refusal(fields.message), fields), 'render'),
      );
      expect(plain.stack).not.toEqual([]);
      expect(misleading).toEqual(plain);
    }),
  );
});

test.each(['Reworded', '', 'Bad'])('takes nothing from a message that was later changed to "%s"', message => {
  const stack = `Error: Bad name\n    at pin (x:555:1234)\npin@x:555:1234\n${hermesFrames}`;
  expect(stackOf(errorWith({ message, stack }))).not.toContain('555:1234');
});

test('keeps the innermost frames of a deep stack', () => {
  const frames = Array.from({ length: 100 }, (_, depth) => `    at f (main.jsbundle:1:${depth})`);
  const stack = stackOf(errorWith({ stack: ['Error', ...frames].join('\n') }));
  expect(stack).toHaveLength(MAX_FRAMES);
  expect(stack[0]).toBe('1:0');
});

test('takes the type from the class, never from the name', () => {
  const error = Object.assign(new RangeError('No'), { name: 'Soft tap' });
  expect(describeCrash(error, 'uncaught').type).toBe('RangeError');
});

test.each(['Soft tap', 555, null, undefined, { stack: hermesFrames }])(
  'says nothing of a thrown %j',
  thrown => {
    expect(describeCrash(thrown, 'rejection')).toEqual({ source: 'rejection', type: 'other', stack: [] });
  },
);
