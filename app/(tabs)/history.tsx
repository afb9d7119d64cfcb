import { router } from "expo-router";
import { MissionRow } from "@/components/mission/MissionRow";
import { TabScreen } from "@/components/shell/TabScreen";
import { Button } from "@/components/ui/Button";
import { PlusIcon, RouteIcon } from "@/components/ui/icons";
import { EmptyState } from "@/components/ui/Notice";
import { List } from "@/components/ui/Screen";
import { useHistory } from "@/hooks/useHistory";

export default function History() {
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
          renderItem={({ item }) => <MissionRow mission={item} />}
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
}
