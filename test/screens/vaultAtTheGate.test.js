// The vault as it is used on a round: behind other apps, at arm's length, in a hurry.
import { act } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";
import { filesOnPhone } from "../fakes/files";
import { runTask, taskEvent } from "../fakes/location";
import { phone, setAppState } from "../fakes/phone";
import * as app from "../support/app";
import { MINUTE, startOf, stopOf } from "../support/records";

const { field, screen, sees, seesNo, tap, type } = app;
const PIN = "4821";
const onAndroid = Platform.OS === "android" ? test : test.skip;
const listed = () =>
  screen
    .getAllByRole("button", { name: /^(Reveal|Hide) / })
    .map(({ props }) => props.accessibilityLabel.replace(/^\w+ /, ""));

beforeEach(async () => {
  app.allowLocation({ background: true });
  await app.launchWith(async (records) => {
    await records.settings.update({ plusMode: true });
    await records.missions.start(startOf({ startAt: Date.now() - MINUTE }));
  }, "/vault");
  await app.setPin(PIN);
  await app.addSecret("Depot gate", "#4471");
});

const leave = () => act(async () => setAppState("background"));
async function comeBack() {
  await act(async () => setAppState("active"));
  await app.settle();
}

describe("with face or fingerprint on", () => {
  beforeEach(async () => {
    phone.biometrics.enrolled = true;
    await act(() => require("@/services/vault/access").setBiometrics({ isOn: true, pin: PIN }));
  });

  test("locking behind another app asks for nothing until the driver is back, and then once", async () => {
    await tap("Copy Depot gate");
    await leave();
    await app.wait(61_000);
    sees("Locked");
    expect(phone.biometrics.prompts).toBe(0);
    phone.biometrics.recognises = false;
    await comeBack();
    await app.switchAway(1000);
    expect(phone.biometrics.prompts).toBe(1);
    await app.enterPin(PIN);
    sees("Depot gate");
  });

  onAndroid("a prompt that never answers holds up neither the PIN nor the next prompt", async () => {
    // The app leaves the front between the call and the phone's handling of it.
    const module = require("expo-local-authentication");
    const ask = module.authenticateAsync;
    jest.spyOn(module, "authenticateAsync").mockImplementationOnce((options) => {
      setAppState("background");
      return ask(options);
    });
    await tap("Lock the vault");
    await comeBack();
    expect(phone.biometrics.pending).toBeTruthy();
    await app.enterPin(PIN);
    sees("Depot gate");
    await tap("Lock the vault");
    sees("Depot gate");
  });

  test("a face unlock that is too weak is not offered, and a failure says what to do", async () => {
    Object.assign(phone.biometrics, { recognises: false, refusal: "lockout" });
    await tap("Lock the vault");
    sees("Face or fingerprint didn't work. Use the PIN.");
    phone.biometrics.isWeak = true;
    await app.relaunch("/vault");
    sees("Locked");
    seesNo("Use face or fingerprint");
  });
});

/** Android runs timers behind another app only while a task is at work, and a batch comes every 20 s. */
async function recordBehindAnotherApp(seconds) {
  let tasksAtWork = 0;
  for (let second = 1; second <= seconds; second++) {
    if (tasksAtWork > 0) await app.wait(1000 - 6);
    else jest.setSystemTime(Date.now() + 1000);
    if (second % 20 > 0) continue;
    tasksAtWork++;
    const event = taskEvent([{ lat: 41.9, lng: -87.7 }], phone.task.options);
    await act(async () => void runTask(phone.task.name, event).then(() => tasksAtWork--));
  }
}

onAndroid("while a recording runs behind another app, a copied code is cleared on time", async () => {
  await tap("Copy Depot gate");
  await leave();
  await recordBehindAnotherApp(29);
  expect(phone.clipboard).toBe("#4471");
  await app.wait(1000);
  expect(phone.clipboard).toBe("");
  phone.clipboard = "copied elsewhere since";
  await recordBehindAnotherApp(20);
  await comeBack();
  expect(phone.clipboard).toBe("copied elsewhere since");
});

describe("an entry that is being typed when the vault locks", () => {
  beforeEach(async () => {
    await tap("Add entry");
    await type("Title", "Mill door");
    await type("Secret", "9911");
    await tap("Reveal secret");
    await app.switchAway(MINUTE);
  });

  test("is kept behind the lock, and not dropped without a question", async () => {
    expect(JSON.stringify(screen.toJSON(), (key, value) => (key === "_owner" ? null : value))).not.toMatch(
      /Mill door|9911/,
    );
    await tap("Back", "Keep editing");
    await app.enterPin(PIN);
    expect(field("Secret").props).toMatchObject({ value: "9911", secureTextEntry: true });
    await tap("Save entry");
    expect(listed()).toEqual(["Mill door", "Depot gate"]);
  });

  test("goes with the vault, so that a new PIN doesn't open it", async () => {
    await tap("Forgot the PIN?", "Erase vault");
    await app.setPin("1111");
    expect([field("Title").props.value, field("Secret").props.value]).toEqual(["", ""]);
  });
});

test("the first wrong PIN after a lock-out shows its error, and the old one is gone", async () => {
  await tap("Lock the vault");
  for (let tries = 0; tries < 5; tries++) await app.enterPin("0000");
  await app.skipTo(Date.now() + 5 * MINUTE + 1000);
  seesNo(/Too many|Wrong PIN/);
  await app.enterPin("0000");
  sees("Wrong PIN. 4 tries left.");
});

test("a revealed code is whole, in the typeface for codes", async () => {
  const code = "0O1lI".repeat(13).slice(1);
  await app.addSecret("Portal", code);
  await tap("Reveal Portal");
  const { numberOfLines, style } = screen.getByText(code).props;
  expect([numberOfLines, StyleSheet.flatten(style).fontFamily]).toEqual([undefined, "CodeFont"]);
});

test("the mission's stop and client come first, then what was last used; none of it reaches SQLite", async () => {
  for (const title of ["Acme dock", "Zoo lane", "Mill door", "Bakery"]) await app.addSecret(title, "1");
  await (await app.records()).activity.saveStop(stopOf({ label: "12 Mill Rd" }));
  await tap("Copy Zoo lane", "Reveal Depot gate");
  expect(listed()).toEqual(["Acme dock", "Bakery", "Mill door", "Zoo lane", "Depot gate"]);
  await app.relaunch("/vault");
  await app.enterPin(PIN);
  expect(listed()).toEqual(["Mill door", "Acme dock", "Depot gate", "Zoo lane", "Bakery"]);
  sees("Gate · for 12 Mill Rd");
  expect(JSON.stringify([filesOnPhone(), [...phone.flags]])).not.toMatch(/Acme dock|Zoo lane|Mill door/);
});

test("an entry saved under a search is shown", async () => {
  await type("Search", "depot");
  await app.addSecret("Portal", "1");
  expect(listed()).toEqual(["Portal", "Depot gate"]);
});

test("an empty secret is not copied", async () => {
  phone.clipboard = "the driver's own";
  await tap("Add entry", "Copy secret");
  sees("There is no secret to copy yet.");
  expect([phone.clipboard, phone.flags.has("clipboardClearAt")]).toEqual(["the driver's own", false]);
});
