import { exportFile, exportSet } from './formats/exportFile';
import type { ExportFormat } from './formats/types';
import { stage, type Job } from './job';
import type { Design, HapticEvent } from './pattern/types';
import type { OutgoingFile } from './services/files';
import { countOf } from './words';

/** An export, with what it will play and what it cannot carry. */
export interface Shipment {
  file: OutgoingFile;
  /** One for each design. */
  renditions: HapticEvent[][];
  losses: string[];
}

const MOST_LOSSES = 5;

/** With a name the designs go as a set; without one there is a single design. */
export function* prepareShipment(format: ExportFormat, designs: Design[], setName?: string): Job<Shipment> {
  const file = setName
    ? yield* stage(exportSet(format, setName, designs), 0, 0.5)
    : exportFile(format, designs[0]);
  const renditions: HapticEvent[][] = [];
  const affected = new Map<string, string[]>();
  for (const design of designs) {
    yield 0.5 + renditions.length / designs.length / 2;
    const { events, losses } = format.rendition(design);
    renditions.push(events);
    for (const loss of losses) {
      if (!affected.has(loss)) affected.set(loss, []);
      affected.get(loss)?.push(design.name);
    }
  }

  const losses = Array.from(affected, ([loss, names]) =>
    names.length === designs.length
      ? loss
      : `${names.length === 1 ? `“${names[0]}”` : countOf(names.length, 'pattern')}: ${loss}`,
  );
  const unlisted = losses.splice(MOST_LOSSES).length;
  if (unlisted > 0) losses.push(`And ${unlisted} more: export a pattern alone to see its own.`);
  return { file, renditions, losses };
}
