import type { ReactElement } from "react";
import { openSheet } from "@/store/overlays";
import type { Tone } from "@/theme/tokens";
import { Button } from "../ui/Button";
import { type Icon, PlusIcon } from "../ui/icons";
import { List } from "../ui/List";
import { EmptyState } from "../ui/Notice";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";

interface SetupListProps<Item> {
  title: string;
  noun: string;
  icon: Icon;
  emptyMessage: string;
  items: Item[] | undefined;
  details(item: Item): (string | null | false)[];
  iconOf?(item: Item): Icon;
  tone?(item: Item): Tone;
  /** The sheet that edits the item, or adds one. */
  sheet(item?: Item): ReactElement;
}

export function SetupList<Item extends { id: string; name: string; archived?: boolean }>(
  props: SetupListProps<Item>,
) {
  const { title, noun, icon, emptyMessage, items, details, iconOf, tone, sheet } = props;
  const add = (
    <Button kind="primary" large icon={PlusIcon} label={`Add ${noun}`} onPress={() => openSheet(sheet())} />
  );
  return (
    <Screen title={title} footer={add}>
      {items && (
        <List
          rows={items}
          empty={<EmptyState icon={icon} title={`No ${noun}s yet`} message={emptyMessage} />}
          renderRow={(item) => (
            <Row
              title={item.name}
              detail={[item.archived && "Archived", ...details(item)].filter(Boolean).join(" · ")}
              icon={iconOf?.(item) ?? icon}
              tone={item.archived ? "soft" : (tone?.(item) ?? "gain")}
              onPress={() => openSheet(sheet(item))}
            />
          )}
        />
      )}
    </Screen>
  );
}
