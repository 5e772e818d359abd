import type { Files } from '@/services/files';

const openCache = () => caches.open('files');

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export const browserFiles: Files = {
  async downloadFile(url, path, signal, headers) {
    const response = await fetch(url, { signal, headers });
    if (!response.ok) {
      throw new Error(`the download of ${path} returned status ${response.status}`);
    }
    const blob = await response.blob();
    await (await openCache()).put(`/${path}`, new Response(blob));
    return { sizeBytes: blob.size };
  },
  async uploadFile({ url, file, fields, headers, signal, onProgress }) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    const content = await (await fetch(file.uri, { signal })).blob();
    form.append('file', new Blob([content], { type: file.mimeType }));
    // fetch reports no upload progress.
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    signal.addEventListener('abort', () => request.abort());
    return new Promise((resolve, reject) => {
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error(`the upload to ${url} failed`));
      request.send(form);
    });
  },
  async copyFile(sourceUri, path) {
    await (await openCache()).put(`/${path}`, new Response(await (await fetch(sourceUri)).blob()));
  },
  async findFileUri(path) {
    const response = await (await openCache()).match(`/${path}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async deleteFile(path) {
    await (await openCache()).delete(`/${path}`);
  },
  deletePickedFiles: async () => undefined,
  async deleteDirectory(path) {
    const cache = await openCache();
    for (const request of await cache.keys()) {
      if (new URL(request.url).pathname.startsWith(`/${path}/`)) {
        await cache.delete(request);
      }
    }
  },
};
