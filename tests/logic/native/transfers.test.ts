import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTransfers, type Disk } from '../../../src/utils/native/files/transfers';
import { Refusal } from '../../../src/utils/refusal';

const HOUR = 60 * 60 * 1000;

/** Like react-native-fs, it drops a `file://` prefix and decodes nothing. */
function diskIn(folder: string): Disk {
  const plain = (path: string) =>
    path
      .replace('file://', '')
      .replace(/^content:\/\/(.*)/, (_, name) => join(folder, decodeURIComponent(name)));
  return {
    CachesDirectoryPath: join(folder, 'caches'),
    mkdir: async path => void (await fs.mkdir(path, { recursive: true })),
    readDir: async parent =>
      Promise.all(
        (await fs.readdir(parent))
          .map(name => join(parent, name))
          .map(async path => ({ path, mtime: (await fs.stat(path)).mtime })),
      ),
    stat: path => fs.stat(plain(path)),
    read: async (path, length, position) =>
      (await fs.readFile(plain(path))).toString('base64', position, position + length),
    writeFile: (path, content, encoding) => fs.writeFile(path, content, encoding),
    copyFile: (from, into) => fs.copyFile(plain(from), plain(into)),
    moveFile: (from, into) => fs.rename(plain(from), into),
    unlink: path => fs.rm(path, { recursive: true }),
  };
}

async function phone(offers: 'copies' | 'originals') {
  const folder = await fs.mkdtemp(join(tmpdir(), 'thrum-'));
  onTestFinished(() => fs.rm(folder, { recursive: true }));
  const timers: (() => unknown)[] = [];
  const launch = (later = 0) =>
    createTransfers({
      disk: diskIn(folder),
      offers,
      ids: { next: randomUUID },
      clock: { now: () => Date.now() + later, after: (_, task) => (timers.push(task), () => {}) },
    });
  async function offer(name: string, content: string | Buffer) {
    const path = join(folder, name);
    await fs.writeFile(path, content);
    const uri = offers === 'copies' ? pathToFileURL(path).href : `content://${encodeURIComponent(name)}`;
    return { path, uri, name, size: Buffer.byteLength(content) };
  }
  return { folder, launch, offer, runTimers: () => Promise.all(timers.map(task => task())) };
}

const textOf = async (bytes: Promise<Uint8Array>) => Buffer.from(await bytes).toString();

describe.each(['copies', 'originals'] as const)('where the system offers %s', offers => {
  test('reads the start of a file, then all of it, across chunks', async () => {
    const { launch, offer } = await phone(offers);
    const content = randomBytes(2_500_000);
    const file = await launch().receive(await offer('100% Küss #1.wav', content));

    expect(file).toMatchObject({ name: '100% Küss #1.wav', size: content.length });
    expect(content.subarray(0, 12).equals(await file.read(12))).toBe(true);
    expect(content.equals(await file.read())).toBe(true);
  });

  test('measures a file of unknown size, and reads short and empty files', async () => {
    const { launch, offer } = await phone(offers);
    const unknown = await launch().receive({ ...(await offer('a.json', '{}')), name: null, size: null });
    const short = await launch().receive(await offer('b.json', '[]'));
    const empty = await launch().receive(await offer('c.json', ''));

    expect(unknown).toMatchObject({ name: 'Untitled', size: 2 });
    expect(await textOf(short.read(64))).toBe('[]');
    expect(await textOf(empty.read())).toBe('');
  });

  test('an unreadable file is refused alone', async () => {
    const { launch, offer } = await phone(offers);
    const offered = [await offer('gone.json', '{}'), await offer('here.json', '[]')];
    await fs.rm(offered[0].path);
    const [gone, here] = await Promise.all(offered.map(launch().receive));

    await expect(gone.read()).rejects.toThrow(Refusal);
    expect(await textOf(here.read())).toBe('[]');
  });

  test('leaves no copy behind, and never removes an original', async () => {
    const { folder, launch, offer, runTimers } = await phone(offers);
    const offered = await offer('a.json', '{}');
    await (await launch().receive(offered)).read();
    await runTimers();

    expect(await fs.readdir(join(folder, 'caches/transfers'))).toEqual([]);
    expect(existsSync(offered.path)).toBe(offers === 'originals');
  });
});

test('an original is not copied to learn its size and its first bytes', async () => {
  const { folder, launch, offer } = await phone('originals');
  await (await launch().receive(await offer('film.mp4', randomBytes(4096)))).read(12);

  expect(existsSync(join(folder, 'caches'))).toBe(false);
});

test('stages text and bytes under their own names', async () => {
  const { stage } = (await phone('copies')).launch();
  const name = '50% 💥 #2.txt';
  const text = fileURLToPath(await stage({ name, mimeType: 'text/plain', content: 'Küss 💥' }));
  const bytes = fileURLToPath(await stage({ name, mimeType: 'audio/wav', content: Uint8Array.of(0, 255) }));

  expect(basename(text)).toBe(name);
  expect(await fs.readFile(text, 'utf8')).toBe('Küss 💥');
  expect([...(await fs.readFile(bytes))]).toEqual([0, 255]);
});

test('a launch sweeps old copies, but not one that another app may still be reading', async () => {
  const { launch } = await phone('originals');
  await launch().sweep();
  const shared = fileURLToPath(await launch().stage({ name: 'a.txt', mimeType: 'text/plain', content: 'a' }));

  await launch(HOUR / 2).sweep();
  expect(existsSync(shared)).toBe(true);
  await launch(2 * HOUR).sweep();
  expect(existsSync(shared)).toBe(false);
});

test.each(['{"é":1}', '{"é":1}"older":2}'])('a save that left %s ends as the export alone', async left => {
  const { launch, offer } = await phone('originals');
  const { stage, trimSaved } = launch();
  const staged = await stage({ name: '100% Küss.ahap', mimeType: 'application/json', content: '{"é":1}' });
  const saved = await offer('100% Küss.ahap', left);
  await trimSaved(staged, saved.uri);

  expect(await fs.readFile(saved.path, 'utf8')).toBe('{"é":1}');
});
