import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { EXPORT_FORMATS } from '../src/utils/formats';
import { passedLimit } from '../src/utils/pattern/measure';
import { countOf } from '../src/utils/words';
import { importPath } from './importPath';

/** A folder of samples also holds licences and notes. */
const SAMPLE = /\.(json|ahap|haptic|wav|midi?)$/i;

/** Throws unless the file opens, and each of its parts exports in every format. */
function check(path: string): string {
  const { designs, notes } = importPath(path);
  for (const design of designs) {
    const limit = passedLimit(design.events);
    if (limit) throw new Error(limit);
    for (const format of EXPORT_FORMATS) {
      format.write(design);
      format.rendition(design);
    }
  }
  return [`${countOf(designs.flatMap(design => design.events).length, 'event')}.`, ...notes].join(' ');
}

const folder = process.argv[2];
if (!folder) {
  console.error('Usage: npm run check:samples -- FOLDER');
  process.exit(1);
}

const names = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter(name => SAMPLE.test(name));
let passed = 0;
for (const name of names.sort()) {
  try {
    console.log(`ok      ${name}: ${check(join(folder, name))}`);
    passed++;
  } catch (error) {
    console.log(`FAILED  ${name}: ${error}`);
  }
}
console.log(
  `${passed} of ${countOf(names.length, 'file')} opened and exported in ${EXPORT_FORMATS.length} formats`,
);
if (passed === 0 || passed < names.length) process.exitCode = 1;
