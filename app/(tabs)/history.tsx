import { router } from "expo-router";
import { memo } from "react";
import { MissionRow } from "@/components/mission/MissionRow";
import { TabScreen } from "@/components/shell/TabScreen";
import { Button } from "@/components/ui/Button";
import { PlusIcon, RouteIcon } from "@/components/ui/icons";
import { EmptyState } from "@/components/ui/Notice";
import { List } from "@/components/ui/Screen";
import type { MissionSummary } from "@/domain/records";
import { useHistory } from "@/hooks/useHistory";

const renderRow = ({ item }: { item: MissionSummary }) => <MissionRow mission={item} />;

export default memo(function History() {
  const { missions, loadMore } = useHistory();
  return (
    <TabScreen title="History">
      {missions && (
        <List
          data={missions}
          header={
            <Button
              icon={PlusIcon}
              label="Add a past mission"
              onPress={() => router.navigate("/mission/edit")}
            />
          }
          renderItem={renderRow}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
          ListEmptyComponent={
            <EmptyState
              icon={RouteIcon}
              title="No missions yet"
              message="Start one from Home. It shows here when it ends."
            />
          }
        />
      )}
    </TabScreen>
  );
});
