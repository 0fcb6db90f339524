import type { KeyValueStorage } from '../services/storage';
import { reportSchema, type Report } from './schema';

const KEY = 'diagnostics';
const CAPACITY = 20;

/** Reports that wait to be sent. A change resolves once it is on disk, or has failed to get there. */
interface Queue {
  /** Resolves once the reports left by the last launch are in. */
  restored: Promise<void>;
  /** The oldest crash, or else the oldest timing. */
  next(): Report | undefined;
  add(report: Report): Promise<void>;
  remove(report: Report): Promise<void>;
  clear(): Promise<void>;
}

async function read(storage: KeyValueStorage): Promise<Report[]> {
  try {
    const { [KEY]: text } = await storage.getMany([KEY]);
    return reportSchema.array().parse(JSON.parse(text ?? '[]'));
  } catch {
    return [];
  }
}

/** Drops the oldest timing, so that a crash is only ever pushed out by another crash. */
function withinCapacity(reports: Report[]): Report[] {
  if (reports.length <= CAPACITY) return reports;
  const dropped = reports.find(report => report.kind === 'performance') ?? reports[0];
  return reports.filter(report => report !== dropped);
}

export function openQueue(storage: KeyValueStorage): Queue {
  let reports: Report[] = [];
  let written = Promise.resolve();
  const restored = read(storage).then(stored => {
    reports = stored;
  });

  async function change(edit: () => Report[]): Promise<void> {
    await restored;
    reports = edit();
    // A failed write is not the user's concern: the reports can still be sent from memory.
    written = written.then(() => storage.setMany({ [KEY]: JSON.stringify(reports) })).catch(() => {});
    await written;
  }

  return {
    restored,
    next: () => reports.find(report => report.kind === 'crash') ?? reports[0],
    add: report => change(() => withinCapacity([...reports, report])),
    remove: sent => change(() => reports.filter(report => report !== sent)),
    clear: () => change(() => []),
  };
}
