import { formatDuration, formatFullDay, formatSpell } from "../calendar";
import { missionFacts, outcomeOf, stopTally } from "../missionTexts";
import type { Stop } from "../records";
import { pinsOf } from "../route/pins";
import { stopTime } from "../stops";
import { markup } from "./markup";
import { caption, longTable, type Page, type Printer, shortTable } from "./page";
import { drawingOf, positionOf, type Proof, stopFacts, surroundingsOf } from "./proof";
import { routePicture } from "./routePicture";
import { clockCell, figure, listOf } from "./table";

/** So that a stop stays on one page. */
const MAX_NOTE_LENGTH = 500;

function shortened(note: string): string {
  const letters = [...note.replace(/\s*\n\s*/g, " ")];
  return letters.slice(0, MAX_NOTE_LENGTH).join("") + (letters.length > MAX_NOTE_LENGTH ? "…" : "");
}

export function stopPage({ mission, route, settings }: Proof, stop: Stop): Page {
  const { drawing, pins } = surroundingsOf(mission, stop, route);
  const rows = [
    ["Stop", stop.label],
    ...stopFacts(mission, stop),
    ...(stop.note ? [["Note", shortened(stop.note)]] : []),
  ];
  return {
    title: "Record of a stop",
    lines: settings.reportName ? [settings.reportName] : [],
    body: markup`${shortTable({ title: `No. ${stop.seq} of its mission`, rows }, settings.currency)}
${routePicture(drawing, pins, settings.unit)}
${caption(drawing.lines.length > 0 ? "The line is the route just before and after the stop." : "No route was recorded around this stop.")}`,
  };
}

export function missionPage({ mission, route, settings }: Proof, printer: Printer): Page {
  const { unit, currency } = settings;
  const drawing = drawingOf(mission, route);
  const facts = {
    ...missionFacts(mission, unit),
    Worked: `${formatDuration(mission.durationMs)} h`,
    Stops: stopTally(mission),
    Notes: [mission.notes ?? [], mission.activityNotes.map(({ text }) => text)].flat().join("\n"),
  };
  const stops = {
    title: "Stops",
    ...listOf<Stop>(
      {
        "No.": (stop) => figure("count", stop.seq),
        Time: (stop) => clockCell("time", mission, stopTime(stop)),
        Stop: (stop) => stop.label,
        Outcome: (stop) => outcomeOf(stop) + (stop.foundByGps ? " (found by GPS)" : ""),
        "Time spent": (stop) => (stop.spentMs === null ? null : formatSpell(stop.spentMs)),
        Position: positionOf,
      },
      mission.stops,
    ),
    widths: [6, 10, 29, 20, 12, 23],
    notes: mission.stops.map(({ note }) => note),
  };
  const day = formatFullDay(mission.day) + (mission.enteredLater ? " · entered later" : "");
  return {
    title: `Mission for ${mission.clientName}`,
    lines: [settings.reportName ?? [], day].flat(),
    body: markup`${routePicture(drawing, pinsOf(mission, [], drawing), unit)}
${drawing.bridges.length > 0 && caption("A dashed line joins the ends of a gap in the recording.")}
${shortTable({ title: "Summary", rows: Object.entries(facts).filter(([, value]) => value) }, currency)}
${longTable(stops, currency, printer)}`,
  };
}
