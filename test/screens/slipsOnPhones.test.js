// What depends on where things are drawn. e2e/slips.spec.js has real touches.
import { Platform, ScrollView, StyleSheet, TextInput, View } from "react-native";
import { phone } from "../fakes/phone";
import { showKeyboard } from "../fakes/sheet";
import * as app from "../support/app";

const { button, screen, sees, tap, type } = app;
const shield = () => screen.queryByTestId("tap shield", { includeHiddenElements: true });
const touch = (name) => app.press(button(name), { nativeEvent: { pageX: 100, pageY: 700 } });

test("a tap shields its own spot for half a second; an arrow doesn't", async () => {
  await app.launchWith();
  await touch("Add Income");
  await app.wait(400);
  expect(StyleSheet.flatten(shield().props.style)).toMatchObject({
    left: 64,
    top: 664,
    width: 72,
    height: 72,
  });
  await app.wait(100);
  expect(shield()).toBeNull();
  await tap("Close");
  await app.openTab("Money");
  await touch("Previous month");
  expect(shield()).toBeNull();
});

test("a sheet that opens while the keyboard is up comes up above it", async () => {
  await app.launchWith();
  await tap("Start Mission");
  showKeyboard();
  await tap("New vehicle");
  expect(phone.keyboard).toMatchObject({ isOpen: true, isSheetAbove: true });
});

test("a quick action opens even if the sources are still being read", async () => {
  const repository = await app.launchWith();
  const { choices } = repository.sources;
  let goOn;
  jest
    .spyOn(repository.sources, "choices")
    .mockImplementation(() => new Promise((resolve) => (goOn = resolve)).then(choices));
  await app.startMission();
  await tap("Add Income");
  goOn();
  await app.settle();
  sees("Add income");
});

test("each refused save scrolls to the topmost error", async () => {
  await app.launchWith();
  const tops = [900, 400];
  jest.spyOn(View.prototype, "measureLayout").mockImplementation((_, found) => found(0, tops.shift()));
  const scrollTo = jest.spyOn(ScrollView.prototype, "scrollTo").mockClear();
  await tap("Start Mission");
  await type("Notes (optional)", "x".repeat(10_001));
  await tap("Start");
  tops.push(900);
  await type("Start odometer", "1");
  await tap("Start");
  expect(scrollTo.mock.calls).toEqual([[{ y: 388 }], [{ y: 888 }]]);
});

test("when the keyboard shortens a sheet, an iPhone scrolls to the focused field as Android does by itself", async () => {
  await app.launchWith(undefined, "/clients");
  await tap(/^Acme/);
  const measureLayout = (_, found) => found(0, 500, 300, 56);
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce({ measureLayout });
  const scrollTo = jest.spyOn(ScrollView.prototype, "scrollTo").mockClear();
  await app.fire(button("Save client"), "layout", { nativeEvent: { layout: { height: 300 } } });
  expect(scrollTo.mock.calls).toEqual(Platform.OS === "ios" ? [[{ y: 304 }]] : []);
});
