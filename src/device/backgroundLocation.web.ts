// A browser gives a page no position once it is hidden.
export const canRecordInBackground = false;

export function defineBackgroundTask(): void {}

export async function startBackgroundTask(): Promise<void> {
  throw new Error("A browser can't record in the background.");
}

export const hasBackgroundTask = async () => false;

export async function stopBackgroundTask(): Promise<void> {}
