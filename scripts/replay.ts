// Feeds GPS traces through the app's recorder and database: npm run -s replay -- FILE...
import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { openRepository } from "@/database/repository";
import { rootCause } from "@/domain/errors";
import { workingSpans } from "@/domain/mission";
import { drawRoute } from "@/domain/route/drawing";
import { recordBatch } from "@/services/recording/recorder";
import { missionEnd, missionStart } from "../bench/driving";
import { nodeSqlite } from "./nodeSqlite";

const ACCURACY_WHEN_BLANK_M = 10;
const MISSION = "replayed";

const COLUMNS = ["t", "lat", "lng", "accuracyM", "speedMps"];
const KNOWN_COLUMNS = [...COLUMNS, "event", "receivedAt"];
const plain = (name: string) => name.toLowerCase().replace(/[^a-z]/g, "");

function readTrace(file: string) {
  const { data, meta } = Papa.parse<Record<string, string | undefined>>(
    readFileSync(file, "utf8").replace(/\r\n?/g, "\n"),
    {
      header: true,
      skipEmptyLines: "greedy",
      transformHeader: (name) => KNOWN_COLUMNS.find((column) => plain(column) === plain(name)) ?? plain(name),
      transform: (value) => value.trim(),
    },
  );
  const missing = COLUMNS.find((column) => !meta.fields?.includes(column));
  if (missing) throw new Error(`${file} has no column named ${missing} in its first line`);
  return data.map((row, index) => {
    const number = (column: string) => {
      const value = Number(row[column] || NaN);
      if (Number.isNaN(value))
        throw new Error(`${file}, row ${index + 1}: ${column} is "${row[column] ?? ""}", not a number`);
      return value;
    };
    return {
      t: number("t"),
      lat: number("lat"),
      lng: number("lng"),
      accuracyM: row.accuracyM ? number("accuracyM") : ACCURACY_WHEN_BLANK_M,
      speedMps: row.speedMps ? number("speedMps") : null,
      event: row.event?.toLowerCase(),
      receivedAt: row.receivedAt ? number("receivedAt") : null,
    };
  });
}

async function replay(file: string) {
  const rows = readTrace(file);
  if (!rows[0]) throw new Error(`${file} has no rows`);
  const driver = nodeSqlite();
  const repository = await openRepository(driver);
  const { clients, vehicles, missions, routes, close } = repository;
  await clients.save({ id: "client", name: "Client", notes: null });
  const kind = rows[0].event === "on-foot" ? "foot" : "car";
  await vehicles.save({ id: "vehicle", name: "Vehicle", kind, plate: null, unit: "km" });
  let latest = rows[0].t;
  let now = rows[0].receivedAt ?? latest;
  await missions.start(missionStart(MISSION, now, await missions.choices()));
  for (const row of rows) {
    latest = Math.max(latest, row.t);
    now = row.receivedAt ?? latest;
    if (row.event === "pause") await missions.pause(MISSION, now);
    if (row.event === "resume") await missions.resume(MISSION, now);
    if (row.event === "back") await routes.noteOutage(null, now);
    await recordBatch(repository, [row], now);
    if (row.event === "away") await routes.noteOutage("away", now);
  }
  await missions.end(missionEnd(MISSION, now));

  const mission = await missions.detail(MISSION);
  if (!mission?.endAt) throw new Error("The mission was not stored");
  const route = await routes.get(MISSION);
  const { gaps } = drawRoute(route, workingSpans({ ...mission, endAt: mission.endAt }, mission.pauses));
  const size = await driver.prepare(
    "select (select total(length(points)) from routes) + (select total(length(route_preview)) from missions)",
  );
  const bytes = (await size.rows([]))[0]?.[0];
  await close();
  return {
    distanceM: Math.round(mission.gpsDistanceM * 10) / 10,
    points: route.points.length,
    bytes,
    gaps: gaps.length,
    startAt: mission.startAt,
    movingMs: mission.movingMs,
    stops: mission.foundStops.map(({ startAt, endAt }) => ({ from: startAt, to: endAt })),
  };
}

async function main() {
  for (const file of process.argv.slice(2)) console.log(JSON.stringify(await replay(file)));
}

main().catch((error: unknown) => {
  console.error(rootCause(error));
  process.exitCode = 1;
});
