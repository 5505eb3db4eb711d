export interface PickedFile {
  name: string;
  /** Known without reading the file. */
  sizeBytes: number;
  readText(): Promise<string>;
  /** Resolves to fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
}

export type FileDetails = { name: string; mimeType: string };
export type TextFile = FileDetails & { text: string };

/** A temporary file that is written in parts, for content too large to hold in memory. */
export interface ExportFile {
  /** Throws when the disk is full. */
  appendBytes(bytes: Uint8Array<ArrayBuffer>): void;
  close(): void;
  /** Offers the closed file in the share sheet. */
  share(): Promise<void>;
}

export interface Files {
  /** Opens the system's document picker. Resolves to null if the walker cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Offers `file` in the share sheet. Resolves when the sheet closes, whether or not the file was sent. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Creates an empty file, which replaces any earlier export. */
  createExportFile(details: FileDetails): ExportFile;
  /** Frees the space of the last export. */
  removeExportFile(): Promise<void>;
}
