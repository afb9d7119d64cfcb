import { rmSync } from "node:fs";
import { join } from "node:path";
import { filesOnPhone } from "../fakes/files";
import { killProcess, phone } from "../fakes/phone";
import * as app from "../support/app";
import { MINUTE } from "../support/records";
import { expectOpens, launchWithVault, PIN, storedEntries } from "../support/vault";

const { field, screen, sees, seesNo, tap, type } = app;

beforeEach(launchWithVault);

describe("the vault", () => {
  test("searches, masks, reveals, edits and deletes, and keeps long entries whole", async () => {
    await app.addSecret("Portal", " pass 🚚 ", "李🚚".repeat(900));
    await expectOpens();
    expect(phone.isCaptureBlocked).toBe(true);
    await type("Search", "CAFE");
    seesNo(/Portal|#4471/);
    await tap("Reveal Depot gate");
    sees("#4471");
    await type("Search", "port");
    // The list hands the revealed row on to this entry.
    seesNo(/pass 🚚|#4471/);
    await tap(/^Portal/);
    expect(field("Secret").props).toMatchObject({ secureTextEntry: true, value: " pass 🚚 " });
    expect(field("Note (optional)").props.value).toBe("李🚚".repeat(900));
    await tap("Reveal secret");
    expect(field("Secret").props.secureTextEntry).toBe(false);
    await tap("Delete entry", "Delete", "Back");
    expect([storedEntries().length, phone.keychain.size, phone.isCaptureBlocked]).toEqual([1, 4, false]);
  });

  test("leaves nothing in SQLite or AsyncStorage, and keeps the PIN as a salted hash", async () => {
    await tap("Copy Depot gate", "Lock the vault");
    expect(JSON.stringify([filesOnPhone(), [...phone.flags], storedEntries()])).not.toMatch(
      /Depot gate|#4471|Behind the caf/,
    );
    const { pinSalt, pinHash } = JSON.parse(phone.keychain.get("vault.pin"));
    expect(pinHash).toBe(
      require("node:crypto")
        .createHash("sha256")
        .update(pinSalt + PIN)
        .digest("hex"),
    );
  });

  test("can't be reached by a deep link while locked", async () => {
    await app.relaunch(`/vault/entry?id=${storedEntries()[0].id}`);
    expect(screen.queryByLabelText("Secret")).toBeNull();
    await app.enterPin(PIN);
    expect(field("Title")).toHaveDisplayValue("Depot gate");
  });

  test("stays open for a short switch; after a minute it is locked and the clipboard cleared", async () => {
    await app.switchAway(59_000);
    await tap("Copy Depot gate");
    await app.switchAway(MINUTE);
    sees("Locked");
    expect([phone.clipboard, storedEntries()]).toEqual(["", null]);
  });

  test("clears a copied secret on the next launch if the app was killed", async () => {
    await tap("Copy Depot gate");
    jest.setSystemTime(Date.now() + MINUTE);
    await app.relaunch();
    expect(phone.clipboard).toBe("");
  });

  test("counts wrong PINs across restarts, and stays locked out after one", async () => {
    for (let tries = 0; tries < 5; tries++) {
      if (tries % 3 === 0) await app.relaunch("/vault");
      await app.enterPin("0000");
    }
    jest.setSystemTime(Date.now() + 2 * MINUTE);
    await app.relaunch("/vault");
    sees("Too many wrong PINs. The vault is locked for 3 minutes.");
    await expect(require("@/services/vault/access").unlockWithPin(PIN)).rejects.toThrow("Too many");
  });

  test("needs the current PIN to change it or to turn biometrics on, and falls back to the PIN", async () => {
    phone.biometrics.enrolled = true;
    await tap("Back", "Settings", "Change the PIN");
    for (const label of ["Current PIN", "New PIN", "New PIN again"]) await type(label, "999999");
    await tap("Save PIN");
    sees("Wrong PIN. 4 tries left.");
    await type("Current PIN", PIN);
    await tap("Save PIN");
    await app.toggle("Face or fingerprint", true);
    await app.enterPin("999999", "Confirm");
    await app.relaunch("/vault");
    sees("Depot gate");
    phone.biometrics.recognises = false;
    await expectOpens("999999");
  });

  test("is erased by a forgotten PIN, and by nothing less", async () => {
    await tap("Lock the vault", "Forgot the PIN?", "Erase vault");
    await app.setPin("1111");
    sees("No entries yet");
  });

  test.each(["vault.pin", "vault.a.0"])(
    "doesn't open to a new PIN when the phone has lost %s",
    async (key) => {
      phone.keychain.delete(key);
      await app.relaunch("/vault");
      if (key !== "vault.pin") await app.enterPin(PIN);
      sees("The vault can't be read");
      await tap("Erase and start again", "Erase vault");
      expect(phone.keychain.size).toBe(0);
    },
  );

  test("keeps its entries when a save fails halfway", async () => {
    phone.keychainFailsOn = /\.1$/;
    await app.addSecret("Long", "x", "y".repeat(2000));
    sees(/^Couldn't save/);
    expect(field("Title")).toHaveDisplayValue("Long");
    await expectOpens();
  });

  test.each([
    ["is purged after a reinstall", true, 0],
    ["is kept if only the database is missing", false, 4],
  ])("%s", async (_, areFlagsGone, keysLeft) => {
    killProcess();
    rmSync(join(phone.folder, "records.db"));
    if (areFlagsGone) phone.flags.clear();
    await app.relaunch();
    expect(phone.keychain.size).toBe(keysLeft);
  });
});

// Written by version 1 and never made again: every later release must open it.
test("a version 1 vault opens whole, with its own PIN only", async () => {
  const { keychain, flags } = require("../fixtures/version-1.vault.json");
  Object.assign(phone, {
    keychain: new Map(Object.entries(keychain)),
    flags: new Map(Object.entries(flags)),
  });
  await app.relaunch("/vault");
  await app.enterPin("0000");
  expect(storedEntries()).toBeNull();
  await app.enterPin("4821");
  expect(storedEntries()).toMatchObject([
    { title: "Depot gate", category: "gate", secret: "#4471", note: "Behind the café" },
    { title: "Portal", secret: "pass 🚚", note: "李".repeat(400) },
  ]);
});
