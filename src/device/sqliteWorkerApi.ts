// Web only: metro.config.js hands this to expo-sqlite's worker in place of wa-sqlite's own API.
import { Factory as createApi, type FileSystem } from "wa-sqlite-api";

export * from "wa-sqlite-api";

/** A database, its journal and SQLite's temporary files. */
const SPARE_FILES = 4;

export const Factory: typeof createApi = (module) => {
  const api = createApi(module);
  const { column_blob: viewOfBlob, open_v2: open, vfs_register: register } = api;
  // The worker keeps each row's blob as a view of SQLite's memory, which the next row overwrites.
  api.column_blob = (statement, column) => viewOfBlob(statement, column).slice();

  // The default file system has room for six files, which damaged databases that are kept aside would use up.
  let files: FileSystem | undefined;
  api.vfs_register = (system, isDefault) => {
    if (isDefault) files = system;
    return register(system, isDefault);
  };
  api.open_v2 = async (...args) => {
    if (files && files.getCapacity() - files.getSize() < SPARE_FILES) await files.addCapacity(SPARE_FILES);
    return open(...args);
  };
  return api;
};
