import type { ExpoConfig } from "expo/config";

const APP_ID = "app.couriermileage.tracker";
const LOCATION_USE = "Records where your missions start, stop and go. The app never uploads it.";
const splashImage = "./assets/splash.png";

const config: ExpoConfig = {
  name: "Courier Mileage",
  slug: "courier-mileage-tracker",
  scheme: "couriermileage",
  version: "2.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: splashImage, monochromeImage: splashImage, backgroundColor: "#000000" },
    allowBackup: false,
    // Without the first, Android crashes on the first background fix.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED", "android.permission.POST_NOTIFICATIONS"],
    blockedPermissions: [
      "READ_MEDIA_IMAGES",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: "single" },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-sqlite",
    "@react-native-community/datetimepicker",
    [
      "expo-splash-screen",
      {
        image: splashImage,
        imageWidth: 220,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#000000" },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_USE,
        locationAlwaysPermission: LOCATION_USE,
        locationAlwaysAndWhenInUsePermission:
          "Keeps recording a running mission's route while another app is in front. The app never uploads it.",
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/notification.png",
      },
    ],
    ["expo-secure-store", { configureAndroidBackup: false }],
    ["expo-local-authentication", { faceIDPermission: "Unlocks your vault of gate and door codes." }],
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY }],
  ],
};

export default config;
