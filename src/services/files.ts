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

export interface FileServices {
  filePicker: FilePicker;
}
