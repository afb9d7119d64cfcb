// Records to a file and back. It touches no device, so benchmarks run this very code.
import type { Repository } from "@/database/repository";
import type { RecordBatch } from "@/domain/backup/format";
import type { ReadOptions } from "@/domain/backup/missionRules";
import { type BackupBody, type ByteSource, readBody, readHeader } from "@/domain/backup/reader";
import { type WriteOptions, writeBackup } from "@/domain/backup/writer";
import type { VaultEntry } from "@/domain/vault";

export function exportRecords(repository: Repository, options: WriteOptions): Promise<void> {
  return repository.backup.readAll((records) => writeBackup(records, options));
}

export interface ImportOptions extends ReadOptions {
  onProgress?(share: number): void;
}

/** Replaces every record with the file's, or changes nothing. Returns the file's vault entries. */
export async function importRecords(
  repository: Repository,
  source: ByteSource,
  options: ImportOptions = {},
): Promise<VaultEntry[]> {
  const header = await readHeader(source);
  let body: BackupBody | undefined;
  await repository.backup.replaceAll({
    async fill(insert) {
      async function take(batch: RecordBatch, share: number) {
        await insert(batch);
        options.onProgress?.(share);
      }
      body = await readBody(source, header, take, options);
    },
    beforeCommit: async () => body?.checkCounts(),
  });
  return body?.vault ?? [];
}
