export interface Cryptography {
  /** Returns a version 4 UUID from a cryptographically secure source. */
  createUuid(): string;
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  hashText(text: string): Promise<string>;
}
