import * as fc from "fast-check";
import { missionTime, newClocks, releaseHeld, timeFixes } from "@/domain/route/clocks";
import { driveNorth, HOUR, MINUTE } from "../support/records";

const T0 = 1_780_000_000_000;
const ERA = 1024 * 7 * 24 * HOUR;
const TRUE_FIXES = driveNorth(T0, 600);

/** Delivers the drive in batches. `phone` and `receiver` say how wrong each clock is at a true time. */
function deliver({ phone = () => 0, receiver = () => 0, size = 1, latencyMs = () => 0 }) {
  const [clocks, startAt, timed] = [newClocks(), T0 + phone(T0), []];
  let now;
  for (let next = 0; next < TRUE_FIXES.length; next += size) {
    const batch = TRUE_FIXES.slice(next, next + size);
    const sentAt = batch.at(-1).t + latencyMs(next);
    now = sentAt + phone(sentAt);
    const fixes = batch.map((fix) => ({ ...fix, t: fix.t + receiver(fix.t) }));
    timed.push(...timeFixes(clocks, { receivedAt: now, fixes }, startAt));
  }
  timed.push(...releaseHeld(clocks, startAt));
  timed.sort((one, other) => one.t - other.t);
  return { timed, startAt, endAt: missionTime(clocks, now), clocks };
}

const halfway = (ms) => (t) => (t > T0 + 5 * MINUTE ? ms : 0);
const forAWhile = (ms) => (t) => (t >= T0 + 3 * MINUTE && t < T0 + 6 * MINUTE ? ms : 0);

describe.each([1, 10])("in batches of %i", (size) => {
  test.each([
    ["the phone is 3 minutes slow", { phone: () => -3 * MINUTE }],
    ["the phone is 5 minutes fast", { phone: () => 5 * MINUTE }],
    ["the phone is years behind", { phone: () => -T0 / 2 }],
    ["the receiver is 1,024 weeks early", { receiver: () => -ERA }],
    ["only some fixes are 1,024 weeks early", { receiver: (t) => (t % 6000 ? -ERA : 0) }],
    [
      "the phone is set back an hour, and its fixes with it",
      { phone: halfway(-HOUR), receiver: halfway(-HOUR) },
    ],
    ["both are set back a minute", { phone: halfway(-MINUTE), receiver: halfway(-MINUTE) }],
    ["the phone alone is set back an hour", { phone: halfway(-HOUR) }],
    ["the phone reads 1970 for a while", { phone: forAWhile(-T0) }],
    ["both are an hour back for a while", { phone: forAWhile(-HOUR), receiver: forAWhile(-HOUR) }],
    ["a fast phone is put right", { phone: (t) => 5 * MINUTE - halfway(5 * MINUTE)(t) }],
    ["the receiver alone jumps back", { receiver: (t) => (t >= T0 + 5 * MINUTE ? -2 * MINUTE : 0) }],
  ])("where %s, the drive keeps its order and length, inside the mission", (_, wrong) => {
    const { timed, startAt, endAt } = deliver({ ...wrong, size, latencyMs: (index) => (index * 37) % 900 });
    expect(timed.map(({ lat }) => lat)).toEqual(timed.map(({ lat }) => lat).sort());
    expect(timed.length).toBeGreaterThanOrEqual(TRUE_FIXES.length - size);
    expect([timed[0].t >= startAt, timed.at(-1).t <= endAt + 5000]).toEqual([true, true]);
    expect(Math.abs(endAt - startAt - 10 * MINUTE)).toBeLessThan(10_000);
  });

  test("where the phone is set forward, the fixes follow it", () => {
    const { timed, endAt } = deliver({ phone: halfway(HOUR), size });
    expect([timed.length, timed.at(-1).t]).toEqual([TRUE_FIXES.length, endAt]);
  });
});

test("batches that the phone held back and hands over in a rush keep their own times", () => {
  const stall = fc.record({
    from: fc.nat(250),
    count: fc.integer({ min: 1, max: 200 }),
    size: fc.integer({ min: 1, max: 12 }),
  });
  fc.assert(
    fc.property(stall, ({ from, count, size }) => {
      const latencyMs = (index) => (index >= from ? Math.max(0, from + count - index) * 2000 : 0);
      expect(deliver({ size, latencyMs }).timed).toEqual(TRUE_FIXES);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test.each([-HOUR, HOUR])("one fix that is %i ms off moves no other, and is left out", (ms) => {
  const { timed } = deliver({ receiver: (t) => (t === T0 ? ms : 0) });
  expect(timed).toEqual(TRUE_FIXES.slice(1));
});
