import { useLayoutState } from "@shopify/flash-list";
import { router } from "expo-router";
import { useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { type ListedEntry, orderVault, searchVault } from "@/domain/vaultOrder";
import { lockVault } from "@/services/vault/access";
import { useVault } from "@/store/vault";
import { Button, RoundButton } from "../ui/Button";
import { KeyRoundIcon, LockIcon, PlusIcon } from "../ui/icons";
import { List, type ListHandle, showFootOfRow } from "../ui/List";
import { EmptyState } from "../ui/Notice";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { TextField } from "../ui/TextField";
import { CATEGORY_LABELS } from "./categories";
import { RevealedSecret } from "./RevealedSecret";
import { SecretButtons } from "./SecretButtons";

function EntryRow({ entry, onGrown }: { entry: ListedEntry; onGrown(heightPt: number): void }) {
  const { id, title, category, secret, place } = entry;
  // The list makes room at once, so there is something to scroll to.
  const [isRevealed, setRevealed] = useLayoutState(false);
  return (
    <View className="gap-1" onLayout={({ nativeEvent }) => isRevealed && onGrown(nativeEvent.layout.height)}>
      <Row
        title={title}
        detail={CATEGORY_LABELS[category] + (place ? ` · for ${place}` : "")}
        actions={
          <SecretButtons
            id={id}
            name={title}
            secret={secret}
            isRevealed={isRevealed}
            onReveal={setRevealed}
          />
        }
        onPress={() => router.navigate({ pathname: "/vault/entry", params: { id } })}
      />
      {isRevealed && <RevealedSecret secret={secret} />}
    </View>
  );
}

/** `places` are those of the running mission. */
export function EntryList({ places }: { places: readonly string[] }) {
  const stored = useVault((state) => state.entries);
  // Taken once, so that no row moves from under the thumb that reveals it.
  const [recentIds] = useState(useVault.getState().recentIds);
  const entries = useMemo(() => orderVault(stored ?? [], places, recentIds), [stored, places, recentIds]);
  const [query, setQuery] = useState("");
  const list = useRef<ListHandle>(null);
  const rows = searchVault(entries, query);
  const add = (
    <Button
      kind="primary"
      large
      icon={PlusIcon}
      label="Add entry"
      onPress={() => router.navigate("/vault/entry")}
    />
  );
  return (
    <Screen
      title="Vault"
      actions={<RoundButton label="Lock the vault" icon={LockIcon} onPress={lockVault} />}
      footer={add}
    >
      <List
        ref={list}
        rows={rows}
        header={
          entries.length > 0 && (
            <TextField
              kind="private"
              label="Search"
              placeholder="Title, category or note"
              value={query}
              onChangeText={setQuery}
            />
          )
        }
        renderRow={(item) => (
          <EntryRow
            key={item.id}
            entry={item}
            onGrown={(heightPt) => showFootOfRow(list.current, rows.indexOf(item), heightPt)}
          />
        )}
        empty={
          <EmptyState
            icon={KeyRoundIcon}
            title={entries.length > 0 ? "Nothing matches" : "No entries yet"}
            message={
              entries.length > 0
                ? "Search looks at titles, categories and notes."
                : "Add a gate code, a door code or a login."
            }
          />
        }
      />
    </Screen>
  );
}
