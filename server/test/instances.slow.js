import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { COMMANDS, EVENTS } from "#core/events";
import { SECOND, toIso } from "#core/time";
import { apiAt, openSocket } from "./support/client.js";
import { newInstallation, withoutPostgres } from "./support/installation.js";
import { dovecot, MAIL_PASSWORD, startImap, startSmtp } from "./support/mailServers.js";
import { removeFolder, scratchFolder, skipWithout } from "./support/programs.js";
import { until } from "./support/until.js";
import { postText } from "./support/webhookSender.js";

describe("two servers on one PostgreSQL", { skip: withoutPostgres }, () => {
  let site, business, admin, one, two, ana, anaOnTwo, customers;
  before(async () => {
    site = await newInstallation(process.env.TEST_DATABASE_URL, { EMAIL_PASSWORD: MAIL_PASSWORD });
    ({ business, admin } = await site.addTeam());
    [one, two] = await Promise.all([site.serve(), site.serve()]);
    [ana, anaOnTwo] = [await one.signIn(admin), await two.signIn(admin)];
    customers = 0;
  });
  after(() => site.remove());

  const connect = async (t, person) => {
    const socket = await person.connect();
    t.after(() => socket.close());
    return socket;
  };

  const newChat = async (text = "Hello") => {
    const from = String(447400400000 + ++customers);
    assert.equal(await postText(one.url, { from, id: from, text }), 200);
    return (await ana.view("unassigned"))[0];
  };

  it("carries events and presence across, large ones too", async (t) => {
    const [onOne, onTwo] = [await connect(t, ana), await connect(t, anaOnTwo)];
    const text = "長".repeat(4000);
    const chat = await newChat(text);
    await onTwo.heard(EVENTS.messageNew, ({ message }) => message.body === text);
    await onTwo.emitWithAck(COMMANDS.setPresence, { conversationId: chat.id, typing: true });
    await onOne.heard(EVENTS.presenceChanged, ({ viewers }) => viewers[0]?.typing);
  });

  it("stores a webhook once when both receive it", async () => {
    const texts = Array.from({ length: 40 }, (_, index) => `twice ${index}`);
    const post = ({ url }, text) => postText(url, { from: "447400499999", id: text, text });
    const statuses = await Promise.all(texts.flatMap((text) => [post(one, text), post(two, text)]));
    assert.deepEqual([...new Set(statuses)], [200]);
    const thread = await ana.thread((await ana.view("unassigned"))[0]);
    assert.deepEqual(thread.map(({ body }) => body).sort(), texts.sort());
  });

  it("wakes each snooze once", async () => {
    const chats = [];
    for (let count = 0; count < 10; count++) chats.push(await newChat());
    for (const chat of chats) {
      await ana.act(chat, "snooze", { snoozeUntil: toIso(Date.now() + 5 * SECOND) });
    }
    await until(async () => (await ana.view("snoozed")).length === 0);
    for (const chat of chats) {
      const wakes = (await ana.thread(chat)).filter(({ details }) => details.type === "woke");
      assert.equal(wakes.length, 1);
    }
  });

  it("cuts a removed member off on both", async (t) => {
    const member = await site.addMember(business, "ben", "agent");
    const bens = await Promise.all([one, two].map(async (s) => connect(t, await s.signIn(member))));
    const witnesses = [await connect(t, ana), await connect(t, anaOnTwo)];
    await site.run(`member remove --business ${business.id} --email ben@example.com`);
    for (const socket of bens) await socket.heard(EVENTS.membershipsChanged);
    await newChat("After Ben left");
    for (const socket of witnesses) await socket.heard(EVENTS.messageNew);
    for (const socket of bens) {
      // Its answer follows whatever the server had sent before.
      await socket.emitWithAck(COMMANDS.joinBusiness, business.id);
      assert.ok(!JSON.stringify(socket.events).includes("After Ben left"));
    }
  });

  it("shares the limit on sign-in attempts", async () => {
    const guess = async ({ url }) => {
      const body = { email: "nobody@example.com", password: "a wrong password" };
      return (await apiAt(url).call("POST", "/api/v1/auth/sign-in", body)).status;
    };
    await until(async () => (await guess(one)) === 429);
    assert.equal(await guess(two), 429);
  });

  it("refuses a third server that has another key", (t) => {
    const DATA_DIR = scratchFolder();
    t.after(() => removeFolder(DATA_DIR));
    return assert.rejects(site.serve({ DATA_DIR }), /SECRET_KEY: this database was set up/);
  });

  it("tells 2,000 sockets of one message", async (t) => {
    const token = await ana.token();
    const sockets = [];
    t.after(() => sockets.forEach((socket) => socket.close()));
    while (sockets.length < 2000) {
      const open = (_, index) => openSocket([one, two][index % 2].url, token, business.id);
      sockets.push(...(await Promise.all(Array.from({ length: 100 }, open))));
    }
    await newChat("To everyone");
    const heard = ({ events }) => events.filter(({ event }) => event === EVENTS.messageNew).length;
    await until(() => sockets.every(heard));
    assert.ok(sockets.every((socket) => heard(socket) === 1));
  });

  const skip = skipWithout(dovecot, "Dovecot");
  it("reads a mailbox on one, and on the next when that one dies", { skip }, async (t) => {
    const address = "hello@harbor.example";
    const [imap, smtp] = await Promise.all([startImap([address]), startSmtp()]);
    t.after(() => Promise.all([imap.close(), smtp.close()]));
    const arrive = async (person, subject) => {
      await imap.deliver(address, { from: "zoe@example.com", subject, text: "Hi" });
      await until(async () => (await person.view("unassigned"))[0].subject === subject);
    };
    await site.run(
      `email connect --business ${business.id} --address ${address} --imap ${imap.url} --smtp ${smtp.url}`,
    );
    await arrive(ana, "First");
    // The start-up probe, the command's check, the delivery, and one reader.
    assert.equal(imap.sessions(), 4);

    const survivor = await (await site.serve()).signIn(admin);
    const socket = await connect(t, survivor);
    await newChat("Heard from the first");
    await socket.heard(EVENTS.messageNew);
    await Promise.all([one.stop("SIGKILL"), two.stop("SIGKILL")]);
    await arrive(survivor, "Second");
    await until(() => socket.events.some(({ event }) => event === EVENTS.resync));
  });
});
