import { groupBy } from "../groupBy.js";
import { tagOf } from "./content.js";

/** More chats than this in one moment would bury the phone, and ring as one. */
export const MOST_CHATS_AT_ONCE = 10;

const byTime = (a, b) => a.notice.at - b.notice.at;

const isAboutUnread = ({ notice }) => ["message", "snoozeEnded"].includes(notice.kind);

const condenseOwn = (alerts) => {
  const latest = groupBy(alerts.sort(byTime), ({ notice }) => tagOf(notice)).map((all) =>
    all.at(-1),
  );
  const covers = latest.filter(({ notice }) => notice.conversationId).sort(byTime);
  if (covers.length <= MOST_CHATS_AT_ONCE) return latest;
  const { member, notice } = covers.at(-1);
  const kind = covers.every(isAboutUnread) ? "unreadBurst" : "burst";
  return [
    ...latest.filter((alert) => !alert.notice.conversationId),
    { member, covers, notice: { kind, businessId: notice.businessId, at: notice.at } },
  ];
};

/**
 * Of alerts (`{ member, notice, … }`), keeps each member's latest for each chat, and puts one
 * burst, which lists what it `covers`, in place of a flood. Reading settles an "unreadBurst".
 */
export const condense = (alerts) => groupBy(alerts, ({ member }) => member.id).flatMap(condenseOwn);
