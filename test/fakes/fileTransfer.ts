import type { FilePicker, PickedFile, Uploader, UploadRequest } from '../../src/services/fileTransfer';

type Transfer = (request: UploadRequest, send: () => Promise<Response>) => Promise<Response>;

interface HeldUpload {
  request: UploadRequest;
  resume: () => void;
  dropConnection: () => void;
}

/** A picker that returns the files given to `selectFile`, and an uploader that sends their bytes with `fetch`. */
export function createFakeFileTransfer(sendRequest: typeof fetch) {
  const contentsByUri = new Map<string, Uint8Array>();
  const selectedFiles: PickedFile[] = [];
  let fileCount = 0;
  const sendDirectly: Transfer = (_request, send) => send();
  let transfer = sendDirectly;

  function selectFile(name: string, mimeType: string, content: Uint8Array) {
    const uri = `file:///cache/${(fileCount += 1)}`;
    contentsByUri.set(uri, content);
    selectedFiles.push({ uri, name, mimeType, byteCount: content.length });
  }

  const filePicker: FilePicker = {
    pickFiles: async () => selectedFiles.splice(0),
    deleteCopy: ({ uri }) => void contentsByUri.delete(uri),
    deleteAllCopies: () => contentsByUri.clear(),
  };

  function sendForm({ url, file, fields, headers, signal }: UploadRequest) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', new Blob([contentsByUri.get(file.uri)!], { type: file.mimeType }), 'copy');
    return sendRequest(url, { method: 'POST', headers, body, signal });
  }

  const uploader: Uploader = {
    async uploadFile(request) {
      const response = await transfer(request, () => sendForm(request));
      return { status: response.status, headers: Object.fromEntries(response.headers), body: await response.text() };
    },
  };

  /** Keeps every later upload in progress until the test resumes or drops it. Returns the growing list. */
  function holdUploads() {
    const heldUploads: HeldUpload[] = [];
    transfer = (request, send) =>
      new Promise((resolve, reject) => {
        const dropConnection = () => reject(new Error('The network connection was lost.'));
        request.signal.addEventListener('abort', dropConnection);
        heldUploads.push({ request, resume: () => resolve(send()), dropConnection });
      });
    return heldUploads;
  }

  /** The next upload reaches the server, and its response does not reach the app. */
  function loseNextResponse() {
    transfer = async (_request, send) => {
      transfer = sendDirectly;
      await send();
      throw new Error('The network connection was lost.');
    };
  }

  return {
    filePicker: { ...filePicker, selectFile, contentsByUri },
    uploader: { ...uploader, holdUploads, loseNextResponse },
  };
}
