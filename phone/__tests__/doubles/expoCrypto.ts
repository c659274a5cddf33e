import { createHash } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA1: 'SHA-1', SHA256: 'SHA-256' };

export async function digestStringAsync(algorithm: string, text: string) {
  return createHash(algorithm.replace('-', '')).update(text, 'utf8').digest('hex');
}
