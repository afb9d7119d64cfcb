import * as SecureStore from "expo-secure-store";

// Never leaves this phone, not even in its backup. iOS fixes this at an item's first write.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const readSecret = (key: string): Promise<string | null> => SecureStore.getItemAsync(key, OPTIONS);
export const writeSecret = (key: string, value: string): Promise<void> =>
  SecureStore.setItemAsync(key, value, OPTIONS);

export async function deleteSecret(key: string): Promise<void> {
  await SecureStore.deleteItemAsync(key, OPTIONS);
  // iOS hides a failed delete.
  if ((await readSecret(key)) !== null)
    throw new Error("The phone's secure store refused to delete an item.");
}
