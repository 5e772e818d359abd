import type { Files } from '@/services/files';

/** Downloads from the test server and remembers only the paths. */
export class FakeFiles implements Files {
  readonly paths = new Set<string>();

  constructor(private readonly fetchUrl: typeof fetch) {}

  async downloadFile(url: string, path: string, signal: AbortSignal) {
    const response = await this.fetchUrl(url);
    const { byteLength } = await response.arrayBuffer();
    if (!response.ok || signal.aborted) {
      throw new Error(`the download of ${path} failed or was aborted, status ${response.status}`);
    }
    this.paths.add(path);
    return { sizeBytes: byteLength };
  }

  async findFileUri(path: string) {
    return this.paths.has(path) ? `file:///${path}` : null;
  }

  async deleteDirectory(directoryPath: string) {
    for (const path of this.paths) {
      if (path.startsWith(`${directoryPath}/`)) {
        this.paths.delete(path);
      }
    }
  }
}
