import { View } from "react-native";
import type { ReportScope } from "@/domain/report/report";
import { useVehicles } from "@/hooks/reads";
import { useRead } from "@/hooks/records";
import { closeSheet, openSheet } from "@/store/overlays";
import { Chip, Chips } from "../ui/Choices";
import { CarIcon, type Icon, UsersIcon } from "../ui/icons";
import { Sheet } from "../ui/Sheet";

export type Parties = Pick<ReportScope, "clientId" | "vehicleId">;

interface FilterProps {
  noun: string;
  title: string;
  icon: Icon;
  records: readonly { id: string; name: string }[];
  value: string | undefined;
  onChange(id: string | undefined): void;
}

function Filter({ noun, title, icon, records, value, onChange }: FilterProps) {
  const all = { value: undefined, label: `All ${noun}s` };
  const options = records.map(({ id, name }) => ({ value: id, label: name }));
  const choose = () =>
    openSheet(
      <Sheet title={title}>
        <Chips<string | undefined>
          label={title}
          options={[all, ...options]}
          value={value}
          onChange={(id) => (onChange(id), closeSheet())}
          shownAtFirst={Infinity}
        />
      </Sheet>,
    );
  const { label } = options.find((option) => option.value === value) ?? all;
  return <Chip label={label} icon={icon} onPress={choose} />;
}

export function PartyFilters({ value, onChange }: { value: Parties; onChange(value: Parties): void }) {
  const clients = useRead(["reportClients"], ({ reports }) => reports.clients()) ?? [];
  const vehicles = useVehicles() ?? [];
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      <Filter
        noun="client"
        title="Statement for a client"
        icon={UsersIcon}
        records={clients.map(({ id, name, deleted }) => ({ id, name: deleted ? `${name} (deleted)` : name }))}
        value={value.clientId}
        onChange={(clientId) => onChange({ ...value, clientId })}
      />
      {vehicles.length > 1 && (
        <Filter
          noun="vehicle"
          title="Report for a vehicle"
          icon={CarIcon}
          records={vehicles}
          value={value.vehicleId}
          onChange={(vehicleId) => onChange({ ...value, vehicleId })}
        />
      )}
    </View>
  );
}
