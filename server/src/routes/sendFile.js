import contentDisposition from "content-disposition";

// Only types that a browser shows or plays, and never runs, keep their own name.
const INERT_TYPE =
  /^(image\/(jpeg|png|gif|webp)|(audio|video)\/(mp4|mpeg|ogg|aac|amr|3gpp|webm|wav))$/;

/** Streams a stored file as a download that cannot act as a page of ours. */
export const sendFile = async (app, reply, { id, name, mime, size }) =>
  reply
    .headers({
      "content-type": INERT_TYPE.test(mime) ? mime : "application/octet-stream",
      "content-length": size,
      "content-disposition": contentDisposition(name),
      "content-security-policy": "default-src 'none'; sandbox",
      "cross-origin-resource-policy": "cross-origin",
      "cache-control": "private, no-store",
    })
    .send(await app.files.read(id));
