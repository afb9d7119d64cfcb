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
  /** Runs once the whole file has passed, before anything is committed; it may throw to call the import off. */
  prepareVault?(entries: VaultEntry[]): Promise<void>;
}

/** Replaces every record with the file's, or changes nothing. */
export async function importRecords(
  repository: Repository,
  source: ByteSource,
  options: ImportOptions = {},
): Promise<void> {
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
    async beforeCommit() {
      body?.checkCounts();
      if (body?.vault.length) await options.prepareVault?.(body.vault);
    },
  });
}
