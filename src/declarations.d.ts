declare module "*.css";

/** The part that src/device/sqliteWorkerApi.ts uses; metro.config.js says where it is. */
declare module "wa-sqlite-api" {
  export function Factory(module: unknown): { column_blob(statement: number, column: number): Uint8Array };
}
