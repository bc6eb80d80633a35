import { conflict, notFound } from "#core/refusal";
import { toIso } from "#core/time";
import { inTransaction } from "../db/database.js";
import { TOPICS } from "../platform/bus.js";
import * as businesses from "../repositories/businesses.js";
import { lockUnfinishedOf } from "../repositories/conversations.js";
import { listMembers, updateMember, upsertMember } from "../repositories/members.js";
import { findUserByEmail, insertUser } from "../repositories/users.js";
import { changeChats } from "./chats/work.js";
import { createPasswordLink, hashPassword } from "./passwords.js";

export const announceMember = (app, { id: memberId, businessId, userId }, removed = false) =>
  app.bus.publish(TOPICS.memberChanged, { businessId, userId, memberId, removed });

export const requireBusiness = async (db, id) => {
  const business = await businesses.findBusiness(db, id);
  if (!business) throw notFound("business");
  return business;
};

export const addBusiness = (app, business) => businesses.insertBusiness(app.db, business);

export const listBusinesses = (app) => businesses.listBusinesses(app.db);

export const changeBusiness = async (app, id, changes) => {
  const business = await businesses.updateBusiness(app.db, id, changes);
  if (!business) throw notFound("business");
  for (const member of await listMembers(app.db, id)) announceMember(app, member);
  return business;
};

export const listTeam = (app, businessId) => listMembers(app.db, businessId);

/** The business is locked, so two changes cannot each count on the other's admin. */
const lockTeam = async (tx, businessId) => {
  if (!(await businesses.lockBusiness(tx, businessId))) throw notFound("business");
  return listMembers(tx, businessId);
};

const memberWith = (team, email) => {
  const member = team.find((candidate) => candidate.email === email);
  if (!member) throw notFound("member");
  return member;
};

const refuseIfLastAdmin = (team, member) => {
  if (member.role === "admin" && team.filter(({ role }) => role === "admin").length === 1) {
    throw conflict("last_admin", "This is the business's last admin. Add another admin first.");
  }
};

/** An existing account keeps its password. One without a password gets a link to set it. */
export const addMember = async (app, { businessId, email, name, role, password }) => {
  const passwordHash = password ? await hashPassword(password) : null;
  const { user, member } = await inTransaction(app.db, async (tx) => {
    if ((await lockTeam(tx, businessId)).some((teammate) => teammate.email === email)) {
      throw conflict("already_member", `${email} is already a member of this business.`);
    }
    const user =
      (await findUserByEmail(tx, email)) ?? (await insertUser(tx, { email, name, passwordHash }));
    const member = await upsertMember(tx, { businessId, userId: user.id, displayName: name, role });
    return { user, member };
  });
  announceMember(app, member);
  const passwordLink = user.passwordHash ? null : await createPasswordLink(app, user.id);
  return { ...member, email, passwordLink };
};

export const changeMember = async (app, { businessId, email }, changes) => {
  const member = await inTransaction(app.db, async (tx) => {
    const team = await lockTeam(tx, businessId);
    const found = memberWith(team, email);
    if (changes.role === "agent") refuseIfLastAdmin(team, found);
    await updateMember(tx, found.id, changes);
    return { ...found, ...changes };
  });
  announceMember(app, member);
  return member;
};

export const removeMember = (app, { businessId, email }) =>
  changeChats(app, async (work) => {
    const team = await lockTeam(work.tx, businessId);
    const member = memberWith(team, email);
    refuseIfLastAdmin(team, member);
    await updateMember(work.tx, member.id, { removedAt: toIso(work.now) });
    for (const chat of work.adopt(await lockUnfinishedOf(work.tx, member.id))) {
      chat.set({ assigneeId: null });
      chat.log("memberLeft", { target: member });
    }
    work.onCommit(() => announceMember(app, member, true));
    return member;
  });
