import { expect, test } from 'vitest';
import { filesBelow, textOf } from '../../../scripts/native/check';
import { missingOnHermes } from '../../../scripts/native/hermesGlobals';
import { inspectWorklets } from '../../../scripts/native/worklets';

test('the worklet check reports each line that would crash a phone, and no other', () => {
  const crashing = textOf('tests/fixtures/worklets/Cases.tsx')
    .split('\n')
    .flatMap((line, index) => (line.endsWith('// crashes') ? [index + 1] : []));
  const { problems } = inspectWorklets(filesBelow('tests/fixtures/worklets', /\.tsx?$/));

  expect(new Set(problems.map(problem => parseInt(problem.split(':')[1], 10)))).toEqual(new Set(crashing));
});

test.each([
  'crypto.randomUUID()',
  'new TextDecoder()',
  'Buffer.from("")',
  'globalThis.structuredClone({})',
  'new Intl.Segmenter()',
  '[1]?.toSorted()',
  'const box = { document } as object',
])('the globals check reports %s', source => {
  expect(missingOnHermes('a.ts', source)).toHaveLength(1);
});

test('the globals check lets types, local names and what Hermes has pass', () => {
  const source = `
    interface Sorter extends Partial<Record<string, Date>> { compare(a: string): number }
    const sort = <Item>(document: Item[]): Sorter => new Intl.Collator(String(document));`;

  expect(missingOnHermes('a.ts', source)).toEqual([]);
});
