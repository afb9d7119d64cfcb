// Work to report on, and readers for the files that are made of it.
import { unzipSync } from "fflate";
import { unescape } from "html-escaper";
import readXlsx from "read-excel-file/universal";
import { region } from "@/domain/region";
import { pageHtml } from "@/domain/report/page";
import { reportPage } from "@/domain/report/reportPage";
import { sheetsOf } from "@/domain/report/sheets";
import { writeWorkbook } from "@/domain/report/workbook";
import { addMission, at, finishedOf, fixAt, HOUR, moneyOf, stopOf } from "./records";

export const CHROMIUM = { repeatsHeaders: true, takesCssMargins: true };
export const USUAL_REGION = region();
export const GERMAN = { ...USUAL_REGION, marks: { group: ".", decimal: "," } };

export const YEAR = { from: "2026-01-01", to: "2026-12-31", hasNotes: true };

export const rateOf = (from, rateMills, change) => ({
  ...{ from, rateMills, vehicleKind: "car", unit: "mi", lowerMills: null, lowerAfter: null, ...change },
});

/** A mission from nine in the morning, with its day as its id unless it is given one. */
export function addWork(repository, day, readings, { hours = 2, ...change } = {}) {
  const [startOdometer = null, endOdometer = null] = readings;
  const startAt = at(`${day} 09:00`);
  const times = { startAt, endAt: startAt + Math.round(hours * HOUR) };
  return repository.missions.saveFinished(
    finishedOf({ id: day, ...times, startOdometer, endOdometer, ...change }),
    Infinity,
  );
}

let serial = 0;

export async function addStop(repository, missionId, { place, ...change } = {}) {
  const { startAt } = await repository.missions.detail(missionId);
  const stop = stopOf({
    id: `stop ${++serial}`,
    missionId,
    status: "done",
    arrivedAt: startAt + HOUR,
    ...change,
  });
  await repository.activity.saveStop(stop);
  if (place) await repository.activity.locateStop(stop.id, place);
}

/** A mission from one position to another, each that many metres north of a corner. */
export async function addTrip(repository, day, fromM, toM, { endLabel = null, ...start } = {}) {
  const [from, to] = [fixAt(0, fromM), fixAt(0, toM)];
  const place = { startLabel: null, startLat: from.lat, startLng: from.lng };
  await addMission(repository, { id: day, from: `${day} 09:00`, to: `${day} 11:00`, ...place, ...start });
  await repository.rows(`update missions set end_lat = ${to.lat}, end_lng = ${to.lng} where id = '${day}'`);
  await repository.reports.describeMission(day, { endLabel });
}

export const spend = (repository, cents, date, missionId, change) =>
  repository.transactions.save(moneyOf(-cents, date, { missionId, sourceName: "Parking", ...change }));

export const htmlOf = (report, printer = CHROMIUM) => pageHtml(reportPage(report, printer), printer);

export async function workbookOf(report, onProgress = async () => {}) {
  const parts = [];
  await writeWorkbook(sheetsOf(report), async (part) => void parts.push(part), onProgress);
  return new Uint8Array(Buffer.concat(parts));
}

/** Each sheet's rows by its name, as a reader that isn't ours sees them. */
export async function readWorkbook(bytes) {
  const sheets = await readXlsx(bytes.buffer, { trim: false });
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

export const asObjects = ([headers, ...rows]) =>
  rows.map((row) => Object.fromEntries(headers.map((header, column) => [header, row[column]])));

export const workbookXml = (bytes) =>
  Object.values(unzipSync(bytes))
    .map((part) => Buffer.from(part).toString())
    .join("");

/** The text of each cell, row by row. */
export function tableRows(html) {
  return [...html.matchAll(/<tr.*?<\/tr>/gs)].map(([row]) =>
    [...row.matchAll(/<t[dh][^>]*>([^<]*)/g)].map(([, text]) => unescape(text)),
  );
}
