import * as fc from "fast-check";
import { findIn, fold, LINE_END, TEXT_START } from "@/domain/search";
import { addClient, openTestRepository, setUp, startOf } from "../support/records";
import { addStop, addWork } from "../support/reports";

let repository;

beforeAll(async () => {
  repository = await setUp(await openTestRepository());
  await addClient(repository, "Élan Foods");
  await addWork(repository, "2026-01-05", [0, 1], { startLabel: "North depot", notes: "Flat tyre" });
  await addStop(repository, "2026-01-05", { label: "12 Elm St", status: "failed", reason: "noAnswer" });
  await addStop(repository, "2026-01-05", { label: "14 Oak Rd", note: "Left 100% with Müller" });
  await addWork(repository, "2026-02-05", [1, 2], { clientId: "Élan Foods", purpose: "Samples" });
  await addStop(repository, "2026-02-05", { label: "14 Elm St" });
  await addStop(repository, "2026-02-05", { label: "Улица Мира", status: "failed", note: "O’Neil's" });
  await repository.activity.saveNote({ id: "n", missionId: "2026-02-05", writtenAt: 0, text: "Bridge shut" });
  await addWork(repository, "2026-03-05", [2, 3]);
  for (let stop = 0; stop < 10; stop++) await addStop(repository, "2026-03-05", { label: "Tower" });
  await repository.missions.start(startOf({ startLabel: "Elm yard" }));
});

async function search(text, onlyFailed = false) {
  const found = await repository.search.found(
    findIn(await repository.search.texts(), { text, onlyFailed }, 20),
  );
  return found.flatMap(({ id, row, stops, moreStops }) => [
    ...(row ? [id] : []),
    ...stops.map(({ label }) => label),
    ...(moreStops ? [moreStops] : []),
  ]);
}

test.each([
  ["elm", ["14 Elm St", "12 Elm St"]],
  ["  ELM   14 ", ["14 Elm St"]],
  ["elm acme", ["12 Elm St"]],
  ["12 oak", []],
  ["muller", ["14 Oak Rd"]],
  ["улица", ["Улица Мира"]],
  ["o'neil", ["Улица Мира"]],
  ["%", ["14 Oak Rd"]],
  ["_", []],
  ["no answer", ["12 Elm St"]],
  ["done", []],
  ["elan", ["2026-02-05"]],
  ["north tyre", ["2026-01-05"]],
  ["bridge samples", ["2026-02-05"]],
  ["tower", [...Array(8).fill("Tower"), 2]],
])("a search for “%s”", async (text, found) => expect(await search(text)).toEqual(found));

test.each([
  ["", ["Улица Мира", "12 Elm St"]],
  ["elm", ["12 Elm St"]],
  ["acme", ["12 Elm St"]],
  ["oak", []],
])("among failed stops, a search for “%s”", async (text, found) =>
  expect(await search(text, true)).toEqual(found),
);

test("it finds what a look at every stop would", () => {
  const text = fc.string({ unit: fc.constantFrom(..."aÁdf1 "), maxLength: 6 });
  const stop = fc.record({ label: text, status: fc.constantFrom("done", "failed") });
  const property = fc.property(text, fc.array(stop), text, fc.boolean(), (own, stops, sought, onlyFailed) => {
    const words = fold(sought).split(" ").filter(Boolean);
    const wanted = stops.flatMap(({ label, status }, index) => {
      const hasAll = words.every((word) => fold(`${own} ${label}`).includes(word));
      const isSought = onlyFailed ? status === "failed" : words.some((word) => fold(label).includes(word));
      return hasAll && isSought ? index + 1 : [];
    });
    const lines = stops.map(
      ({ label, status }, index) => `${index + 1} ${status}${TEXT_START}${label}${LINE_END}`,
    );
    const [hit] = findIn(
      [{ id: "", own: fold(own), stops: fold(lines.join("")) }],
      { text: sought, onlyFailed },
      1,
    );
    expect(hit?.stopSeqs ?? []).toEqual(wanted);
  });
  fc.assert(property, { seed: 14, numRuns: 1000 });
});
