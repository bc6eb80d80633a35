// A notice is something that happened. A decision is `{ member, notice, conversation, notify,
// reason }`, and an alert is a decision to notify.
import { EVENTS } from "#core/events";
import { groupBy } from "#core/groupBy";
import { condense } from "#core/notifications/bursts";
import { composeNotification, tagOf } from "#core/notifications/content";
import { decide, NOT_INVOLVED } from "#core/notifications/decide";
import { isDealtWith } from "#core/notifications/standing";
import { ROOMS, TOPICS } from "../../platform/bus.js";
import { listChatsIn } from "../../repositories/notifiedChats.js";
import { audienceOf } from "./audience.js";

/** The decisions on the notices of one transaction. */
export const decideOnNotices = async (app, tx, { notices, chats, now }) => {
  const audience = audienceOf(app);
  const changed = new Map(chats.map(({ conversation }) => [conversation.id, conversation]));
  const decisions = [];
  for (const ofBusiness of groupBy(notices, ({ businessId }) => businessId)) {
    const [{ businessId }] = ofBusiness;
    const members = await audience.membersOf(tx, businessId);
    const viewers = audience.viewersIn(businessId);
    // Notices are stored in jobs and decisions, so they go on without anything a customer wrote.
    for (const { message: _, conversation: unchanged, ...facts } of ofBusiness) {
      const notice = { ...facts, at: now };
      const conversation = unchanged ?? changed.get(notice.conversationId);
      const here = viewers.filter(({ conversationId }) => conversationId === notice.conversationId);
      for (const member of members) {
        const viewing = here.some(({ memberId }) => memberId === member.id);
        const decision = decide({ notice, conversation, member, viewing, now });
        if (decision !== NOT_INVOLVED)
          decisions.push({ member, notice, conversation, ...decision });
      }
    }
  }
  return decisions;
};

/** Decides afresh on earlier alerts (`{ member, notice }`), as chats and settings now stand. */
export const decideAgain = async (app, alerts) => {
  const distinct = (field) => [...new Set(alerts.flatMap(({ notice }) => notice[field] ?? []))];
  const chats = await listChatsIn(app.db, distinct("businessId"), distinct("conversationId"));
  const byId = new Map(chats.map((chat) => [chat.id, chat]));
  return alerts.map((alert) => {
    const { notice, member } = alert;
    const conversation = byId.get(notice.conversationId);
    if (notice.conversationId && isDealtWith(notice.kind, conversation, member)) {
      return { ...alert, notify: false, reason: "dealtWith" };
    }
    const decision = decide({ notice, conversation, member, now: app.clock.now() });
    return { ...alert, conversation, ...decision };
  });
};

const wordingOf = ({ notice, reason, member }) =>
  `${tagOf(notice)} ${notice.kind} ${notice.kind === "assignment" && reason} ${member.notifications.showText}`;

/** Tells every app that is running, with one event for all who get the same words. */
export const emitAlerts = (app, alerts) => {
  const events = groupBy(condense(alerts), wordingOf).map((same) => ({
    room: same.map(({ member }) => ROOMS.user(member.userId)),
    event: EVENTS.notification,
    payload: composeNotification(same[0]),
  }));
  if (events.length > 0) app.bus.publish(TOPICS.emit, events);
};
