import { filesOnPhone } from "../fakes/files";
import { phone } from "../fakes/phone";
import * as app from "../support/app";
import { backupWithoutVault } from "../support/backupFile";
import { at, HOUR, moneyOf, startOf } from "../support/records";
import { expectOpens, launchWithVault, PIN, storedEntries } from "../support/vault";

const { button, sees, tap, type } = app;

beforeEach(launchWithVault);

describe("export, import and wipe", () => {
  const openBackup = () => tap("Settings", /^Export and import/);
  beforeEach(() => tap("Back"));

  async function importFile(text) {
    phone.fileToPick = text;
    await tap("Import a backup", "Replace");
  }

  async function choosePin(pin) {
    for (const label of ["New PIN", "New PIN again"]) await type(label, pin);
    await tap("Save PIN");
  }

  async function exportWithVault() {
    await openBackup();
    await app.toggle("Include vault", true);
    await tap("Export all data");
    await app.enterPin(PIN, "Confirm");
    return phone.shared.at(-1).text;
  }

  test("after a forgotten PIN the vault alone comes back, and the newer records stay", async () => {
    const file = await exportWithVault();
    await (await app.records()).transactions.save(moneyOf(500, "2026-03-16"));
    await app.relaunch("/vault");
    await tap("Forgot the PIN?", "Erase vault");
    await app.relaunch("/backup");
    phone.fileToPick = file.replace('"status":"completed"', '"status":"spoilt"');
    await tap("Import a backup", "Restore the vault alone");
    await choosePin("1111");
    sees("Vault restored. The records are as they were.");
    expect(await (await app.records()).backup.counts()).toMatchObject({ missions: 1, transactions: 1 });
    await expectOpens("1111");
  });

  test.each([
    ["a fault in the file", (file) => file.replace('"status":"completed"', '"status":"spoilt"'), "Replace"],
    [
      "a secure store that refuses",
      (file) => ((phone.keychainFailsOn = /index/), file),
      "Restore the vault alone",
    ],
  ])("an import that fails on %s leaves no new PIN, and the vault locked", async (_, spoil, answer) => {
    const file = spoil(await exportWithVault());
    async function attempt(givePin) {
      await app.relaunch("/backup");
      const before = new Map(phone.keychain);
      phone.fileToPick = file;
      await tap("Import a backup", answer);
      await givePin();
      sees(/is not valid|nothing was changed: The keychain refused/);
      expect([phone.keychain, storedEntries()]).toEqual([before, null]);
    }
    await attempt(() => app.enterPin(PIN, "Confirm"));
    phone.keychain.clear();
    await attempt(() => choosePin("1111"));
  });

  test("closing the PIN step calls the import off, and leaves no copy", async () => {
    const file = await exportWithVault();
    await app.relaunch("/backup");
    await (await app.records()).transactions.save(moneyOf(500, "2026-03-16"));
    await importFile(file);
    await tap("Close");
    expect(filesOnPhone().filter(({ name }) => name.includes("picked"))).toEqual([]);
    expect((await (await app.records()).backup.counts()).transactions).toBe(1);
    await tap("Import a backup");
    sees("Replace all records?");
  });

  test("the question says when a running mission will go", async () => {
    phone.fileToPick = JSON.stringify(backupWithoutVault());
    await openBackup();
    await tap("Import a backup");
    app.seesNo(/running now|vault alone/);
    await (await app.records()).missions.start(startOf({ id: "running", startOdometer: 1042 }));
    await tap("Cancel", "Import a backup");
    sees(/So will the mission that is running now/);
  });

  test("on a full phone an import says so and changes nothing; a wipe that fails says so too", async () => {
    phone.fileToPick = JSON.stringify(backupWithoutVault());
    await openBackup();
    phone.failingSql = /^COMMIT/;
    await tap("Import a backup", "Replace");
    sees(/^The import failed, and nothing was changed: This phone is full/);
    expect((await (await app.records()).backup.counts()).missions).toBe(1);
    phone.failingSql = null;
    await tap("Back");
    jest.spyOn(phone.keychain, "delete").mockImplementation(() => {});
    await tap("Wipe all data", "Wipe everything");
    sees(/^The wipe didn't finish, so wipe again/);
  });

  test("a photo is not a backup", async () => {
    phone.fileToPick = Buffer.from("ffd8ffe000104a464946", "hex");
    await openBackup();
    await tap("Import a backup");
    sees("This file is not a Courier Mileage backup.");
  });

  test("a file that was shared is not called a failure because its date couldn't be saved", async () => {
    await openBackup();
    phone.failingSql = /^COMMIT/;
    await tap("Export all data");
    expect(phone.shared).toHaveLength(1);
    sees(/^The file was made, but its date couldn't be noted: This phone is full/);
  });

  test("Wipe says what the last file lacks", async () => {
    async function expectGaps(text) {
      await app.relaunch("/settings");
      await tap("Wipe all data");
      sees(text);
      await app.relaunch();
    }
    await expectGaps(/No backup of the records was ever made. The vault, as it is now, is in no backup.$/);
    await exportWithVault();
    await expectGaps(
      /made on Mon, Mar 16, 2026; check that you saved it. It lacks whatever was entered or changed since.$/,
    );
    await app.skipTo(Date.now() + 24 * HOUR);
    await openBackup();
    await tap("Export all data");
    await expectGaps(/made on Tue, Mar 17, 2026.* The vault is only in the file of Mon, Mar 16, 2026.$/);
    await expectOpens();
    await app.addSecret("Portal", "1");
    await expectGaps(/made on Tue, Mar 17, 2026.* The vault, as it is now, is in no backup.$/);
  });

  test("Home reminds once work has been in no backup for two weeks, but not during a mission", async () => {
    const REMINDER = /^Export a backup/;
    await app.skipTo(at("2026-03-24 08:00"));
    await app.relaunch();
    app.seesNo(REMINDER);
    await app.switchAway(2 * HOUR);
    sees("Your work since Tue, Mar 10, 2026 is only on this phone.");
    await app.startMission("1042");
    await app.relaunch();
    app.seesNo(REMINDER);
    await app.endMission("1050");
    await tap(REMINDER, "Export all data", "Back");
    app.seesNo(REMINDER);
    await app.switchAway(30 * 24 * HOUR);
    app.seesNo(REMINDER);
    await app.addMoney("Income", "12");
    await app.switchAway(14 * 24 * HOUR + HOUR);
    sees("Your work since Thu, Apr 23, 2026 is only on this phone.");
  });

  test("a backup with a damaged route is imported only once the driver agrees to leave it out", async () => {
    const backup = backupWithoutVault();
    backup.missions[0].route = "CgQBAgM=";
    const file = JSON.stringify(backup);
    const missionCount = async () => (await (await app.records()).backup.counts()).missions;
    await openBackup();
    await importFile(file);
    await tap("Cancel");
    sees(/mission no. 1 is not valid. Its route is damaged/);
    expect(await missionCount()).toBe(1);
    await importFile(file);
    await tap("Import without them");
    sees("Backup imported");
    expect(await missionCount()).toBe(backup.missions.length);
  });

  test("the vault is exported only when ticked, with the PIN, and never its hash", async () => {
    await openBackup();
    await tap("Export all data");
    await app.toggle("Include vault", true);
    await tap("Export all data");
    await app.enterPin("0000", "Confirm");
    expect(phone.shared).toHaveLength(1);
    await app.enterPin(PIN, "Confirm");
    expect(phone.shared.map(({ text }) => JSON.parse(text).vault.length)).toEqual([0, 1]);
    expect(phone.shared[1].text).not.toMatch(/pinHash|pinSalt|biometric/);

    await app.relaunch("/backup");
    await importFile(phone.shared[1].text.replace("#4471", "#0000"));
    sees(/They replace the ones on this phone, which needs your PIN/);
    await app.enterPin(PIN, "Confirm");
    expect(storedEntries()).toBeNull();
    await expectOpens();
    expect(storedEntries()).toMatchObject([{ secret: "#0000" }]);

    await app.relaunch("/settings");
    await tap("Wipe all data", "Wipe everything");
    await openBackup();
    await importFile(phone.shared[1].text);
    sees(/The backup holds vault entries, but never a PIN/);
    await choosePin("1111");
    await expectOpens("1111");
  });

  test.each([null, "another hash"])(
    "a backup with pinHash %j leaves the vault behind the present PIN",
    async (pinHash) => {
      await openBackup();
      await tap("Export all data");
      const backup = JSON.parse(phone.shared[0].text);
      await importFile(
        JSON.stringify({ ...backup, pinHash, settings: { ...backup.settings, pinHash, biometricOn: true } }),
      );
      sees("Backup imported");
      await expectOpens();
    },
  );

  test("a bad file shows its cause, changes nothing and leaves no copy", async () => {
    await openBackup();
    await tap("Export all data");
    await importFile(phone.shared[0].text.slice(0, -30));
    sees("The file is cut short.");
    expect(filesOnPhone().filter(({ name }) => name.includes("picked"))).toEqual([]);
    await tap("Back", "Back");
    sees(/42.0 mi/);
  });

  test("if storage fills during an export there is an error, and no partial file", async () => {
    phone.freeBytes = 600;
    await openBackup();
    await tap("Export all data");
    sees("The export failed, and no file was made: This phone is full. Free some space, then try again.");
    sees("Never exported");
    expect([phone.shared, filesOnPhone().filter(({ name }) => name.endsWith(".json"))]).toEqual([[], []]);
    expect(button("Export all data")).toBeEnabled();
  });

  test("a wipe leaves no record, route, secret, PIN, flag or cached export", async () => {
    await tap("Vault", "Copy Depot gate", "Back");
    await app.openTab("Money");
    await tap("Previous month");
    await openBackup();
    await tap("Export all data", "Back", "Wipe all data", "Wipe everything");
    expect([phone.keychain.size, phone.flags.size, phone.clipboard, storedEntries()]).toEqual([
      0,
      0,
      "",
      null,
    ]);
    expect(
      filesOnPhone().filter(({ name, text }) => name.startsWith("cache") || /Acme|Depot/.test(text)),
    ).toEqual([]);
  });
});
