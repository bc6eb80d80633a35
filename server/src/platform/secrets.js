import crypto from "node:crypto";

export const randomToken = () => crypto.randomBytes(32).toString("base64url");

export const hashToken = (token) => crypto.createHash("sha256").update(token).digest("base64url");

/** Only the length can be told from the time taken, and each kind of secret has one length. */
export const sameSecret = (given, right) => {
  const [a, b] = [Buffer.from(given), Buffer.from(right)];
  return a.length === b.length && crypto.timingSafeEqual(a, b);
};

/** Every key of the installation derives from its master key. */
export const secretsFrom = (masterKey) => {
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

/** What a database keeps to recognise its key. */
export const keyCheckOf = (masterKey) => secretsFrom(masterKey).sign("key check", "");
