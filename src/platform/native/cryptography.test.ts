import { digestStringAsync } from 'expo-crypto';
import { nativeCryptography } from './cryptography';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: jest.fn(),
}));

test('hashes text with SHA-256', async () => {
  await nativeCryptography.hashText('salt:0427');

  expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', 'salt:0427');
});
