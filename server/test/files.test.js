import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { Readable } from "node:stream";
import { json } from "node:stream/consumers";
import { after, before, describe, it } from "node:test";
import { LIMITS } from "#core/limits";
import { until } from "./support/until.js";
import { newCustomer, startWorld } from "./support/world.js";

const MEGABYTE = 1024 * 1024;

const formWith = (contents, name, type) => {
  const form = new FormData();
  form.append("file", new Blob([contents], { type }), name);
  return form;
};

describe("files", () => {
  let world, team;
  const largest = randomBytes(LIMITS.uploadBytes);
  const authorised = async () => ({ authorization: `Bearer ${await team.ana.token()}` });

  before(async () => {
    world = await startWorld();
    team = await world.addTeam();
  });
  after(() => world.close());

  it("refuses one byte over 16 MB, and 20 MB, in the spec's words", async () => {
    for (const size of [LIMITS.uploadBytes + 1, 20 * MEGABYTE]) {
      const { status, body } = await team.ana.api.call(
        "POST",
        "/files",
        formWith(Buffer.alloc(size), "big.bin"),
      );
      assert.deepEqual([status, body.error.message], [413, "File too large (max 16 MB)"]);
    }
  });

  it("stores the start of a 16 MB upload before its end has been sent", async (t) => {
    const { write } = world.app.files;
    let stored = 0;
    const counted = async function* (source) {
      for await (const chunk of source) {
        yield chunk;
        stored += chunk.length;
      }
    };
    t.mock.method(world.app.files, "write", (id, source) => write(id, counted(source)));
    const upload = request(`${world.url}/api/v1/businesses/${team.business.id}/files`, {
      method: "POST",
      headers: { ...(await authorised()), "content-type": "multipart/form-data; boundary=edge" },
    });
    upload.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="a.bin"\r\n\r\n');
    upload.write(largest.subarray(0, 2 * MEGABYTE));
    await until(() => stored > MEGABYTE);
    upload.write(largest.subarray(2 * MEGABYTE));
    upload.end("\r\n--edge--\r\n");
    const { id, size } = await json((await once(upload, "response"))[0]);
    assert.equal(size, LIMITS.uploadBytes);
    assert.ok(largest.equals(await team.ana.api.get(`/files/${id}`)));
  });

  it("sends the start of a 16 MB download before its end has been read", async (t) => {
    const { url } = await team.ana.api.post("/files", formWith(largest, "a.bin"));
    const { read } = world.app.files;
    const chunks = [];
    const heldUntilFirstArrives = async function* (source) {
      for await (const chunk of source) {
        yield chunk;
        await until(() => chunks.length > 0);
      }
    };
    t.mock.method(world.app.files, "read", async (id) =>
      Readable.from(heldUntilFirstArrives(await read(id))),
    );
    const response = await fetch(world.url + url, { headers: await authorised() });
    for await (const chunk of response.body) chunks.push(chunk);
    assert.ok(largest.equals(Buffer.concat(chunks)));
  });

  it("serves a file only to its business, and never as a page", async () => {
    const name = 'Größe "L" 尺寸.html';
    const page = formWith("<script>alert(1)</script>", "part", "text/html");
    const file = await team.ana.api.post(`/files?name=${encodeURIComponent(name)}`, page);
    assert.equal(file.name, name);
    const { headers } = await team.ben.api.call("GET", `/files/${file.id}`);
    assert.equal(headers.get("content-type"), "application/octet-stream");
    assert.equal(headers.get("x-content-type-options"), "nosniff");
    assert.match(headers.get("content-disposition"), /^attachment;/);
    assert.match(headers.get("content-security-policy"), /sandbox/);

    assert.equal((await fetch(world.url + file.url)).status, 401);
    const { ana: stranger, receive } = await world.addTeam();
    assert.equal((await stranger.api.call("GET", `/files/${file.id}`)).status, 404);
    const theirChat = await receive(newCustomer("Omar Haddad", "web"), "Hello");
    await assert.rejects(
      stranger.send(theirChat, "", { attachments: [file] }),
      /file was not found/,
    );
  });
});
