import CloudOff from "lucide-react-native/icons/cloud-off";
import { describeError } from "../api/errors";
import { t } from "../i18n";
import { EmptyState } from "./EmptyState";
import { ListSkeleton } from "./Skeleton";

/** `children(data)` once the query has any; until then a skeleton, or its error with Retry. */
export const QueryState = ({ query, skeleton = <ListSkeleton />, children }) => {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError && !query.isPaused) return skeleton;
  return (
    <EmptyState
      icon={CloudOff}
      title={t("common.loadFailed")}
      hint={query.isPaused ? t("common.notCached") : describeError(query.error)}
      action={{ label: t("common.retry"), onPress: () => query.refetch() }}
    />
  );
};
