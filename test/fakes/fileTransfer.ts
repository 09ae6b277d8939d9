import type { FilePicker, PickedFile, Uploader } from '../../src/services/fileTransfer';

/** A picker that returns the files given to `selectFile`, and an uploader that sends their bytes with `fetch`. */
export function createFakeFileTransfer(sendRequest: typeof fetch) {
  const contentsByUri = new Map<string, Uint8Array>();
  const selectedFiles: PickedFile[] = [];
  let fileCount = 0;

  function selectFile(name: string, mimeType: string, content: Uint8Array) {
    const uri = `file:///cache/${(fileCount += 1)}`;
    contentsByUri.set(uri, content);
    selectedFiles.push({ uri, name, mimeType, byteCount: content.length });
  }

  const filePicker: FilePicker = {
    pickFiles: async () => selectedFiles.splice(0),
    deleteCopy: ({ uri }) => void contentsByUri.delete(uri),
  };

  const uploader: Uploader = {
    async uploadFile({ url, file, headers, signal }) {
      const body = new FormData();
      body.append('file', new Blob([contentsByUri.get(file.uri)!], { type: file.mimeType }), file.name);
      const response = await sendRequest(url, { method: 'POST', headers, body, signal });
      return { status: response.status, headers: Object.fromEntries(response.headers), body: await response.text() };
    },
  };

  return { filePicker: { ...filePicker, selectFile, contentsByUri }, uploader };
}
