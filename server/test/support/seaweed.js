import { spawn } from "node:child_process";
import { once } from "node:events";
import { CreateBucketCommand, ListObjectsV2Command, S3Client } from "@aws-sdk/client-s3";
import { findProgram, freePort, removeFolder, scratchFolder } from "./programs.js";
import { until } from "./until.js";

export const weed = findProgram("weed");

/** SeaweedFS on loopback with one bucket. `settings` points a server at it. */
export const startBucket = async () => {
  const folder = scratchFolder();
  const credentials = { accessKeyId: "test-key", secretAccessKey: "test-secret" };
  const ports = {};
  for (const part of ["master", "volume", "filer", "s3"]) {
    for (const name of [`${part}.port`, `${part}.port.grpc`]) ports[name] = await freePort();
  }
  const options = {
    ...ports,
    dir: folder,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    s3: true,
    "s3.port.iceberg": 0,
    "master.telemetry": false,
    "master.volumeSizeLimitMB": 100,
    "volume.minFreeSpace": 0,
  };
  const child = spawn(
    weed,
    ["server", ...Object.entries(options).map(([name, value]) => `-${name}=${value}`)],
    {
      cwd: folder,
      stdio: "ignore",
      env: {
        AWS_ACCESS_KEY_ID: credentials.accessKeyId,
        AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      },
    },
  );
  const endpoint = `http://127.0.0.1:${ports["s3.port"]}`;
  const client = new S3Client({ endpoint, region: "us-east-1", forcePathStyle: true, credentials });
  const close = async () => {
    if (child.kill("SIGKILL")) await once(child, "exit");
    removeFolder(folder);
  };
  const Bucket = "inbox";
  await until(() => client.send(new CreateBucketCommand({ Bucket })), 120_000).catch(
    async (error) => {
      await close();
      throw error;
    },
  );
  return {
    settings: {
      S3_BUCKET: Bucket,
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    count: async () => (await client.send(new ListObjectsV2Command({ Bucket }))).KeyCount,
    close,
  };
};
