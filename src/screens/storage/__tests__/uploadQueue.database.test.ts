import { PROJECT_REFS } from '../../../../dev/server/seed/projectRefs';
import { startStandIn, type StandIn } from '../../../../dev/server/standIn';
import { FakeClock } from '../../../../test/fakes/clock';
import { createFakePhone, type FakePhone } from '../../../../test/fakes/phone';
import type { Bucket } from '../../../api/storage';
import { DAY_MS } from '../../../format/dates';
import { requestEntitlement } from '../../../state/entitlement';
import { initializeApp } from '../../../state/initializeApp';
import { setProjectReadOnly } from '../../../state/preferences';
import { endSession, startSession } from '../../../state/session';
import { enqueueFiles, removeUploads, resolveConflict, resumeUploads } from '../upload/uploadQueue';
import { getUploads, type UploadStatus } from '../upload/uploadStore';
import { createStorageFixture, getUploadRequests, type StorageFixture } from './storageFixture';

const projectRef = PROJECT_REFS.storefront;
const credentialId = 'work';

let standIn: StandIn;
let phone: FakePhone;
let storage: StorageFixture;
let bucket: Bucket;
let bucketCount = 0;

beforeAll(async () => {
  standIn = await startStandIn();
});
afterAll(() => standIn.close());
beforeEach(async () => {
  bucket = { id: `bucket-${(bucketCount += 1)}`, isPublic: false, maxByteCount: null, allowedMimeTypes: [] };
  storage = createStorageFixture(standIn, bucket.id);
  await storage.createBucket();
  phone = await createFakePhone(standIn.url, new FakeClock());
  await initializeApp(phone);
  await requestEntitlement(phone, 'subscribe');
  startSession(phone, credentialId, standIn.token);
  standIn.clearFaults();
  standIn.requests.length = 0;
});
afterEach(() => endSession(phone));

async function pickFiles(...files: [name: string, content: string][]) {
  for (const [name, content] of files) phone.filePicker.selectFile(name, 'text/plain', Buffer.from(content));
  await enqueueFiles(phone, await phone.filePicker.pickFiles(), { credentialId, projectRef, bucket, prefix: '' });
}

const pickNumberedFiles = (count: number) =>
  pickFiles(...Array.from({ length: count }, (_, index): [string, string] => [`${index}.txt`, 'new']));

const getStatuses = (): UploadStatus[] => getUploads(phone).map(({ status }) => status);

async function waitUntil(condition: () => boolean) {
  while (!condition()) await new Promise(setImmediate);
}

const waitUntilIdle = () => waitUntil(() => !getStatuses().includes('sending'));

async function answerConflict(action: 'replace' | 'rename', { appliesToAll = false } = {}) {
  await waitUntil(() => getStatuses().includes('conflict'));
  resolveConflict(
    phone,
    getUploads(phone).find(({ status }) => status === 'conflict')!,
    action,
    appliesToAll,
  );
  await waitUntilIdle();
}

async function retryUploads() {
  await waitUntilIdle();
  expect(getStatuses()).toContain('failed');
  resumeUploads(phone, getUploads(phone));
  await waitUntilIdle();
}

describe('the queue', () => {
  it.each([
    ['a+b & c?.txt', 'text'],
    ['empty.txt', ''],
  ])('stores %s under exactly that name', async (name, content) => {
    await pickFiles([name, content]);
    await waitUntilIdle();

    expect(await storage.readContents()).toEqual({ [name]: content });
  });

  it('sends at most 3 files at once, and starts the next when one ends', async () => {
    const heldUploads = phone.uploader.holdUploads();
    await pickNumberedFiles(5);
    await waitUntil(() => heldUploads.length === 3);
    expect(getStatuses()).toEqual(['sending', 'sending', 'sending', 'waiting', 'waiting']);

    heldUploads[0].resume();
    await waitUntil(() => heldUploads.length === 4);

    expect(getStatuses().sort()).toEqual(['done', 'sending', 'sending', 'sending', 'waiting']);
  });

  it('aborts a cancelled transfer', async () => {
    const heldUploads = phone.uploader.holdUploads();
    await pickFiles(['a.txt', 'new']);
    await waitUntil(() => heldUploads.length === 1);

    removeUploads(phone, getUploads(phone));

    expect(heldUploads[0].request.signal.aborted).toBe(true);
  });

  it('deletes at launch the temporary copies that a killed process left', async () => {
    await pickFiles(['unanswered#.txt', 'new']);

    await initializeApp({ ...phone });

    expect(phone.filePicker.contentsByUri.size).toBe(0);
  });

  it('deletes the temporary copies of stored, rejected and cancelled files', async () => {
    bucket.maxByteCount = 3;
    await pickFiles(['stored.txt', 'new'], ['rejected.txt', 'too large'], ['cancelled#.txt', 'new']);
    await waitUntilIdle();

    removeUploads(phone, getUploads(phone).slice(2));

    expect(phone.filePicker.contentsByUri.size).toBe(0);
  });

  it('sends nothing for an oversized file or an invalid name', async () => {
    bucket.maxByteCount = 3;
    await pickFiles(['large.txt', 'too large'], ['größe 表.png', 'new']);

    expect(getUploads(phone)).toMatchObject([
      { status: 'rejected' },
      { status: 'invalid_name', name: 'grosse Biao.png' },
    ]);
    expect(standIn.requests).toEqual([]);
  });

  it('sends the file again with the new key after a key rotation', async () => {
    const heldUploads = phone.uploader.holdUploads();
    await pickFiles(['a.txt', 'new']);
    await waitUntil(() => heldUploads.length === 1);
    standIn.rotateKeys(projectRef);

    heldUploads[0].resume();
    await waitUntil(() => heldUploads.length === 2);
    heldUploads[1].resume();
    await waitUntilIdle();

    expect(await storage.readContents()).toEqual({ 'a.txt': 'new' });
  });

  it('does not take a Wi-Fi sign-in page for success', async () => {
    standIn.addFault({ method: 'POST', path: '/a.txt', effect: 'html' });
    await pickFiles(['a.txt', 'new']);
    await waitUntilIdle();

    expect(getStatuses()).toEqual(['failed']);
  });
});

describe('a name collision', () => {
  beforeEach(() => storage.insertObjects(['a.txt', 'a (1).txt', 'b.txt']));

  it('is found before any byte is sent', async () => {
    await pickFiles(['a.txt', 'new']);
    await waitUntilIdle();

    expect([getStatuses(), getUploadRequests(standIn)]).toEqual([['conflict'], []]);
  });

  it('answered with Rename takes the first free number', async () => {
    await pickFiles(['a.txt', 'new']);
    await answerConflict('rename');

    expect(await storage.readContents()).toMatchObject({
      'a.txt': 'original',
      'a (1).txt': 'original',
      'a (2).txt': 'new',
    });
  });

  it('answered with Replace overwrites that file alone', async () => {
    await pickFiles(['a.txt', 'new'], ['b.txt', 'new']);
    await waitUntilIdle();
    await answerConflict('replace');

    expect(await storage.readContents()).toMatchObject({ 'a.txt': 'new', 'b.txt': 'original' });
  });

  it('answered with Replace for all overwrites the others of the pick', async () => {
    await pickFiles(['a.txt', 'new'], ['b.txt', 'new']);
    await answerConflict('replace', { appliesToAll: true });

    expect(await storage.readContents()).toMatchObject({ 'a.txt': 'new', 'b.txt': 'new' });
  });

  it('under a name chosen after Replace for all is asked again', async () => {
    await pickFiles(['a.txt', 'new'], ['表.txt', 'new']);
    await answerConflict('replace', { appliesToAll: true });

    resumeUploads(phone, getUploads(phone), { name: 'b.txt' });
    await waitUntilIdle();

    expect(getStatuses()).toEqual(['done', 'conflict']);
  });

  it('is asked again for a later pick', async () => {
    await pickFiles(['a.txt', 'new']);
    await answerConflict('replace', { appliesToAll: true });

    await pickFiles(['b.txt', 'new']);
    await waitUntilIdle();

    expect(getStatuses()).toEqual(['done', 'conflict']);
  });

  it('with a file that appears during the transfer overwrites nothing', async () => {
    const heldUploads = phone.uploader.holdUploads();
    await pickFiles(['late.txt', 'new']);
    await waitUntil(() => heldUploads.length === 1);
    await storage.insertObjects(['late.txt']);

    heldUploads[0].resume();
    await waitUntilIdle();

    expect(getStatuses()).toEqual(['conflict']);
    expect(await storage.readContents()).toMatchObject({ 'late.txt': 'original' });
  });

  it('between two picked files is asked even after Replace for all', async () => {
    await pickFiles(['a.txt', 'first'], ['a.txt', 'second']);
    await waitUntilIdle();
    await answerConflict('replace', { appliesToAll: true });

    expect(getStatuses()).toEqual(['done', 'conflict']);
    expect(await storage.readContents()).toMatchObject({ 'a.txt': 'first' });
  });

  it('answered with Rename for all keeps every one of several files of one name', async () => {
    await pickFiles(['b.txt', '1'], ['b.txt', '2'], ['b.txt', '3'], ['b (1).txt', '4']);
    await answerConflict('rename', { appliesToAll: true });

    expect(Object.values(await storage.readContents()).filter((content) => content !== 'original')).toHaveLength(4);
  });
});

describe('a retry after a lost response', () => {
  it('recognizes its own object and sends nothing', async () => {
    phone.uploader.loseNextResponse();
    await pickFiles(['a.txt', 'new']);

    await retryUploads();

    expect([getStatuses(), getUploadRequests(standIn).length]).toEqual([['done'], 1]);
  });

  it('leaves no second copy of a renamed file', async () => {
    await storage.insertObjects(['a.txt']);
    phone.uploader.loseNextResponse();
    await pickFiles(['a.txt', 'new']);
    await answerConflict('rename');

    await retryUploads();

    expect(await storage.listKeys()).toEqual(['a (1).txt', 'a.txt']);
  });
});

describe('the write conditions', () => {
  it.each([
    ['deleted', () => endSession(phone)],
    ['switched', () => startSession(phone, 'personal', standIn.token)],
  ])('empty the queue when its token is %s', async (_change, changeSession) => {
    const heldUploads = phone.uploader.holdUploads();
    await pickNumberedFiles(5);
    await waitUntil(() => heldUploads.length === 3);

    changeSession();

    expect(heldUploads.map(({ request }) => request.signal.aborted)).toEqual([true, true, true]);
    expect([getUploads(phone), phone.filePicker.contentsByUri.size]).toEqual([[], 0]);
  });

  it('keep the queue when its token is replaced', async () => {
    await pickNumberedFiles(5);

    startSession(phone, credentialId, standIn.token);
    await waitUntilIdle();

    expect(await storage.listKeys()).toHaveLength(5);
  });

  it.each([
    ['read-only mode', () => setProjectReadOnly(phone, projectRef, true)],
    ['Rowdeck Pro', () => phone.clock.shiftWallClock(8 * DAY_MS)],
  ])('stop a queued file with a message about %s', async (cause, changeState) => {
    await pickFiles(['a#.txt', 'new']);
    await changeState();

    resumeUploads(phone, getUploads(phone));
    await waitUntilIdle();

    expect(getUploads(phone)).toMatchObject([{ status: 'failed', errorMessage: expect.stringContaining(cause) }]);
    expect(standIn.requests).toEqual([]);
  });
});
