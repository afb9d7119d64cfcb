// A driver's hands on the real screens.
import * as library from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Platform } from "react-native";
import { emitFixes } from "../fakes/location";
import { killProcess, phone, setAppState } from "../fakes/phone";
import { ROW_PT, ROWS_IN_VIEW } from "../fakes/views";
import { setUp } from "./records";

const { act, fireEvent } = library;

/** Always the latest render. */
export const screen = new Proxy({}, { get: (_, name) => library.screen[name] });

/** Lets pending reads, writes and redraws finish. */
export async function settle() {
  for (let round = 0; round < 6; round++) await act(() => jest.advanceTimersByTimeAsync(1));
}

/** What the entry file does before any screen. */
export function startProcess() {
  require("@/services/recording/task");
  return require("@/database/client").getRepository();
}

export const records = () => require("@/database/client").getRepository();

export async function launch(initialUrl = "/") {
  require("@/services/recording/task");
  renderRouter("./app", { initialUrl });
  await settle();
}

/** Launches with a client, a vehicle and whatever `prepare` adds. */
export async function launchWith(prepare, initialUrl) {
  const repository = await setUp(await records());
  await prepare?.(repository);
  await launch(initialUrl);
  return repository;
}

export function kill() {
  // Clearing the timers also rewinds the clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  killProcess();
  forgetAppModules();
}

export async function relaunch(initialUrl) {
  screen.unmount();
  kill();
  phone.appState = "active";
  await launch(initialUrl);
}

const isShown = (element) => !library.isHiddenFromAccessibility(element);
const topmost = (elements) => elements.at(-1);
export const button = (name) => topmost(screen.getAllByRole("button", { name }));
export const field = (label) => topmost(screen.getAllByLabelText(label));

export async function press(element, ...args) {
  await act(async () => void fireEvent.press(element, ...args));
  await settle();
}

export async function tap(...names) {
  for (const name of names) await press(button(name));
}

export async function doubleTap(name) {
  const target = button(name);
  await act(async () => {
    fireEvent.press(target);
    fireEvent.press(target);
  });
  await settle();
}

export const choose = (name) => press(topmost(screen.getAllByRole("radio", { name })));
export const openTab = (name) => press(screen.getAllByLabelText(name).at(-1));

export async function fire(element, event, ...args) {
  await act(async () => void fireEvent(element, event, ...args));
  await settle();
}

/** Scrolls the list in front until it has no more to draw. */
export async function scrollToEnd() {
  const list = () =>
    topmost(screen.root.findAll(({ props }) => props.drawDistance && props.data).filter(isShown));
  for (let before; before !== list().props.data.length;) {
    before = list().props.data.length;
    await fire(list().findByType("RCTScrollView"), "scroll", {
      nativeEvent: { contentOffset: { y: Math.max(0, before - ROWS_IN_VIEW) * ROW_PT } },
    });
  }
}

export const type = (label, text) => fire(field(label), "changeText", text);
export const toggle = (label, isOn) => fire(field(label), "valueChange", isOn);

export async function pickDate(label, instant) {
  if (Platform.OS === "android") await tap(label);
  const picker = Platform.OS === "android" ? phone.openPicker : field(label).props;
  await act(async () => picker.onValueChange({}, new Date(instant)));
  await settle();
}

const placeInList = (element) => (element ? (element.props.layout?.y ?? placeInList(element.parent)) : 0);

/** From top to bottom: a list moves its rows about without reordering them in the tree. */
export const textsLike = (pattern) =>
  screen
    .queryAllByText(pattern)
    .sort((one, other) => placeInList(one) - placeInList(other))
    .map((text) => text.props.children);

export const sees = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
export const seesNo = (text) => expect(screen.queryAllByText(text)).toHaveLength(0);
export const seesFigure = (label) => expect(screen.getAllByLabelText(label)[0]).toBeOnTheScreen();

/** Time passes with the app open: every timer runs. */
export async function wait(ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await settle();
}

/** The clock jumps, then the screen ticks once. */
export async function skipTo(instant) {
  jest.setSystemTime(instant - 1000);
  await wait(1000);
  jest.setSystemTime(instant);
}

/** The driver leaves for another app. No timer runs meanwhile, as on a suspended phone. */
export async function switchAway(ms, meanwhile) {
  const backAt = Date.now() + ms;
  await act(async () => setAppState("background"));
  await act(async () => meanwhile?.());
  jest.setSystemTime(backAt);
  await act(async () => setAppState("active"));
  await settle();
}

export async function drive(fixes) {
  jest.setSystemTime(fixes.at(-1).t);
  await act(() => emitFixes(fixes));
  await settle();
}

export function allowLocation({ background = false } = {}) {
  Object.assign(
    phone.grants,
    { foreground: "granted", notification: true },
    background && { background: "granted" },
  );
}

export async function startMission(reading = "1000") {
  await tap("Start Mission");
  await type("Start odometer", reading);
  await type("Start location", "Depot");
  await tap("Start");
}

export async function endMission(reading) {
  await tap("End Mission");
  await type("End odometer", reading);
  await tap("Save mission");
}

export async function addMoney(kind, amount) {
  await tap(`Add ${kind}`);
  await type("Amount", amount);
  await tap(`Save ${kind.toLowerCase()}`);
}

export async function setPin(pin) {
  await tap("Set a PIN");
  await type("New PIN", pin);
  await type("New PIN again", pin);
  await tap("Save PIN");
}

export async function enterPin(pin, confirmWith = "Unlock") {
  await type("PIN", pin);
  await tap(confirmWith);
}

export async function addSecret(title, secret, note = "") {
  await tap("Add entry");
  await type("Title", title);
  await type("Secret", secret);
  await type("Note (optional)", note);
  await tap("Save entry");
}
