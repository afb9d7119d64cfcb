import { writeWorkbook } from "@/domain/report/workbook";
import { totalsOf } from "@/domain/sheet/plan";
import { readTables } from "@/domain/sheet/table";
import { firstChoices, previewSheet } from "@/services/sheet";

export function sourceOf(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { size: bytes.length, read: async (offset, length) => bytes.slice(offset, offset + length) };
}

export async function planOf(repository, content, answers) {
  const tables = await readTables(sourceOf(content));
  const plan = await previewSheet(repository, tables, {
    ...(await firstChoices(repository, tables)),
    ...answers,
  });
  return {
    ...plan,
    ...totalsOf(plan),
    reasons: plan.leftOut.map(({ where, reason }) => `${where}: ${reason}`),
  };
}

export async function bringIn(repository, content, answers) {
  const plan = await planOf(repository, content, answers);
  await repository.sheets.add(plan, () => {});
  return plan;
}

export async function workbookOf(sheets) {
  const parts = [];
  await writeWorkbook(
    sheets.map((sheet) => ({ boldRows: [], ...sheet })),
    async (bytes) => void parts.push(bytes),
    async () => {},
  );
  return Buffer.concat(parts);
}
