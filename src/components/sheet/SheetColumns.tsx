import { useState } from "react";
import { View } from "react-native";
import { type Role, ROLES, SHARED_ROLES } from "@/domain/sheet/roles";
import { isReadable, type Table } from "@/domain/sheet/table";
import { closeSheet, openSheet } from "@/store/overlays";
import { Button } from "../ui/Button";
import { TitledCard } from "../ui/Card";
import { Chips } from "../ui/Choices";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const OPTIONS = (Object.keys(ROLES) as Role[]).map((value) => ({ value, label: ROLES[value] }));

interface SheetColumnsProps {
  table: Table;
  roles: readonly Role[];
  /** Whether to begin with the list open. */
  needsHelp: boolean;
  onChange(roles: Role[]): void;
}

export function SheetColumns({ table, roles, needsHelp, onChange }: SheetColumnsProps) {
  const [isOpen, setOpen] = useState(needsHelp);
  const nameOf = (column: number) => table.headers[column] || `Column ${column + 1}`;
  const exampleOf = (column: number) =>
    String(table.rows.slice(0, 20).find((row) => row[column])?.[column] ?? "");

  function pick(column: number) {
    function choose(chosen: Role) {
      const isTaken = (role: Role) => role === chosen && !SHARED_ROLES.includes(role);
      onChange(roles.map((role, index) => (index === column ? chosen : isTaken(role) ? "ignored" : role)));
      closeSheet();
    }
    openSheet(
      <Sheet title={nameOf(column)}>
        <Chips<Role>
          label="What it holds"
          options={OPTIONS}
          value={roles[column] ?? "ignored"}
          onChange={choose}
          shownAtFirst={Infinity}
        />
      </Sheet>,
    );
  }

  const unused = roles.flatMap((role, column) =>
    role === "ignored" && (table.headers[column] || exampleOf(column)) ? nameOf(column) : [],
  );
  const caption = !isReadable(roles)
    ? "Not brought in: it needs a date, and a distance or an amount."
    : unused.length > 0
      ? `Not used: ${unused.join(", ")}.`
      : "Every column is used.";
  return (
    <TitledCard title={table.name === null ? "Columns" : `Sheet “${table.name}”`} caption={caption}>
      {isOpen ? (
        <View>
          {roles.map((role, column) => (
            <Touchable
              key={column}
              role="button"
              aria-label={`${nameOf(column)}: ${ROLES[role]}`}
              onPress={() => pick(column)}
              className="min-h-14 flex-row items-center gap-3 border-t border-divider py-1 active:opacity-60"
            >
              <View className="min-w-0 flex-1">
                <Text variant="smallStrong" numberOfLines={2}>
                  {nameOf(column)}
                </Text>
                <Text variant="small" tone="soft" numberOfLines={1}>
                  {exampleOf(column)}
                </Text>
              </View>
              <Text
                variant="smallStrong"
                tone={role === "ignored" ? "soft" : "gain"}
                className="flex-1 text-right"
              >
                {ROLES[role]}
              </Text>
            </Touchable>
          ))}
        </View>
      ) : (
        <Button label="Change the columns" onPress={() => setOpen(true)} />
      )}
    </TitledCard>
  );
}
