import { Readable } from "node:stream";
import { DeleteObjectCommand, GetObjectCommand, S3Client } from "@aws-sdk/client-s3";
import { Upload } from "@aws-sdk/lib-storage";
import { SECOND } from "#core/time";

/** The file store, on S3-compatible storage. */
export const inBucket = (config) => {
  const client = new S3Client({
    endpoint: config.s3Endpoint,
    region: config.s3Region,
    forcePathStyle: true,
    credentials: { accessKeyId: config.s3AccessKeyId, secretAccessKey: config.s3SecretAccessKey },
    requestHandler: { connectionTimeout: 10 * SECOND, socketTimeout: 60 * SECOND },
    // Many compatible stores do not know the checksums that the library adds by default.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
  });
  const object = (id) => ({ Bucket: config.s3Bucket, Key: `files/${id}` });
  return {
    // One 5 MB part at a time is all that sits in memory.
    write: (id, source) =>
      new Upload({
        client,
        queueSize: 1,
        params: { ...object(id), Body: Readable.from(source, { objectMode: false }) },
      }).done(),
    read: async (id) => (await client.send(new GetObjectCommand(object(id)))).Body,
    remove: (id) => client.send(new DeleteObjectCommand(object(id))),
    // Unfinished multipart uploads are for the bucket's lifecycle rule to clear.
    removeDrafts: async () => {},
  };
};
