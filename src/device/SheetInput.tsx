/** Lifts the sheet above the keyboard. */
export { BottomSheetTextInput as SheetInput } from "@gorhom/bottom-sheet";
