import { type Unit, UNIT_NAMES } from "@/domain/units";
import { showFailure, useAction, useRepository, useSettings } from "@/hooks/records";
import { confirm } from "@/store/overlays";
import { UNIT_OPTIONS } from "../setup/VehicleSheet";
import { Segments } from "../ui/Choices";

export function UnitSetting() {
  const repository = useRepository();
  const act = useAction();

  async function choose(unit: Unit) {
    if (!(await act(({ settings }) => settings.update({ unit })))) return;
    // A vehicle that was added before the unit was set probably reads in it too.
    for (const vehicle of await repository.vehicles.unused()) {
      if (vehicle.archived || vehicle.unit === unit) continue;
      const [was, chosen] = [UNIT_NAMES[vehicle.unit].many, UNIT_NAMES[unit].many];
      const switches = await confirm({
        title: `Does ${vehicle.name} read in ${chosen}?`,
        message: `Its odometer is set to ${was}, and it has no missions yet.`,
        label: `Yes, in ${chosen}`,
        cancelLabel: `No, in ${was}`,
      });
      if (switches) await act(({ vehicles }) => vehicles.save({ ...vehicle, unit }));
    }
  }
  return (
    <Segments
      label="Distance unit"
      options={UNIT_OPTIONS}
      value={useSettings().unit}
      onChange={(unit) => choose(unit).catch(showFailure)}
    />
  );
}
