import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { ByteSource } from "@/domain/backup/reader";

export interface PickedFile extends ByteSource {
  discard(): void;
}

export type Produce = (write: (part: string | Uint8Array) => Promise<void>) => Promise<void>;

const EXPORTS = "exports";
/** Where the picker puts its copies. */
const PICKED = "DocumentPicker";
/** Where expo-print puts its PDFs. */
const PRINTED = "Print";
const APPLE_TYPES: Record<string, string> = {
  "application/json": "public.json",
  "text/csv": "public.comma-separated-values-text",
  "application/pdf": "com.adobe.pdf",
  "application/gpx+xml": "com.topografix.gpx",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet":
    "org.openxmlformats.spreadsheetml.sheet",
};

/** Sharing resolves before the other app has read the file, so exports are cleared at launch and on wipe. */
export function clearCachedFiles(): void {
  for (const name of [EXPORTS, PICKED, PRINTED]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** Offers the file in the share sheet, but only once it is whole. */
export async function shareFile(name: string, mimeType: string, produce: Produce): Promise<void> {
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ intermediates: true, overwrite: true });
  try {
    const handle = file.open(FileMode.WriteOnly);
    const encoder = new TextEncoder();
    await produce(async (part) =>
      handle.writeBytes(typeof part === "string" ? encoder.encode(part) : part),
    ).finally(() => handle.close());
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
}

export async function pickFile(): Promise<PickedFile | null> {
  // Android may label JSON as anything, so the content decides.
  const uri = (await getDocumentAsync({ type: "*/*" })).assets?.[0]?.uri;
  if (!uri) return null;
  const file = new File(uri);
  return {
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    discard: () => void (file.exists && file.delete()),
  };
}
