import { KINDS } from "@/components/money/kinds";
import { sourceIcon } from "@/components/money/sourceIcon";
import { SetupList } from "@/components/setup/SetupList";
import { SourceSheet } from "@/components/setup/SourceSheet";
import { TagIcon } from "@/components/ui/icons";
import { useSources } from "@/hooks/reads";
import { METRIC_TONES } from "@/theme/tokens";

export default function Sources() {
  return (
    <SetupList
      title="Sources"
      noun="source"
      icon={TagIcon}
      emptyMessage="Where money comes from or goes, such as a platform or fuel."
      items={useSources()}
      details={({ kind, isRunningCost }) => [KINDS[kind].label, isRunningCost && "Running cost"]}
      iconOf={({ kind, name }) => sourceIcon(kind, name)}
      tone={({ kind }) => METRIC_TONES[kind]}
      sheet={(source) => <SourceSheet source={source} />}
    />
  );
}
