import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from "expo-crypto";
import { toBase64 } from "@/domain/base64";

export const sha256 = (text: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

// Not getRandomBytes, which may fall back to Math.random in development.
export const newSalt = (): string => toBase64(getRandomValues(new Uint8Array(16)));
