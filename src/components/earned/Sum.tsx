import { View } from "react-native";
import { useFormat } from "@/hooks/useFormat";
import { METRIC_TONES } from "@/theme/tokens";
import { usePalette } from "@/theme/usePalette";
import { Glyph } from "../ui/Glyph";
import { ChevronRightIcon } from "../ui/icons";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export interface Term {
  label: string;
  cents: number;
  /** Opens its records. */
  onPress?(): void;
}

function Line({
  term: { label, onPress },
  value,
  isResult,
}: {
  term: Term;
  value: string;
  isResult?: boolean;
}) {
  const palette = usePalette();
  const content = (
    <>
      <View className="min-w-0 flex-1 flex-row items-center gap-1">
        <Text
          variant={isResult ? "strong" : "small"}
          tone={isResult || onPress ? "ink" : "soft"}
          className="shrink"
        >
          {label}
        </Text>
        {onPress && <Glyph icon={ChevronRightIcon} size={14} color={palette.soft} />}
      </View>
      <Text
        variant={isResult ? "strong" : "smallStrong"}
        tone={isResult ? METRIC_TONES.net : "ink"}
        maxFontSizeMultiplier={1.3}
      >
        {value}
      </Text>
    </>
  );
  const row = `flex-row items-center gap-3 ${isResult ? "mt-1.5 border-t border-line pt-2.5" : "py-1.5"}`;
  return onPress ? (
    <Touchable
      role="button"
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      className={`${row} min-h-12 active:opacity-60`}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={`${label}: ${value}`} className={row}>
      {content}
    </View>
  );
}

/** A sum written out: the first term, each step that isn't zero, and what they come to. */
export function Sum({ first, steps, result }: { first: Term; steps: readonly Term[]; result: Term }) {
  const { money } = useFormat();
  return (
    <View>
      <Line term={first} value={money(first.cents)} />
      {steps.map(
        (step) =>
          step.cents !== 0 && (
            <Line key={step.label} term={step} value={(step.cents > 0 ? "+" : "") + money(step.cents)} />
          ),
      )}
      <Line term={result} value={money(result.cents)} isResult />
    </View>
  );
}
