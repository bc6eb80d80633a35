import * as z from "zod";
import { LIMITS } from "../limits.js";
import { CHANNELS, VIEWS } from "../views.js";
import { id, instant, paging, webLink, words } from "./common.js";

export const filtersQuery = z.object({
  assignee: z.union([z.enum(["me", "everyone"]), id]).optional(),
  channel: z.enum(CHANNELS).optional(),
  tag: z.string().max(100).optional(),
  unread: z.stringbool().optional(),
});

export const listQuery = filtersQuery.extend({
  view: z.enum(VIEWS).default("mine"),
  q: z.string().trim().max(200).optional(),
  ...paging,
});

export const threadQuery = z.object({ around: id.optional(), ...paging });

// Null says "no assignee" or "no message"; leaving a field out skips its check.
export const seenBody = z.object({
  expectedAssigneeId: id.nullable().optional(),
  lastSeenMessageId: id.nullable().optional(),
});

export const handOverNote = words(LIMITS.handOverNote, "Add a note for your teammate.");

export const assignBody = seenBody.extend({ assigneeId: id.nullable() });

export const handOverBody = seenBody.extend({ assigneeId: id, note: handOverNote });

export const snoozeBody = seenBody.extend({ snoozeUntil: instant });

export const undoBody = z.object({ lastSeq: z.int32().min(1) });

const bulkItems = z.array(seenBody.extend({ id })).min(1).max(LIMITS.bulkConversations);

export const bulkBody = z.discriminatedUnion("action", [
  z.object({ action: z.literal("assign"), items: bulkItems, assigneeId: id.nullable() }),
  z.object({ action: z.literal("handOver"), items: bulkItems, assigneeId: id, note: handOverNote }),
  z.object({ action: z.literal("snooze"), items: bulkItems, snoozeUntil: instant }),
  z.object({
    action: z.enum(["takeOver", "close", "reopen", "read", "markUnread"]),
    items: bulkItems,
  }),
]);

export const linkButton = z.object({
  label: words(LIMITS.linkButtonLabel, "Give the button a label."),
  url: webLink,
});

export const sendBody = seenBody.extend({
  clientId: id,
  direction: z.enum(["out", "note"]).default("out"),
  body: z.string().trim().max(LIMITS.emailText).default(""),
  attachments: z.array(z.object({ id })).max(LIMITS.attachmentsPerMessage).default([]),
  buttons: z.array(linkButton).max(LIMITS.linkButtons.web).default([]),
  templateId: id.nullish(),
  variables: z.unknown().optional(),
  sendAnyway: z.boolean().default(false),
});

export const presenceCommand = z.object({
  conversationId: id.nullable(),
  typing: z.boolean().default(false),
});
