import { useEffect } from "react";
import { Keyboard, ScrollView, useWindowDimensions, View } from "react-native";
import { Dialog } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { OpenQuestion } from "@/store/overlays";
import { RADII } from "@/theme/tokens";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

const DIALOG_MARGINS_PT = 56;

export function QuestionDialog({ question }: { question: OpenQuestion }) {
  const { top, bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - top - bottom - DIALOG_MARGINS_PT;
  useEffect(() => void Keyboard.dismiss(), [question]);
  const cancel = () => question.settle(null);
  return (
    <Dialog visible onDismiss={cancel} style={{ borderRadius: RADII.sheet }}>
      <View role="alertdialog" aria-label={question.title} className="gap-2 px-5 pb-5" style={{ maxHeight }}>
        <Text variant="heading" role="heading">
          {question.title}
        </Text>
        <ScrollView className="mb-3 grow-0" persistentScrollbar>
          <Text tone="soft">{question.message}</Text>
        </ScrollView>
        {question.answers.map((answer) => (
          <Button
            key={answer.label}
            label={answer.label}
            kind={answer.isDestructive ? "danger" : answer.isSecondary ? "secondary" : "primary"}
            onPress={() => question.settle(answer)}
          />
        ))}
        <Button label={question.cancelLabel ?? "Cancel"} onPress={cancel} />
      </View>
    </Dialog>
  );
}
