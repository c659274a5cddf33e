import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { Crypto } from '../src/services/device/system';

export const crypto: Crypto = {
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  createUuid: () => randomUUID(),
};
