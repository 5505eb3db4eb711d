import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { Cryptography } from '../cryptography';

export const nativeCryptography: Cryptography = {
  createUuid: () => randomUUID(),
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
