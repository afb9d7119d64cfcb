import AsyncStorage from "@react-native-async-storage/async-storage";

/** Light flags only; records belong in the database and secrets in the secure store. */
const FLAGS = ["month", "vaultAttempts", "clipboardClearAt", "plusOffered"] as const;
type Flag = (typeof FLAGS)[number];

export const readFlag = (flag: Flag): Promise<string | null> => AsyncStorage.getItem(flag);
export const writeFlag = (flag: Flag, value: string): Promise<void> => AsyncStorage.setItem(flag, value);
export const removeFlag = (flag: Flag): Promise<void> => AsyncStorage.removeItem(flag);
export const removeAllFlags = (): Promise<void> => AsyncStorage.multiRemove(FLAGS);
