import * as fc from "fast-check";
import { createScanner } from "@/domain/backup/scanner";

/** The file's object, put together again from what the scanner finds in pieces of that size. */
function scanned(text, pieceBytes) {
  const [bytes, scanner, records] = [new Uint8Array(Buffer.from(text)), createScanner(), []];
  const members = [];
  for (let from = 0; from < bytes.length; from += pieceBytes) {
    for (const { key, index, value } of scanner.write(bytes.subarray(from, from + pieceBytes))) {
      if (index === null) members.push([key, Array.isArray(value) ? records.splice(0) : value]);
      else records[index] = value;
    }
  }
  scanner.end();
  return Object.fromEntries(members);
}

function outcome(read) {
  try {
    const value = read();
    return value?.constructor === Object ? JSON.stringify(value) : "refused";
  } catch (error) {
    if (!["RuleError", "SyntaxError"].includes(error.name)) throw error;
    return "refused";
  }
}

const MARKS = [...'"\\{}[],: \n1aé李🚚'];
const text = fc.string({ unit: fc.constantFrom(...MARKS, "\ufeff"), maxLength: 6 });
const leaf = fc.oneof(text, fc.integer(), fc.constant(null));
const around = (inner) =>
  fc.oneof(leaf, fc.array(inner, { maxLength: 3 }), fc.dictionary(text, inner, { maxKeys: 3 }));
const file = fc
  .tuple(fc.dictionary(text, around(around(around(leaf))), { maxKeys: 4 }), fc.constantFrom(0, 2, "\t"))
  .map(([value, indent]) => JSON.stringify(value, null, indent));
const pieceBytes = fc.integer({ min: 1, max: 12 });

test("any JSON object reads as JSON.parse reads it, wherever its bytes are cut", () => {
  const property = fc.property(file, pieceBytes, (json, size) => {
    expect(scanned(json, size)).toEqual(JSON.parse(json));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test("with a character added, changed or lost, it is refused exactly when JSON.parse refuses it", () => {
  const damage = fc.tuple(fc.nat(), fc.nat(1), fc.constantFrom("", ...MARKS));
  const property = fc.property(file, damage, pieceBytes, (json, [place, lost, added], size) => {
    const characters = [...json];
    characters.splice(place % (characters.length + 1), lost, added);
    const damaged = characters.join("");
    expect(outcome(() => scanned(damaged, size))).toBe(outcome(() => JSON.parse(damaged)));
  });
  fc.assert(property, { seed: 2, numRuns: 5000 });
});

test.each(['{"a":1,}', "{,}", '{"a":[1,]}', '{"a":[,1]}', '{"a":[1}}', '{"a":[1]]', '{"a":[1][2]}'])(
  "%s is refused",
  (json) => expect(() => scanned(json, 100)).toThrow("can't be read as UTF-8 JSON"),
);

test.each(["[]", "Date,Miles", "%PDF-1.7"])("%s is not a backup at all", (text) =>
  expect(() => scanned(text, 100)).toThrow("not a Courier Mileage backup"),
);
