import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import { MARGIN_PT, type Printer } from "@/domain/report/page";
import { shareFile } from "./files";
import { readLocale } from "./locale";

const LETTER_REGIONS = "US CA MX PR PH CL CO VE CR GT NI PA SV BZ".split(" ");
const PAPER_PT = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
/** Read on iOS only. */
const MARGINS = { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT };

export const PRINTER: Printer = {
  repeatsHeaders: Platform.OS !== "ios",
  takesCssMargins: Platform.OS !== "ios",
};

/** Offers the page as a PDF, on the paper of the phone's region. */
export async function sharePage(name: string, html: string): Promise<void> {
  const paper = PAPER_PT[LETTER_REGIONS.includes(readLocale().regionCode ?? "") ? "letter" : "a4"];
  // Android would scale the text by the phone's font size.
  const { uri } = await printToFileAsync({ html, ...paper, margins: MARGINS, textZoom: 100 });
  const printed = new File(uri);
  const bytes = await printed.bytes().finally(() => printed.delete());
  await shareFile(`${name}.pdf`, "application/pdf", (write) => write(bytes));
}
