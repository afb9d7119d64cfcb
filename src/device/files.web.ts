import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile, Produce } from "./files";

const DOWNLOAD_START_MS = 60_000;

/** A download leaves no copy with the app. */
export function clearCachedFiles(): void {}

export async function shareFile(name: string, type: string, produce: Produce): Promise<void> {
  // Blobs live outside the JavaScript heap, and the browser moves large ones to disk.
  const parts: Blob[] = [];
  await produce(async (part) => void parts.push(new Blob([part as BlobPart])));
  const href = URL.createObjectURL(new Blob(parts, { type }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: "*/*", base64: false })).assets?.[0];
  const file = asset?.file;
  if (!file) return null;
  return {
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    discard: () => URL.revokeObjectURL(asset.uri),
  };
}
