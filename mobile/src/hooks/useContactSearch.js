import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { useDebounced } from "./useDebounced";
import { useFreshOnFocus } from "./useFreshOnFocus";
import { usePagedResource } from "./useResource";

/** The contacts that match `text`, and `params` such as a tag. */
export const useContactSearch = (params) => {
  const [text, setText] = useState("");
  const q = useDebounced(text.trim()) || undefined;
  const query = usePagedResource(
    "contacts",
    "/contacts",
    { ...params, q },
    { ...useFreshOnFocus(), placeholderData: keepPreviousData },
  );
  return { text, setText, query };
};
