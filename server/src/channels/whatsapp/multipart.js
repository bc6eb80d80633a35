import { randomUUID } from "node:crypto";

/** Fetch options that stream `fields` and one file. FormData would hold the file in memory. */
export const streamedForm = (fields, { name, mime, size, source }) => {
  const boundary = randomUUID();
  const part = (field) => `--${boundary}\r\nContent-Disposition: form-data; name="${field}"`;
  const head = Buffer.from(
    [
      ...Object.entries(fields).flatMap(([field, value]) => [part(field), "", value]),
      `${part("file")}; filename="${name.replace(/[^\w.-]/g, "_")}"`,
      `Content-Type: ${mime}\r\n\r\n`,
    ].join("\r\n"),
  );
  const tail = Buffer.from(`\r\n--${boundary}--\r\n`);
  const bytes = async function* () {
    yield head;
    yield* source;
    yield tail;
  };
  return {
    headers: {
      "content-type": `multipart/form-data; boundary=${boundary}`,
      "content-length": String(head.length + size + tail.length),
    },
    body: bytes(),
    duplex: "half",
    // With a window, fetch keeps a copy of the body in case it has to send it again.
    window: null,
  };
};
