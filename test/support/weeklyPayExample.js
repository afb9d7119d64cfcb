import { addClient, addMission, addVehicle, moneyOf } from "./records";

export const covering = (coversFrom, coversTo, coversClientId = null) => ({
  coversFrom,
  coversTo,
  coversClientId,
});

const MISSIONS = [
  ["Dash", "2026-12-21", "17:00", "21:00", 40],
  ["Eats", "2026-12-22", "17:00", "21:00", 60],
  ["Dash", "2026-12-23", "11:00", "13:00", 20],
  ["Dash", "2026-12-30", "17:00", "21:00", 80],
  ["Dash", "2027-01-02", "17:00", "23:00", 100],
];
const MONEY = [
  [-6000, "2026-12-21", "Fuel", { missionId: "1" }],
  [-400, "2026-12-21", "Parking", { missionId: "1" }],
  [1000, "2026-12-26", "Tips", { missionId: "3" }],
  [-4000, "2026-12-15", "Phone"],
  [18_000, "2026-12-28", "Dash", covering("2026-12-21", "2026-12-27", "Dash")],
  [10_000, "2026-12-28", "Eats", covering("2026-12-21", "2026-12-27", "Eats")],
  [-6200, "2027-01-01", "Insurance", covering("2027-01-01", "2027-03-03")],
  [25_000, "2027-01-04", "Dash", covering("2026-12-28", "2027-01-03", "Dash")],
];

/** Five missions for two weekly payers around New Year 2027, with the records up to that day. */
export async function addWeeklyPayExample(repository, lastDay = "2027-01-04") {
  for (const name of ["Dash", "Eats"]) await addClient(repository, name);
  await addVehicle(repository, "Van");
  let odometer = 1000;
  for (const [index, [clientId, day, from, to, miles]] of MISSIONS.entries()) {
    const readings = { startOdometer: odometer, endOdometer: (odometer += miles) };
    if (day <= lastDay)
      await addMission(repository, {
        id: String(index + 1),
        clientId,
        from: `${day} ${from}`,
        to: `${day} ${to}`,
        ...readings,
      });
  }
  for (const [cents, date, sourceName, about] of MONEY)
    if (date <= lastDay) await repository.transactions.save(moneyOf(cents, date, { sourceName, ...about }));
}
