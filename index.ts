// The phone can start the app with no screen, just to deliver fixes; the task must exist before any route loads.
import "./src/services/recording/task";
import "expo-router/entry";
import { getRepository } from "./src/database/client";
import { isInBackground } from "./src/device/appState";

// The database opens while the first screen's code loads. That screen tries again and shows any failure.
// With no screen to come, the connection would only leak.
if (!isInBackground()) getRepository().catch(() => {});
