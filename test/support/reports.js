// Work to report on, and readers for the files that are made of it.
import { unzipSync } from "fflate";
import readXlsx from "read-excel-file/node";
import { at, finishedOf, HOUR, stopOf } from "./records";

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

/** Each sheet's rows by its name, as a reader that isn't ours sees them. */
export async function readWorkbook(bytes) {
  const sheets = await readXlsx(Buffer.from(bytes), { trim: false });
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
  const { unescape } = require("html-escaper");
  return [...html.matchAll(/<tr.*?<\/tr>/gs)].map(([row]) =>
    [...row.matchAll(/<t[dh][^>]*>([^<]*)/g)].map(([, text]) => unescape(text)),
  );
}
