import type { Sha256 } from '@hachure/core';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

export const sha256: Sha256 = async (bytes) => {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
};
