export type CryptoProvider = {
  createUuid: () => string;
  /** Hashes the UTF-8 bytes of `text` and returns lowercase hexadecimal. */
  computeSha256: (text: string) => Promise<string>;
};
