import { addClient, addMission, addVehicle, moneyOf } from "./records";

/** Three missions in March 2026, Chicago; the clocks go forward during the second. */
export async function addWorkedExample(repository, { fixes } = {}) {
  for (const name of ["A", "B"]) await addClient(repository, name);
  await addVehicle(repository, "Van");
  await addVehicle(repository, "Wagon", "km");
  const missions = [
    {
      id: "1",
      clientId: "A",
      from: "2026-03-02 10:00",
      to: "2026-03-02 14:30",
      pause: ["2026-03-02 12:00", "2026-03-02 12:30"],
      endOdometer: 1060,
      fixes,
    },
    {
      id: "2",
      clientId: "B",
      from: "2026-03-07 22:00",
      to: "2026-03-08 04:00",
      startOdometer: 1075,
      endOdometer: 1175,
    },
    {
      id: "3",
      clientId: "A",
      from: "2026-03-31 23:30",
      to: "2026-04-01 00:30",
      vehicleId: "Wagon",
      startOdometer: 500,
      endOdometer: 540,
    },
  ];
  for (const mission of missions) await addMission(repository, mission);
  const money = [
    [12_000, "2026-03-02", "1"],
    [-2000, "2026-03-02", "1", "Parking"],
    [9000, "2026-03-07", "2"],
    [4500, "2026-03-31", "3"],
    [1000, "2026-04-02", "3"],
    [-5500, "2026-03-15", null],
  ];
  for (const [cents, date, missionId, sourceName] of money)
    await repository.transactions.save(moneyOf(cents, date, { missionId, sourceName }));
}
