import { router } from "expo-router";
import { memo, useState } from "react";
import { Keyboard, View } from "react-native";
import type { Line } from "@/components/history/listing";
import { useMissionsByMonth } from "@/components/history/useMissionsByMonth";
import { useSearchResults } from "@/components/history/useSearchResults";
import { MonthSheet } from "@/components/money/MonthSheet";
import { TabScreen } from "@/components/shell/TabScreen";
import { Button, RoundButton } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Choices";
import { CalendarIcon, FunnelIcon, PlusIcon, XIcon } from "@/components/ui/icons";
import { List, useTopOf } from "@/components/ui/List";
import { TextField } from "@/components/ui/TextField";
import { formatMonth, type Month, monthOf, today } from "@/domain/calendar";
import type { Search } from "@/domain/search";
import { usePrepareSearch } from "@/hooks/useHistory";
import { useIsNarrow } from "@/hooks/useWidth";
import { openSheet } from "@/store/overlays";

const NO_SEARCH: Search = { text: "", onlyFailed: false };

const renderLine = ({ content }: Line) => content;

export default memo(function History() {
  const [search, setSearch] = useState(NO_SEARCH);
  const [upTo, setUpTo] = useState<Month | null>(null);
  const isNarrow = useIsNarrow();
  const prepareSearch = usePrepareSearch();
  const { text, onlyFailed } = search;
  const byMonth = useMissionsByMonth(upTo);
  const results = useSearchResults(onlyFailed || text.trim() ? search : null);
  const list = useTopOf(results ? search : upTo);

  function jumpTo(month: Month) {
    setSearch(NO_SEARCH);
    setUpTo(month < monthOf(today()) ? month : null);
  }
  const trailing = text ? (
    <RoundButton label="Clear the search" icon={XIcon} onPress={() => setSearch({ ...search, text: "" })} />
  ) : (
    <RoundButton
      label="Go to a month"
      icon={CalendarIcon}
      onPress={() => openSheet(<MonthSheet month={upTo ?? monthOf(today())} onChoose={jumpTo} />)}
    />
  );
  const header = (
    <View className="flex-row flex-wrap gap-2">
      <Chip
        label={onlyFailed ? "Only failed stops" : "Failed"}
        icon={onlyFailed ? XIcon : FunnelIcon}
        onPress={() => setSearch({ text, onlyFailed: !onlyFailed })}
      />
      {!results &&
        (upTo ? (
          <Chip label={`Up to ${formatMonth(upTo)}`} icon={XIcon} onPress={() => setUpTo(null)} />
        ) : (
          <View className="grow">
            <Button
              icon={isNarrow ? undefined : PlusIcon}
              label="Add a past mission"
              onPress={() => router.navigate("/mission/edit")}
            />
          </View>
        ))}
    </View>
  );
  return (
    <TabScreen title="History">
      <View className="px-4 pb-1">
        <TextField
          label="Search"
          kind="private"
          placeholder="Stop, note, place or client"
          value={text}
          onChangeText={(typed) => setSearch({ onlyFailed, text: typed })}
          onFocus={prepareSearch}
          trailing={trailing}
        />
      </View>
      <List
        ref={list}
        {...(results ?? byMonth)}
        header={header}
        renderRow={renderLine}
        // Not keyboardDismissMode: a browser would apply that to the jump to the top too, in mid-word.
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </TabScreen>
  );
});
