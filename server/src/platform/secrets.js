import crypto from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";

export const KEY_FILE = "secret.key";

export const randomToken = () => crypto.randomBytes(32).toString("base64url");

export const hashToken = (token) => crypto.createHash("sha256").update(token).digest("base64url");

export const sameSecret = (a, b) =>
  crypto.timingSafeEqual(Buffer.from(hashToken(a)), Buffer.from(hashToken(b)));

const readOrCreateMasterKey = async (dataDir) => {
  const file = path.join(dataDir, KEY_FILE);
  const existing = await fs.readFile(file, "utf8").catch((error) => {
    if (error.code !== "ENOENT") throw error;
  });
  if (existing) return existing.trim();
  // Linking fails if another process got there first, so all end up with one whole key.
  const draft = `${file}.${crypto.randomUUID()}`;
  await fs.writeFile(draft, randomToken(), { mode: 0o600, flush: true });
  await fs.link(draft, file).catch((error) => {
    if (error.code !== "EEXIST") throw error;
  });
  await fs.rm(draft);
  return fs.readFile(file, "utf8");
};

/** Every key of the installation derives from one that is made on the first start. */
export const loadSecrets = async (dataDir) => {
  const masterKey = await readOrCreateMasterKey(dataDir);
  const keyFor = (purpose) => Buffer.from(crypto.hkdfSync("sha256", masterKey, "", purpose, 32));
  const sealingKey = keyFor("sealed values");
  return {
    keyFor,
    sign: (purpose, text) =>
      crypto.createHmac("sha256", keyFor(purpose)).update(text).digest("base64url"),
    seal: (value) => {
      const nonce = crypto.randomBytes(12);
      const cipher = crypto.createCipheriv("aes-256-gcm", sealingKey, nonce);
      const sealed = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), sealed]).toString("base64");
    },
    unseal: (text) => {
      const bytes = Buffer.from(text, "base64");
      const decipher = crypto.createDecipheriv("aes-256-gcm", sealingKey, bytes.subarray(0, 12));
      decipher.setAuthTag(bytes.subarray(12, 28));
      return JSON.parse(Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]));
    },
  };
};
