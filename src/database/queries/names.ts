export const BY_NAME = "name collate nocase";
