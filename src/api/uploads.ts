import type { PickedFile } from '@/services/files';
import { formatFileSize, MEGABYTE } from '@/utils/fileSize';

import type { ErrorMessages } from './errorMessages';
import { client } from './generated/client.gen';

export const MAX_UPLOAD_BYTES = 20 * MEGABYTE;
// Long enough for the largest file at 200 kbit/s.
const UPLOAD_TIMEOUT_MS = 15 * 60_000;
const SIZE_LIMIT_MESSAGE = `The limit is ${formatFileSize(MAX_UPLOAD_BYTES)}.`;

/** The wording for the server's refusals of any uploaded file. */
export const UPLOAD_ERROR_MESSAGES: ErrorMessages = {
  payload_too_large: `This file is too large. ${SIZE_LIMIT_MESSAGE}`,
  image_too_large: 'This picture is over 64 megapixels. Please choose a smaller copy.',
  unsupported_file_type: 'Please choose a JPEG or PNG picture.',
  damaged_file: 'This file is damaged and won’t open. Save a fresh copy, then add that.',
  storage_unavailable: 'We couldn’t store this file just now. Please try again later.',
};

/** Returns null if `file` is within the size limit. */
export function describeOversizedFile(file: PickedFile): string | null {
  if (file.size <= MAX_UPLOAD_BYTES) return null;
  return `This file is ${formatFileSize(file.size)}. ${SIZE_LIMIT_MESSAGE}`;
}

export interface UploadOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

interface UploadRequest extends UploadOptions {
  method: 'POST' | 'PUT';
  path: string;
  file: PickedFile;
  fields?: Record<string, string>;
}

/** Sends `file` as the multipart part `file`. The generated client would serialize it as JSON. */
export async function uploadFile<Result>(request: UploadRequest): Promise<Result> {
  const { method, path, file, fields = {}, onProgress, signal } = request;
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  // The DOM types of FormData do not know React Native's `{ uri, name, type }` part.
  body.append('file', file as unknown as Blob);

  const response = await client.request<{ 200: Result }, unknown, true>({
    method,
    url: path,
    body,
    bodySerializer: null,
    throwOnError: true,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return response.data;
}
