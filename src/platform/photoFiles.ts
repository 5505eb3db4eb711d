/** The app's photo directory, which is in no system backup. Each `path` is `<directoryName>/<fileName>`. */
export interface PhotoFiles {
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Replaces the file in one step, so an interruption never leaves part of it. */
  writeFile(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Rejects when the file is missing. */
  readFile(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Resolves to a URI that an image view can load, or to null when the file is missing. */
  resolveUri(path: string): Promise<string | null>;
  /** Does nothing when the file is missing. */
  removeFile(path: string): Promise<void>;
  /** Does nothing when the directory is missing. */
  removeDirectory(directoryName: string): Promise<void>;
}
