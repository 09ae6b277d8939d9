import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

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
  /** Deletes every copy, including those that a killed process left. No upload may be running. */
  deleteAllCopies(): void;
}

/** Where expo-document-picker puts its copies, and where expo-file-system assembles a multipart body on iOS. */
const COPY_DIRECTORY_NAMES = ['DocumentPicker', 'uploads'];

export const expoFilePicker: FilePicker = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      name,
      // Android reports an unknown type as null, although the declared type says undefined.
      mimeType: mimeType || 'application/octet-stream',
      byteCount: new File(uri).size,
    }));
  },
  deleteCopy({ uri }) {
    const copy = new File(uri);
    // The system may already have purged the cache directory.
    if (copy.exists) copy.delete();
  },
  deleteAllCopies() {
    for (const name of COPY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      try {
        if (directory.exists) directory.delete();
      } catch {
        // A failed cleanup must not stop the launch. The next launch repeats it.
      }
    }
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
