import { orderVault, placesAtHand } from "@/domain/vaultOrder";

const entry = (title, more) => ({ id: title, title, category: "gate", secret: "1", note: null, ...more });

test.each([
  ["Acme Logistics Ltd", entry("ACME depot"), true],
  ["Café Nero", entry("Back door", { note: "Behind the cafe, left" }), true],
  ["李家", entry("李家 门"), true],
  ["12 Mill Road", entry("12 Oak Road"), false],
  ["Stop 3", entry("Stop 3"), false],
  ["Mill Rd", entry("Miller's yard"), false],
  ["Acme", entry("Portal", { secret: "Acme" }), false],
])("whether %s matches %j", (place, candidate, matches) => {
  expect(orderVault([candidate], [place], [])[0].place).toBe(matches ? place : undefined);
});

test("of two entries in one street, the one with the house number is first, even if the other was just used", () => {
  const entries = [entry("10 Mill Rd"), entry("12 Mill Rd")];
  expect(orderVault(entries, ["12 Mill Rd"], ["10 Mill Rd"])[0].title).toBe("12 Mill Rd");
});

test("stops that are behind the driver no longer count", () => {
  const stops = Object.entries({ A: "done", B: "pending", C: "failed", D: "done" }).map(
    ([label, status]) => ({ label, status }),
  );
  expect(placesAtHand({ clientName: "Acme", stops })).toEqual(["D", "B", "Acme"]);
});
