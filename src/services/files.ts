import { Directory, File, Paths, UploadType } from 'expo-file-system';

/** A file on the phone, from a picker or from `findFileUri`. */
export interface LocalFile {
  uri: string;
  mimeType: string;
}

/** A multipart POST of `fields`, followed by a part named `file`. */
export interface UploadRequest {
  url: string;
  file: LocalFile;
  fields: Record<string, string>;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** The app's private files. Paths are relative, because iOS moves the directory at each update. */
export interface Files {
  /** Replaces the file at `path`. A failed download can leave part of a file. */
  downloadFile(
    url: string,
    path: string,
    signal: AbortSignal,
    headers?: Record<string, string>,
  ): Promise<{ sizeBytes: number }>;
  /** Resolves for every HTTP status, and rejects when no response arrives. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Keeps a picked file, which the system can otherwise purge from its cache. */
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves to a URI that is valid until the app ends, or to null when the file is missing. */
  findFileUri(path: string): Promise<string | null>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing when the directory is missing. */
  deleteDirectory(path: string): Promise<void>;
  /** Deletes the copies that the pickers leave in the cache. */
  deletePickedFiles(): Promise<void>;
}

const PICKER_CACHE_DIRECTORIES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

export const deviceFiles: Files = {
  async downloadFile(url, path, signal, headers = {}) {
    const options = { idempotent: true, signal, headers };
    const { size } = await File.downloadFileAsync(url, prepareDestination(path), options);
    return { sizeBytes: size };
  },
  uploadFile: ({ url, file, fields, headers, signal, onProgress }) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mimeType,
      parameters: fields,
      headers,
      signal,
      // A background session waits for days for an unreachable server instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
  async copyFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path));
  },
  async findFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  deleteFile: async (path) => deleteIfPresent(new File(Paths.document, path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
  async deletePickedFiles() {
    for (const name of PICKER_CACHE_DIRECTORIES) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
  },
};

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}
