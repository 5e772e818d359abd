import type { Files } from '@/services/files';

const openCache = () => caches.open('files');

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export const browserFiles: Files = {
  async downloadFile(url, path, signal) {
    const response = await fetch(url, { signal });
    if (!response.ok) {
      throw new Error(`the download of ${path} answered ${response.status}`);
    }
    const blob = await response.blob();
    await (await openCache()).put(`/${path}`, new Response(blob));
    return { sizeBytes: blob.size };
  },
  async findFileUri(path) {
    const response = await (await openCache()).match(`/${path}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async deleteDirectory(path) {
    const cache = await openCache();
    for (const request of await cache.keys()) {
      if (new URL(request.url).pathname.startsWith(`/${path}/`)) {
        await cache.delete(request);
      }
    }
  },
};
