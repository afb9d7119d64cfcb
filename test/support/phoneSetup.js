// Only the device is faked: screens, services and SQLite are the real ones.
import "react-native-gesture-handler/jestSetup";
import { fakeReactNative } from "../fakes/modules";
import { discardPhone, newPhone } from "../fakes/phone";

jest.mock("expo-sqlite", () => require("../fakes/sqlite"));
jest.mock("expo-location", () => require("../fakes/location"));
jest.mock("expo-task-manager", () => require("../fakes/location").taskManager);
jest.mock("expo-file-system", () => require("../fakes/files").fileSystem);
jest.mock("expo-sharing", () => require("../fakes/files").sharing);
jest.mock("expo-print", () => require("../fakes/files").print);
jest.mock("expo-document-picker", () => require("../fakes/files").documentPicker);
jest.mock("expo-secure-store", () => require("../fakes/modules").secureStore);
jest.mock("expo-crypto", () => require("../fakes/modules").crypto);
jest.mock("expo-clipboard", () => require("../fakes/modules").clipboard);
jest.mock("expo-local-authentication", () => require("../fakes/modules").localAuthentication);
jest.mock("expo-screen-capture", () => require("../fakes/modules").screenCapture);
jest.mock("expo-localization", () => require("../fakes/modules").localization);
jest.mock("expo-haptics", () => require("../fakes/modules").haptics);
jest.mock("expo-keep-awake", () => require("../fakes/modules").keepAwake);
jest.mock("@react-native-async-storage/async-storage", () => require("../fakes/modules").asyncStorage);
jest.mock("react-native-maps", () => require("../fakes/views").maps);
jest.mock("@react-native-community/slider", () => require("../fakes/views").slider);
jest.mock("@react-native-community/datetimepicker", () => require("../fakes/views").dateTimePicker);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock(
  "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  () => require("../fakes/views").listLayout,
);
jest.mock("@gorhom/bottom-sheet", () => require("../fakes/sheet").bottomSheet);

fakeReactNative(require("react-native"));
require("react-native").Keyboard.dismiss = require("../fakes/sheet").hideKeyboard;

// React takes a stack trace for each element until it has this many, which was a tenth of a test's time.
Object.defineProperty(
  require("react").__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  "recentlyCreatedOwnerStacks",
  { get: () => Infinity, set() {} },
);
// It reads the clock for each too, which the preset would record.
performance.now = Date.now;

afterEach(() => expect(console.error.mock.calls).toEqual([]));

beforeEach(() => {
  jest
    .spyOn(console, "error")
    .mockReset()
    .mockImplementation(() => {});
  setTimeZone("America/Chicago");
  jest.useFakeTimers({ now: new Date("2026-03-16T09:00:00-05:00") });
  forgetAppModules();
  newPhone();
});

afterAll(discardPhone);
