import type { Files, LocalFile, UploadRequest } from '@/services/files';

const BOUNDARY = 'fake-files-boundary';

/** Returns a file whose URI holds its content. */
export function createDataFile(content: Buffer | string, mimeType: string): LocalFile {
  return { uri: `data:${mimeType};base64,${Buffer.from(content).toString('base64')}`, mimeType };
}

const toUri = (path: string) => `file:///${path}`;

/** Keeps files in memory, and transfers them to and from the test server. */
export class FakeFiles implements Files {
  readonly paths = new Set<string>();
  private readonly contentsByUri = new Map<string, Buffer>();

  constructor(private readonly fetchUrl: typeof fetch) {}

  async downloadFile(url: string, path: string, signal: AbortSignal, headers = {}) {
    const response = await this.fetchUrl(url, { headers });
    const content = Buffer.from(await response.arrayBuffer());
    if (!response.ok || signal.aborted) {
      throw new Error(`the download of ${path} failed or was aborted, status ${response.status}`);
    }
    this.writeFile(path, content);
    return { sizeBytes: content.byteLength };
  }

  async uploadFile({ url, file, fields, headers, signal, onProgress }: UploadRequest) {
    const partStart = `--${BOUNDARY}\r\nContent-Disposition: form-data; name=`;
    const chunks = [
      ...Object.entries(fields).map(([name, value]) => `${partStart}"${name}"\r\n\r\n${value}\r\n`),
      `${partStart}"file"; filename="file"\r\nContent-Type: ${file.mimeType}\r\n\r\n`,
      this.readFile(file.uri),
      `\r\n--${BOUNDARY}--\r\n`,
    ];
    onProgress(0.5);
    const response = await this.fetchUrl(url, {
      method: 'POST',
      headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
      body: Buffer.concat(chunks.map((chunk) => Buffer.from(chunk))),
    });
    if (signal.aborted) {
      throw new Error(`the upload to ${url} was aborted`);
    }
    onProgress(1);
    return { status: response.status, body: await response.text() };
  }

  async copyFile(sourceUri: string, path: string) {
    this.writeFile(path, this.readFile(sourceUri));
  }

  async findFileUri(path: string) {
    return this.paths.has(path) ? toUri(path) : null;
  }

  async deleteFile(path: string) {
    this.paths.delete(path);
    this.contentsByUri.delete(toUri(path));
  }

  async deleteDirectory(directoryPath: string) {
    const paths = [...this.paths].filter((path) => path.startsWith(`${directoryPath}/`));
    await Promise.all(paths.map((path) => this.deleteFile(path)));
  }

  /** A picked file is a data URI, so there is no copy to delete. */
  async deletePickedFiles() {}

  readFile(uri: string): Buffer {
    const base64 = /^data:.*?;base64,(.*)$/.exec(uri)?.[1];
    const content =
      base64 === undefined ? this.contentsByUri.get(uri) : Buffer.from(base64, 'base64');
    if (!content) {
      throw new Error(`no file exists at ${uri}`);
    }
    return content;
  }

  private writeFile(path: string, content: Buffer) {
    this.paths.add(path);
    this.contentsByUri.set(toUri(path), content);
  }
}
