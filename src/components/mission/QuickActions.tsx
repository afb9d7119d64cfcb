import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { tapFeedback } from "@/device/haptics";
import type { Mission, MoneyKind } from "@/domain/records";
import { useIsNarrow } from "@/hooks/useWidth";
import { openSheet } from "@/store/overlays";
import { METRIC_TONES, type Tone } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { KINDS } from "../money/kinds";
import { QuickMoneySheet } from "../money/QuickMoneySheet";
import { Button } from "../ui/Button";
import { Glyph } from "../ui/Glyph";
import { FlagIcon, type Icon, KeyRoundIcon, MapPinIcon, NotebookPenIcon } from "../ui/icons";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { NoteSheet } from "./NoteSheet";
import { AddStopSheet } from "./StopSheet";

export const withFeedback = (action: () => unknown) => (): void => {
  tapFeedback();
  action();
};

export function EndMissionButton() {
  return (
    <Button
      kind="danger"
      large
      grow
      icon={useIsNarrow() ? undefined : FlagIcon}
      label="End Mission"
      onPress={withFeedback(() => router.navigate("/mission/end"))}
    />
  );
}

interface QuickActionProps {
  label: string;
  icon: Icon;
  tone: Tone;
  onPress(): void;
}

function QuickAction({ label, icon, tone, onPress }: QuickActionProps) {
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={withFeedback(onPress)}
      className="min-h-16 flex-1 items-center justify-center gap-1 rounded-button border border-line bg-raised active:bg-line"
    >
      <Glyph icon={icon} size={22} color={palette[tone]} />
      <Text variant="smallStrong" numberOfLines={1} maxFontSizeMultiplier={isNarrow ? 1 : 1.1}>
        {label.replace("Add ", "")}
      </Text>
    </Touchable>
  );
}

interface QuickActionsProps {
  mission: Pick<Mission, "id" | "day" | "clientId"> | null;
  last: "vault" | "note";
}

/** A new stop changes nothing here, on either screen that has the row. */
const isAlike = (one: QuickActionsProps, other: QuickActionsProps) =>
  one.last === other.last &&
  (["id", "day", "clientId"] as const).every((key) => one.mission?.[key] === other.mission?.[key]);

/** The row under the driver's thumb. Its last button opens the vault, or adds a note to the mission. */
export const QuickActions = memo(function QuickActions({ mission, last }: QuickActionsProps) {
  const addMoney = (kind: MoneyKind) => openSheet(<QuickMoneySheet kind={kind} mission={mission} />);
  const addStop = () => (mission ? openSheet(<AddStopSheet />) : router.navigate("/mission/start"));
  return (
    <View className="flex-row gap-2">
      <QuickAction label="Add Stop" icon={MapPinIcon} tone="warning" onPress={addStop} />
      <QuickAction
        label="Add Income"
        icon={KINDS.income.icon}
        tone={METRIC_TONES.income}
        onPress={() => addMoney("income")}
      />
      <QuickAction
        label="Add Expense"
        icon={KINDS.expense.icon}
        tone={METRIC_TONES.expense}
        onPress={() => addMoney("expense")}
      />
      {last === "note" && mission ? (
        <QuickAction
          label="Add Note"
          icon={NotebookPenIcon}
          tone="violet"
          onPress={() => openSheet(<NoteSheet missionId={mission.id} />)}
        />
      ) : (
        <QuickAction
          label="Vault"
          icon={KeyRoundIcon}
          tone="violet"
          onPress={() => router.navigate("/vault")}
        />
      )}
    </View>
  );
}, isAlike);
