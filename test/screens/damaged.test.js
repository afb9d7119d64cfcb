// What a driver can still do on the screens when a page of the database is zeroed.
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { phone } from "../fakes/phone";
import * as app from "../support/app";
import { pagesOf, zeroPage } from "../support/damage";
import { addMission, driveNorth, HOUR, moneyOf, startOf } from "../support/records";

const { sees, tap } = app;
const PIN = "4821";
const CLOSED = "Your records can't be opened";
const inFolder = (name) => join(phone.folder, name);
const counts = async () => (await app.records()).backup.counts();

beforeEach(async () => {
  await app.launchWith(async (records) => {
    await addMission(records, { id: "done", from: "2026-03-16 05:00", to: "2026-03-16 07:00" });
    await records.transactions.save(moneyOf(12_000, "2026-03-16"));
    await records.missions.start(startOf({ startAt: Date.now() - HOUR, startOdometer: 1042 }));
    await records.routes.record(driveNorth(Date.now() - 600_000, 600), Date.now());
  }, "/backup");
  await tap("Export all data");
  phone.fileToPick = phone.shared[0].text;
});

/** Zeroes that table's root page while the app is closed. */
async function damage(name, url) {
  app.screen.unmount();
  app.kill();
  const { page } = pagesOf(inFolder("records.db")).find(
    ({ table, isRoot, isIndex }) => table === name && isRoot && !isIndex,
  );
  zeroPage(inFolder("records.db"), page);
  await app.launch(url);
}

describe("damaged database", () => {
  // React reports each error that a boundary catches; any other report still fails the test.
  afterEach(() => {
    const { calls } = console.error.mock;
    const others = calls.filter(([, error]) => !/disk image is malformed/.test(error?.cause ?? error));
    calls.splice(0, Infinity, ...others);
  });

  test.each([
    ["sqlite_schema", CLOSED],
    ["settings", CLOSED],
    ["missions", CLOSED],
    ["transactions", "Some records can't be read"],
  ])("with %s unreadable, a backup is offered and brings everything back", async (table, title) => {
    await damage(table);
    sees(title);
    await tap("Import a backup", "Replace");
    sees("Backup imported");
    app.seesNo(title);
    expect(app.button("End Mission")).toBeOnTheScreen();
    expect(await counts()).toMatchObject({ missions: 2, transactions: 1 });
  });

  test("when it won't open, the vault works, and nothing is replaced unasked", async () => {
    await app.relaunch("/vault");
    await app.setPin(PIN);
    await app.addSecret("Depot gate", "#4471");
    await damage("sqlite_schema");
    const damaged = readFileSync(inFolder("records.db"));
    await tap("Try again", "Open the vault");
    await app.enterPin(PIN);
    await tap("Reveal Depot gate");
    sees("#4471");
    await tap("Back", "Export all data");
    sees(/^None of the records can be read, so no file was made/);
    await tap("Start afresh", "Cancel", "Import a backup", "Cancel");
    expect(readFileSync(inFolder("records.db")).equals(damaged)).toBe(true);

    await tap("Start afresh", "Start with no records");
    sees("Add a vehicle and client to start");
    expect(readFileSync(inFolder("damaged-1.db")).equals(damaged)).toBe(true);
    await app.relaunch("/vault");
    await app.enterPin(PIN);
    sees("Depot gate");
    await app.relaunch("/settings");
    await tap("Wipe all data", "Wipe everything");
    expect(existsSync(inFolder("damaged-1.db"))).toBe(false);
  });

  test("an import that mends the records but can't write the vault says so", async () => {
    await app.relaunch("/vault");
    await app.setPin(PIN);
    await app.addSecret("Depot gate", "#4471");
    await app.relaunch("/backup");
    await app.toggle("Include vault", true);
    await tap("Export all data");
    await app.enterPin(PIN, "Confirm");
    phone.fileToPick = phone.shared.at(-1).text;
    await damage("sqlite_schema");
    await tap("Import a backup", "Replace");
    phone.keychainFailsOn = /index/;
    await app.enterPin(PIN, "Confirm");
    app.seesNo(CLOSED);
    sees("The vault is as it was");
    sees(/^The records were imported.*The keychain refused/);
    app.seesNo("Backup imported");
  });

  test("the export names what it lacks, and importing it mends the rest", async () => {
    await damage("clients");
    await tap("Export all data");
    sees(/The file holds all but these, which couldn't be read: 1 client\./);
    expect(phone.shared[1].name).toBe("courier-rescued-2026-03-16.json");
    phone.fileToPick = phone.shared[1].text;
    await tap("Import a backup", "Replace");
    sees(/Unreadable client 1/);
    expect(await counts()).toMatchObject({ missions: 2, transactions: 1 });
  });

  test("an unreadable route doesn't keep the mission from ending", async () => {
    await damage("route_chunks");
    await app.endMission("1050");
    expect(await (await app.records()).missions.openRow()).toBeNull();
  });
});
