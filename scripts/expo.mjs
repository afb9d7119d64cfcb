// The Expo CLI with its calls to Expo's servers switched off; nothing here needs them.
import { createRequire } from "node:module";

process.env.EXPO_OFFLINE ??= "1";
process.env.EXPO_NO_TELEMETRY ??= "1";
process.env.EXPO_NO_NEW_ARCH_COMPAT_CHECK ??= "1";
createRequire(import.meta.url)("expo/bin/cli");
