import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { ImapFlow } from "imapflow";
import { simpleParser } from "mailparser";
import MailComposer from "nodemailer/lib/mail-composer";
import { SMTPServer } from "smtp-server";
import { findProgram, freePort, removeFolder, scratchFolder } from "./programs.js";
import { until } from "./until.js";

export const MAIL_PASSWORD = "mailbox password";

export const dovecot = findProgram("dovecot");

/** An email's bytes, from nodemailer's message fields. */
export const composeEmail = (fields) => new MailComposer(fields).compile().build();

/**
 * An SMTP server on loopback. `sent` gathers the parsed emails. `trouble` holds what it does to the
 * next ones: an SMTP code to refuse with, or "hangUp" once it has the whole email.
 */
export const startSmtp = async () => {
  const smtp = { sent: [], trouble: [], password: MAIL_PASSWORD };
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _, done) =>
      done(password === smtp.password ? null : new Error("Wrong password"), { user: username }),
    onData: async (stream, session, done) => {
      const raw = await buffer(stream);
      const trouble = smtp.trouble.shift();
      if (trouble > 0) return done(Object.assign(new Error("No"), { responseCode: trouble }));
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      smtp.sent.push({ ...(await simpleParser(raw)), raw: String(raw), recipients });
      if (trouble) server.connections.forEach((connection) => connection.close());
      else done();
    },
  });
  await once(server.on("error", () => {}).listen(0, "127.0.0.1"), "listening");
  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  });
};

const dovecotSettings = (folder, port) => {
  const { uid, gid, username } = os.userInfo();
  const asOrdinaryUser = `
    default_login_user = ${username}
    default_internal_user = ${username}
    default_internal_group = ${gid}`;
  return `
    base_dir = ${folder}/run
    state_dir = ${folder}/state
    log_path = ${folder}/log
    mail_location = maildir:${folder}/mail/%u
    protocols = imap
    listen = 127.0.0.1
    ssl = no
    disable_plaintext_auth = no
    auth_failure_delay = 0
    ${uid === 0 ? "" : asOrdinaryUser}
    passdb {
      driver = passwd-file
      args = ${folder}/passwords
    }
    userdb {
      driver = static
      args = uid=${uid || 65534} gid=${gid || 65534}
    }
    service anvil {
      chroot =
      unix_listener anvil-auth-penalty {
        mode = 0
      }
    }
    service imap-login {
      chroot =
      inet_listener imap {
        port = ${port}
      }
    }
  `;
};

/** Dovecot on loopback, with a mailbox for each of `addresses`. */
export const startImap = async (addresses) => {
  const [folder, port] = [scratchFolder(), await freePort()];
  const inFolder = (...parts) => path.join(folder, ...parts);
  fs.chmodSync(folder, 0o777);
  fs.writeFileSync(inFolder("dovecot.conf"), dovecotSettings(folder, port));
  const accounts = addresses.map((address) => `${address}:{PLAIN}${MAIL_PASSWORD}\n`);
  fs.writeFileSync(inFolder("passwords"), accounts.join(""), { mode: 0o644 });

  const withClient = async (user, use) => {
    const auth = { user, pass: MAIL_PASSWORD };
    const client = new ImapFlow({ host: "127.0.0.1", port, secure: false, auth, logger: false });
    await client.on("error", () => {}).connect();
    await use(client);
    await client.logout();
    return true;
  };
  let child;
  const start = () => {
    child = spawn(dovecot, ["-F", "-c", inFolder("dovecot.conf")], { stdio: "inherit" });
    return until(() => withClient(addresses[0], () => {}));
  };
  const stop = () => child.kill() && once(child, "exit");
  await start();
  return {
    url: `imap://127.0.0.1:${port}`,
    start,
    stop,
    deliver: async (address, email, receivedAt) => {
      const bytes = Buffer.isBuffer(email) ? email : await composeEmail({ to: address, ...email });
      await withClient(address, (client) => client.append("INBOX", bytes, [], receivedAt));
    },
    /** Makes Dovecot number the mailbox anew, as after a provider's migration. Stop it first. */
    forgetNumbering: (address) => {
      for (const name of fs.readdirSync(inFolder("mail", address))) {
        if (/^dovecot(-uidlist|\.)/.test(name)) fs.rmSync(inFolder("mail", address, name));
      }
    },
    sessions: () => fs.readFileSync(inFolder("log"), "utf8").match(/Login: user/g).length,
    close: async () => {
      await stop();
      removeFolder(folder);
    },
  };
};
