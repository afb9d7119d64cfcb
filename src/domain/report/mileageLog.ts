import Papa from "papaparse";
import { dayAt, formatTime } from "../calendar";
import { wallTimeAt } from "../missionClock";
import { editableNumber } from "../numberFormat";
import { region } from "../region";
import type { Report } from "./report";
import { logColumns } from "./sheets";
import { type Cell, isFigure, listOf } from "./table";

/** Without it, Excel reads UTF-8 as a local code page. */
const BYTE_ORDER_MARK = "\ufeff";

/**
 * Wherever a cell could begin with a formula's sign. A spreadsheet that splits on another mark than the file's
 * pays no heed to quotes, so that is after any comma, semicolon, tab or line break too.
 */
const BEFORE_FORMULA = /(^|[,;\t\r\n])((?:[^\S\t\r\n]|")*)(?=[=+\-@＝＋－＠])/g;

function fieldOf(cell: Cell): string | null {
  if (!isFigure(cell)) return cell && cell.replace(BEFORE_FORMULA, "$1'$2");
  if (cell.kind === "day") return dayAt(cell.value, 0);
  if (cell.kind === "time") return formatTime(wallTimeAt(cell.value, 0).minute, true);
  return editableNumber(Math.round(cell.value * 100) / 100);
}

export function mileageLogCsv({ missions, settings }: Report): string {
  const { headers, rows } = listOf(logColumns(settings.unit), missions);
  const { decimal, group } = region().marks;
  // Swiss spreadsheets split on semicolons too, though their decimal mark is a point.
  const delimiter = decimal === "," || /['’]/.test(group) ? ";" : ",";
  const quotes = headers.map((_, column) => rows.some((row) => typeof row[column] === "string"));
  const data = rows.map((row) => row.map(fieldOf));
  return BYTE_ORDER_MARK + Papa.unparse({ fields: headers, data }, { delimiter, quotes });
}
