import { randomUUID } from "node:crypto";
import { text } from "node:stream/consumers";

export const name = "Files";

export const check = async ({ config, files }) => {
  const id = randomUUID();
  await files.write(id, [Buffer.from(id)]);
  const readBack = await text(await files.read(id)).finally(() => files.remove(id));
  if (readBack !== id) throw new Error("A test file came back changed.");
  const place = config.s3Bucket ? `the bucket ${config.s3Bucket}` : config.dataDir;
  return [{ name, status: "ok", detail: `A test file was written to ${place} and read back.` }];
};
