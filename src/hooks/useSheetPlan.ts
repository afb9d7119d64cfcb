import { useEffect, useState } from "react";
import { failureMessage } from "@/domain/errors";
import type { Plan, SheetChoices } from "@/domain/sheet/plan";
import type { Table } from "@/domain/sheet/table";
import { previewSheet } from "@/services/sheet";
import { useRepository } from "./records";

interface Planning {
  /** The choices that `plan` was made with. */
  choices?: SheetChoices;
  plan?: Plan;
  share?: number;
  failure?: string;
}

/** Plans again when a choice changes. Until that is done, the last plan stays up with `isCurrent` false. */
export function useSheetPlan(tables: readonly Table[], choices: SheetChoices) {
  const repository = useRepository();
  const [planning, setPlanning] = useState<Planning>({});
  useEffect(() => {
    let isWanted = true;
    async function onProgress(share: number) {
      if (!isWanted) throw new Error("The choices have changed");
      setPlanning((before) => ({ ...before, share }));
      await new Promise((resolve) => setTimeout(resolve));
    }
    previewSheet(repository, tables, choices, onProgress).then(
      (plan) => isWanted && setPlanning({ choices, plan }),
      (error: unknown) =>
        isWanted && setPlanning({ failure: failureMessage(error, "The file can't be read") }),
    );
    return () => void (isWanted = false);
  }, [repository, tables, choices]);
  return { ...planning, isCurrent: planning.choices === choices };
}
