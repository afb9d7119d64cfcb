import { readFileSync } from "node:fs";
import { join } from "node:path";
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

/** The version 1 backup as an object, less its vault, so that importing it asks for no PIN. */
export function backupWithoutVault() {
  const backup = JSON.parse(readFileSync(join(__dirname, "../fixtures/version-1.json"), "utf8"));
  return { ...backup, vault: [], counts: { ...backup.counts, vault: 0 } };
}
