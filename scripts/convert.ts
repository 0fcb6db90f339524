import { parseArgs } from 'node:util';
import { EXPORT_FORMATS } from '../src/utils/formats';
import { messageFor, Refusal } from '../src/utils/refusal';
import { countOf } from '../src/utils/words';
import { importPath } from './importPath';

const USAGE = `Usage: npm run -s convert -- FILE --to FORMAT [--part N]
Formats: ${EXPORT_FORMATS.map(format => format.id).join(' ')}`;

function convert(): void {
  const { values, positionals } = parseArgs({
    options: { to: { type: 'string' }, part: { type: 'string', default: '1' }, help: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  const format = EXPORT_FORMATS.find(({ id }) => id === values.to);
  if (!format || positionals.length !== 1) throw new Refusal(USAGE);

  const { designs, notes } = importPath(positionals[0]);
  const design = designs[Number(values.part) - 1];
  if (!design)
    throw new Refusal(`There is no part ${values.part}: this file has ${countOf(designs.length, 'part')}.`);

  console.error([`Read "${design.name}": ${countOf(design.events.length, 'event')}.`, ...notes].join('\n'));
  if (designs.length > 1) console.error('Choose another part with --part N.');
  process.stdout.write(format.write(design));
}

try {
  convert();
} catch (error) {
  console.error(messageFor(error, String(error)));
  process.exitCode = 1;
}
