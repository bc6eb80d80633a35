import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { connectMailbox } from "../src/services/email/setup.js";
import { dovecot, MAIL_PASSWORD, startImap, startSmtp } from "./support/mailServers.js";
import { skipWithout } from "./support/programs.js";
import { until } from "./support/until.js";
import { startWorld } from "./support/world.js";

const address = "hello@harbor.example";
const from = "zoe@example.com";

describe("a mailbox on Dovecot", { skip: skipWithout(dovecot, "Dovecot") }, () => {
  let world, imap, smtp, team;
  before(async () => {
    [world, imap, smtp] = await Promise.all([startWorld(), startImap([address]), startSmtp()]);
    team = await world.addTeam();
  });
  after(async () => {
    await world.close();
    await Promise.all([imap.close(), smtp.close()]);
  });

  const connect = (password) =>
    connectMailbox(world.app, {
      businessId: team.business.id,
      ...{ address, user: address, password, imap: imap.url, smtp: smtp.url },
    });
  const write = (subject, more) => imap.deliver(address, { from, subject, text: "Hi", ...more });
  const subjects = async () => (await team.ana.view("waiting")).map(({ subject }) => subject);
  const arrival = (subject) => until(async () => (await subjects()).includes(subject));

  it("refuses a wrong password in plain words", () =>
    assert.rejects(connect("wrong"), /imap:.* refused the user name or password/));

  it("reads from the moment of connecting, and carries a thread there and back", async () => {
    await imap.deliver(address, { from, subject: "Old" }, new Date("2020-01-01"));
    await connect(MAIL_PASSWORD);
    await write("Bike");
    await arrival("Bike");
    const [chat, ...others] = await team.ana.view("waiting");
    assert.deepEqual(others, []);

    await team.ana.send(chat, "Ready.");
    const { messageId } = await until(() => smtp.sent[0]);
    await write("Re: Bike", { inReplyTo: messageId, text: "Thanks" });
    await until(async () => (await team.ana.thread(chat))[0].body === "Thanks");
  });

  it("counts a wait from when the mailbox got the email", async () => {
    const friday = new Date("2021-06-04T16:00:00Z");
    await imap.deliver(address, { from, subject: "Late", text: "Hi" }, friday);
    await arrival("Late");
    const [{ subject, waitingSince }] = await team.ana.view("waiting");
    assert.deepEqual([subject, waitingSince], ["Late", friday.toISOString()]);
  });

  it("moves past an email that cannot be read", async () => {
    await imap.deliver(address, Buffer.from("no headers at all\r\n"));
    await write("Next");
    await arrival("Next");
    assert.ok((await subjects()).includes("An email could not be read"));
  });

  it("resumes after its own restart, a new password and the mail server's restart", async () => {
    await world.restart(async () => {
      await write("While down");
      await connect(MAIL_PASSWORD);
    });
    await arrival("While down");
    await imap.stop();
    await imap.start();
    await write("After the outage");
    await arrival("After the outage");
  });

  it("neither loses nor repeats mail when the mailbox is numbered anew", async () => {
    const earlier = await subjects();
    await world.restart(async () => {
      await write("Unread before");
      await imap.stop();
      imap.forgetNumbering(address);
      await imap.start();
    });
    await write("Renumbered");
    await arrival("Renumbered");
    assert.deepEqual(await subjects(), [...earlier, "Unread before", "Renumbered"]);
  });
});
