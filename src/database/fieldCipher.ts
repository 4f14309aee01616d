import { Buffer } from 'buffer';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, hexToBytes, managedNonce, randomBytes } from '@noble/ciphers/utils.js';

const KEY_BYTE_COUNT = 32;

/** Encrypts single column values, under a key that is separate from the database's. */
export interface FieldCipher {
  encryptText(plaintext: string): string;
  decryptText(ciphertext: string): string;
}

export function generateHexKey(): string {
  return bytesToHex(randomBytes(KEY_BYTE_COUNT));
}

export function createFieldCipher(hexKey: string): FieldCipher {
  const cipher = managedNonce(xchacha20poly1305)(hexToBytes(hexKey));
  return {
    encryptText: plaintext =>
      Buffer.from(cipher.encrypt(Buffer.from(plaintext))).toString('base64'),
    decryptText: ciphertext =>
      Buffer.from(cipher.decrypt(Buffer.from(ciphertext, 'base64'))).toString(),
  };
}
