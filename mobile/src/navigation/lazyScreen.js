import { lazy, Suspense } from "react";
import { Screen } from "../components/Screen";
import { ListSkeleton } from "../components/Skeleton";

/** Keeps the screen exported as `name` out of the web app's first download. */
export const lazyScreen = (load, name) => {
  const Loaded = lazy(async () => ({ default: (await load())[name] }));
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
