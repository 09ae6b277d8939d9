import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { confirmAction, getProjectUrl, pressLabel, pressText, renderApp, typeText } from '../../../../test/renderApp';
import { createNumberedKeys, createStorageFixture, getUploadRequests } from './storageFixture';

const MEGABYTE = 1024 * 1024;
const BUCKET_ID = 'return-photos';

/** Opens an otherwise empty private bucket that holds `keys`. */
async function openBucket(keys: string[], { prefix = '', isPro = true } = {}) {
  const app = await renderApp({
    url: getProjectUrl(`storage/browse?bucketId=${BUCKET_ID}${prefix && `&prefix=${encodeURIComponent(prefix)}`}`),
    isPro,
    arrange: ({ standIn }) => createStorageFixture(standIn, BUCKET_ID).insertObjects(keys),
  });
  await screen.findByLabelText('Upload');

  async function pickFiles(names: string[], { mimeType = 'text/plain', content = Buffer.from('new') } = {}) {
    for (const name of names) app.phone.filePicker.selectFile(name, mimeType, content);
    await pressLabel('Upload');
  }
  return { ...app, pickFiles, storage: createStorageFixture(app.standIn, BUCKET_ID) };
}

describe('browsing', () => {
  it('opens a 10,000-object directory with one list request and under 60 rows', async () => {
    const { standIn } = await openBucket(createNumberedKeys('', 10_000));

    await screen.findByText('00000.txt');

    expect(standIn.requests.filter(({ path }) => path.includes('/object/list'))).toHaveLength(1);
    expect(screen.getAllByText(/^\d{5}\.txt$/).length).toBeLessThan(60);
  });

  it('finds a name beyond the first 1,000 by any part of it, in any case', async () => {
    await openBucket([...createNumberedKeys('', 1050), 'summer-Receipt.txt']);

    await pressLabel('Search');
    await typeText('Search this folder', 'receipt');

    expect(await screen.findByText('summer-Receipt.txt')).toBeTruthy();
  });

  it('returns to an ancestor through the breadcrumbs', async () => {
    await openBucket(['top.txt', 'a/b/deep.txt']);
    await pressText('a');
    await pressText('b');
    await screen.findByText('deep.txt');

    await pressLabel(`Go to ${BUCKET_ID}`);

    expect(await screen.findByText('top.txt')).toBeTruthy();
  });

  it('downloads thumbnails of small images only, and keeps private ones off the disk', async () => {
    const { pickFiles, phone } = await openBucket(['a.txt']);
    phone.filePicker.selectFile('large.png', 'image/png', Buffer.alloc(MEGABYTE));
    await pickFiles(['small.png'], { mimeType: 'image/png' });
    await screen.findByText('3 files');

    const findImages = () =>
      screen.root.findAll((node) => typeof node.type === 'string' && 'cachePolicy' in node.props);
    await waitFor(() => expect(findImages().length).toBe(1));

    expect(findImages()[0].props).toMatchObject({
      cachePolicy: 'memory',
      source: [{ uri: expect.stringContaining('/object/sign/return-photos/small.png?token=') }],
    });
  });

  it('copies a signed URL that ends after the chosen lifetime, for a free user', async () => {
    const { phone, advanceClock } = await openBucket(['a.txt'], { isPro: false });
    await pressText('a.txt');
    await pressText('Copy or share a link');
    await pressText('Signed URL for 10 minutes');
    await pressLabel('Copy link');
    await screen.findByText('Copied');
    const statusBefore = (await fetch(phone.clipboard.text)).status;

    await advanceClock(11 * 60_000);

    expect([statusBefore, (await fetch(phone.clipboard.text)).status]).toEqual([200, 400]);
  });
});

describe('uploading', () => {
  it('acceptance check 8: a 2 MB image appears with its size, and deleting it removes it', async () => {
    const { pickFiles, storage } = await openBucket(['a.txt']);

    await pickFiles(['photo.png'], { mimeType: 'image/png', content: Buffer.alloc(2 * MEGABYTE) });
    await pressText(/^2\.0 MB · /);
    await pressText('Delete');
    await screen.findByText(/^This deletes 1 file \(2\.0 MB\)/);
    await confirmAction('Delete file');

    await screen.findByText('1 file');
    expect(await storage.listKeys()).toEqual(['a.txt']);
  });

  it('previews and deletes a name with URL syntax under exactly that name', async () => {
    const { pickFiles, storage } = await openBucket(['a+b & c']);
    await pickFiles(['a+b & c?.txt']);
    await screen.findByText('2 files');

    await pressText('a+b & c?.txt');
    await screen.findByText('new');
    await pressText('Delete');
    await confirmAction('Delete file');

    await waitFor(async () => expect(await storage.listKeys()).toEqual(['a+b & c']));
  });

  it('re-renders nothing but the progress of its own row on a progress event', async () => {
    const { pickFiles, phone } = await openBucket(['a.txt']);
    const heldUploads = phone.uploader.holdUploads();
    await pickFiles(['one.bin', 'two.bin'], { content: Buffer.alloc(2 * MEGABYTE) });
    await waitFor(() => expect(heldUploads).toHaveLength(2));
    const findComponents = () => screen.root.findAll(() => true);
    const propsBefore = new Set(findComponents().map((node) => node.props));

    act(() => heldUploads[0].request.onProgress({ bytesSent: 65, totalBytes: 100 }));

    // The bucket list, lower in the stack, has a row for the upload too.
    const progressViews = screen.root.findAll(
      ({ type, props }) =>
        typeof type === 'function' &&
        type.name === 'UploadProgress' &&
        props.upload.file === heldUploads[0].request.file,
    );
    const ownComponents = new Set(progressViews.flatMap((view) => view.findAll(() => true)));
    expect(screen.getByText('1.3 MB of 2.0 MB')).toBeTruthy();
    expect(findComponents().filter((node) => !propsBefore.has(node.props) && !ownComponents.has(node)).length).toBe(0);
  });

  it('offers Retry after a dropped connection, which stores the file', async () => {
    const { pickFiles, standIn, storage } = await openBucket(['a.txt']);
    standIn.addFault({ method: 'POST', path: '/b.txt', effect: 'drop_connection', count: 1 });
    await pickFiles(['b.txt']);
    await screen.findByText(/^Connection lost/);

    await pressLabel('Retry b.txt');

    await screen.findByText('1 file uploaded');
    expect(await storage.readContents()).toMatchObject({ 'b.txt': 'new' });
  });

  it('continues while the user is on another tab', async () => {
    const { pickFiles, phone, storage } = await openBucket(['a.txt']);
    const heldUploads = phone.uploader.holdUploads();
    await pickFiles(['b.txt']);
    await waitFor(() => expect(heldUploads).toHaveLength(1));
    await pressText('Database');
    await screen.findByText('customers');

    heldUploads[0].resume();

    await waitFor(async () => expect(await storage.listKeys()).toEqual(['a.txt', 'b.txt']));
  });

  it('offers a valid name before it sends anything', async () => {
    const { pickFiles, standIn, storage } = await openBucket(['a.txt']);
    await pickFiles(['Invoice #12 [final].pdf']);
    await screen.findByDisplayValue('Invoice 12 (final).pdf');
    expect(getUploadRequests(standIn)).toEqual([]);

    await pressLabel('Use this name');

    await waitFor(async () => expect(await storage.listKeys()).toContain('Invoice 12 (final).pdf'));
  });

  it('applies Rename to every collision of a pick', async () => {
    const { pickFiles, storage } = await openBucket(['a.txt', 'b.txt']);
    await pickFiles(['a.txt', 'b.txt']);

    fireEvent(await screen.findByLabelText('Apply to all'), 'valueChange', true);
    await pressLabel('Rename');

    await screen.findByText('2 files uploaded');
    expect(await storage.listKeys()).toEqual(['a (1).txt', 'a.txt', 'b (1).txt', 'b.txt']);
  });

  it('is disabled offline', async () => {
    const { phone } = await openBucket(['a.txt']);

    act(() => phone.connectivity.setConnected(false));

    expect(screen.getByLabelText('Upload')).toBeDisabled();
  });
});

describe('managing', () => {
  it('creates a directory', async () => {
    await openBucket(['a.txt']);
    await pressLabel('Folder menu');
    await pressText('New folder');

    await typeText('Folder name', ' damaged ');
    await pressLabel('Create folder');

    expect(await screen.findByText('damaged')).toBeTruthy();
  });

  it('renames a file and then moves it, staying on its screen', async () => {
    const { storage } = await openBucket(['a.txt', 'archive/old.txt']);
    await pressText('a.txt');
    await pressText('Rename');
    await typeText('File name', 'b.txt');
    await pressLabel('Rename file');
    await screen.findAllByText('b.txt');

    await pressText('Move');
    await pressText('archive');
    await pressLabel('Move here');

    await screen.findByText('archive/b.txt');
    expect(await storage.listKeys()).toEqual(['archive/b.txt', 'archive/old.txt']);
  });

  it('deletes a selection of a directory and a file', async () => {
    const { storage } = await openBucket(['img/a.txt', 'img/deep/b.txt', 'c.txt', 'keep.txt']);
    fireEvent(await screen.findByText('img'), 'longPress');
    await pressText('c.txt');

    await pressLabel('Delete selected');
    await screen.findByText(/^This deletes 3 files \(24 B\)/);
    await confirmAction('Delete 2 items');

    await screen.findByText('1 file');
    expect(await storage.listKeys()).toEqual(['keep.txt']);
  });

  it('stops a large deletion after the current batch', async () => {
    const { services, phone, storage } = await openBucket(createNumberedKeys('many/', 1050), { prefix: 'many/' });
    services.fetch = async (input, init) => {
      if (init?.method === 'DELETE') await pressLabel('Stop deleting');
      return phone.fetch(input, init);
    };
    await pressLabel('Folder menu');
    await pressText('Delete this folder');

    await confirmAction('Delete folder');

    await screen.findByText(/^550 files .* not deleted$/);
    expect(await storage.listKeys()).toHaveLength(550);
  });

  it('says what a failed deletion left, and retries only that', async () => {
    const { standIn, storage } = await openBucket(createNumberedKeys('many/', 1050), { prefix: 'many/' });
    standIn.addFault({
      method: 'DELETE',
      path: '/object/',
      bodyIncludes: '01000.txt',
      effect: 'rate_limited',
      count: 1,
    });
    await pressLabel('Folder menu');
    await pressText('Delete this folder');
    await confirmAction('Delete folder');
    await screen.findByText('50 files (400 B) not deleted');
    standIn.requests.length = 0;

    await pressLabel('Retry');

    await waitFor(async () => expect(await storage.listKeys()).toEqual([]));
    const deletions = standIn.requests.filter(({ method }) => method === 'DELETE');
    expect(deletions.map(({ body }) => JSON.parse(body).prefixes.length)).toEqual([50]);
  });
});
