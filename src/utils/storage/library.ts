import type { Pattern } from '../pattern/types';
import type { Services } from '../services';
import { conflictCopy, merge } from '../sync/merge';
import { isSameVersion, newWriter, nextVersion, tombstone, type Version } from '../sync/versions';
import type { Catalogue } from './catalogue';
import { folderRecord, type FolderRecord } from './folderRecord';
import { FOLDER, PATTERN, SUMMARY } from './keys';
import { decodePattern, encodePattern } from './patternRecord';
import { summarize, summaryList, type Summary } from './summary';

export type StorageServices = Pick<Services, 'storage' | 'clock' | 'ids'>;

/** The stored patterns and folders. Each change is one write, and memory follows only if it succeeds. */
export class Library {
  /** This process's last save of each pattern. */
  private readonly lastSaves = new Map<string, Version>();

  constructor(
    private readonly services: StorageServices,
    private readonly catalogue: Catalogue,
    private readonly onChange: (id: string) => void,
  ) {}

  /** Tombstones and hidden copies included. */
  get summaries(): ReadonlyMap<string, Summary> {
    return this.catalogue.summaries;
  }

  /** Deleted ones included. */
  get folders(): ReadonlyMap<string, FolderRecord> {
    return this.catalogue.folders;
  }

  /** Whether any record has this id, even a deleted or unreadable one. */
  knows(id: string): boolean {
    return this.summaries.has(id) || this.isUnreadable(id);
  }

  isUnreadable(id: string): boolean {
    return this.catalogue.unreadable.has(PATTERN + id) || this.catalogue.unreadable.has(FOLDER + id);
  }

  /** Null if the pattern is unknown or turns out to be unreadable. */
  async read(id: string): Promise<Pattern | null> {
    if (!this.summaries.has(id)) return null;
    const texts = await this.services.storage.getMany([PATTERN + id]);
    const pattern = decodePattern(texts[PATTERN + id] ?? '').value;
    if (pattern?.id === id) return pattern;

    this.catalogue.unreadable.add(PATTERN + id);
    this.dropSummary(id);
    // A blank summary sends the next launch to the record. Without it, the next read finds out again.
    await this.services.storage.setMany({ [SUMMARY + id]: '' }).catch(() => {});
    return null;
  }

  /** Stores those patterns whose ids are new: all of them, or none. */
  async add(patterns: readonly Pattern[]): Promise<void> {
    await this.write({ patterns: patterns.filter(({ id }) => !this.knows(id)) });
  }

  async putFolders(folders: readonly FolderRecord[]): Promise<void> {
    await this.write({ folders });
  }

  /**
   * Saves a changed pattern that carries the stamps of the version that it was made from.
   * Gives the record that now holds the change: a conflict copy, if the save lost.
   */
  async save(changed: Pattern): Promise<Pattern> {
    return this.commit(this.stamp(changed));
  }

  async delete(pattern: Pattern): Promise<void> {
    await this.commit(tombstone(this.stamp(pattern)));
  }

  /**
   * Merges versions of one pattern with the stored one. Gives the winner, or null if the stored record is
   * unreadable, in which case nothing is written.
   */
  async merge(id: string, versions: readonly Pattern[]): Promise<Pattern | null> {
    const stored = await this.read(id);
    const all = stored ? [stored, ...versions] : versions;
    if (this.isUnreadable(id) || all.length === 0) return null;
    const { winner, copies } = merge(all);
    const fresh = copies.filter(copy => !this.knows(copy.id));
    await this.write({ patterns: winner === stored ? fresh : [...fresh, winner] });
    return winner;
  }

  /** Notes which cloud file holds each version, unless the pattern has changed since. */
  async setCloudMarks(marks: readonly (Version & Pick<Summary, 'id' | 'cloudMark'>)[]): Promise<void> {
    const summaries = marks.flatMap(mark => {
      const summary = this.summaries.get(mark.id);
      return summary && isSameVersion(summary, mark) ? [{ ...summary, cloudMark: mark.cloudMark }] : [];
    });
    await this.write({ summaries });
  }

  /** Clears a record without leaving a tombstone. */
  async forget(id: string): Promise<void> {
    await this.services.storage.removeMany([PATTERN + id, SUMMARY + id]);
    this.dropSummary(id);
  }

  private stamp(changed: Pattern): Pattern {
    // A writer's saves must form one line: were it reused on a fork, one branch would seem to hold the other.
    const last = this.lastSaves.get(changed.id);
    const writer = last && isSameVersion(last, changed) ? last.writer : newWriter(this.services.ids);
    return nextVersion(changed, writer, this.services.clock.now());
  }

  private async commit(version: Pattern): Promise<Pattern> {
    const winner = await this.merge(version.id, [version]);
    const saved = winner === version ? version : conflictCopy(version);
    if (!winner) await this.add([saved]);
    const { writer, updatedAt, lineage } = version;
    this.lastSaves.set(version.id, { writer, updatedAt, lineage });
    return saved;
  }

  private dropSummary(id: string): void {
    this.catalogue.summaries.delete(id);
    this.catalogue.loose.add(id);
    this.onChange(id);
  }

  private async write(change: {
    patterns?: readonly Pattern[];
    summaries?: readonly Summary[];
    folders?: readonly FolderRecord[];
  }): Promise<void> {
    const { patterns = [], summaries = patterns.map(summarize) } = change;
    const folders = change.folders?.filter(({ id }) => !this.isUnreadable(id)) ?? [];
    const entries = [
      ...patterns.map(pattern => [PATTERN + pattern.id, encodePattern(pattern)]),
      ...summaries.map(summary => [SUMMARY + summary.id, summaryList.encode({ summaries: [summary] })]),
      ...folders.map(folder => [FOLDER + folder.id, folderRecord.encode(folder)]),
    ];
    if (entries.length === 0) return;
    await this.services.storage.setMany(Object.fromEntries(entries));

    for (const summary of summaries) {
      this.catalogue.summaries.set(summary.id, summary);
      this.catalogue.loose.add(summary.id);
    }
    for (const folder of folders) this.catalogue.folders.set(folder.id, folder);
    for (const { id } of [...patterns, ...folders]) this.onChange(id);
  }
}
