import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker, Uploader } from '../../src/services/fileTransfer';

export const browserFilePicker: FilePicker = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    return (assets ?? []).map(({ uri, name, size = 0, mimeType }) => ({
      uri,
      name,
      byteCount: size,
      mimeType: mimeType || 'application/octet-stream',
    }));
  },
  deleteCopy: (file) => URL.revokeObjectURL(file.uri),
  // Object URLs end with the page.
  deleteAllCopies: () => undefined,
};

export const browserUploader: Uploader = {
  async uploadFile({ url, file, fields, headers, signal, onProgress }) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', new Blob([await (await fetch(file.uri)).blob()], { type: file.mimeType }), file.name);

    signal.throwIfAborted();

    // fetch does not report upload progress.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress({ bytesSent: loaded, totalBytes: total });
      request.onload = () => resolve({ status: request.status, headers: {}, body: request.responseText });
      request.onerror = request.onabort = ({ type }) => reject(new Error(`Upload ended with event "${type}"`));
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },
};
