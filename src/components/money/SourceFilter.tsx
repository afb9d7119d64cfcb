import { router } from "expo-router";
import type { MoneyKind } from "@/domain/records";
import { useSources } from "@/hooks/reads";
import { closeSheet, openSheet } from "@/store/overlays";
import { Button } from "../ui/Button";
import { Chips } from "../ui/Choices";
import { ChevronDownIcon } from "../ui/icons";
import { Sheet } from "../ui/Sheet";

interface SourceFilterProps {
  kind: MoneyKind | undefined;
  sourceId: string | undefined;
  onChange(sourceId: string | undefined): void;
}

export function SourceFilter({ kind, sourceId, onChange }: SourceFilterProps) {
  const sources = (useSources() ?? []).filter((source) => !kind || source.kind === kind);
  const options = [
    { value: undefined, label: "All sources" },
    ...sources.map(({ id, name }) => ({ value: id, label: name })),
  ];
  function choose(chosen: string | undefined) {
    onChange(chosen);
    closeSheet();
  }
  const sheet = (
    <Sheet title="Filter by source">
      <Chips label="Source" options={options} value={sourceId} onChange={choose} shownAtFirst={Infinity} />
      <Button label="Manage sources" onPress={() => router.navigate("/sources")} />
    </Sheet>
  );
  const label = options.find(({ value }) => value === sourceId)?.label ?? "All sources";
  return <Button label={label} icon={ChevronDownIcon} onPress={() => openSheet(sheet)} />;
}
