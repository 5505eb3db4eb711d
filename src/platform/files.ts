export interface PickedFile {
  name: string;
  /** Known without reading the file. */
  sizeBytes: number;
  readText(): Promise<string>;
}

export type TextFile = { name: string; mimeType: string; text: string };

export interface Files {
  /** Opens the system's document picker. Resolves to null if the walker cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Offers `file` in the share sheet. Resolves when the sheet closes, whether or not the file was sent. */
  shareTextFile(file: TextFile): Promise<void>;
}
