import { randomUUID } from "node:crypto";
import { FILE_TOO_LARGE, LIMITS } from "#core/limits";
import { notFound, tooLarge } from "#core/refusal";
import { shorten, storable } from "#core/text";
import { DAY, toIso } from "#core/time";
import * as stored from "../repositories/files.js";

const MIME_TYPE = /^[\w.+-]{1,60}\/[\w.+-]{1,100}/;
// Long enough for a phone that uploaded a file and then went offline for a holiday.
const UNCLAIMED_FILE_MS = 30 * DAY;

/** A file as a message's `attachments` holds it. */
const toAttachment = ({ id, businessId, name, mime, size }) => ({
  id,
  url: `/api/v1/businesses/${businessId}/files/${id}`,
  name,
  mime,
  size,
});

/** Streams `source` to storage. A message must claim the file, or it is deleted in the end. */
export const storeFile = async (
  app,
  { businessId, conversationId = null, source, name, mime, maxBytes = LIMITS.uploadBytes },
) => {
  const id = randomUUID();
  let size = 0;
  const counted = async function* () {
    for await (const chunk of source) {
      size += chunk.length;
      if (size > maxBytes) throw tooLarge(FILE_TOO_LARGE);
      yield chunk;
    }
  };
  await app.files.write(id, counted());
  const file = {
    id,
    businessId,
    conversationId,
    size,
    name: shorten(storable(name || "file"), 200),
    mime: mime?.toLowerCase().match(MIME_TYPE)?.[0] ?? "application/octet-stream",
    createdAt: toIso(app.clock.now()),
  };
  await stored.insertFile(app.db, file).catch(async (error) => {
    // Without its row, nothing would ever find it again.
    await app.files.remove(id);
    throw error;
  });
  return toAttachment(file);
};

export const requireFile = async (app, businessId, id) => {
  const file = await stored.findFile(app.db, businessId, id);
  if (!file) throw notFound("file");
  return file;
};

/** Ties uploaded files to the conversation, and gives them as attachments in the order asked. */
export const claimAttachments = async (tx, conversation, wanted) => {
  if (wanted.length === 0) return [];
  const files = await stored.claimFiles(
    tx,
    conversation,
    wanted.map(({ id }) => id),
  );
  return wanted.map(({ id }) => {
    const file = files.find((candidate) => candidate.id === id);
    if (!file) throw notFound("file");
    return toAttachment(file);
  });
};

export const discardFiles = async (app, files) => {
  for (const { id } of files) {
    await app.files.remove(id);
    await stored.deleteFile(app.db, id);
  }
};

export const removeUnclaimedFiles = async (app) => {
  const olderThan = toIso(app.clock.now() - UNCLAIMED_FILE_MS);
  await discardFiles(app, await stored.listUnclaimedFiles(app.db, olderThan));
};
