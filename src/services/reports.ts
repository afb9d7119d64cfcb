import type { Repository } from "@/database/repository";
import { shareFile } from "@/device/files";
import { PRINTER, sharePage } from "@/device/print";
import { RuleError } from "@/domain/errors";
import { missionGpx } from "@/domain/report/gpx";
import { mileageLogCsv } from "@/domain/report/mileageLog";
import { pageHtml } from "@/domain/report/page";
import { periodInFileName } from "@/domain/report/period";
import type { Proof } from "@/domain/report/proof";
import { missionPage, stopPage } from "@/domain/report/proofPages";
import { type Report, type ReportScope, withoutNotes } from "@/domain/report/report";
import { reportPage } from "@/domain/report/reportPage";
import { sheetsOf } from "@/domain/report/sheets";
import { writeWorkbook } from "@/domain/report/workbook";
import { fold } from "@/domain/search";

type OnProgress = (share: number) => void;

const XLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
/** How much of the work is done once the records are read. */
const READ_SHARE = 0.25;

/** Only letters and digits, which every phone and mail program takes in a file's name. */
const fileName = (...parts: (string | undefined)[]) =>
  fold(parts.join(" "))
    .match(/[a-z\d]+/g)
    ?.join("-") ?? "";

const reportName = (kind: string, { client, vehicle, scope }: Report) =>
  fileName(kind, client?.name, vehicle?.name, periodInFileName(scope));

const kindOf = ({ client }: Report) => (client ? "statement" : "report");

/** Awaiting a promise alone would give the screen no turn to draw the bar. */
const shown = (onProgress: OnProgress, share: number) =>
  new Promise<void>((resume) => (onProgress(share), setTimeout(resume)));

export const REPORT_FILES = {
  async pdf({ reports }: Repository, scope: ReportScope, onProgress: OnProgress) {
    const report = await reports.make(scope);
    onProgress(READ_SHARE);
    await sharePage(reportName(kindOf(report), report), pageHtml(reportPage(report, PRINTER), PRINTER));
  },

  async workbook({ reports }: Repository, scope: ReportScope, onProgress: OnProgress) {
    const report = await reports.make(scope, { withStops: true });
    onProgress(READ_SHARE);
    await shareFile(`${reportName(kindOf(report), report)}.xlsx`, XLSX, (write) =>
      writeWorkbook(sheetsOf(report), write, (share) =>
        shown(onProgress, READ_SHARE + share * (1 - READ_SHARE)),
      ),
    );
  },

  async csv({ reports }: Repository, scope: ReportScope, onProgress: OnProgress) {
    const report = await reports.make(scope, { withStops: true });
    onProgress(READ_SHARE);
    await shareFile(`${reportName("mileage-log", report)}.csv`, "text/csv", (write) =>
      write(mileageLogCsv(report)),
    );
  },
};

async function readProof({ reports }: Repository, missionId: string, hasNotes: boolean): Promise<Proof> {
  const proof = await reports.proof(missionId);
  return hasNotes ? proof : { ...proof, mission: { ...withoutNotes(proof.mission), activityNotes: [] } };
}

export async function shareMission(
  repository: Repository,
  missionId: string,
  { as, hasNotes }: { as: "pdf" | "gpx"; hasNotes: boolean },
): Promise<void> {
  const proof = await readProof(repository, missionId, hasNotes);
  const name = fileName("mission", proof.mission.day, proof.mission.clientName);
  if (as === "pdf") await sharePage(name, pageHtml(missionPage(proof, PRINTER), PRINTER));
  else await shareFile(`${name}.gpx`, "application/gpx+xml", (write) => write(missionGpx(proof)));
}

export async function shareStop(
  repository: Repository,
  { id, missionId }: { id: string; missionId: string },
  hasNotes: boolean,
): Promise<void> {
  const proof = await readProof(repository, missionId, hasNotes);
  const stop = proof.mission.stops.find((each) => each.id === id);
  if (!stop) throw new RuleError("That stop no longer exists.");
  const name = fileName("stop", proof.mission.day, String(stop.seq));
  await sharePage(name, pageHtml(stopPage(proof, stop), PRINTER));
}
