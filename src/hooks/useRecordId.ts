import { useState } from "react";
import { newId } from "@/device/ids";

/** The edited record's id, or one new id for the life of the form, so that saving twice can't make two records. */
export const useRecordId = (edited?: { id: string } | null): string =>
  useState(() => edited?.id ?? newId())[0];
