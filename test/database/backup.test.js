import * as fc from "fast-check";
import { packPoints } from "@/domain/route/packing";
import { generateWork } from "@/domain/sample/work";
import { importRecords } from "@/services/backup/transfer";
import { exportText, importText } from "../support/backupFile";
import { doRandomWork } from "../support/randomWork";
import {
  addMission,
  at,
  driveNorth,
  dump,
  finishedOf,
  fixAt,
  HOUR,
  MINUTE,
  openTestRepository,
  setUp,
  startOf,
} from "../support/records";

/** An open mission's route is compared by its points, since its fixes are not exported. */
async function everything(repository) {
  const open = await repository.missions.open();
  const { lastExportAt, ...settings } = await repository.settings.get();
  return {
    settings,
    ...(await dump(repository, { without: ["route_chunks", "route_clocks", "settings"] })),
    soFar: open && (await repository.routes.points(open.id)),
  };
}

test("export and import restore every record and every point exactly", async () => {
  const property = fc.asyncProperty(fc.nat(), async (seed) => {
    const repository = await openTestRepository();
    await doRandomWork(repository, { seed, steps: 200, startAt: at("2026-03-05 08:00") });
    const [before, file] = [await everything(repository), await exportText(repository)];
    const fresh = await openTestRepository();
    await importText(fresh, file);
    expect(await everything(fresh)).toEqual(before);
  });
  await fc.assert(property, { seed: 5, numRuns: 20, endOnFailure: true });
});

test("a running mission goes on recording after an import, and a repeated fix takes nothing away", async () => {
  const repository = await setUp(await openTestRepository());
  const startAt = at("2026-03-05 08:00");
  await repository.missions.start(startOf({ startAt }));
  await repository.routes.record(driveNorth(startAt, 200), startAt + HOUR);
  await importText(repository, await exportText(repository));
  expect((await repository.routes.record(driveNorth(startAt, 400), startAt + HOUR)).distanceM).toBeCloseTo(
    6000,
    -1,
  );
  expect(await repository.routes.points("mission")).toHaveLength(201);
});

test("a mission imported without its route keeps its GPS mileage when its times are corrected", async () => {
  const repository = await setUp(await openTestRepository());
  const startAt = at("2026-03-05 08:00");
  const fixes = driveNorth(startAt, 200);
  await addMission(repository, {
    from: "2026-03-05 08:00",
    to: "2026-03-05 10:00",
    endOdometer: null,
    fixes,
  });
  const damaged = (await exportText(repository)).replace(/"route":"[^"]+"/, '"route":"CgQBAgM="');
  await importText(repository, damaged, { waived: ["damagedRoutes"] });

  const corrected = finishedOf({ startAt, endAt: startAt + MINUTE, endOdometer: null });
  await repository.missions.saveFinished(corrected, startAt + 3 * HOUR);
  await importText(repository, await exportText(repository));
  expect((await repository.missions.detail("mission")).distanceM).toBeCloseTo(3000, -1);
});

describe("importing into a phone that has records", () => {
  let file, wanted, repository, before;

  beforeAll(async () => {
    const source = await openTestRepository();
    const work = generateWork({
      seed: 7,
      missionCount: 60,
      pointsPerMission: 800,
      now: at("2026-03-20 20:00"),
    });
    await source.backup.replaceAll({
      fill: async (insert) => {
        for (const batch of work) await insert(batch);
      },
    });
    [file, wanted] = [await exportText(source), await everything(source)];
  });

  beforeEach(async () => {
    repository = await setUp(await openTestRepository());
    await addMission(repository, { from: "2026-03-10 09:00", to: "2026-03-10 11:00" });
    before = await dump(repository);
  });

  const reversed = (value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  function edited(change) {
    const backup = JSON.parse(file);
    change(backup);
    return JSON.stringify(backup);
  }

  test.each([
    ["indentation and CRLF", () => JSON.stringify(JSON.parse(file), null, "\t").replaceAll("\n", "\r\n")],
    ["a byte-order mark", () => `\ufeff${file}`],
    ["another key order", () => JSON.stringify(JSON.parse(file), (_, value) => reversed(value))],
    ["escaped slashes", () => file.replaceAll("/", "\\/")],
    [
      "fields that this version doesn't know",
      () => edited((backup) => Object.assign(backup.settings, { pinHash: null, biometricOn: true })),
    ],
  ])("a backup saved again with %s gives the same records", async (_, resave) => {
    await importText(repository, resave());
    expect(await everything(repository)).toEqual(wanted);
  });

  const spoilMission = (change) => () => edited((backup) => void Object.assign(backup.missions[10], change));
  const spoilMoney = (change) => () => edited((backup) => void Object.assign(backup.transactions[2], change));
  const routeOf = (...points) => ({ route: Buffer.from(packPoints(points)).toString("base64") });
  const pausesOf = (...hours) => ({
    pauses: hours.map(([from, to]) => ({
      startAt: `2020-02-01T${from}:00:00Z`,
      endAt: `2020-02-01T${to}:00:00Z`,
    })),
  });
  const IN_2090 = { startAt: "2090-02-01T10:00:00Z", endAt: "2090-02-01T20:00:00Z" };
  const RUNNING = {
    status: "active",
    endAt: null,
    endOdometer: null,
    movingMs: 0,
    standingMs: 0,
    atStopsMs: 0,
  };

  test.each([
    [
      "mission no. 11 is not valid. “startOdometer” must be a number",
      spoilMission({ startOdometer: "many" }),
    ],
    ["mission no. 11 is not valid. End reading is below start.", spoilMission({ endOdometer: 1 })],
    [
      "mission no. 11 is not valid. The end time is before the start.",
      spoilMission({ endAt: "2001-01-01T00:00:00Z" }),
    ],
    ["“startAt” must be a time", spoilMission({ startAt: "2026-02-30T10:00:00Z" })],
    ["“stops.0.id” must be text", spoilMission({ stops: [{}] })],
    ["Its route is damaged", spoilMission({ route: "CgQBAgM=" })],
    ["Its route is damaged", spoilMission({ route: "not base64!!" })],
    ["Its route is damaged", spoilMission(routeOf(fixAt(1000, 0), fixAt(2000, 0, 0, { lat: 91 })))],
    ["Its route is damaged", spoilMission(routeOf(fixAt(1000, 0, 0, { lng: 181 })))],
    ["Its route is damaged", spoilMission(routeOf(fixAt(1000, 0), fixAt(1000, 30)))],
    ["Its route is damaged", spoilMission(routeOf(fixAt(1000, 0, 0, { accuracyM: 51 })))],
    ["Two breaks overlap", spoilMission(pausesOf([10, 12], [11, 13]))],
    ["Two breaks overlap or are out of order", spoilMission(pausesOf([14, 15], [11, 12]))],
    ["The end time is before the start", spoilMission(pausesOf([12, 11]))],
    ["An end reading needs a start reading", spoilMission({ startOdometer: null })],
    ["no. 11 is not valid. It is dated in the future, Wed, Feb 1, 2090", spoilMission(IN_2090)],
    [
      "client no. 2 is not valid. Enter the client's name",
      () => edited(({ clients }) => (clients[1].name = " \0")),
    ],
    ["already a source named “fuel”", () => edited(({ sources }) => (sources.at(-1).name = "fuel"))],
    [
      "already a client named",
      () => edited(({ clients }) => (clients[1].name = clients[0].name.toUpperCase())),
    ],
    ["A currency symbol is letters", () => edited(({ settings }) => (settings.currency = "-"))],
    ["“kind” must be one of", () => edited(({ vehicles }) => delete vehicles[0].kind)],
    ["Its last pause is open", spoilMission({ pauses: [{ startAt: "2026-02-01T10:00:00Z", endAt: null }] })],
    ["mission no. 11 names a vehicle that is not in the file", spoilMission({ vehicleId: "gone" })],
    ["transaction no. 3 names a mission that is not in the file", spoilMoney({ missionId: "gone" })],
    [
      "transaction no. 3 names a source that is not in the file, or is of the other type",
      spoilMoney({ kind: "income" }),
    ],
    ["“amountCents” must be a number from 1 to 100000000", spoilMoney({ amountCents: 0 })],
    ["“amountCents” must be a whole number", spoilMoney({ amountCents: 19.99 })],
    ["The date must be a day", spoilMoney({ date: "2026-02-30" })],
    [
      "more than one running mission",
      () =>
        edited(({ missions }) => missions.slice(0, 2).forEach((mission) => Object.assign(mission, RUNNING))),
    ],
    [
      "Two clients in the backup have the same id",
      () => edited(({ clients }) => (clients[1].id = clients[0].id)),
    ],
    [
      "gives 60 for missions, but it holds 61",
      () =>
        edited(({ missions }) => missions.push({ ...missions[0], id: "x", stops: [], activityNotes: [] })),
    ],
    ["no list of transactions", () => edited((backup) => (backup.transactions = 5))],
    ["no “settings”", () => edited((backup) => delete backup.settings)],
    ["is version 999", () => edited((backup) => (backup.version = 999))],
    ["is version 999", () => '{"missions": [1], "version": 999, "format": "courier-mileage-tracker"}'],
    ["cut short", () => file.slice(0, -40_000)],
    ["cut short", () => file.trim().slice(0, -1)],
    ["not a Courier Mileage backup", () => '{"version": 1, "name": "another app"}'],
    ["not a Courier Mileage backup", () => "Date,Miles\n"],
    ["not a backup, or is damaged", () => file + file],
    ["empty", () => ""],
    ["nested more than 8 levels", () => `{"a":${"[".repeat(1e6)}`],
    ["larger than 16 MB", () => `{"a":"${"x".repeat(20e6)}"}`],
  ])("is refused, with every record unchanged: %s", async (cause, spoilt) => {
    await expect(importText(repository, spoilt())).rejects.toMatchObject({
      name: "RuleError",
      message: expect.stringContaining(cause),
    });
    expect(await dump(repository)).toEqual(before);
  });

  test("damaged routes can be left out, and nothing else is lost", async () => {
    const { id } = JSON.parse(file).missions[10];
    await importText(repository, spoilMission({ route: "CgQBAgM=" })(), { waived: ["damagedRoutes"] });
    const routes = wanted.routes.filter((row) => !row.includes(id));
    expect(routes).toHaveLength(wanted.routes.length - 1);
    expect(await everything(repository)).toEqual({ ...wanted, routes });
  });

  test("a mission from a clock that ran ahead comes in once the driver says so", async () => {
    await importText(repository, spoilMission(IN_2090)(), { waived: ["futureMissions"] });
    expect((await repository.missions.history())[0].day).toBe("2090-02-01");
  });

  test("a file past the size limit is refused before any of it is read", async () => {
    const read = jest.fn();
    await expect(importRecords(repository, { size: 2 ** 31, read })).rejects.toThrow("larger than 1 GB");
    expect(read).not.toHaveBeenCalled();
  });
});
