import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import {
  Children,
  createContext,
  useContext,
  isValidElement,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
  useLayoutEffect,
  useRef,
} from "react";
import { View } from "react-native";
import { CONTENT } from "./Screen";

const ROW_GAP_PT = 8;
const HEADER = { id: "list header" };
const idOf = ({ id }: { id: string }) => id;

/** A context, so that a new header leaves the rows alone. */
const HeaderContext = createContext<ReactNode>(null);

/** The empty view makes the gap below, so what draws nothing leaves none. */
function Spaced({ children }: { children: ReactNode }) {
  return (
    <View className="gap-3">
      {children}
      <View />
    </View>
  );
}

const Header = () => <Spaced>{useContext(HeaderContext)}</Spaced>;

export type ListHandle = FlashListRef<{ id: string }>;

export const scrollToRow = (list: ListHandle | null, row: number): void =>
  void list?.scrollToIndex({ index: row + 1, viewPosition: 0.6, animated: false });

/** Scrolls no further than it takes to show the foot of a row that has grown to this height. */
export function showFootOfRow(list: ListHandle | null, row: number, heightPt: number): void {
  const top = list?.getLayout(row + 1)?.y;
  if (!list || top === undefined) return;
  const offset = list.getFirstItemOffset() + top + heightPt + ROW_GAP_PT - list.getWindowSize().height;
  // Android would cut a jump short if the list hasn't grown yet.
  if (offset > list.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset, animated: true });
}

/** The ref for a list that starts from the top whenever `page` changes, unless it is within `slackPt` of it. */
export function useTopOf(page: unknown, slackPt = 0): RefObject<ListHandle | null> {
  const list = useRef<ListHandle>(null);
  useLayoutEffect(() => {
    if (list.current && list.current.getAbsoluteLastScrollOffset() > slackPt)
      list.current.scrollToTop({ animated: false });
  }, [page, slackPt]);
  return list;
}

interface ListProps<Item> extends Pick<FlashListProps<Item>, "onEndReached" | "onScrollBeginDrag"> {
  /** Undefined while they load. */
  rows: readonly Item[] | undefined;
  renderRow(item: Item): ReactNode;
  /** A row is handed on only to an item of its own kind. */
  kindOf?(item: Item): string;
  header?: ReactNode;
  empty?: ReactElement;
  gap?: number;
  /** For a list that grows at its top: once the header is scrolled away, the rows in view stay where they are. */
  holdsPlace?: boolean;
  ref?: Ref<ListHandle>;
}

/**
 * Draws the rows in view under `header`, and hands each on to another item as the list scrolls or changes.
 * A row that keeps state of its own therefore needs a `key`.
 */
export function List<Item extends { id: string }>({
  rows,
  renderRow,
  kindOf,
  header,
  empty,
  gap = ROW_GAP_PT,
  holdsPlace = false,
  onEndReached,
  ...props
}: ListProps<Item>) {
  return (
    <HeaderContext value={header}>
      <FlashList
        // The header is an item, or the list would draw its height over again in rows that are out of view.
        data={[HEADER, ...(rows ?? [])]}
        keyExtractor={idOf}
        getItemType={(item) => (item === HEADER ? HEADER.id : kindOf?.(item as Item))}
        renderItem={({ item }) =>
          item === HEADER ? (
            <Header />
          ) : (
            <View cssInterop={false} style={{ paddingBottom: gap }}>
              {renderRow(item as Item)}
            </View>
          )
        }
        ListFooterComponent={rows?.length === 0 ? empty : null}
        contentContainerStyle={CONTENT}
        drawDistance={100}
        onEndReached={rows && onEndReached}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: !holdsPlace }}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </HeaderContext>
  );
}

/** Scrolls like Scroll, but draws a child only as it nears the view. */
export function LongScroll({ ref, children }: { ref?: Ref<ListHandle>; children: ReactNode }) {
  const parts = Children.toArray(children)
    .filter(isValidElement)
    .map((content) => ({ id: String(content.key), content }));
  return (
    <List
      ref={ref}
      rows={parts}
      renderRow={({ content }) => <Spaced>{content}</Spaced>}
      kindOf={({ id }) => id}
      gap={0}
    />
  );
}
