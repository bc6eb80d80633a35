import { tagOf } from "#core/notifications/content";
import { DAY, toIso } from "#core/time";
import { perApp } from "../../platform/modules.js";
import * as stored from "../../repositories/notificationDecisions.js";

const KEPT_FOR_MEMBER = 50;
const KEPT_MS = 30 * DAY;

const toRow = ({ member, notice, notify, reason, pushOutcome = null }) => ({
  memberId: member.id,
  tag: tagOf(notice),
  conversationId: notice.conversationId,
  decidedAt: toIso(notice.at),
  ...{ notice, notify, reason, pushOutcome },
});

/** Gathers decisions in memory, so that a flood of messages costs one small write now and then. */
export const decisionLogOf = perApp((app) => {
  let pending = new Map();
  let writing = Promise.resolve();

  const record = (decision) => {
    const { member, notice } = decision;
    if (!pending.has(member.id)) pending.set(member.id, new Map());
    const latest = pending.get(member.id);
    const tag = tagOf(notice);
    if (latest.get(tag)?.notice.at > notice.at) return;
    latest.delete(tag);
    latest.set(tag, decision);
    if (latest.size > KEPT_FOR_MEMBER) latest.delete(latest.keys().next().value);
  };

  const write = async () => {
    const rows = [...pending.values()].flatMap((latest) => [...latest.values()].map(toRow));
    pending = new Map();
    if (rows.length > 0) await stored.upsertDecisions(app.db, rows);
  };

  return { record, flush: () => (writing = writing.then(write, write)) };
});

export const recentDecisions = async (app, member) => {
  await decisionLogOf(app).flush();
  return stored.listDecisions(app.db, member.id, KEPT_FOR_MEMBER);
};

export const trimDecisions = (app) =>
  stored.trimDecisions(app.db, { keep: KEPT_FOR_MEMBER, before: toIso(app.clock.now() - KEPT_MS) });
