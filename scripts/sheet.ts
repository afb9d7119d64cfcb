// Reads a spreadsheet with the app's own guesses, into an empty database: npm run -s sheet -- FILE
import { readFileSync, statSync } from "node:fs";
import { openRepository } from "@/database/repository";
import { RuleError, rootCause } from "@/domain/errors";
import { totalsOf } from "@/domain/sheet/plan";
import { NO_COLUMNS, QUESTION_TEXTS } from "@/domain/sheet/questions";
import { isReadable, readTables } from "@/domain/sheet/table";
import { firstChoices, previewSheet } from "@/services/sheet";
import { nodeSqlite } from "./nodeSqlite";

async function main(path = "") {
  const tables = await readTables({
    size: statSync(path).size,
    read: async () => new Uint8Array(readFileSync(path)),
  });
  if (!tables.some(({ roles }) => isReadable(roles))) throw new RuleError(NO_COLUMNS);
  const repository = await openRepository(nodeSqlite());
  const plan = await previewSheet(repository, tables, await firstChoices(repository, tables));
  for (const name of ["isDayFirst", "decimalMark"] as const) {
    const example = plan.questions[name];
    if (example !== undefined) throw new RuleError(QUESTION_TEXTS[name](example));
  }
  const remarks = [...plan.leftOut, ...plan.doubtful]
    .slice(0, 20)
    .map(({ where, reason }) => `${where}: ${reason}`);
  if (plan.missions.length + plan.money.length === 0)
    throw new RuleError(["No row can be brought in.", ...remarks].join("\n"));
  for (const remark of remarks) console.error(remark);

  await repository.sheets.add(plan, () => {});
  const { distanceM, incomeCents, expenseCents } = totalsOf(plan);
  const { missions } = await repository.backup.counts();
  const leftOut = plan.leftOut.length;
  console.log(
    JSON.stringify({
      missions,
      distanceM: Math.round(distanceM * 10) / 10,
      incomeCents,
      expenseCents,
      leftOut,
    }),
  );
}

main(process.argv[2]).catch((error: unknown) => {
  console.log(rootCause(error));
  process.exitCode = 1;
});
