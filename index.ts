// The phone can start the app with no screen, just to deliver fixes; the task must exist before any route loads.
import "./src/services/recording/task";
import "expo-router/entry";
