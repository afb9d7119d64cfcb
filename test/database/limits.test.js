// Files that are small on disk and huge in memory, imported by a process with a phone's heap.
import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { LIMITS } from "@/domain/backup/format";
import { packPoints } from "@/domain/route/packing";
import { exportText } from "../support/backupFile";
import { openTestRepository, setUp, startOf, stopOf } from "../support/records";

const HEAP_MB = 192;
const START = Date.UTC(2026, 0, 5);
const folder = mkdtempSync(join(tmpdir(), "courier-"));
afterAll(() => rmSync(folder, { recursive: true }));

let backup;
beforeAll(async () => {
  const repository = await setUp(await openTestRepository());
  await repository.missions.start(startOf({ startAt: START }));
  await repository.activity.saveStop(stopOf({ arrivedAt: START }));
  backup = JSON.parse(await exportText(repository));
});

const many = (length, make) => Array.from({ length }, (_, index) => make(index));
const withMission = (change) => ({ ...backup, missions: [{ ...backup.missions[0], ...change }] });
const routeOf = (length) =>
  Buffer.from(
    packPoints(
      many(length, (step) => ({
        t: START + 1 + step * 50,
        lat: 41 + (step % 9) / 1e4,
        lng: -87,
        accuracyM: 5,
      })),
    ),
  ).toString("base64");

test.each([
  [
    "a million empty stops",
    () => withMission({ stops: many(1e6, () => ({})) }),
    "holds more than 200,000 values",
  ],
  [
    "as many empty stops as fit",
    () => withMission({ stops: many(99_000, () => ({})) }),
    "“stops.0.id” must be text",
  ],
  [
    "as many spoilt stops as fit",
    () =>
      withMission({
        stops: many(9000, () => ({
          ...backup.missions[0].stops[0],
          id: "",
          label: "",
          seq: 0,
          lat: 99,
          arrivedAt: "",
        })),
      }),
    "“stops.0.id” must be text",
  ],
  [
    "10,000 stops",
    () =>
      withMission({
        stops: many(10_000, (index) => ({ ...backup.missions[0].stops[0], id: `${index}`, seq: index + 1 })),
      }),
    '"missions":1',
  ],
  [
    "a running mission of too many points",
    () => withMission({ route: routeOf(LIMITS.routePoints + 1) }),
    "more than 500,000 points",
  ],
  [
    "a running mission of the most points",
    () => withMission({ route: routeOf(LIMITS.routePoints) }),
    '"missions":1',
  ],
  [
    "too many clients",
    () => ({
      ...backup,
      clients: many(50_001, (index) => ({ ...backup.clients[0], id: `${index}`, name: `${index}` })),
    }),
    "“clients” has more than 50,000 entries",
  ],
])("%s", (name, make, outcome) => {
  const file = join(folder, "backup.json");
  writeFileSync(file, JSON.stringify(make()));
  const { stdout, stderr } = spawnSync(
    process.execPath,
    [
      `--max-old-space-size=${HEAP_MB}`,
      "scripts/run.mjs",
      "bench/transferOnce.ts",
      "import",
      join(folder, `${name}.db`),
      file,
    ],
    { encoding: "utf8" },
  );
  expect(stdout + stderr.slice(-1500)).toContain(outcome);
});
