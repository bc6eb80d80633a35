import { Suspense } from "react";
import { ListSkeleton } from "../../../components/Skeleton";
import { lazyComponent } from "../../../later";

// The forms' schemas need zod, which stays out of the web app's first download.
const lazyForm = (name) => {
  const Form = lazyComponent("chatForms", name);
  return function LazyForm(props) {
    return (
      <Suspense fallback={<ListSkeleton rows={3} />}>
        <Form {...props} />
      </Suspense>
    );
  };
};

export const HandOverForm = lazyForm("HandOverForm");

export const LinkButtonForm = lazyForm("LinkButtonForm");
