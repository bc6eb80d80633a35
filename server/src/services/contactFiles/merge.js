import { createHash, randomUUID } from "node:crypto";
import { CONTACT_LIMITS } from "#core/schemas/contacts";

/** The same for each import of one exported contact, which may have no address to be known by. */
const idForExported = (businessId, exportId) =>
  createHash("sha256")
    .update(`${businessId} ${exportId}`)
    .digest("hex")
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");

/** The ids under which the business may already hold an exported contact. */
export const idsOf = (businessId, { exportId }) =>
  exportId ? [exportId, idForExported(businessId, exportId)] : [];

/** An import fills gaps, adds tags and sets an opt-out. It replaces only a name that nobody chose. */
const additionsTo = (stored, given, isFree) => {
  const tags = [...new Set([...stored.tags, ...given.tags])];
  const { name, phone, email, notes } = given;
  return {
    ...(name && name !== stored.name && !stored.namedByTeam && { name, namedByTeam: true }),
    ...(phone && !stored.phone && isFree.phone && { phone }),
    ...(email &&
      !stored.email &&
      isFree.email && { email, typedEmail: given.emailUnverified ? email : null }),
    ...(tags.length > stored.tags.length && { tags }),
    ...(notes && !stored.notes && { notes }),
    ...(given.optedOut && !stored.optedOut && { optedOut: true }),
  };
};

const EMPTY = {
  phone: null,
  email: null,
  tags: [],
  notes: "",
  optedOut: false,
  namedByTeam: false,
};

/**
 * Merges rows, one after another, into the `held` contacts, each of which lists the WhatsApp `keys`
 * that it is known by. Gives the contacts `added` and `changed`, and each row's outcome: a
 * `contactId` with its `effect`, or the `reason` for skipping it.
 */
export const mergeRows = ({ businessId, createdAt }, held, rows) => {
  const known = new Map();
  const remember = (contact) => {
    const email = contact.email !== contact.typedEmail && contact.email;
    for (const key of [contact.id, contact.phone, email, ...contact.keys])
      if (key && !known.has(key)) known.set(key, contact);
  };
  held.forEach(remember);
  const find = (keys) => keys.map((key) => known.get(key)).find(Boolean);
  const [added, changed] = [new Set(), new Set()];

  const mergeRow = ({ contact: given, spellings }) => {
    const ids = idsOf(businessId, given);
    const byPhone = find([...spellings.phones, ...spellings.keys]);
    const byEmail = given.emailUnverified ? undefined : known.get(given.email);
    const found = find(ids) ?? byPhone ?? (given.phone && byEmail?.phone ? undefined : byEmail);
    if (!found && byEmail)
      return { reason: `${given.email} belongs to ${byEmail.name}, who has another phone number.` };

    const id = found?.id ?? ids[1] ?? randomUUID();
    const contact = found ?? {
      ...EMPTY,
      id,
      businessId,
      createdAt,
      name: given.phone ?? given.email,
      keys: [],
    };
    const isFree = { phone: !byPhone || byPhone === contact, email: !byEmail };
    const additions = additionsTo(contact, given, isFree);
    if (additions.tags?.length > CONTACT_LIMITS.tags)
      return { reason: `${contact.name} would have more than ${CONTACT_LIMITS.tags} tags.` };
    if (found && Object.keys(additions).length === 0) return { contactId: id, effect: "unchanged" };
    remember(Object.assign(contact, additions));
    (found && !added.has(contact) ? changed : added).add(contact);
    return { contactId: id, effect: found ? "updated" : "added" };
  };

  const outcomes = rows.map((item) => ({ row: item.row, ...mergeRow(item) }));
  return { outcomes, added: [...added], changed: [...changed] };
};
