export interface StoredFile {
  path: string;
  /** In bytes. */
  size: number;
  /** Milliseconds since 1970, by the phone's clock. */
  modifiedAt: number;
}

/** Good only for `FormData.append`, sent by axios. On a phone it is a reference to the file, not its bytes. */
export type UploadPart = Blob;

/**
 * The app's own folder. Paths are relative to it, like `photos/3f2a.jpg`, because iOS moves the folder
 * between builds. Writing makes missing folders and replaces what was there; reading a missing file rejects.
 */
export interface Files {
  exists(path: string): Promise<boolean>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  /** Text is written as UTF-8. A file is never seen half written. */
  write(path: string, content: Uint8Array | string): Promise<void>;
  /** Removes a file, or a folder with all that it holds. A missing one is not an error. */
  remove(path: string): Promise<void>;
  /** Every file under the folder, at any depth. */
  list(folder: string): Promise<StoredFile[]>;
  /** An address for `<Image>` or `images.shrink`, or null if there is no such file. Never store it. */
  uri(path: string): Promise<string | null>;
  uploadPart(path: string, mimeType: string): Promise<UploadPart>;
}

interface PickedDocument {
  name: string;
  /** In bytes. */
  size: number;
  part: UploadPart;
}

export interface DocumentPicker {
  /** Offers every type, as phones know no type for KML or GeoJSON. Null when cancelled. */
  pick(): Promise<PickedDocument | null>;
}
