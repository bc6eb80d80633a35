import { useState } from "react";
import { REPORT_SPANS } from "#core/reports";
import { SECOND } from "#core/time";
import { useFreshOnFocus } from "../../../hooks/useFreshOnFocus";
import { useResource } from "../../../hooks/useResource";

export const useReport = () => {
  const [days, setDays] = useState(REPORT_SPANS[0]);
  const options = { ...useFreshOnFocus(), refetchInterval: 30 * SECOND };
  return { days, setDays, query: useResource("reports", "/reports", { days }, options) };
};
