import { useMembers } from "../../../hooks/useResource";
import { t } from "../../../i18n";

/** Gives a member's name from their id, or a plain word for one who has left. */
export const useNameOf = () => {
  const members = useMembers().data;
  return (memberId) =>
    members?.find(({ id }) => id === memberId)?.displayName ?? t("inbox.teammate");
};
