import path from "node:path";
import * as z from "zod";
import { SHORTEST_KEY } from "./masterKey.js";

const url = (protocol, error) => z.url({ protocol, error });
const webUrl = url(/^https?$/, "must start with http:// or https://").transform((text) =>
  text.replace(/\/+$/, ""),
);

const settings = z.object({
  PORT: z
    .string()
    .refine((text) => /^\d+$/.test(text) && text <= 65535, "must be a number from 0 to 65535")
    .transform(Number)
    .default(4000),
  HOST: z.union([z.ipv6(), z.hostname()], "must be an address or host name").default("127.0.0.1"),
  PUBLIC_URL: webUrl.optional(),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: url(/^postgres(ql)?$/, "must start with postgres://").optional(),
  SECRET_KEY: z
    .string()
    .min(SHORTEST_KEY, `must have at least ${SHORTEST_KEY} characters`)
    .optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: webUrl.optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  WHATSAPP_API_URL: webUrl.default("https://graph.facebook.com/v26.0"),
  SMTP_URL: url(/^smtps?$/, "must start with smtp:// or smtps://").optional(),
  MAIL_FROM: z.email("must be an email address").optional(),
  WEB_PUSH: z.stringbool("must be on or off").default(true),
  SENTRY_DSN: url(/^https?$/, "must be the address that Sentry gives").optional(),
  TRUST_PROXY: z.string().default("loopback"),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

const S3_NEEDS = ["S3_BUCKET", "S3_ENDPOINT", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"];

// With only some of them, files would quietly go to the local disk.
const wholeSettings = settings.superRefine((values, context) => {
  const missing = S3_NEEDS.filter((name) => !values[name]);
  for (const name of missing.length < S3_NEEDS.length ? missing : []) {
    context.addIssue({ path: [name], message: "must be set with the other S3 settings" });
  }
});

export const originOf = (host, port) => {
  const reachable = ["0.0.0.0", "::"].includes(host) ? "127.0.0.1" : host;
  return `http://${reachable.includes(":") ? `[${reachable}]` : reachable}:${port}`;
};

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, next) => next.toUpperCase());

/** The settings under camel-case names: `DATA_DIR` is `dataDir`. */
export const readConfig = (environment) => {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = wholeSettings.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path: [name], message }) => `${name}: ${message}`);
    throw new Error(problems.join("\n"));
  }
  const config = Object.fromEntries(
    Object.entries(data).map(([name, value]) => [camelCase(name), value]),
  );
  return {
    ...config,
    dataDir: path.resolve(config.dataDir),
    publicUrl: config.publicUrl ?? originOf(config.host, config.port),
  };
};
