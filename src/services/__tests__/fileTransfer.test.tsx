import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths, UploadTask, UploadType } from 'expo-file-system';

import { expoFilePicker, expoUploader, type UploadRequest } from '../fileTransfer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// The adapter runs on expo-file-system's real JavaScript, over the native module mock that the package ships.
afterEach(() => jest.clearAllMocks());

function createCopy() {
  const copy = new File(Paths.cache, 'copy.png');
  copy.write('12345');
  return { uri: copy.uri, name: 'photo.png', mimeType: 'image/png', byteCount: 5 };
}

function createRequest(changes: Partial<UploadRequest> = {}): UploadRequest {
  return {
    url: 'http://127.0.0.1/object/a.png',
    file: createCopy(),
    fields: { cacheControl: '3600' },
    headers: { apikey: 'key' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...changes,
  };
}

describe('expoUploader', () => {
  it('hands the file by reference to a multipart upload', async () => {
    const upload = jest.spyOn(File.prototype, 'upload');
    const request = createRequest();

    await expoUploader.uploadFile(request);

    expect((upload.mock.contexts[0] as File).uri).toBe(request.file.uri);
    expect(upload).toHaveBeenCalledWith(
      request.url,
      expect.objectContaining({
        uploadType: UploadType.MULTIPART,
        mimeType: 'image/png',
        parameters: request.fields,
        headers: request.headers,
        sessionType: 'foreground',
      }),
    );
  });

  it("resolves with the task's status, headers and body", async () => {
    expect(await expoUploader.uploadFile(createRequest())).toEqual({ status: 200, headers: {}, body: '' });
  });

  it('reports progress in bytes', async () => {
    const request = createRequest();

    await expoUploader.uploadFile(request);

    expect(request.onProgress).toHaveBeenLastCalledWith({ bytesSent: 5, totalBytes: 5 });
  });

  it('cancels the task on abort', async () => {
    const cancel = jest.spyOn(UploadTask.prototype, 'cancel');
    const abortController = new AbortController();
    const upload = expoUploader.uploadFile(createRequest({ signal: abortController.signal }));

    abortController.abort();
    await upload;

    expect(cancel).toHaveBeenCalledTimes(1);
  });
});

describe('expoFilePicker', () => {
  it('measures the copy and supplies a type when the provider reports neither', async () => {
    const { uri, name } = createCopy();
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri, name, lastModified: 0 }] });

    expect(await expoFilePicker.pickFiles()).toEqual([
      { uri, name, byteCount: 5, mimeType: 'application/octet-stream' },
    ]);
  });

  it("supplies a type for Android's null", async () => {
    const asset = { ...createCopy(), lastModified: 0, mimeType: null as unknown as string };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await expoFilePicker.pickFiles()).toMatchObject([{ mimeType: 'application/octet-stream' }]);
  });

  it('returns no files when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoFilePicker.pickFiles()).toEqual([]);
  });

  it.each(['DocumentPicker', 'uploads'])('deletes the copies left in the cache directory %s', (directoryName) => {
    const directory = new Directory(Paths.cache, directoryName);
    directory.create();
    const copy = new File(directory, 'orphan.png');
    copy.write('12345');

    expoFilePicker.deleteAllCopies();

    expect(copy.exists).toBe(false);
  });

  it('deletes a copy, and tolerates one that is already gone', () => {
    const copy = createCopy();

    expoFilePicker.deleteCopy(copy);
    expoFilePicker.deleteCopy(copy);

    expect(new File(copy.uri).exists).toBe(false);
  });
});
