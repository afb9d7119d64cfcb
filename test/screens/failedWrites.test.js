// Every write of the repository, made to fail from the screen that offers it.
import { SUBJECTS } from "@/database/repository";
import { phone } from "../fakes/phone";
import * as app from "../support/app";
import { addMission, driveNorth, dump, HOUR, moneyOf, roundNorth, startOf, stopOf } from "../support/records";

const { tap, type } = app;

const fail = () => void (phone.failingSql = /^COMMIT/);
const taps =
  (...names) =>
  async () => {
    fail();
    await tap(...names);
  };
const typesThenTaps = (opener, label, text, save) => async () => {
  await tap(opener);
  await type(label, text);
  await taps(save)();
};

let findPosition;
function withoutPosition(...names) {
  phone.position = new Promise((resolve) => (findPosition = resolve));
  return tap(...names);
}
const failToFindPosition = () => (fail(), findPosition({ lat: 41.9, lng: -87.7 }));

async function startWithoutPosition() {
  await app.endMission("1050");
  await withoutPosition("Start Mission", "Use current location", "Start");
}

async function driveRoundWithPlus() {
  await app.drive(roundNorth(Date.now(), 2));
  await (await app.records()).settings.update({ plusMode: true });
  await tap("Mark Mill Rd done");
}

async function addBill() {
  await tap("Add bill");
  await type("Amount", "45");
  await tap("Save bill");
}

function chooseSheet() {
  phone.fileToPick = "Date,Miles\n2026-03-02,40";
  return tap("Choose a file");
}

const ACTIVE = "/mission/active";

/** The screen, what the driver does there, and what comes before the disk fills up. */
const WRITES = {
  "activity.saveStop": [ACTIVE, taps("Add Stop", "Save stop")],
  "activity.locateStop": [ACTIVE, failToFindPosition, () => withoutPosition("Add Stop", "Save stop")],
  "activity.markStop": [ACTIVE, taps("Mark Mill Rd done")],
  "activity.restoreMarking": [
    ACTIVE,
    taps("Undo: Mill Rd"),
    () => tap("Mark Mill Rd failed", "Mark Mill Rd done"),
  ],
  "activity.locateMarking": [ACTIVE, failToFindPosition, () => withoutPosition("Done: Mill Rd")],
  "activity.clearPin": [ACTIVE, taps(/· Done/, "Clear its pin on the map"), () => tap("Done: Mill Rd")],
  "activity.keepFoundStops": [ACTIVE, taps("End Mission", "Keep as done"), driveRoundWithPlus],
  "activity.removeStop": [ACTIVE, taps(/· Pending/, "Delete stop", "Delete")],
  "activity.saveNote": [ACTIVE, typesThenTaps("Add Note", "Note", "New", "Save note")],
  "activity.removeNote": [ACTIVE, taps(/Dog at the gate/, "Delete note", "Delete")],
  "bills.save": ["/bills", typesThenTaps("Add bill", "Amount", "45", "Save bill")],
  "bills.start": [
    "/transaction",
    taps("Repeat this bill", "Save"),
    async () => (await app.choose("Expense"), type("Amount", "45")),
  ],
  "bills.settle": [
    "/bills",
    taps(/^Book Fuel/),
    async () => (await addBill(), await tap("Back"), app.openTab("Money")),
  ],
  "bills.unsettle": [
    "/bills",
    taps("Undo"),
    async () => (await addBill(), await tap("Back"), await app.openTab("Money"), tap(/^Book Fuel/)),
  ],
  "bills.remove": ["/bills", taps(/^Fuel/, "Delete bill", "Delete"), addBill],
  "clients.save": ["/clients", typesThenTaps("Add client", "Client name", "New", "Save client")],
  "clients.remove": ["/clients", taps("Idle", "Delete client", "Delete")],
  "missions.start": ["/", () => (fail(), app.startMission("1050")), () => app.endMission("1050")],
  "missions.locateStart": ["/", failToFindPosition, startWithoutPosition],
  "missions.pause": [ACTIVE, taps("Pause")],
  "missions.resume": [ACTIVE, taps("Resume"), () => tap("Pause")],
  "missions.correctPause": [ACTIVE, taps(/^Break/, "Delete break", "Delete"), () => tap("Pause")],
  "missions.correctRunning": [ACTIVE, typesThenTaps("Edit mission", "Start odometer", "1043", "Save")],
  "missions.end": [ACTIVE, () => (fail(), app.endMission("1050"))],
  "missions.saveFinished": ["/mission/done", typesThenTaps("Edit mission", "End odometer", "1040", /^Save/)],
  "missions.remove": ["/mission/done", taps("Delete mission", "Delete")],
  "reports.describeMission": ["/mission/done", typesThenTaps("Places and purpose", "Purpose", "New", "Save")],
  "routes.record": [ACTIVE, () => (fail(), app.drive(driveNorth(Date.now(), 20)))],
  "routes.foldWaiting": [ACTIVE, () => (fail(), app.wait(30_000))],
  "routes.noteOutage": [
    ACTIVE,
    () => ((phone.failingSql = /insert into "outages"/), (phone.locationOn = false), app.wait(30_000)),
  ],
  "settings.update": ["/settings", () => (fail(), app.choose("Kilometres"))],
  "sheets.add": ["/sheet", taps("Bring it in"), chooseSheet],
  "sheets.undo": ["/sheet", taps("Undo"), () => chooseSheet().then(() => tap("Bring it in"))],
  "sources.save": ["/sources", typesThenTaps(/^Fuel/, "Source name", "Diesel", "Save source")],
  "transactions.save": ["/", () => (fail(), app.addMoney("Income", "12"))],
  "transactions.remove": ["/money", taps(/^Fuel/, "Delete transaction")],
  "transactions.restore": ["/money", taps("Undo"), () => tap(/^Fuel/, "Delete transaction")],
  "vehicles.save": ["/vehicles", typesThenTaps("Add vehicle", "Vehicle name", "New", "Save vehicle")],
};

async function addRecords(repository) {
  await repository.clients.save({ id: "Idle", name: "Idle", notes: null });

  await addMission(repository, { id: "done", from: "2026-03-10 09:00", to: "2026-03-10 11:00" });
  await repository.transactions.save(moneyOf(-3000, "2026-03-10"));
  await repository.missions.start(startOf({ startAt: Date.now() - HOUR, startOdometer: 1042 }));
  await repository.activity.saveStop(stopOf({ label: "Mill Rd" }));
  await repository.activity.saveNote({
    id: "note",
    missionId: "mission",
    writtenAt: Date.now(),
    text: "Dog at the gate",
  });
}

const allWrites = Object.entries(SUBJECTS)
  .flatMap(([subject, { writes }]) => Object.keys(writes).map((name) => `${subject}.${name}`))
  // It only names a gap's cause, before any screen is drawn.
  .filter((write) => write !== "routes.noteLaunch")
  // It writes to a fresh file; see backup.test.js.
  .filter((write) => write !== "backup.replaceAll");

test.each(allWrites)("when %s fails, the driver sees why and nothing is saved", async (write) => {
  const [path, attempt, first] = WRITES[write];
  const [subject, name] = write.split(".");
  app.allowLocation();
  const repository = await app.launchWith(addRecords, path);
  await first?.();
  const stored = () => dump({ rows: async (sql) => (await phone.connections[0].prepare(sql)).rows([]) });
  const before = await stored();
  const call = jest.spyOn(repository[subject], name);

  await attempt();
  await app.settle();
  expect(call).toHaveBeenCalled();
  app.sees(/This phone is full/);
  expect(await stored()).toEqual(before);
});
