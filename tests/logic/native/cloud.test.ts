import { expect, test } from 'vitest';
import { cloudContainerOver } from '../../../src/utils/native/cloud/container';
import type { CloudDocument, Spec } from '../../../src/utils/native/specs/NativeCloudContainer';

function cloudWith(files: Record<string, string> = {}) {
  const stored = new Map<string, CloudDocument & { text: string }>();
  const calls: string[] = [];
  const state = { account: 'a', problem: null as string | null, partialListings: 0, writeError: '' };
  let time = 0;

  function put(name: string, text: string, details: Partial<CloudDocument> = {}) {
    const handle = `#${++time}`;
    stored.set(handle, {
      handle,
      name,
      text,
      modified: time,
      size: text.length,
      downloaded: true,
      ...details,
    });
    return stored.get(handle)!;
  }
  Object.entries(files).forEach(([name, text]) => put(name, text));

  const native: Partial<Spec> = {
    async list() {
      calls.push('list');
      const complete = state.partialListings-- <= 0;
      return { account: state.account, complete, documents: complete ? [...stored.values()] : [] };
    },
    async read(handle) {
      calls.push('read');
      return stored.get(handle)!.text;
    },
    async write(account, name, text, replaces) {
      calls.push('write');
      if (account !== state.account) throw new Error('Another account');
      if (state.writeError) throw Object.assign(new Error(), { code: state.writeError });
      if (replaces) stored.delete(replaces);
      return put(name, text);
    },
    remove: async handle => void stored.delete(handle),
    status: async () => ({
      problem: state.problem,
      account: state.account,
      uploading: false,
      folderName: null,
    }),
  };
  const cloud = cloudContainerOver(native as Spec, {
    now: () => ++time,
    after: (_, task) => (task(), () => {}),
  });
  const contents = () => [...stored.values()].map(({ name, text }) => `${name}: ${text}`).sort();
  return { cloud, calls, state, stored, put, contents };
}

test('lists only files named after an id', async () => {
  const { cloud } = cloudWith({
    'a-1.json': '',
    '_folders.json': '',
    'My tax.json': '',
    'x.thrum-draft': '',
  });

  expect((await cloud.list()).map(entry => entry.id)).toEqual(['a-1', '_folders']);
});

test('among 2,000 files, reads and writes never list again', async () => {
  const { cloud, calls, stored } = cloudWith(
    Object.fromEntries(Array.from({ length: 2000 }, (_, index) => [`p${index}.json`, 'old'])),
  );
  await cloud.list();
  await cloud.write('p7', 'new', []);
  await cloud.write('p7', 'newer', []);

  expect(await cloud.read('p7')).toEqual({ text: 'newer', conflicts: [] });
  expect(await cloud.read('absent')).toBeNull();
  expect(calls).toEqual(['list', 'write', 'write', 'read']);
  expect(stored.size).toBe(2000);
});

test.each([
  'p.json',
  'p 2.json',
  'p (1).json',
  'p (conflicted copy 2026-01-02).json',
  'p.sync-conflict-20260102-101112-ABCDEFG.json',
])('"%s" beside p.json is a conflict version, cleared once merged', async name => {
  const { cloud, put, contents } = cloudWith({ 'p.json': 'ours' });
  const [before] = await cloud.list();
  const { handle } = put(name, 'theirs');

  expect((await cloud.list())[0].mark).not.toBe(before.mark);
  expect(await cloud.read('p')).toEqual({ text: 'ours', conflicts: [{ version: handle, text: 'theirs' }] });
  await cloud.write('p', 'merged', [handle]);
  expect(contents()).toEqual(['p.json: merged']);
});

test('a write keeps unmerged versions, and gives the mark that the next listing does', async () => {
  const { cloud, contents } = cloudWith({ 'p (1).json': 'unreadable', 'p.json': 'old' });
  const mark = await cloud.write('p', 'new', []);

  expect(contents()).toEqual(['p (1).json: unreadable', 'p.json: new']);
  expect(await cloud.list()).toEqual([{ id: 'p', mark, downloaded: true }]);
});

test('clears merged versions without writing the file', async () => {
  const { cloud, put, calls, contents } = cloudWith({ 'p.json': 'ours', 'p 2.json': 'unreadable' });
  await cloud.clearConflicts('p', [put('p 3.json', 'older').handle]);

  expect(calls).toEqual(['list']);
  expect(contents()).toEqual(['p 2.json: unreadable', 'p.json: ours']);
  expect((await cloud.read('p'))?.conflicts).toHaveLength(1);
});

test('a renamed copy stands in for a missing file until the next write', async () => {
  const { cloud, contents } = cloudWith({ 'p 2.json': 'old' });

  expect((await cloud.read('p'))?.text).toBe('old');
  await cloud.write('p', 'new', []);
  expect(contents()).toEqual(['p.json: new']);
});

test('removing a file leaves its unmerged versions', async () => {
  const { cloud, contents } = cloudWith({ 'p.json': 'tombstone', 'p (1).json': 'edit' });
  await cloud.remove('p');

  expect(contents()).toEqual(['p (1).json: edit']);
});

test('a file waits for all of its versions to download, and one with no date always looks changed', async () => {
  const { cloud, put } = cloudWith({ 'p.json': 'here' });
  put('p 2.json', '', { downloaded: false, modified: 0 });
  const [[first], [second]] = [await cloud.list(), await cloud.list()];

  expect(first.downloaded).toBe(false);
  expect(second.mark).not.toBe(first.mark);
});

test('a huge foreign file reads as unreadable without being loaded', async () => {
  const { cloud, put, calls } = cloudWith();
  put('dump.json', '{}', { size: 500_000_000 });

  expect((await cloud.read('dump'))?.text).toBe('');
  expect(calls).toEqual(['list']);
});

test('waits for a partial listing, and gives up on one that never ends', async () => {
  const { cloud, state } = cloudWith({ 'p.json': '' });
  state.partialListings = 3;
  expect(await cloud.list()).toHaveLength(1);

  state.partialListings = Infinity;
  await expect(cloud.list()).rejects.toThrow();
});

test('a pass begun under one account writes nothing to the next', async () => {
  const { cloud, state, contents } = cloudWith();
  await cloud.list();
  state.account = 'b';

  await expect(cloud.write('p', 'private', [])).rejects.toThrow();
  expect(contents()).toEqual([]);
});

test.each([
  { code: 'full', lasting: null, problem: 'full' },
  { code: 'failed', lasting: null, problem: 'refused' },
  { code: 'failed', lasting: 'folder-lost', problem: 'folder-lost' },
])('a failed write is explained as $problem, and blocks no retry', async ({ code, lasting, problem }) => {
  const { cloud, state } = cloudWith();
  Object.assign(state, { writeError: code, problem: lasting });

  await expect(cloud.write('p', '', [])).rejects.toThrow();
  expect((await cloud.status()).problem).toBe(problem);
  expect((await cloud.status()).problem).toBe(lasting);
});
