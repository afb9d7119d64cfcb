import { router } from "expo-router";
import type { RecordsFilter } from "@/database/queries/statsRecords";

export function openRecords({ title, records }: { title: string; records: RecordsFilter }): void {
  router.navigate({ pathname: "/records", params: { title, ...records } });
}
