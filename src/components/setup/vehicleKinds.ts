import { VEHICLE_KIND_NAMES, VEHICLE_KINDS, type VehicleKind } from "@/domain/records";
import { BikeIcon, CarIcon, FootprintsIcon, type Icon, MotorbikeIcon } from "../ui/icons";

export const VEHICLES: Record<VehicleKind, { label: string; icon: Icon }> = {
  car: { label: VEHICLE_KIND_NAMES.car, icon: CarIcon },
  motorbike: { label: VEHICLE_KIND_NAMES.motorbike, icon: MotorbikeIcon },
  bicycle: { label: VEHICLE_KIND_NAMES.bicycle, icon: BikeIcon },
  foot: { label: VEHICLE_KIND_NAMES.foot, icon: FootprintsIcon },
};

export const VEHICLE_OPTIONS = VEHICLE_KINDS.map((value) => ({ value, ...VEHICLES[value] }));
