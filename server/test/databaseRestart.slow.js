import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { after, before, describe, it } from "node:test";
import { EVENTS } from "#core/events";
import { apiAt, openSocket } from "./support/client.js";
import { pgCtl, startPostgres } from "./support/postgres.js";
import { skipWithout } from "./support/programs.js";
import { startTraffic } from "./support/traffic.js";
import { startTrial } from "./support/trial.js";
import { until } from "./support/until.js";
import { allowSite, visitorAt } from "./support/visitor.js";
import { newCustomer } from "./support/world.js";

const CHATS = 6;
const THROTTLED = 130429;
const skip = skipWithout(pgCtl, "PostgreSQL");

describe("PostgreSQL restarted", { skip }, () => {
  let postgres;
  before(async () => (postgres = await startPostgres({ durable: false })));
  after(() => postgres.close());

  for (const count of [1, 2]) {
    it(`twice under load, with ${count} running`, async (t) => {
      const trial = await startTrial(t, postgres.url, { prepare: allowSite });
      const { business, api } = trial;
      const servers = [trial.server, ...(count > 1 ? [await trial.serve()] : [])];
      const visitor = await visitorAt(servers[0].url, business);
      await visitor.say("Anyone there?");
      const [webChat] = (await api().get("/conversations?view=unassigned")).items;
      const token = await trial.token();
      const sockets = await Promise.all(servers.map((s) => openSocket(s.url, token, business.id)));
      t.after(() => sockets.forEach((socket) => socket.close()));
      const traffic = await startTraffic(trial, { chatCount: CHATS });
      const openTabs = () => Promise.all(servers.map(({ url }) => visitor.openTab(t, url)));
      const tabs = await openTabs();
      traffic.flow();

      // A crash, and then an orderly stop as soon as calls get through again.
      for (const mode of ["immediate", "fast"]) {
        await traffic.more(20);
        postgres.halt(mode);
        await traffic.more(20, 503);
        for (const { url } of servers) {
          assert.equal((await apiAt(url).call("GET", "/health")).status, 503);
        }
        for (const socket of sockets) socket.events.length = 0;
        postgres.start();
      }

      for (const socket of sockets) {
        await until(() => socket.events.some(({ event }) => event === EVENTS.resync));
      }
      // A widget catches up by reconnecting.
      await until(() => tabs.every(({ connected }) => !connected));
      await traffic.audit(t, { refusals: [503], mostFlagged: 2 * CHATS });

      // Webhooks go to each server in turn.
      for (const body of ["Back again", "And again"]) {
        await trial.line.write(newCustomer("Zoe"), body);
        for (const socket of sockets) {
          await socket.heard(EVENTS.messageNew, ({ message }) => message.body === body);
        }
      }
      const newTabs = await openTabs();
      const reply = { clientId: randomUUID(), body: "We are back" };
      await api().post(`/conversations/${webChat.id}/messages`, reply);
      await until(() => newTabs.every((tab) => JSON.stringify(tab.frames).includes(reply.body)));
      for (const server of servers) assert.equal(await server.stop(), 0);
    });
  }

  it("while the platform is answering a send", async (t) => {
    const trial = await startTrial(t, postgres.url);
    const { gateway, line } = trial;
    const traffic = await startTraffic(trial, { chatCount: 1 });
    // No status will tell the server what it failed to note.
    line.statuses = [];
    traffic.flow();
    for (const refusals of [[], [THROTTLED]]) {
      await new Promise((resolve) => {
        gateway.intercept = ({ kind }) => {
          if (kind !== "reply") return;
          gateway.intercept = () => {};
          line.refusals = refusals;
          resolve(postgres.halt());
        };
      });
      await traffic.more(10, 503);
      postgres.start();
      await traffic.more(10);
    }
    await traffic.audit(t, { refusals: [503] });
  });

  it("in the middle of an upload", async (t) => {
    const { url, business, token, files } = await startTrial(t, postgres.url);
    const upload = http.request(`${url()}/api/v1/businesses/${business.id}/files`, {
      method: "POST",
      headers: {
        authorization: `Bearer ${await token()}`,
        "content-type": "multipart/form-data; boundary=x",
      },
    });
    upload.write('--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nA file');
    await until(() => files().length > 0);
    postgres.halt();
    const [response] = await once(upload.end("\r\n--x--"), "response").finally(postgres.start);
    // After a 400, the app would give the message up.
    assert.equal(response.resume().statusCode, 503);
    assert.deepEqual(files(), []);
  });
});
