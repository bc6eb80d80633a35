import { Suspense } from "react";
import { Screen } from "../components/Screen";
import { ListSkeleton } from "../components/Skeleton";
import { lazyComponent } from "../later";

/** Keeps the screen that `part` exports as `name` out of the web app's first download. */
export const lazyScreen = (part, name) => {
  const Loaded = lazyComponent(part, name);
  return function LazyScreen(props) {
    return (
      <Suspense
        fallback={
          <Screen>
            <ListSkeleton />
          </Screen>
        }
      >
        <Loaded {...props} />
      </Suspense>
    );
  };
};
