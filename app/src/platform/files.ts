export interface FileTransfer {
  path: string;
  url: string;
  headers: Record<string, string>;
}

/** The app's private files. Each `path` is relative; parent directories are created as needed. */
export interface FileStore {
  /** Copies the file at `sourceUri` to `path`. */
  importFile(sourceUri: string, path: string): Promise<{ sizeBytes: number }>;
  /** Resolves with a URI that `Image` can load, or `undefined` if `path` does not exist. */
  getUri(path: string): Promise<string | undefined>;
  /** Resolves with the file names in `directory`; empty if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Removes a file or a directory tree, if it exists. */
  remove(path: string): Promise<void>;
  /** Sends the file as a PUT body. Rejects only on a network failure or timeout. */
  upload(transfer: FileTransfer): Promise<{ status: number; body: string }>;
  /** Creates the file only if the status is 200. Rejects only on a network failure or timeout. */
  download(transfer: FileTransfer): Promise<{ status: number }>;
}

/** The share sheet. Cancelling it is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Writes `content` as UTF-8 to a temporary file and shares that file. */
  shareFile(file: { name: string; mimeType: string; content: string }): Promise<void>;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface Documents {
  /** Resolves with an empty list if cancelled. */
  pickCsvFiles(): Promise<PickedDocument[]>;
}
