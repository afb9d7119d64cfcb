import { useState } from "react";
import { SheetPicker } from "@/components/sheet/SheetPicker";
import { type OpenedSheet, SheetPreview } from "@/components/sheet/SheetPreview";
import { RealRecordsOnly } from "@/components/shell/RealRecordsOnly";

export default function BringInSheet() {
  const [opened, setOpened] = useState<OpenedSheet | null>(null);
  return (
    <RealRecordsOnly title="Bring in past work">
      {opened ? (
        <SheetPreview opened={opened} onClose={() => setOpened(null)} />
      ) : (
        <SheetPicker onOpened={setOpened} />
      )}
    </RealRecordsOnly>
  );
}
