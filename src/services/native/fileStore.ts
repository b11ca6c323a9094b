import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../files';

/** In the document directory, because the system may purge the cache directory at any time. */
function getRootDirectory(): Directory {
  return new Directory(Paths.document, 'attachments');
}

function listEntries(directory: Directory): (Directory | File)[] {
  return directory.exists ? directory.list() : [];
}

export const nativeFileStore: FileStore = {
  async download({ url, headers, key, fileName, expectedBytes, onProgress }) {
    // Android leaves a partial file when a download fails, so only a complete one is moved in.
    const partialFile = new File(Paths.cache, `${key}.part`);
    try {
      const file = await File.downloadFileAsync(url, partialFile, {
        headers,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      const { size } = file;
      if (size !== (expectedBytes ?? size)) {
        throw new Error(`Downloaded size=${size} differs from expectedBytes=${expectedBytes}`);
      }
      const directory = new Directory(getRootDirectory(), key);
      directory.create({ intermediates: true, idempotent: true });
      await file.move(new File(directory, fileName), { overwrite: true });
      return size;
    } catch (error) {
      if (partialFile.exists) partialFile.delete();
      throw error;
    }
  },

  async findUri(key) {
    return listEntries(new Directory(getRootDirectory(), key))[0]?.uri ?? null;
  },

  async deleteAllExcept(keys) {
    const keptKeys = new Set(keys);
    for (const directory of listEntries(getRootDirectory())) {
      if (!keptKeys.has(directory.name)) directory.delete();
    }
  },
};
