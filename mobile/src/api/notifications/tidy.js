import { QueryObserver } from "@tanstack/react-query";
import { EVENTS } from "#core/events";
import { LIMITS } from "#core/limits";
import { badgeCount, isDealtWith } from "#core/notifications/standing";
import { pushGateway } from "../../device/push/gateway";
import { MEMBERSHIPS_KEY } from "../keys";
import { membershipsQuery } from "../memberships";
import { quietly } from "./quietly";

const SETTLE_MS = 700;

const SETTLED_WHEN = {
  summary: ({ waitingCount }) => waitingCount === 0,
  unreadBurst: ({ unreadCount }) => unreadCount === 0,
  channelDown: ({ channelProblems }) => channelProblems.length === 0,
};

const clearDealtWith = async ({ api }, memberships) => {
  const shown = (await pushGateway.shown()).slice(0, LIMITS.pageSize);
  const ids = shown.map(({ conversationId }) => conversationId).filter(Boolean);
  const chats = ids.length > 0 ? (await api.post("/notifications/chats", { ids })).items : [];
  const settled = shown.filter(({ kind, businessId, conversationId }) => {
    const membership = memberships.find((each) => each.businessId === businessId);
    if (!membership) return true;
    if (!conversationId) return SETTLED_WHEN[kind]?.(membership);
    const chat = chats.find(({ id }) => id === conversationId);
    return isDealtWith(kind, chat, membership);
  });
  // A newer notification may have taken one's place while the server answered.
  const same = (await pushGateway.shown()).filter(({ tag, at }) =>
    settled.some((old) => old.tag === tag && old.at === at),
  );
  await pushGateway.clear(same.map(({ tag }) => tag));
};

/** Keeps the icon's badge true, and removes notifications that have nothing left to tell. */
export const tidyTray = (account) => {
  const { live, queryClient } = account;
  const memberships = () => queryClient.getQueryData(MEMBERSHIPS_KEY);
  let timer = null;

  const tidy = quietly(async () => {
    timer = null;
    if (!memberships() || queryClient.isFetching({ queryKey: MEMBERSHIPS_KEY })) return;
    await pushGateway.setBadge(badgeCount(memberships()));
    await clearDealtWith(account, memberships());
  });
  const tidySoon = () => void (timer ??= setTimeout(tidy, SETTLE_MS));

  const clearWhatIsInView = async ({ businessId, viewers }) => {
    const me = memberships()?.find((each) => each.businessId === businessId);
    const mine = viewers.filter(({ memberId }) => memberId === me?.id);
    if (mine.length > 0) await pushGateway.clear(mine.map(({ conversationId }) => conversationId));
  };

  return [
    // Also keeps the memberships fresh while no screen is mounted.
    new QueryObserver(queryClient, membershipsQuery(account)).subscribe(tidySoon),
    live.on(EVENTS.conversationUpdated, tidySoon),
    live.on(EVENTS.presenceChanged, quietly(clearWhatIsInView)),
    () => clearTimeout(timer),
  ];
};
