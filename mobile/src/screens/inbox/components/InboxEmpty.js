import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Archive from "lucide-react-native/icons/archive";
import CheckCheck from "lucide-react-native/icons/check-check";
import Inbox from "lucide-react-native/icons/inbox";
import Search from "lucide-react-native/icons/search";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Users from "lucide-react-native/icons/users";
import { EmptyState } from "../../../components/EmptyState";
import { ListSkeleton } from "../../../components/Skeleton";
import { t } from "../../../i18n";

const ICONS = {
  mine: Inbox,
  unassigned: Users,
  waiting: CheckCheck,
  snoozed: AlarmClock,
  closed: Archive,
  search: Search,
  filtered: SlidersHorizontal,
};

export const InboxEmpty = ({ inbox: { view, q, filters, counts, list, ...inbox } }) => {
  if (list.hasNextPage) return <ListSkeleton />;
  const { assignee, ...shared } = filters;
  const filtered = Object.keys(shared).length > 0 || (assignee && (q || view === "mine"));
  const state = (filtered && "filtered") || (q && "search") || view;
  const actions = {
    filtered: { label: t("inbox.filters.clear"), onPress: () => inbox.chooseFilters({}) },
    mine: counts?.unassigned > 0 && {
      label: t("inbox.empty.seeUnassigned"),
      onPress: () => inbox.chooseView("unassigned"),
    },
  };
  return (
    <EmptyState
      icon={ICONS[state]}
      title={t(`inbox.empty.${state}.title`)}
      hint={t(`inbox.empty.${state}.hint`)}
      action={actions[state]}
    />
  );
};
