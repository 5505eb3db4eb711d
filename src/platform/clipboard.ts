export interface Clipboard {
  /** Resolves to whether the text was copied. */
  copyText(text: string): Promise<boolean>;
}
