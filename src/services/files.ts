import { Directory, File, Paths } from 'expo-file-system';

/** The app's private files. Paths are relative, because iOS moves the directory at each update. */
export interface Files {
  /** Replaces the file at `path`. A failed download can leave part of a file. */
  downloadFile(url: string, path: string, signal: AbortSignal): Promise<{ sizeBytes: number }>;
  /** Resolves to a URI that is valid until the app ends, or to null when the file is missing. */
  findFileUri(path: string): Promise<string | null>;
  /** Does nothing when the directory is missing. */
  deleteDirectory(path: string): Promise<void>;
}

export const deviceFiles: Files = {
  async downloadFile(url, path, signal) {
    const file = new File(Paths.document, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    const { size } = await File.downloadFileAsync(url, file, { idempotent: true, signal });
    return { sizeBytes: size };
  },
  async findFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) {
      directory.delete();
    }
  },
};
