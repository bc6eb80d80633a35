import { sql } from "kysely";
import { columnSet } from "./columns.js";

const DECISION = columnSet("notification_decisions", [
  ...["memberId", "tag", "conversationId", "notice", "reason", "notify", "pushOutcome"],
  "decidedAt",
]);

/** Instances write in any order, so a row gives way only to a later decision or a later outcome. */
export const upsertDecisions = (db, decisions) =>
  sql`
    insert into notification_decisions as d (${DECISION.list})
    select ${DECISION.list} from ${DECISION.records(decisions)} order by member_id, tag
    on conflict (member_id, tag) do update set ${DECISION.assignFrom("excluded")}
    where excluded.decided_at > d.decided_at
      or excluded.decided_at = d.decided_at
        and excluded.push_outcome is distinct from 'queued'
        and d.push_outcome is distinct from 'accepted'`.execute(db);

export const listDecisions = async (db, memberId, limit) => {
  const { rows } = await sql`
    select d.tag as id, d.conversation_id, p.name as contact_name, d.notice->>'kind' as kind,
      d.notify, d.reason, d.push_outcome, d.decided_at
    from notification_decisions d
    left join conversations c on c.id = d.conversation_id
    left join contacts p on p.id = c.contact_id
    where d.member_id = ${memberId} and (d.conversation_id is null or c.id is not null)
    order by d.decided_at desc, d.tag limit ${limit}`.execute(db);
  return rows;
};

export const listNotifiedSince = (db, memberIds, since, limit) =>
  db
    .selectFrom("notificationDecisions")
    .select(["memberId", "notice"])
    .where(sql`member_id = any(${memberIds}) and notify and decided_at > ${since}`)
    .orderBy("decidedAt", "desc")
    .limit(limit)
    .execute();

export const trimDecisions = (db, { keep, before }) =>
  sql`
    delete from notification_decisions where (member_id, tag) in (
      select member_id, tag from (
        select member_id, tag, decided_at,
          row_number() over (partition by member_id order by decided_at desc) as place
        from notification_decisions
      ) ranked where place > ${keep} or decided_at < ${before}
    )`.execute(db);
