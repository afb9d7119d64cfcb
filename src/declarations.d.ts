declare module "*.css";

declare module "@lucide/icons/icons/*" {
  const icon: import("@lucide/icons").LucideIconData;
  export default icon;
}

/** The part that src/device/sqliteWorkerApi.ts uses; metro.config.js says where it is. */
declare module "wa-sqlite-api" {
  export interface FileSystem {
    getSize(): number;
    getCapacity(): number;
    addCapacity(files: number): Promise<number>;
  }
  export function Factory(module: unknown): {
    column_blob(statement: number, column: number): Uint8Array;
    open_v2(...args: unknown[]): Promise<number>;
    vfs_register(system: FileSystem, isDefault: boolean): number;
  };
}
