import { createCipheriv, createDecipheriv } from 'node:crypto';
import { cmac } from '@noble/ciphers/aes.js';

export const BLOCK_BYTE_COUNT = 16;

const ZERO_IV = Buffer.alloc(BLOCK_BYTE_COUNT);

/** Joins `parts`, each a sequence of bytes, into a Buffer. */
export function joinBytes(...parts) {
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

/** Runs `blocks` through a `node:crypto` cipher or decipher, without padding. */
export function transformBlocks(cipher, blocks) {
  return joinBytes(cipher.setAutoPadding(false).update(blocks), cipher.final());
}

export function encryptCbc(key, plaintext, iv = ZERO_IV) {
  return transformBlocks(createCipheriv('aes-128-cbc', key, iv), plaintext);
}

export function decryptCbc(key, ciphertext) {
  return transformBlocks(createDecipheriv('aes-128-cbc', key, ZERO_IV), ciphertext);
}

export function computeCmac(key, ...parts) {
  return Buffer.from(cmac(joinBytes(...parts), key));
}

export function xorBytes(left, right) {
  return Buffer.from(left.map((byte, index) => byte ^ right[index]));
}

export function rotateLeft(bytes) {
  return joinBytes(bytes.subarray(1), bytes.subarray(0, 1));
}
