import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { sampleEvents } from '../../../dev/samplePatterns';
import { EXPORT_FORMATS } from '../../../src/utils/formats';
import { exportFile, exportSet } from '../../../src/utils/formats/exportFile';
import { fileName, uniqueFileNames } from '../../../src/utils/formats/fileName';
import { jsonFormat } from '../../../src/utils/formats/json/write';
import { finishJob } from '../../../src/utils/job';
import { openAwkward } from './files';

describe('file names', () => {
  test.each([
    ['Soft double tap', 'Soft double tap.json'],
    ['Café 👍', 'Café 👍.json'],
    ['Song 1/3', 'Song 1-3.json'],
    ['../../etc/passwd', 'etc passwd.json'],
    ['.hidden', 'hidden.json'],
    ['???', 'Untitled.json'],
    ['NUL', 'NUL_.json'],
  ])('%s is saved as %s', (name, expected) => {
    expect(fileName(name, 'json')).toBe(expected);
  });

  test('any names give different, safe file names', () => {
    const name = fc.oneof(
      fc.constantFrom('Tap', 'tap', 'Tap 2', 'Tap?'),
      fc.string({ unit: 'binary', maxLength: 99, size: 'max' }),
    );
    fc.assert(
      fc.property(fc.array(name), names => {
        const files = uniqueFileNames(names, 'haptic');
        expect(new Set(files.map(file => file.toLowerCase())).size).toBe(names.length);
        for (const file of files) {
          expect(file).not.toMatch(/^\.|[/\\:\p{Cc}]/u);
          expect(Buffer.byteLength(file)).toBeLessThanOrEqual(255);
        }
      }),
    );
  });
});

describe.each(EXPORT_FORMATS)('$label', format => {
  test('names its file safely', () => {
    const { name, mimeType } = exportFile(format, openAwkward('awkward-name.json').designs[0]);
    expect({ name, mimeType }).toEqual({
      name: `3 Ünï class $x (y) 👍.${format.extension}`,
      mimeType: format.mimeType,
    });
  });

  test('plays the taps at both ends of a clip', () => {
    const { events } = format.rendition(openAwkward('taps-at-both-ends.haptic').designs[0]);
    expect(events.filter(event => event.intensity > 0).map(event => event.time)).toEqual([0, 0.3]);
  });

  test('exports a set that holds an empty pattern', () => {
    const { name, content } = finishJob(exportSet(format, 'Game', [{ name: 'Empty', events: [] }]));
    expect(name).toBe(`Game.${format.writeSet ? format.extension : 'zip'}`);
    expect(content.length).toBeGreaterThan(0);
  });
});

test('a zip holds every pattern, also those that share a name', () => {
  const designs = ['Tap', 'tap', 'Tap'].map((name, seed) => ({ name, events: sampleEvents(200, seed) }));
  const entries = unzipSync(finishJob(exportSet(jsonFormat, 'Game', designs)).content);
  expect(Object.keys(entries)).toEqual(['Tap.json', 'tap 2.json', 'Tap 3.json']);
  expect(Object.values(entries).map(bytes => strFromU8(bytes))).toEqual(designs.map(jsonFormat.write));
});
