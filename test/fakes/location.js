// expo-location and expo-task-manager as their source behaves, traps included.
import { Platform } from "react-native";
import { phone } from "./phone";

const isAndroid = () => Platform.OS === "android";
const isInFront = () => phone.appState === "active";

export const Accuracy = { Balanced: 3, High: 4 };
export const ActivityType = { Other: 1, AutomotiveNavigation: 2 };

function permission(which) {
  const accuracy = isAndroid()
    ? { android: { accuracy: phone.precise ? "fine" : "coarse" } }
    : { ios: { accuracy: phone.precise ? "full" : "reduced" } };
  // Android reads an expired "Only this time" as denied, but lets the app ask again.
  const isExpired = phone.grants[which] === "expired";
  const status = isExpired ? (isAndroid() ? "denied" : "undetermined") : phone.grants[which];
  return { status, canAskAgain: isExpired || status !== "denied", ...accuracy };
}

function request(which) {
  if (["undetermined", "expired"].includes(phone.grants[which])) {
    phone.prompts.push(which);
    phone.grants[which] =
      which === "background" && phone.grants.foreground !== "granted" ? "denied" : phone.answers[which];
  }
  return permission(which);
}

function requirePermission() {
  if (phone.grants.foreground !== "granted") throw new Error("Not authorized to use location services");
}

/** Without high accuracy, or with an approximate grant, fixes are too rough to use. */
function toLocation({ t = Date.now(), lat, lng, accuracyM = 5, speedMps = null }, options) {
  const accuracy = !phone.precise ? 2000 : options.accuracy >= Accuracy.High ? accuracyM : 100;
  return {
    timestamp: t,
    coords: { latitude: lat, longitude: lng, accuracy, speed: speedMps ?? (isAndroid() ? 0 : -1) },
  };
}

export const getForegroundPermissionsAsync = async () => permission("foreground");
export const getBackgroundPermissionsAsync = async () => permission("background");
export const requestForegroundPermissionsAsync = async () => request("foreground");
export const requestBackgroundPermissionsAsync = async () => request("background");
export const hasServicesEnabledAsync = async () => phone.locationOn;

export async function getLastKnownPositionAsync({ maxAge }) {
  const isRecent = phone.lastKnown && Date.now() - phone.lastKnown.t <= maxAge;
  return isRecent ? toLocation(phone.lastKnown, { accuracy: Accuracy.High }) : null;
}

export async function getCurrentPositionAsync(options) {
  requirePermission();
  return phone.position ? toLocation(await phone.position, options) : new Promise(() => {});
}

export async function watchPositionAsync(options, callback) {
  requirePermission();
  // With location off, it resolves and delivers nothing.
  const watcher = { options, callback: phone.locationOn ? callback : () => {} };
  phone.watchers.add(watcher);
  return { remove: () => phone.watchers.delete(watcher) };
}

export const hasStartedLocationUpdatesAsync = async (name) => phone.task?.name === name;

export async function startLocationUpdatesAsync(name, options) {
  requirePermission();
  if (isAndroid() && !isInFront()) throw new Error("Couldn't start the foreground service");
  // With location off, the start resolves without subscribing.
  phone.task = { deferred: [], jobs: 0, ...phone.task, name, options, isSubscribed: phone.locationOn };
}

export async function stopLocationUpdatesAsync(name) {
  if (phone.task?.name !== name) throw new Error("Task not found");
  phone.task = null;
}

export const taskManager = { defineTask: (name, run) => phone.definedTasks.set(name, run) };

/** Hands an event to a task, even one that was stopped meanwhile. An undefined task is unregistered. */
export async function runTask(name, event) {
  const run = phone.definedTasks.get(name);
  if (run) await run(event);
  else phone.task = null;
}

export const taskEvent = (fixes, options) => ({
  data: { locations: fixes.map((fix) => toLocation(fix, options)) },
  error: null,
});

/** The phone's GPS yields these fixes, and they reach whoever would really get them. */
export async function emitFixes(fixes) {
  if (!phone.locationOn || phone.grants.foreground !== "granted") return;
  for (const { options, callback } of isInFront() ? phone.watchers : []) {
    for (const fix of fixes) callback(toLocation(fix, options));
  }
  const { name, options, isSubscribed } = phone.task ?? {};
  if (!isSubscribed) return;
  const survivesBackground = isAndroid()
    ? Boolean(options.foregroundService)
    : options.pausesUpdatesAutomatically === false;
  // A distance filter would silence a parked phone.
  if (!(isInFront() || survivesBackground) || options.distanceInterval) return;
  // Behind another app, fixes wait in memory until they span the interval. Stopping the task loses them.
  const { task } = phone;
  task.deferred = task.deferred.concat(fixes);
  const newestAt = fixes.at(-1).t ?? Date.now();
  const spanMs = Math.abs(newestAt - (task.reportedAt ?? task.deferred[0].t));
  if (!isInFront() && spanMs < (options.deferredUpdatesInterval ?? 0)) return;
  task.reportedAt = newestAt;
  task.jobs += 1;
  await runTask(name, taskEvent(task.deferred.splice(0), options));
}
