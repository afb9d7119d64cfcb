// Web only: metro.config.js hands this to expo-sqlite's worker in place of wa-sqlite's own API.
// The worker keeps each row's blob as a view of SQLite's memory, which the next row overwrites, so they are copied.
import { Factory as createApi } from "wa-sqlite-api";

export * from "wa-sqlite-api";

export const Factory: typeof createApi = (module) => {
  const api = createApi(module);
  const viewOfBlob = api.column_blob;
  api.column_blob = (statement, column) => viewOfBlob(statement, column).slice();
  return api;
};
