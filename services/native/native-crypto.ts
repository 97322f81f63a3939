import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { CryptoProvider } from '../crypto';

export const nativeCrypto: CryptoProvider = {
  createUuid: randomUUID,
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
