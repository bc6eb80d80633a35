import MessagesSquare from "lucide-react-native/icons/messages-square";
import { EmptyState } from "../../../components/EmptyState";
import { t } from "../../../i18n";

export const NoChatOpen = () => (
  <EmptyState
    icon={MessagesSquare}
    title={t("inbox.empty.pane.title")}
    hint={t("inbox.empty.pane.hint")}
  />
);
