import { SetupList } from "@/components/setup/SetupList";
import { VEHICLES } from "@/components/setup/vehicleKinds";
import { VehicleSheet } from "@/components/setup/VehicleSheet";
import { CarIcon } from "@/components/ui/icons";
import { formatReading } from "@/domain/units";
import { useVehicles } from "@/hooks/reads";

export default function Vehicles() {
  return (
    <SetupList
      title="Vehicles"
      noun="vehicle"
      icon={CarIcon}
      emptyMessage="Each vehicle remembers its own odometer."
      items={useVehicles()}
      iconOf={({ kind }) => VEHICLES[kind].icon}
      details={({ kind, plate, lastOdometer, lastOdometerDay, estimatedPart, unit }) => [
        VEHICLES[kind].label,
        plate,
        lastOdometerDay && (estimatedPart === null ? "" : "about ") + formatReading(lastOdometer, unit),
      ]}
      sheet={(vehicle) => <VehicleSheet vehicle={vehicle} />}
    />
  );
}
