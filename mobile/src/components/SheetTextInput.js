// Tells its sheet about the keyboard.
export { BottomSheetTextInput as SheetTextInput } from "@gorhom/bottom-sheet";
