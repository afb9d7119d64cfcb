import { ScrollView } from "react-native";
import { phone } from "../fakes/phone";
import * as app from "../support/app";
import { at, driveNorth, endOf, fixAt, MINUTE, moneyOf, startOf, stopOf } from "../support/records";
import { addWork, tableRows } from "../support/reports";

const { tap, type, sees, seesNo } = app;

const START = at("2026-02-09 12:00");
const printed = () => JSON.parse(phone.shared.at(-1).text).html;

/** Five weeks back: a drive with a gap and a pause, a delivery, and one that failed. */
async function addRound({ missions, activity, routes }) {
  const minute = (count) => START + count * MINUTE;
  const drive = (from, fromM) => routes.record(driveNorth(minute(from), 120, { fromM }), minute(from + 2));
  async function stopAt(id, count, northM, change) {
    await activity.saveStop(stopOf({ id, arrivedAt: minute(count), ...change }));
    await activity.locateStop(id, fixAt(0, northM));
  }
  await missions.start(startOf({ startAt: START, notes: "Tired today" }));
  await drive(0, 0);
  await stopAt("done", 2, 1500, { label: "3 Oak <Rd>", status: "done" });
  await stopAt("failed", 2, 1700, { label: "12 Elm St", note: "Code 4471" });
  await activity.saveStop(
    stopOf({
      id: "failed",
      label: "12 Elm St",
      note: "Code 4471",
      status: "failed",
      reason: "noAnswer",
      arrivedAt: minute(3),
    }),
  );
  await drive(10, 5000);
  await missions.pause("mission", minute(12));
  await missions.resume("mission", minute(13));
  await drive(13, 7000);
  await missions.end(endOf({ now: minute(15), endOdometer: 1006 }));
}

async function addHistory(repository) {
  await addWork(repository, "2025-11-30", [900, 910]);
  await addWork(repository, "2025-12-01", [910, 930]);
  await addRound(repository);
  await addWork(repository, "2026-03-02", [1010, 1020]);
  await addWork(repository, "2026-03-03", [1020, 1050]);
  await repository.transactions.save(moneyOf(12_000, "2026-03-05"));
}

test("months are headed with their totals, rows count their stops, and a month can be jumped to", async () => {
  await app.launchWith(addHistory, "/history");
  sees("2 missions · 40.0 mi · $120.00 cash net");
  sees(/1 done · 1 failed/);
  await tap("Go to a month", "Previous year");
  await app.choose("Nov");
  sees("1 mission · 10.0 mi · $0.00 cash net");
  seesNo("December 2025");
  await tap("Up to November 2025");
  sees("March 2026");
});

test("a failed stop is found, opens on its own page and shares with no other address", async () => {
  await app.launchWith(addHistory, "/history");
  await tap("Failed");
  seesNo("3 Oak <Rd>");
  await tap(/^12 Elm St/);
  for (const fact of ["No answer", "Mon, Feb 9, 2026", "12:02", "12:03", "41.91529°N 87.70000°W"]) sees(fact);
  await tap("Share PDF");

  expect(phone.shared[0].name).toBe("stop-2026-02-09-2.pdf");
  expect(tableRows(printed())).toEqual(
    expect.arrayContaining([
      ["Reason", "No answer"],
      ["Marked", "12:03"],
    ]),
  );
  expect(printed()).not.toMatch(/Oak|Depot|Tired|4471/);
  expect(printed().match(/<circle/g)).toHaveLength(1);
  expect(printed()).toMatch(/<path d="M[^"]+L/);
  await app.toggle("Include notes", true);
  await tap("Share PDF");
  expect(printed()).toContain("Code 4471");
});

test("a stop that the recorder found has an arrival and a time spent, and says how it was found", async () => {
  const repository = await app.launchWith(addHistory, "/history");
  await phone.connections[0].exec("update stops set spent_ms = 240000, found_by_gps = 1 where id = 'done'");
  await type("Search", "oak");
  await tap(/^3 Oak/);
  for (const fact of ["Arrived", "4 min", "Found by GPS, and kept by the driver"]) sees(fact);
  await tap("Open the mission", "Share mission", "Share PDF", "Route as GPX");
  const scope = { from: "2026-02-09", to: "2026-02-09" };
  await require("@/services/reports").REPORT_FILES.csv(repository, scope, () => {});
  expect(phone.shared.map(({ text }) => /found by GPS/i.test(text))).toEqual([true, true, true]);
});

test("results follow what is typed, and an edit or a deletion made from them", async () => {
  await app.launchWith(addHistory, "/history");
  await type("Search", "nowhere");
  sees("Nothing found");
  await type("Search", "4471");
  await tap(/^12 Elm St/, "Edit stop");
  await type("Label", "21 Elm St");
  await tap("Save stop", "Back", /^21 Elm St/, "Edit stop", "Delete stop", "Delete");
  sees("Nothing found");
  await type("Search", "tired");
  await tap(/^Acme/, /3 Oak/);
  sees("Open the mission");
});

test("more results are read as the list is scrolled, and a new search starts from the newest", async () => {
  await app.launchWith(async (repository) => {
    for (let day = 1; day <= 25; day++)
      await addWork(repository, `2026-01-${String(day).padStart(2, "0")}`, [day, day + 1]);
  }, "/history");
  await type("Search", "acme");
  sees(/Jan 25/);
  seesNo(/Jan 1\b/);
  await app.scrollToEnd();
  sees(/Jan 1\b/);

  const scroll = ScrollView.prototype.scrollTo.mockClear();
  await type("Search", "acm");
  expect(scroll).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

test("a mission shares as a PDF, and as GPX with a segment for each unbroken stretch", async () => {
  await app.launchWith(addHistory, "/mission/mission");
  await tap("Share mission", "Share PDF");
  expect(tableRows(printed()).map((row) => row.slice(0, 4))).toEqual(
    expect.arrayContaining([
      ["Stops", "1 done · 1 failed"],
      ["1", "12:02", "3 Oak <Rd>", "Done"],
      ["2", "12:03", "12 Elm St", "Failed: No answer"],
    ]),
  );
  expect(printed()).toMatch(/<svg.*A dashed line/s);
  expect(printed()).not.toMatch(/Tired|4471/);

  await tap("Route as GPX");
  const { name, text } = phone.shared.at(-1);
  expect(name).toBe("mission-2026-02-09-acme.gpx");
  expect(text.match(/<trkseg>/g)).toHaveLength(3);
  expect(text.match(/<wpt.*/g)).toEqual([
    '<wpt lat="41.913490" lon="-87.700000"><time>2026-02-09T18:02:00.000Z</time><name>3 Oak &lt;Rd&gt;</name><desc>Done</desc></wpt>',
    expect.stringContaining("<name>12 Elm St</name><desc>Failed: No answer</desc>"),
  ]);
});

test.each([7, 25])("a covered list of %d that reaches its end still shows an edit", async (count) => {
  await app.launchWith(async (records) => {
    for (let day = 1; day <= count; day++)
      await addWork(records, `2026-02-${String(day).padStart(2, "0")}`, [day * 100, day * 100 + 10]);
  }, "/history");
  const [list] = app.screen.root.findAll(({ props }) => props.drawDistance && props.data);
  await tap(new RegExp(`Feb ${count}\\b`), "Edit mission");
  await type("End odometer", String(count * 100 + 33));
  await tap(/^Save/);
  // On a phone the keyboard resizes the list under the form too, and FlashList looks for its end again.
  await app.fire(list, "endReached");
  await tap("Back");
  sees(new RegExp(`Feb ${count}\\b[^]*33\\.0 mi`));
});
