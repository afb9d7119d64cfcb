// Builds records through the repository, as the screens would.
import { nodeSqlite } from "../../scripts/nodeSqlite";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
/** On the test's local clock. */
export const at = (text) => new Date(text.replace(" ", "T")).getTime();

export async function openTestRepository(file) {
  const driver = nodeSqlite(file);
  const repository = await require("@/database/repository").openRepository(driver);
  const rows = async (sql) => (await driver.prepare(sql)).rows([]);
  return { ...repository, driver, rows };
}

/** Every row of every table, in a fixed order. */
export async function dump({ rows }, { without = [] } = {}) {
  const tables = {};
  for (const [name] of await rows("select name from sqlite_schema where type = 'table' order by name")) {
    if (!without.includes(name))
      tables[name] = (await rows(`select * from ${name}`)).map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}

export const addClient = (repository, name) => repository.clients.save({ id: name, name, notes: null });
export const vehicleOf = (name, change) => ({
  id: name,
  name,
  kind: "car",
  plate: null,
  unit: "mi",
  archived: false,
  ...change,
});
export const addVehicle = (repository, name, unit = "mi", kind = "car") =>
  repository.vehicles.save(vehicleOf(name, { unit, kind }));

export async function setUp(repository) {
  await addClient(repository, "Acme");
  await addVehicle(repository, "Van");
  return repository;
}

export const startOf = (change) => ({
  ...{ id: "mission", clientId: "Acme", vehicleId: "Van", startAt: Date.now(), startOdometer: 1000 },
  ...{ startLabel: "Depot", startLat: null, startLng: null, notes: null, ...change },
});

export const endOf = (change) => ({
  ...{ id: "mission", now: Date.now(), endAt: null, endOdometer: null },
  ...{ endLabel: null, endLat: null, endLng: null, ...change },
});

export const finishedOf = (change) => ({
  ...{ id: "mission", clientId: "Acme", vehicleId: "Van", startOdometer: 1000, endOdometer: 1042 },
  ...{ startLabel: null, endLabel: null, notes: null, ...change },
});

export const stopOf = (change) => ({
  id: "stop",
  missionId: "mission",
  label: "Stop",
  note: null,
  status: "pending",
  arrivedAt: Date.now(),
  ...change,
});

let serial = 0;

/** A negative amount is an expense. */
export function moneyOf(cents, date, { sourceName = cents > 0 ? "Platform A" : "Fuel", ...change } = {}) {
  const [id, kind] = [`money ${++serial}`, cents > 0 ? "income" : "expense"];

  return {
    id,
    kind,
    amountCents: Math.abs(cents),
    date,
    source: { id: null, name: sourceName },
    newSourceId: `source of ${id}`,
    missionId: null,
    note: null,
    ...change,
  };
}

export async function addMission(repository, { from, to, pause, fixes, endOdometer = 1042, ...start }) {
  const { id } = startOf(start);
  await repository.missions.start(startOf({ ...start, startAt: at(from) }));
  if (pause) {
    await repository.missions.pause(id, at(pause[0]));
    await repository.missions.resume(id, at(pause[1]));
  }
  if (fixes) await repository.routes.record(fixes, at(to));
  await repository.missions.end(endOf({ id, now: at(to), endOdometer }));
}

const METRES_PER_DEGREE = 111_195.08;

/** A fix that many metres north and east of a fixed corner. */
export const fixAt = (t, north, east = 0, change = {}) => ({
  t,
  lat: 41.9 + north / METRES_PER_DEGREE,
  lng: -87.7 + east / (METRES_PER_DEGREE * Math.cos((41.9 * Math.PI) / 180)),
  accuracyM: 5,
  speedMps: 0,
  ...change,
});

/** Due north at a steady speed, a fix every two seconds, both ends included. */
export function driveNorth(startAt, seconds, { speedMps = 15, fromM = 0 } = {}) {
  return Array.from({ length: seconds / 2 + 1 }, (_, step) =>
    fixAt(startAt + step * 2000, fromM + step * 2 * speedMps, 0, { speedMps }),
  );
}

/** Two minutes a door: 600 m north, then a walk of 30 m east and back. It ends with a last drive. */
export function roundNorth(startAt, doors) {
  return Array.from({ length: doors * 60 + 21 }, (_, step) => {
    const [door, second] = [Math.floor(step / 60), (step % 60) * 2];
    const east = Math.max(0, 30 - Math.abs(second - 80) * 1.25);
    const speedMps = second > 0 && second <= 40 ? 15 : east > 0 ? 1.25 : 0;
    return fixAt(startAt + step * 2000, door * 600 + Math.min(second, 40) * 15, east, { speedMps });
  });
}
