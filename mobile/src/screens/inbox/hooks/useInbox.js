import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { countsQuery, viewQuery } from "../../../api/inbox/cache";
import { useBusiness } from "../../../hooks/useBusiness";
import { useDebounced } from "../../../hooks/useDebounced";
import { usePagedResource } from "../../../hooks/useResource";
import { selectView, viewChosen } from "../../../store/inbox";

// A chat that moved while pages were loading can be in two of them.
const distinctRows = ({ pages }) => [
  ...new Map(pages.flatMap(({ items }) => items).map((row) => [row.id, row])).values(),
];

export const useInbox = () => {
  const business = useBusiness();
  const { businessId } = business;
  const dispatch = useDispatch();
  const view = useSelector((state) => selectView(state, businessId));
  const [typed, setTyped] = useState("");
  const q = useDebounced(typed.trim());

  const counts = useQuery(countsQuery(business));
  const rows = useInfiniteQuery({ ...viewQuery(business, view), select: distinctRows });
  const hits = usePagedResource(
    "search",
    "/conversations",
    { q },
    { enabled: q !== "", gcTime: 0 },
  );

  return {
    view,
    typed,
    setTyped,
    searching: q !== "",
    counts: counts.data,
    list: q ? hits : rows,
    chooseView: (next) => dispatch(viewChosen({ businessId, view: next })),
  };
};
