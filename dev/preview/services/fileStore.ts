import axios from 'axios';

import type { FileStore } from '@/services/files';

const CACHE_NAME = 'attachments';

const objectUrlsByKey = new Map<string, string>();

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export const previewFileStore: FileStore = {
  async download({ url, headers, key, onProgress }) {
    const { data } = await axios.get<Blob>(url, {
      headers,
      responseType: 'blob',
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    await (await caches.open(CACHE_NAME)).put(`/${key}`, new Response(data));
    return data.size;
  },

  async findUri(key) {
    const response = await (await caches.open(CACHE_NAME)).match(`/${key}`);
    if (!response) return null;
    const objectUrl = objectUrlsByKey.get(key) ?? URL.createObjectURL(await response.blob());
    objectUrlsByKey.set(key, objectUrl);
    return objectUrl;
  },

  async deleteAllExcept(keys) {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      const key = new URL(request.url).pathname.slice(1);
      if (keys.includes(key)) continue;
      objectUrlsByKey.delete(key);
      await cache.delete(request);
    }
  },
};
