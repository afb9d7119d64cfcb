// AES-GCM under a key that scripts can use but never read; key and ciphertexts live in IndexedDB.
import { createStore, del, get, set } from "idb-keyval";

const KEY_NAME = "key";
const store = createStore("vault", "items");

async function encryptionKey(): Promise<CryptoKey> {
  const known = await get<CryptoKey>(KEY_NAME, store);
  if (known) return known;
  const key = await crypto.subtle.generateKey({ name: "AES-GCM", length: 256 }, false, [
    "encrypt",
    "decrypt",
  ]);
  await set(KEY_NAME, key, store);
  return key;
}

export async function readSecret(name: string): Promise<string | null> {
  const item = await get<{ iv: BufferSource; data: ArrayBuffer }>(name, store);
  if (!item) return null;
  return new TextDecoder().decode(
    await crypto.subtle.decrypt({ name: "AES-GCM", iv: item.iv }, await encryptionKey(), item.data),
  );
}

export async function writeSecret(name: string, value: string): Promise<void> {
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const data = await crypto.subtle.encrypt(
    { name: "AES-GCM", iv },
    await encryptionKey(),
    new TextEncoder().encode(value),
  );
  await set(name, { iv, data }, store);
}

export const deleteSecret = (name: string): Promise<void> => del(name, store);
