import type { Cryptography } from '../../src/platform/cryptography';

export const fakeCryptography: Cryptography = {
  createUuid: () => crypto.randomUUID(),
  // Web Crypto's digest runs on a thread pool, which fake timers cannot flush; FNV-1a stands in for SHA-256.
  async hashText(text) {
    const hash = [...text].reduce(
      (value, character) => Math.imul(value ^ character.charCodeAt(0), 0x01000193),
      0x811c9dc5,
    );
    return (hash >>> 0).toString(16);
  },
};
