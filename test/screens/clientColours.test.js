import { Circle, Path, Rect } from "react-native-svg";
import { PALETTES } from "@/theme/tokens";
import * as app from "../support/app";
import { exportText, importText } from "../support/backupFile";
import {
  addClient,
  addMission,
  at,
  driveNorth,
  moneyOf,
  openTestRepository,
  setUp,
} from "../support/records";

const { info, warning, gain, danger } = PALETTES.light;

/** The second client comes first by name and by id. */
async function addTwoClients(repository) {
  await addClient(repository, "Abbey");
  for (const [index, client] of [{}, { clientId: "Abbey" }, {}].entries()) {
    const [from, to] = ["09:00", "10:00"].map((time) => `2026-03-0${index + 2} ${time}`);
    await addMission(repository, { id: from, from, to, fixes: driveNorth(at(from), 120), ...client });
  }
}

test("a thumbnail is in its client's colour, from a green start to a red end", async () => {
  await app.launchWith(addTwoClients, "/history");
  const thumbnails = app.screen.getAllByTestId("route thumbnail", { includeHiddenElements: true });
  expect(thumbnails.map((each) => each.findByType(Path).props.stroke)).toEqual([info, warning, info]);
  const [start, end] = thumbnails[0].findAllByType(Circle).map(({ props }) => props);
  expect([start.fill, end.fill]).toEqual([gain, danger]);
  expect(end.cy).toBeLessThan(start.cy);
});

test("its map and its bar in the ranking have the same colour", async () => {
  const drawn = (type, prop) => app.screen.UNSAFE_getAllByType(type).map(({ props }) => props[prop]);
  await app.launchWith(async (repository) => {
    await repository.settings.update({ plusMode: true, mapTiles: false });
    await addTwoClients(repository);
    await repository.transactions.save(moneyOf(9000, "2026-03-03", { missionId: "2026-03-03 09:00" }));
  }, "/stats");
  await app.choose("Clients");
  expect(drawn(Rect, "fill").filter((fill) => [info, warning].includes(fill))).toEqual([warning, info]);
  await app.openTab("History");
  await app.tap(/Abbey/);
  expect(app.field("Map of the route and its stops").findAllByType(Path)[0].props.stroke).toBe(warning);
});

test("a client keeps its colour when another is deleted, and after a restore", async () => {
  const [repository, restored] = [await openTestRepository(), await openTestRepository()];
  await setUp(repository);
  await addTwoClients(repository);
  const [{ clientId }] = await repository.missions.history();
  await repository.clients.remove(clientId);
  await importText(restored, await exportText(repository));
  expect((await restored.missions.history()).map(({ clientNumber }) => clientNumber)).toEqual([1, 2, 1]);
});
