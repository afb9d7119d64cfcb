import { execFileSync } from "node:child_process";

function generated(env) {
  const options = { encoding: "utf8", env: { ...process.env, ...env }, maxBuffer: 2 ** 26 };
  return JSON.parse(
    execFileSync(process.execPath, ["scripts/expo.mjs", "config", "--type", "introspect", "--json"], options),
  )._internal.modResults;
}

const { android, ios } = generated({ EXPO_PUBLIC_GOOGLE_MAPS_KEY: "a-key" });

test("the Android manifest allows background recording, and no backup or media access", () => {
  const { "uses-permission": permissions, application } = android.manifest.manifest;
  const named = (isRemoved) =>
    permissions
      .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
      .map(({ $ }) => $["android:name"].split(".").at(-1));
  const needed = [
    "ACCESS_FINE_LOCATION",
    "ACCESS_BACKGROUND_LOCATION",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "RECEIVE_BOOT_COMPLETED",
    "POST_NOTIFICATIONS",
  ];
  expect(named(false)).toEqual(expect.arrayContaining(needed));
  expect(named(true)).toContain("READ_MEDIA_IMAGES");
  expect(application[0].$["android:allowBackup"]).toBe("false");
  expect(application[0]["meta-data"].map(({ $ }) => $)).toContainEqual({
    "android:name": "com.google.android.geo.API_KEY",
    "android:value": "a-key",
  });
  expect(application[0]["meta-data"].map(({ $ }) => $["android:name"])).toContain(
    "expo.modules.location.foreground_service_icon",
  );
});

test("Info.plist allows background location and explains each permission, and asks for no motion data", () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain("location");
  for (const key of ["NSLocationWhenInUseUsageDescription", "NSLocationAlwaysAndWhenInUseUsageDescription"]) {
    expect(ios.infoPlist[key]).toContain("never uploads");
  }
  expect(ios.infoPlist.NSFaceIDUsageDescription).toContain("vault");
  expect(ios.infoPlist).not.toHaveProperty("NSMotionUsageDescription");
});
