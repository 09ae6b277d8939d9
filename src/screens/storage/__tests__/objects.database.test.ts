import { PROJECT_REFS } from '../../../../dev/server/seed/projectRefs';
import { startTestProject, type TestProject } from '../../../../test/projectClient';
import {
  buildPublicUrl,
  createSignedUrl,
  fetchObject,
  fetchObjectOrigin,
  fetchObjectText,
  type ListOptions,
  type StorageEntry,
} from '../../../api/storage';
import { buildConfirmation, deleteInBatches, expandTarget, findUnchangedObjects } from '../deletion/objectDeletion';
import { fetchDirectoryPage } from '../directoryListing';
import { fetchTextPreview } from '../file/textPreview';
import { createDirectory, relocateObject } from '../objectCommands';
import { createNumberedKeys, createStorageFixture, type StorageFixture } from './storageFixture';

let project: TestProject;
let storage: StorageFixture;
let bucketId: string;
let bucketCount = 0;

beforeAll(async () => {
  project = await startTestProject(PROJECT_REFS.storefront);
});
afterAll(() => project.standIn.close());
beforeEach(async () => {
  bucketId = `bucket ${(bucketCount += 1)}`;
  storage = createStorageFixture(project.standIn, bucketId);
  await storage.createBucket();
  project.standIn.clearFaults();
  project.standIn.requests.length = 0;
});

async function listDirectory(prefix: string, sortBy?: ListOptions['sortBy']) {
  const keys: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchDirectoryPage(project.client, { bucketId, prefix, sortBy, cursor });
    keys.push(...page.entries.map(({ key }) => key));
    cursor = page.nextCursor;
  } while (cursor);
  return keys;
}

const getObject = async (key: string) => (await fetchObject(project.client, { bucketId, key }))!;
const createDirectoryTarget = (key: string) => ({ bucketId, entries: [{ type: 'directory' as const, key }] });

async function deleteEntries(entries: StorageEntry[]) {
  const objects = await expandTarget(project.client, { bucketId, entries });
  await deleteInBatches(project.client, bucketId, objects, () => undefined);
}

describe('listing', () => {
  it('shows directories before objects and hides directory markers', async () => {
    await storage.insertObjects(['d/a.txt', 'd/z/1.txt', 'd/z/2.txt']);
    await storage.insertObjects(['d/', 'd/.emptyFolderPlaceholder'], '');

    expect(await listDirectory('d/')).toEqual(['d/z/', 'd/a.txt']);
  });

  it('explains that a project without list v2 cannot be listed', async () => {
    const body = { message: 'This feature is not available for your tenant' };
    project.standIn.addFault({ path: '/list-v2/', effect: { status: 400, body } });

    await expect(listDirectory('')).rejects.toThrow('Storage version is too old');
  });

  it('keeps directories apart that differ only in letter case', async () => {
    await storage.insertObjects(['img/a.txt', 'IMG/b.txt']);

    expect([await listDirectory(''), await listDirectory('img/')]).toEqual([['IMG/', 'img/'], ['img/a.txt']]);
  });

  it.each([
    ['name', 'asc'],
    ['name', 'desc'],
    ['updated_at', 'asc'],
    ['updated_at', 'desc'],
  ] as const)('pages through 1,051 objects once each, by %s %s', async (column, order) => {
    const keys = createNumberedKeys('many/', 1051);
    await storage.insertObjects(keys);

    expect(await listDirectory('many/', { column, order })).toEqual(order === 'asc' ? keys : keys.toReversed());
  });

  it('does not take a longer key for a missing one', async () => {
    await storage.insertObjects(['a.txt.bak']);

    expect(await getObject('a.txt')).toBeNull();
  });
});

describe('a key that URL normalization would change', () => {
  const UNSAFE_KEYS = ['x/../a.txt', './a.txt', '/a.txt', 'x//a.txt', '../other/a.txt'];

  it.each(UNSAFE_KEYS)('%s is never put in a URL', async (key) => {
    const address = { bucketId, key };

    expect(() => buildPublicUrl(project.client, address)).toThrow('has no web address');
    await expect(createSignedUrl(project.client, address, 60)).rejects.toThrow('has no web address');
    await expect(fetchObjectText(project.client, address, 1)).rejects.toThrow('has no web address');
    await expect(fetchObjectOrigin(project.client, address)).rejects.toThrow('has no web address');
    expect(project.standIn.requests).toEqual([]);
  });

  it.each(UNSAFE_KEYS)('%s is deleted without touching the object that it resembles', async (key) => {
    await storage.insertObjects([key, 'a.txt', 'x/a.txt']);

    await deleteEntries([await getObject(key)]);

    expect(await storage.listKeys()).toEqual(['a.txt', 'x/a.txt']);
  });

  it('can be moved to a usable key', async () => {
    await storage.insertObjects(['x/../a.txt', 'a.txt']);

    await relocateObject(project.client, { bucketId, key: 'x/../a.txt' }, 'x/a.txt');

    expect(await storage.listKeys()).toEqual(['a.txt', 'x/a.txt']);
  });
});

describe('deletion', () => {
  it('of img/ leaves img2/, IMG/ and an object named img', async () => {
    await storage.insertObjects(['img/a.txt', 'img/deep/b.txt', 'img2/a.txt', 'IMG/a.txt', 'img']);

    await deleteEntries(createDirectoryTarget('img/').entries);

    expect(await storage.listKeys()).toEqual(['IMG/a.txt', 'img', 'img2/a.txt']);
  });

  it('removes all of 1,050 objects under one prefix', async () => {
    await storage.insertObjects(createNumberedKeys('many/', 1050));

    await deleteEntries(createDirectoryTarget('many/').entries);

    expect(await storage.listKeys()).toEqual([]);
  });

  it('states the count and total size, without directory markers', async () => {
    await storage.insertObjects(['d/a.txt', 'd/deep/b.txt'], 'x'.repeat(1024));
    await storage.insertObjects(['d/.emptyFolderPlaceholder'], '');
    const target = createDirectoryTarget('d/');

    const { message } = buildConfirmation(target, await expandTarget(project.client, target));

    expect(message).toContain('2 files (2.0 kB)');
  });

  it('spares on retry an object that has since taken a confirmed key', async () => {
    await storage.insertObjects(['a.txt', 'b.txt', 'd/c.txt', 'd/d.txt']);
    const entries = [await getObject('a.txt'), await getObject('b.txt'), ...createDirectoryTarget('d/').entries];
    const confirmedObjects = await expandTarget(project.client, { bucketId, entries });
    await deleteEntries([await getObject('a.txt'), await getObject('d/c.txt')]);
    await storage.insertObjects(['a.txt', 'd/c.txt', 'd/new.txt']);

    const objects = await findUnchangedObjects(project.client, { bucketId, entries }, confirmedObjects);

    expect(objects.map(({ key }) => key)).toEqual(['b.txt', 'd/d.txt']);
  });
});

describe('creating and moving', () => {
  it('creates a directory in a bucket that restricts types', async () => {
    await createDirectory(project.client, 'invoices', '2027/');

    expect(await createStorageFixture(project.standIn, 'invoices').listKeys()).toContain(
      '2027/.emptyFolderPlaceholder',
    );
  });

  it('refuses to create a directory that exists', async () => {
    await storage.insertObjects(['d/a.txt']);

    await expect(createDirectory(project.client, bucketId, 'd/')).rejects.toThrow('A folder named d is already here.');
  });

  it('refuses to move onto another object', async () => {
    await storage.insertObjects(['a.txt'], 'first');
    await storage.insertObjects(['d/a.txt'], 'second');

    await expect(relocateObject(project.client, { bucketId, key: 'a.txt' }, 'd/a.txt')).rejects.toThrow(
      'already there',
    );
    expect(await storage.readContents()).toEqual({ 'a.txt': 'first', 'd/a.txt': 'second' });
  });
});

describe('reading', () => {
  async function previewContent(content: string | Buffer) {
    await storage.insertObjects(['a.txt'], content);
    return fetchTextPreview(project.client, bucketId, await getObject('a.txt'));
  }

  it('opens a key with URL syntax through its signed URL', async () => {
    const key = 'a+b & c?token=1.txt';
    await storage.insertObjects([key]);

    const response = await fetch(await createSignedUrl(project.client, { bucketId, key }, 60));

    expect(await response.text()).toBe('original');
  });

  it('previews a Windows file without its byte order mark and carriage returns', async () => {
    expect(await previewContent('\uFEFFa;b\r\nö;表\r\n')).toEqual({ text: 'a;b\nö;表\n', notice: null });
  });

  it('bounds the preview when a proxy ignores the range', async () => {
    project.standIn.addFault({ path: '/object/authenticated/', effect: { status: 200, body: 'x'.repeat(100_000) } });

    expect((await previewContent('x'.repeat(100_000))).text).toHaveLength(32 * 1024);
  });

  it('cuts a long file between characters and says so', async () => {
    expect(await previewContent('表'.repeat(20_000))).toEqual({
      text: '表'.repeat(10_922),
      notice: 'Showing the first 32 kB.',
    });
  });

  it.each(['latin1', 'utf16le'] as const)('says that a %s file is not UTF-8', async (encoding) => {
    expect((await previewContent(Buffer.from('größe', encoding))).notice).toContain("isn't UTF-8");
  });

  it('says that a file is empty', async () => {
    expect(await previewContent('')).toEqual({ text: null, notice: 'This file is empty.' });
  });

  it('asks the HTTP stack not to store a preview', async () => {
    await previewContent('secret');

    expect(project.standIn.requests.at(-1)?.headers['cache-control']).toBe('no-store');
  });
});
