import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, it } from "node:test";
import { FILE_TOO_LARGE, LIMITS } from "#core/limits";
import { newCustomer, startWorld } from "./support/world.js";

let world, ours, theirs, chat;
before(async () => {
  world = await startWorld();
  ours = await world.addTeam();
  theirs = await world.addTeam();
  chat = await ours.receive(newCustomer("Lena Fischer", "web"), "Hello");
});
after(() => world.close());

const upload = (bytes) => {
  const form = new FormData();
  form.set("file", new Blob([Buffer.alloc(bytes)], { type: "application/pdf" }), "invoice.pdf");
  return ours.ana.api.call("POST", "/files", form);
};

it("keeps one business's ids out of reach under another business's address", async () => {
  const { body: file } = await upload(10);
  const { api, account } = theirs.ana;
  const answers = await Promise.all([
    api.call("GET", `/conversations/${chat.id}`),
    api.call("GET", `/conversations/${chat.id}/messages`),
    api.call("POST", `/conversations/${chat.id}/messages`, { clientId: randomUUID(), body: "Hi" }),
    api.call("POST", `/conversations/${chat.id}/close`, {}),
    api.call("GET", `/files/${file.id}`),
    account.call("PATCH", `/memberships/${ours.ana.id}`, { notifyEnabled: false }),
  ]);
  assert.deepEqual(
    answers.map(({ status }) => status),
    answers.map(() => 404),
  );
});

it("answers malformed JSON and a made-up cursor with 400", async () => {
  for (const body of ['{"email":', "[]", "null", '"text"']) {
    const response = await fetch(`${world.url}/api/v1/auth/sign-in`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body,
    });
    assert.equal(response.status, 400, body);
    assert.deepEqual(Object.keys((await response.json()).error), ["code", "message"]);
  }
  assert.equal((await ours.ana.api.call("GET", "/conversations?cursor=nonsense")).status, 400);
});

it("refuses a 20 MB upload with the reason, and takes one of exactly the limit", async () => {
  const { status, body } = await upload(20 * 1024 * 1024);
  assert.deepEqual([status, body.error.message], [413, FILE_TOO_LARGE]);
  assert.equal((await upload(LIMITS.uploadBytes)).body.size, LIMITS.uploadBytes);
});
