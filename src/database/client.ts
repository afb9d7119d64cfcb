import { openSqlite } from "@/device/sqlite";
import { openRepository, type Repository } from "./repository";

let opening: Promise<Repository> | undefined;

/** The driver's real records. Screens and the background task share this one connection. */
export function getRepository(): Promise<Repository> {
  opening ??= openSqlite("records.db")
    .then(openRepository)
    .catch((error: unknown) => {
      opening = undefined;
      throw error;
    });
  return opening;
}
