// Each open tab holds a lease in the database, which its server renews. A visitor has gone when
// their last lease runs out, so it does not matter which servers they used or whether one died.
import { SECOND, toIso } from "#core/time";
import { perApp } from "../../platform/modules.js";
import * as stored from "../../repositories/visitorTabs.js";
import { changeChats } from "../chats/work.js";
import { chatOf } from "./sessions.js";

export const RENEW_EVERY_MS = 20 * SECOND;
const LEASE_MS = 50 * SECOND;
// Long enough for the next page of the website to load.
const GRACE_MS = 8 * SECOND;

/** The tabs that hold a lease through this server: socket id to visitor. */
const tabsHere = perApp(() => new Map());

const leaseFrom = (now, ms) => ({ seenAt: toIso(now), expiresAt: toIso(now + ms) });

/** Without a `tabId`, as for a message that came over HTTP, it counts only for a moment. */
export const markSeen = ({ tx, now }, chat, tabId) => {
  const { id: conversationId, businessId } = chat.conversation;
  const { visitorLeftAt: _, ...details } = chat.conversation.details;
  chat.set({ details });
  const lease = leaseFrom(now, tabId ? LEASE_MS : GRACE_MS);
  return stored.saveTab(tx, { id: tabId ?? conversationId, businessId, conversationId, ...lease });
};

const takeLease = async (app, tabId, visitor) => {
  const found = await chatOf(app, visitor);
  if (!found) return void tabsHere(app).delete(tabId);
  await changeChats(app, async (work) => {
    const [chat] = await work.lockAll(visitor.businessId, [found.id]);
    if (chat) await markSeen(work, chat, tabId);
  });
};

export const tabOpened = async (app, tabId, visitor) => {
  if (tabsHere(app).has(tabId)) return;
  tabsHere(app).set(tabId, visitor);
  await takeLease(app, tabId, visitor);
};

export const tabClosed = async (app, tabId) => {
  if (!tabsHere(app).delete(tabId)) return;
  await stored.renewTabs(app.db, [tabId], leaseFrom(app.clock.now(), GRACE_MS));
};

/** For a server that stops: its visitors keep their leases while they find another. */
export const forgetTabs = (app) => tabsHere(app).clear();

export const renewLeases = async (app) => {
  const tabs = tabsHere(app);
  if (tabs.size === 0) return;
  const ids = [...tabs.keys()];
  const held = new Set(await stored.renewTabs(app.db, ids, leaseFrom(app.clock.now(), LEASE_MS)));
  // A lease can run out under an open tab while the database is unreachable.
  for (const id of ids) if (!held.has(id) && tabs.has(id)) await takeLease(app, id, tabs.get(id));
};

export const markDeparted = async (app) => {
  const due = await stored.listChatsWithExpiredTabs(app.db, toIso(app.clock.now()));
  for (const { businessId, conversationId } of due) {
    await changeChats(app, async (work) => {
      const [chat] = await work.lockAll(businessId, [conversationId]);
      const visitorLeftAt = await stored.dropExpiredTabs(work.tx, conversationId, toIso(work.now));
      if (visitorLeftAt) chat.set({ details: { ...chat.conversation.details, visitorLeftAt } });
    });
  }
};
