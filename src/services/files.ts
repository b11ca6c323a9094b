import type { ComponentType } from 'react';

/** A file that the user chose. Its shape is that of a `FormData` file part; append it unchanged. */
export interface PickedFile {
  readonly uri: string;
  readonly name: string;
  /** The declared MIME type. The server judges by content. */
  readonly type: string;
  /** In bytes. */
  readonly size: number;
}

/** Each method resolves to no files if the user cancels, and converts a HEIC photo to JPEG. */
export interface FilePicker {
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  /** The system's document picker cannot limit the count, so the caller must. */
  pickDocuments(): Promise<PickedFile[]>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  key: string;
  fileName: string;
  /** A download of any other size is incomplete. Undefined if the size is not known. */
  expectedBytes?: number;
  onProgress: (receivedBytes: number) => void;
}

/** Each `key` holds one file, under the name that the recipient of a shared file sees. */
export interface FileStore {
  /** Resolves to the file's size in bytes. If it rejects, it has stored nothing. */
  download(request: DownloadRequest): Promise<number>;
  /** Resolves to null if `key` is not stored. An address is valid only until the app restarts. */
  findUri(key: string): Promise<string | null>;
  deleteAllExcept(keys: string[]): Promise<void>;
}

export interface LocalFile {
  uri: string;
  mimeType: string;
}

/** Each method resolves if the user cancels, and rejects if the phone cannot do it. */
export interface FileActions {
  print(file: LocalFile): Promise<void>;
  share(file: LocalFile): Promise<void>;
}

export interface PdfViewProps {
  uri: string;
  onLoad: () => void;
  onError: () => void;
  /** Never called by a view that shows a page indicator of its own. */
  onPageChange: (pageNumber: number) => void;
  onOpenLink: (url: string) => void;
}

export interface FileServices {
  filePicker: FilePicker;
  fileStore: FileStore;
  fileActions: FileActions;
  PdfView: ComponentType<PdfViewProps>;
}
