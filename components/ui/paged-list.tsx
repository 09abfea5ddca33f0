import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { RefreshControl, ScrollView, View } from "react-native";

import { getVisibleData, QueryFallback, type QueryState } from "@/components/ui/query-view";
import { Section } from "@/components/ui/section";
import type { SkeletonLayout } from "@/components/ui/skeleton";
import { Spinner } from "@/components/ui/spinner";
import { useAction } from "@/hooks/use-action";
import { useTheme } from "@/hooks/use-theme";
import { flattenPages, type Pages } from "@/lib/domain/pages";

// A search field above the list opens the keyboard, which covers the last rows.
const KEYBOARD_PROPS = {
  keyboardShouldPersistTaps: "handled",
  keyboardDismissMode: "on-drag",
} as const;

interface PagedQuery<Item> extends QueryState<Pages<Item>> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** Completes "We couldn’t load …". */
  resourceName: string;
  skeleton?: SkeletonLayout;
  renderItem: (item: Item) => ReactElement;
  /** A title is shown wherever it differs from the previous item's. */
  getSectionTitle?: (item: Item) => string;
  /** Filters or sorts the loaded items. */
  selectItems?: (items: Item[]) => Item[];
  header?: ReactNode;
  emptyState: ReactNode;
}

/** A virtualised list with paging, pull to refresh, and loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  resourceName,
  skeleton = "cards",
  renderItem,
  getSectionTitle,
  selectItems = (items) => items,
  header,
  emptyState,
}: PagedListProps<Item>) {
  const { colors } = useTheme();
  const refresh = useAction(async () => query.refetch());
  const data = getVisibleData(query);
  const items = selectItems(flattenPages(data));

  function renderRow(item: Item, previousItem: Item | undefined) {
    const title = getSectionTitle?.(item);
    const isNewSection =
      title !== undefined && (!previousItem || getSectionTitle?.(previousItem) !== title);
    return (
      <View className="gap-2.5 px-gutter pb-stack">
        {isNewSection && <Section title={title} />}
        {renderItem(item)}
      </View>
    );
  }

  const refreshControl = (
    <RefreshControl refreshing={refresh.isBusy} onRefresh={refresh.run} tintColor={colors.accent} />
  );
  const fallback = (
    <View className="grow px-gutter">
      {data ? (
        emptyState
      ) : (
        <QueryFallback query={query} resourceName={resourceName} skeleton={skeleton} />
      )}
    </View>
  );
  if (items.length === 0 && !header) {
    return (
      <ScrollView
        tabIndex={0}
        refreshControl={refreshControl}
        contentContainerClassName="grow pt-1.5"
        {...KEYBOARD_PROPS}
      >
        {fallback}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderRow(item, items[index - 1])}
      ListHeaderComponent={
        <View className={header ? "gap-stack px-gutter pb-stack pt-1.5" : "pt-1.5"}>{header}</View>
      }
      ListEmptyComponent={fallback}
      ListFooterComponent={<View className="h-12">{query.isFetchingNextPage && <Spinner />}</View>}
      onEndReached={() => {
        if (query.hasNextPage) query.fetchNextPage();
      }}
      refreshControl={refreshControl}
      {...KEYBOARD_PROPS}
      // By default a new first row would be inserted out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
