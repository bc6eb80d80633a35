import contentDisposition from "content-disposition";
import { inertType } from "#core/files";

/** Streams a stored file as a download that cannot act as a page of ours. */
export const sendFile = async (app, reply, { id, name, mime, size }) =>
  reply
    .headers({
      "content-type": inertType(mime),
      "content-length": size,
      "content-disposition": contentDisposition(name),
      "content-security-policy": "default-src 'none'; sandbox",
      "cross-origin-resource-policy": "cross-origin",
      "cache-control": "private, no-store",
    })
    .send(await app.files.read(id));
