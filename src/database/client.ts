import { databaseFolder } from "@/device/databaseFolder";
import { createRecordsFile } from "./recordsFile";

/** The driver's real records. */
export const recordsFile = createRecordsFile(databaseFolder);

/** Always the same repository on the same queue, whichever file has been switched in. */
export const getRepository = recordsFile.repository;
