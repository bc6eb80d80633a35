import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { HOUR, MINUTE } from "#core/time";
import { findUserByEmail } from "../src/repositories/users.js";
import { insertSession } from "../src/repositories/sessions.js";
import { apiAt } from "./support/client.js";
import { commandJson, startProcess } from "./support/command.js";
import { startSmtp } from "./support/mailServers.js";
import { removeFolder, scratchFolder } from "./support/programs.js";
import { until } from "./support/until.js";
import { PASSWORD, startWorld } from "./support/world.js";

const NEW_PASSWORD = "a brand new password";

const setPassword = async (link) => {
  const body = new URLSearchParams({ password: NEW_PASSWORD });
  return (await fetch(link, { method: "POST", body })).status;
};

describe("a password reset by email", () => {
  let smtp, world, business, open;

  before(async () => {
    smtp = await startSmtp();
    world = await startWorld({ settings: { SMTP_URL: smtp.url, MAIL_FROM: "inbox@example.com" } });
    ({ business } = await world.addTeam());
    open = apiAt(`${world.url}/api/v1`);
  });
  after(async () => {
    await world.close();
    await smtp.close();
  });

  const newAgent = () => world.join(business, "Cleo Park");
  const ask = (email) => open.call("POST", "/auth/reset", { email });
  const signIn = async (email, password) =>
    (await open.call("POST", "/auth/sign-in", { email, password })).status;
  const mailTo = (email) => smtp.sent.find(({ recipients }) => recipients.includes(email));
  const linkFor = async (email) => (await until(() => mailTo(email))).text.match(/http\S+/)[0];

  it("sends a link that works once, ends other sign-ins and lifts a lock-out", async () => {
    const agent = await newAgent();
    const socket = await agent.connect();
    for (let guess = 0; guess < 10; guess++) await signIn(agent.email, "a wrong guess");
    assert.equal(await signIn(agent.email, PASSWORD), 429);

    await ask(` ${agent.email.toUpperCase()} `);
    const link = await linkFor(agent.email);
    assert.equal(mailTo(agent.email).from.value[0].address, "inbox@example.com");
    assert.deepEqual([await setPassword(link), await setPassword(link)], [200, 404]);

    await until(() => socket.disconnected);
    assert.equal(await signIn(agent.email, PASSWORD), 401);
    assert.equal(await signIn(agent.email, NEW_PASSWORD), 200);
    assert.ok(!world.logLines.join("").includes(new URL(link).searchParams.get("token")));
  });

  it("starts no sign-in whose password was replaced while it was being checked", async () => {
    const { email } = await newAgent();
    const checked = await findUserByEmail(world.app.db, email);
    await ask(email);
    await setPassword(await linkFor(email));
    const session = { refreshHash: "late", expiresAt: "2999-01-01T00:00:00Z" };
    assert.equal(await insertSession(world.app.db, checked, session), undefined);
  });

  it("lets the link expire after an hour", async () => {
    const { email } = await newAgent();
    await ask(email);
    const link = await linkFor(email);
    world.clock.advance(HOUR + MINUTE);
    assert.equal(await setPassword(link), 404);
  });

  it("answers and limits an unknown address like a known one, and mails it nothing", async () => {
    const { email } = await newAgent();
    const answersFor = async (address) => {
      const answers = [];
      for (let count = 0; count < 4; count++) answers.push(await ask(address));
      return answers.map(({ status, body }) => [status, body]);
    };
    const unknown = await answersFor("nobody@example.com");
    assert.deepEqual(await answersFor(email), unknown);
    assert.deepEqual(
      unknown.map(([status]) => status),
      [200, 200, 200, 429],
    );
    await linkFor(email);
    assert.equal(mailTo("nobody@example.com"), undefined);
  });

  it("answers although the mail server refuses, and tries again", async () => {
    const { email } = await newAgent();
    smtp.trouble.push(451);
    assert.equal((await ask(email)).status, 200);
    assert.equal(await setPassword(await linkFor(email)), 200);
    assert.ok(world.logLines.some((line) => line.includes("was not accepted")));
  });

  it("limits what one caller can ask for", async () => {
    world.clock.advance(HOUR + MINUTE);
    for (let count = 0; count < 30; count++) {
      await open.post("/auth/reset", { email: `guess${count}@example.com` });
    }
    assert.equal((await ask("one.more@example.com")).status, 429);
  });
});

describe("a server without mail", () => {
  it("says whom to ask", async (test) => {
    const world = await startWorld();
    test.after(world.close);
    const { status, body } = await apiAt(world.url).call("POST", "/api/v1/auth/reset", {
      email: "ana@example.com",
    });
    assert.deepEqual([status, body.error.code], [409, "no_mail"]);
  });

  it("gives its operator a link for an account, and for no other address", async (test) => {
    const settings = { DATA_DIR: scratchFolder() };
    const server = await startProcess("serve", settings);
    test.after(async () => {
      await server.stop();
      removeFolder(settings.DATA_DIR);
    });
    const run = (line) => commandJson(line.split(" "), settings);
    const { id } = await run("business add --name Luna --timezone UTC --currency EUR --price 5");
    await run(`member add --business ${id} --email ana@example.com --name Ana --role admin`);

    const { passwordLink } = await run("member reset-password --email Ana@example.com");
    assert.equal(await setPassword(passwordLink), 200);
    await assert.rejects(run("member reset-password --email no@example.com"), /was not found/);
  });
});
