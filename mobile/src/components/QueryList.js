import { useState } from "react";
import { FlatList } from "react-native";
import { ListCell } from "../device/ListCell";
import { useColors } from "../theme";
import { QueryState } from "./QueryState";
import { RefreshControl } from "./RefreshControl";
import { ListSkeleton } from "./Skeleton";

/** A query's items with every state of a list: loading, failed, empty, paging and refreshing. */
export const QueryList = ({ query, renderRow, empty, ...list }) => {
  const [pulled, setPulled] = useState(false);
  const { accentText, surface } = useColors();
  const refresh = () => {
    setPulled(true);
    query.refetch().finally(() => setPulled(false));
  };
  return (
    <QueryState query={query}>
      {(items) => (
        <FlatList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderRow(item)}
          CellRendererComponent={ListCell}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: 16 }}
          keyboardShouldPersistTaps="handled"
          onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
          refreshControl={
            <RefreshControl
              // Offline, the refetch waits for the network.
              refreshing={pulled && !query.isPaused}
              onRefresh={refresh}
              tintColor={accentText}
              colors={[accentText]}
              progressBackgroundColor={surface}
            />
          }
          ListEmptyComponent={empty}
          ListFooterComponent={query.isFetchingNextPage ? <ListSkeleton rows={1} /> : null}
          {...list}
        />
      )}
    </QueryState>
  );
};
