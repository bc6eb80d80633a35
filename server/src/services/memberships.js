import { notFound } from "#core/refusal";
import { updateMember } from "../repositories/members.js";
import { listMemberships } from "../repositories/memberships.js";
import { announceMember } from "./team.js";

export const membershipsOf = (app, userId) => listMemberships(app.db, userId);

export const changeMembership = async (app, userId, id, changes) => {
  const membership = (await membershipsOf(app, userId)).find((candidate) => candidate.id === id);
  if (!membership) throw notFound("membership");
  if (Object.keys(changes).length === 0) return membership;
  await updateMember(app.db, id, changes);
  announceMember(app, { ...membership, userId });
  return { ...membership, ...changes };
};
