import { router } from "expo-router";
import { useState } from "react";
import { searchVault, type VaultEntry } from "@/domain/vault";
import { lockVault } from "@/services/vault/access";
import { useVault } from "@/store/vault";
import { Button, RoundButton } from "../ui/Button";
import { CopyIcon, EyeIcon, EyeOffIcon, KeyRoundIcon, LockIcon, PlusIcon } from "../ui/icons";
import { EmptyState } from "../ui/Notice";
import { Row } from "../ui/Row";
import { List, Screen } from "../ui/Screen";
import { TextField } from "../ui/TextField";
import { CATEGORY_LABELS, copyWithToast } from "./entryActions";

function EntryRow({ entry }: { entry: VaultEntry }) {
  const [isRevealed, setRevealed] = useState(false);
  const actions = (
    <>
      <RoundButton
        label={`${isRevealed ? "Hide" : "Reveal"} ${entry.title}`}
        icon={isRevealed ? EyeOffIcon : EyeIcon}
        onPress={() => setRevealed(!isRevealed)}
      />
      <RoundButton
        label={`Copy ${entry.title}`}
        icon={CopyIcon}
        onPress={() => copyWithToast(entry.secret)}
      />
    </>
  );
  const [title, detail] = isRevealed
    ? [entry.secret, entry.title]
    : [entry.title, CATEGORY_LABELS[entry.category]];
  return (
    <Row
      title={title}
      detail={detail}
      actions={actions}
      onPress={() => router.navigate({ pathname: "/vault/entry", params: { id: entry.id } })}
    />
  );
}

export function EntryList() {
  const entries = useVault((state) => state.entries) ?? [];
  const [query, setQuery] = useState("");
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
        data={searchVault(entries, query)}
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
        renderItem={({ item }) => <EntryRow entry={item} />}
        ListEmptyComponent={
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
