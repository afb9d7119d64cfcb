import { toBase64 } from "@exodus/bytes/base64.js";
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from "expo-crypto";

export const sha256 = (text: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

// Not getRandomBytes, which may fall back to Math.random in development.
export const newSalt = (): string => toBase64(getRandomValues(new Uint8Array(16)));
