import { Button } from "./Button";

/** Loads a query's next page, for a list that sits inside a scrolling page. */
export const MoreButton = ({ query, label }) =>
  query.hasNextPage && (
    <Button
      kind="link"
      label={label}
      busy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
