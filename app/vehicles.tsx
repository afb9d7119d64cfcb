import { SetupList } from "@/components/setup/SetupList";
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
      details={({ plate, lastOdometer, lastOdometerDay, unit }) => [
        plate,
        lastOdometerDay && formatReading(lastOdometer, unit),
      ]}
      sheet={(vehicle) => <VehicleSheet vehicle={vehicle} />}
    />
  );
}
