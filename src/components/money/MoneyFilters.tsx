import { router } from "expo-router";
import { View } from "react-native";
import { useSources } from "@/hooks/reads";
import type { Narrowing } from "@/store/ledger";
import { closeSheet, openSheet } from "@/store/overlays";
import { Button, RoundButton } from "../ui/Button";
import { Chip, Chips, Segments } from "../ui/Choices";
import { FunnelIcon, XIcon } from "../ui/icons";
import { Sheet } from "../ui/Sheet";
import { KIND_OPTIONS } from "./kinds";

const TYPES = [{ value: undefined, label: "All" }, ...KIND_OPTIONS];

interface FilterProps {
  value: Narrowing;
  onChange(value: Narrowing): void;
}

function SourceFilterSheet({ value: { kind, sourceId }, onChange }: FilterProps) {
  const sources = useSources()?.filter((source) => !kind || source.kind === kind);
  if (!sources) return null;
  const options = [
    { value: undefined, label: "All sources" },
    ...sources.map(({ id, name, archived }) => ({
      value: id,
      label: archived ? `${name} (archived)` : name,
    })),
  ];
  function choose(chosen: string | undefined) {
    onChange({ kind, sourceId: chosen });
    closeSheet();
  }
  return (
    <Sheet title="Filter by source">
      <Chips label="Source" options={options} value={sourceId} onChange={choose} shownAtFirst={Infinity} />
      <Button label="Manage sources" onPress={() => router.navigate("/sources")} />
    </Sheet>
  );
}

function ChosenSource({ value: { kind, sourceId }, onChange }: FilterProps) {
  const name = useSources()?.find(({ id }) => id === sourceId)?.name ?? "one source";
  return <Chip label={`Only ${name}`} icon={XIcon} onPress={() => onChange({ kind })} />;
}

export function MoneyFilters({ value, onChange }: FilterProps) {
  const { kind, sourceId } = value;
  return (
    <View className="items-start gap-2">
      <View className="w-full flex-row items-center gap-1">
        <View className="flex-1">
          <Segments
            label="Type"
            options={TYPES}
            value={kind}
            onChange={(chosen) => onChange({ kind: chosen })}
          />
        </View>
        <RoundButton
          label="Filter by source"
          icon={FunnelIcon}
          activeTone={sourceId ? "ink" : undefined}
          onPress={() => openSheet(<SourceFilterSheet value={value} onChange={onChange} />)}
        />
      </View>
      {sourceId && <ChosenSource value={value} onChange={onChange} />}
    </View>
  );
}
