import { router } from "expo-router";
import { coveredUntil, isBackupDue } from "@/domain/backupAge";
import { dayAt, formatFullDay } from "@/domain/calendar";
import { useRead, useSettings } from "@/hooks/records";
import { useNow } from "@/hooks/useNow";
import { UploadIcon } from "../ui/icons";
import { Row } from "../ui/Row";

const EVERY_MS = 3_600_000;

/** When the oldest work that is in no backup was done, once that is two weeks ago. Undefined while it loads. */
export function useBackupDueSince(): number | null | undefined {
  const now = useNow(EVERY_MS);
  const after = coveredUntil(useSettings().lastExportAt, now);
  const since = useRead(["oldestWork", after], ({ backup }) => backup.oldestWorkAfter(after), {
    keepPrevious: true,
  });
  return typeof since === "number" && !isBackupDue(since, now) ? null : since;
}

export function BackupReminder({ since }: { since: number }) {
  return (
    <Row
      title="Export a backup"
      detail={`Your work since ${formatFullDay(dayAt(since))} is only on this phone.`}
      icon={UploadIcon}
      tone="info"
      onPress={() => router.navigate("/backup")}
    />
  );
}
