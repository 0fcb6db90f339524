import fc from 'fast-check';
import { expect, test } from 'vitest';
import { commentText, identifier, uniqueIdentifiers } from '../../../src/utils/formats/codeText';

const awkwardPiece = fc.constantFrom(...'/*"\\$<!\n\r\u2028\u202e\ud83d3 ', 'class', 'İ', 'ǰ', '👍');
const anyText = fc.string({
  unit: fc.oneof(awkwardPiece, fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 })),
});

test.each([
  ['Soft double tap', 'softDoubleTap', 'SoftDoubleTap', 'SOFT_DOUBLE_TAP'],
  ['paymentSuccess', 'paymentSuccess', 'PaymentSuccess', 'PAYMENT_SUCCESS'],
  ['3 taps', 'pattern3Taps', 'Pattern3Taps', 'PATTERN_3_TAPS'],
  ['Café’s door 👍', 'cafesDoor', 'CafesDoor', 'CAFES_DOOR'],
  ['Мягкий удар', 'мягкийУдар', 'МягкийУдар', 'МЯГКИЙ_УДАР'],
  ['ガラス', 'ガラス', 'ガラス', 'ガラス'],
  ['👍', 'patternU1f44d', 'PatternU1f44d', 'PATTERN_U1F44D'],
  ['Class', 'classPattern', 'Class', 'CLASS'],
])('%s becomes %s, %s or %s', (name, ...wanted) => {
  expect(['camel', 'pascal', 'constant'].map(style => identifier(name, style, 'swift'))).toEqual(wanted);
});

test('each language avoids its own reserved words', () => {
  expect(identifier('Fun', 'camel', 'kotlin')).toBe('funPattern');
  expect(identifier('Fun', 'camel', 'swift')).toBe('fun');
  expect(identifier('self', 'pascal', 'swift')).toBe('SelfPattern');
});

test('the names of a set differ from each other and from those taken', () => {
  const names = ['Tap', 'tap!', 'Tap 2', 'Tap', 'Play'];
  expect(uniqueIdentifiers(names, 'camel', 'swift', ['play'])).toEqual([
    'tap',
    'tap2',
    'tap2_2',
    'tap3',
    'play2',
  ]);
  expect(uniqueIdentifiers(['Tap', 'Tap'], 'constant', 'kotlin')).toEqual(['TAP', 'TAP_2']);
});

test('a comment is one line that opens and closes nothing', () => {
  expect(commentText('a /*/ b')).toBe('a / * / b');
  fc.assert(
    fc.property(anyText, text => {
      expect(commentText(text)).not.toMatch(/\/\*|\*\/|<\/|[\n\r\u2028\u202e]/);
    }),
    { numRuns: 1000 },
  );
});

test('any name runs as a JavaScript comment and identifier', () => {
  fc.assert(
    fc.property(anyText, fc.constantFrom('camel', 'pascal', 'constant'), (text, style) => {
      const name = identifier(text, style, 'javascript');
      const code = `'use strict'; /* ${commentText(text)} */ // ${commentText(text)}
        const ${name} = 7; return ${name};`;
      expect(name).toMatch(/^\p{L}[\p{L}\d_]*$/u);
      expect(new Function(code)()).toBe(7);
    }),
    { numRuns: 1000 },
  );
});
