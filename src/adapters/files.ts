export interface ByteRange {
  offset: number;
  length: number;
}

/**
 * The app's own files. Paths are relative, such as `photos/<id>.jpg`, because an app update moves
 * the documents directory. Writing creates missing directories and replaces an existing file.
 */
export interface FilesAdapter {
  /** The file's address for an image view, a WebView or the share sheet. Never store it. */
  getUri(path: string): string;
  exists(path: string): boolean;
  /** Returns 0 for a missing file. */
  getByteCount(path: string): number;
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  writeFile(
    path: string,
    content: string | Uint8Array,
    options?: { append: boolean },
  ): Promise<void>;
  /** Moves the file at `sourceUri`, such as the camera's output, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Does nothing for a missing file. */
  deleteFile(path: string): void;
}
