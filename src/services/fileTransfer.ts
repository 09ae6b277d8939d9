import { getDocumentAsync } from 'expo-document-picker';
import { File, UploadType } from 'expo-file-system';

export interface PickedFile {
  uri: string;
  name: string;
  byteCount: number;
  mimeType: string;
}

export interface FilePicker {
  /** Returns temporary copies of the chosen files, or none when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  deleteCopy(file: PickedFile): void;
}

export const expoFilePicker: FilePicker = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name, mimeType = 'application/octet-stream' }) => ({
      uri,
      name,
      mimeType,
      byteCount: new File(uri).size,
    }));
  },
  deleteCopy({ uri }) {
    const copy = new File(uri);
    // The system may already have purged the cache directory.
    if (copy.exists) copy.delete();
  },
};

export interface UploadRequest {
  url: string;
  file: PickedFile;
  /** Form fields, which are sent before the file. */
  fields: Record<string, string>;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Both counts include the multipart framing. */
  onProgress: (progress: { bytesSent: number; totalBytes: number }) => void;
}

export interface Uploader {
  /** Sends `file` as multipart form data. Resolves for any HTTP status. */
  uploadFile(request: UploadRequest): Promise<{ status: number; headers: Record<string, string>; body: string }>;
}

export const expoUploader: Uploader = {
  uploadFile: ({ url, file, fields, headers, signal, onProgress }) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mimeType,
      parameters: fields,
      headers,
      // An iOS background session outlives the app with the project key, and waits instead of reporting a lost connection.
      sessionType: 'foreground',
      signal,
      onProgress,
    }),
};
