import { router } from "expo-router";
import { memo } from "react";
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

export const MoneyFilters = memo(function MoneyFilters({
  value,
  onChange,
}: {
  value: Narrowing;
  onChange(value: Narrowing): void;
}) {
  const { kind, sourceId } = value;
  const sources = (useSources() ?? []).filter((source) => !kind || source.kind === kind);
  const options = [
    { value: undefined, label: "All sources" },
    ...sources.map(({ id, name, archived }) => ({
      value: id,
      label: archived ? `${name} (archived)` : name,
    })),
  ];
  function chooseSource(chosen: string | undefined) {
    onChange({ kind, sourceId: chosen });
    closeSheet();
  }
  const sheet = (
    <Sheet title="Filter by source">
      <Chips
        label="Source"
        options={options}
        value={sourceId}
        onChange={chooseSource}
        shownAtFirst={Infinity}
      />
      <Button label="Manage sources" onPress={() => router.navigate("/sources")} />
    </Sheet>
  );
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
          onPress={() => openSheet(sheet)}
        />
      </View>
      {sourceId && (
        <Chip
          label={`Only ${sources.find(({ id }) => id === sourceId)?.name ?? "one source"}`}
          icon={XIcon}
          onPress={() => onChange({ kind })}
        />
      )}
    </View>
  );
});
