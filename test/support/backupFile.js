import { exportRecords, importRecords } from "@/services/backup/transfer";

export async function exportText(repository) {
  let text = "";
  await exportRecords(repository, {
    exportedAt: 1_780_000_000_000,
    vault: [],
    write: async (part) => void (text += part),
    onProgress() {},
  });
  return text;
}

export function importText(repository, text, options) {
  const bytes = new Uint8Array(Buffer.from(text));
  return importRecords(
    repository,
    { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) },
    options,
  );
}
