// Random sequences of everything a driver can do, with a plain model of what the spec says must follow.
import { randomLcg } from "d3-random";
import { dayAt } from "@/domain/calendar";
import {
  addClient,
  addVehicle,
  driveNorth,
  endOf,
  finishedOf,
  HOUR,
  MINUTE,
  moneyOf,
  startOf,
  stopOf,
  vehicleOf,
} from "./records";

const TEXTS = [
  "Acme",
  "=SUM(A1)",
  "<b>O'Neil</b>",
  "李 🚚",
  'a "b", c\nd',
  "\\u0041 \u2028",
  "\0half \ud83d",
];

export async function doRandomWork(repository, { seed, steps, startAt, afterEach }) {
  const random = randomLcg(seed);
  const upTo = (count) => Math.floor(random() * count);
  const pick = (items) => items[upTo(items.length)];
  const model = { clients: [], vehicles: [], missions: [], money: [], now: startAt };
  const open = () => model.missions.find(({ endAt }) => endAt === null);
  const finished = () => pick(model.missions.filter(({ endAt }) => endAt !== null));
  const { missions, transactions, activity } = repository;
  let serial = 0;
  const newName = () => `${pick(TEXTS)} ${++serial}`;
  // These are their ids too, which are not typed text.
  const newPartyName = () => `${pick(TEXTS.slice(0, -1))} ${++serial}`;

  /** The write must be refused exactly when the rule is broken; otherwise the model follows. */
  async function attempt(write, isBroken, follow) {
    if (isBroken) await expect(write).rejects.toMatchObject({ name: "RuleError" });
    else await write.then(follow);
  }

  function parties() {
    const [client, vehicle] = [
      pick(model.clients.filter(({ deleted }) => !deleted)),
      pick(model.vehicles.filter(({ archived }) => !archived)),
    ];
    return client && vehicle && { clientId: client.id, vehicleId: vehicle.id };
  }

  const actions = {
    async addClient() {
      const id = newPartyName();
      await addClient(repository, id);
      model.clients.push({ id, deleted: false });
    },
    async deleteClient(client = pick(model.clients)) {
      if (client)
        await attempt(
          repository.clients.remove(client.id),
          open()?.clientId === client.id,
          () => (client.deleted = true),
        );
    },
    async saveVehicle(vehicle = pick([...model.vehicles, undefined]) ?? { id: newPartyName() }) {
      Object.assign(vehicle, { unit: pick(["mi", "km"]), archived: false });
      await addVehicle(repository, vehicle.id, vehicle.unit);
      if (!model.vehicles.includes(vehicle)) model.vehicles.push(vehicle);
    },
    async archiveVehicle(vehicle = pick(model.vehicles)) {
      if (vehicle)
        await attempt(
          repository.vehicles.save(vehicleOf(vehicle.id, { unit: vehicle.unit, archived: true })),
          open()?.vehicleId === vehicle.id,
          () => (vehicle.archived = true),
        );
    },
    async renameAndArchiveSource() {
      const source = pick(await repository.sources.list());
      if (source) await repository.sources.save({ ...source, name: newName(), archived: random() < 0.5 });
    },
    changeSettings: () =>
      repository.settings.update({
        unit: pick(["mi", "km"]),
        currency: pick(["$", "€", "CHF"]),
        plusMode: random() < 0.5,
      }),
    async start(chosen = parties()) {
      if (!chosen) return;
      const start = startOf({
        ...chosen,
        id: `m${++serial}`,
        startAt: model.now,
        startOdometer: upTo(1e6) / 100,
        notes: newName(),
      });
      await attempt(missions.start(start), open(), () =>
        model.missions.push({ ...start, endAt: null, endOdometer: null, pauses: [], stops: [] }),
      );
    },
    async pauseOrResume(mission = open()) {
      if (!mission) return;
      const pause = mission.pauses.find(({ endAt }) => endAt === null);
      await missions[pause ? "resume" : "pause"](mission.id, model.now);
      if (pause) pause.endAt = model.now;
      else mission.pauses.push({ startAt: model.now, endAt: null });
    },
    async correctPause(mission = pick(model.missions), pause = pick(mission?.pauses ?? [])) {
      if (!pause || pause.startAt < mission.startAt) return;
      const endAt = pause.startAt + upTo(90) * MINUTE;
      const corrected = random() < 0.3 ? null : { startAt: pause.startAt, endAt };
      const next = mission.pauses[mission.pauses.indexOf(pause) + 1];
      const isBroken = corrected && endAt > Math.min(mission.endAt ?? model.now, next?.startAt ?? Infinity);
      await attempt(
        missions.correctPause({ missionId: mission.id, startAt: pause.startAt, corrected, now: model.now }),
        isBroken,
        () =>
          (mission.pauses = mission.pauses.flatMap((other) => (other === pause ? (corrected ?? []) : other))),
      );
    },
    drive: () =>
      repository.routes.record(driveNorth(model.now - MINUTE, 60, { fromM: upTo(2000) }), model.now),
    async addStop(mission = open()) {
      if (!mission) return;
      const stop = stopOf({
        id: `s${++serial}`,
        missionId: mission.id,
        label: newName(),
        arrivedAt: model.now,
      });
      await activity.saveStop(stop);
      await activity.locateStop(stop.id, { lat: random() * 90, lng: -random() * 180 });
      await activity.saveNote({
        id: `n${serial}`,
        missionId: mission.id,
        writtenAt: model.now,
        text: newName(),
      });
      mission.stops.push(stop);
    },
    async markOrRemoveStop(mission = pick(model.missions), stop = pick(mission?.stops ?? [])) {
      if (!stop) return;
      if (random() < 0.7)
        return activity.markStop(stop.id, (stop.status = pick(["pending", "done", "failed"])));
      await activity.removeStop(stop.id);
      mission.stops = mission.stops.filter((other) => other !== stop);
    },
    async end(mission = open()) {
      if (!mission) return;
      const endOdometer =
        random() < 0.2 ? null : Math.max(0, Math.round(mission.startOdometer * 100) + upTo(9000) - 900) / 100;
      const endAt = random() < 0.7 ? model.now : model.now + (upTo(400) - 350) * MINUTE;
      const isBroken =
        (endOdometer ?? Infinity) < mission.startOdometer || endAt > model.now || endAt < mission.startAt;
      await attempt(
        missions.end(endOf({ id: mission.id, now: model.now, endAt, endOdometer })),
        isBroken,
        () => {
          for (const pause of mission.pauses) pause.endAt ??= model.now;
          Object.assign(mission, { endAt, endOdometer });
        },
      );
    },
    async enterOrCorrect(mission = pick([finished(), undefined]), chosen = parties()) {
      if (!chosen) return;
      const from = (mission?.startAt ?? model.now) - upTo(3000) * MINUTE - ++serial;
      const input = finishedOf({
        ...chosen,
        id: mission?.id ?? `m${serial}`,
        startAt: from,
        endAt: from + (upTo(700) - 50) * MINUTE,
        ...(random() < 0.8
          ? { endOdometer: 990 + upTo(100), typedDistanceM: null }
          : { startOdometer: null, endOdometer: null, typedDistanceM: upTo(90_000) }),
      });
      const isBroken =
        input.endOdometer < input.startOdometer || input.endAt < from || input.endAt > model.now;
      await attempt(missions.saveFinished(input, model.now), isBroken, () => {
        if (!mission) return model.missions.push({ ...input, pauses: [], stops: [] });
        for (const entry of model.money)
          if (entry.missionId === mission.id && entry.date === dayAt(mission.startAt))
            entry.date = dayAt(from);
        Object.assign(mission, input);
      });
    },
    async deleteMission(mission = pick(model.missions), money = pick(["delete", "unlink"])) {
      if (!mission) return;
      await missions.remove(mission.id, money);
      model.missions = model.missions.filter((other) => other !== mission);
      model.money = model.money.filter((entry) => entry.missionId !== mission.id || money === "unlink");
      for (const entry of model.money) if (entry.missionId === mission.id) entry.missionId = null;
    },
    async saveMoney(edited = pick([pick(model.money), undefined, undefined])) {
      const missionId = pick([...model.missions, undefined])?.id ?? null;
      const entry = moneyOf(upTo(30_000) - 10_000 || 1, dayAt(model.now - upTo(72) * HOUR), {
        missionId,
        sourceName: pick(TEXTS),
        ...(edited && { id: edited.id }),
      });
      await transactions.save(entry);
      model.money = [...model.money.filter((other) => other !== edited), entry];
    },
    async deleteMoney(entry = pick(model.money)) {
      if (!entry) return;
      const stored = await transactions.get(entry.id);
      await transactions.remove(entry.id);
      if (random() < 0.5) await transactions.restore([stored]);
      else model.money = model.money.filter((other) => other !== entry);
    },
  };

  const often = [
    "start",
    "start",
    "end",
    "end",
    "drive",
    "drive",
    "addStop",
    "saveMoney",
    "saveMoney",
    "pauseOrResume",
  ];
  const names = [...Object.keys(actions), ...often];
  await actions.addClient();
  await actions.saveVehicle();
  for (let step = 0; step < steps; step++) {
    model.now += (2 + upTo(90)) * MINUTE + upTo(1000);
    await actions[pick(names)]();
    await afterEach?.(model);
  }
  return model;
}
