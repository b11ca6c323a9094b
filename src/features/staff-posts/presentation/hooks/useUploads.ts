import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { describeError } from '@/api/errorMessages';
import { isTransientError } from '@/api/errors';
import { describeOversizedFile } from '@/api/uploads';
import { ATTACHMENT_ERROR_MESSAGES } from '@/features/attachments/data/uploadMessages';
import type { PickedFile } from '@/services/files';

import { attachFile, detachFile } from '../../data/postAttachment.repository';
import type { PostPath } from '../../data/staffPost.repository';

/** A chosen file that is not an attachment yet. */
export interface Upload {
  id: string;
  file: PickedFile;
  /** From 0 to 1. It is a store, so that a progress event re-renders only the file's own row. */
  progress: StoreApi<number>;
  error: { message: string; canRetry: boolean } | null;
}

export interface Uploads {
  items: Upload[];
  addFile: (file: PickedFile) => void;
  retryUpload: (upload: Upload) => void;
  cancelUpload: (upload: Upload) => void;
}

/** `onStart` is called before each request that can create the post. */
export function useUploads(path: PostPath, onStart: () => void): Uploads {
  const [items, setItems] = useState<Upload[]>([]);
  const [controllersById] = useState(() => new Map<string, AbortController>());
  useEffect(
    () => () => controllersById.forEach((controller) => controller.abort()),
    [controllersById],
  );

  function setUploadError(id: string, error: Upload['error']): void {
    setItems((uploads) => uploads.map((other) => (other.id === id ? { ...other, error } : other)));
  }

  function removeUpload(id: string): void {
    setItems((uploads) => uploads.filter((other) => other.id !== id));
  }

  async function startUpload({ id, file, progress }: Upload): Promise<void> {
    const controller = new AbortController();
    controllersById.set(id, controller);
    progress.setState(0);
    setUploadError(id, null);
    onStart();
    try {
      await attachFile(path, {
        id,
        file,
        signal: controller.signal,
        onProgress: progress.setState,
      });
      removeUpload(id);
    } catch (error) {
      const message = describeError(error, ATTACHMENT_ERROR_MESSAGES);
      setUploadError(id, { message, canRetry: isTransientError(error) });
    }
  }

  return {
    items,
    addFile: (file) => {
      const message = describeOversizedFile(file);
      const error = message === null ? null : { message, canRetry: false };
      const upload = { id: randomUUID(), file, progress: createStore(() => 0), error };
      setItems((uploads) => [...uploads, upload]);
      if (!error) void startUpload(upload);
    },
    retryUpload: (upload) => void startUpload(upload),
    cancelUpload: ({ id }) => {
      removeUpload(id);
      const controller = controllersById.get(id);
      if (!controller) return;
      controller.abort();
      // The server may have stored the file. If this fails, the post's next fetch lists it.
      detachFile(path, id).catch(() => undefined);
    },
  };
}
