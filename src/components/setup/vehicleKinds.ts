import { VEHICLE_KINDS, type VehicleKind } from "@/domain/records";
import { BikeIcon, CarIcon, FootprintsIcon, type Icon, MotorbikeIcon } from "../ui/icons";

export const VEHICLES: Record<VehicleKind, { label: string; icon: Icon }> = {
  car: { label: "Car or van", icon: CarIcon },
  motorbike: { label: "Motorbike or scooter", icon: MotorbikeIcon },
  bicycle: { label: "Bicycle", icon: BikeIcon },
  foot: { label: "On foot", icon: FootprintsIcon },
};

export const VEHICLE_OPTIONS = VEHICLE_KINDS.map((value) => ({ value, ...VEHICLES[value] }));
