import assert from "node:assert/strict";
import { after, before, it } from "node:test";
import { signedIn } from "./support/client.js";
import { commandJson, startProcess } from "./support/command.js";
import { removeFolder, scratchFolder } from "./support/programs.js";
import { connectNumber, postText } from "./support/webhookSender.js";
import { PASSWORD } from "./support/world.js";

const SENDERS = 16;
const ACCEPTED_BEFORE_KILL = 150;

const settings = { DATA_DIR: scratchFolder() };
let server, business, ana;

const addMember = (email, role) =>
  commandJson(
    [
      ...["member", "add", "--business", business.id, "--email", email],
      ...["--name", "Sam", "--role", role, "--password-stdin"],
    ],
    settings,
    `${PASSWORD}\n`,
  );

before(async () => {
  business = await commandJson(
    "business add --name Harbor --timezone Europe/London --currency EUR --price 5".split(" "),
    settings,
  );
  ana = await addMember("ana@example.com", "admin");
  server = await startProcess("serve", settings);
});

after(async () => {
  await server?.stop();
  removeFolder(settings.DATA_DIR);
});

const storedTexts = async () => {
  const admin = await signedIn(server.url, ana, PASSWORD);
  const threads = await Promise.all((await admin.view("unassigned")).map(admin.thread));
  return threads
    .flat()
    .filter(({ direction }) => direction === "in")
    .map(({ body }) => body);
};

it("runs commands on the embedded database before and while it is served", async () => {
  const ben = await signedIn(server.url, await addMember("ben@example.com", "agent"), PASSWORD);
  const { items } = await ben.api.get("/members");
  assert.deepEqual(items.map(({ email }) => email).sort(), ["ana@example.com", "ben@example.com"]);
  await assert.rejects(addMember("ben@example.com", "agent"), /already a member/);
});

it("loses no accepted webhook to kill -9, and stores each once when all are resent", async () => {
  await connectNumber(business.id, settings);
  const sent = [];
  const accepted = [];
  const stream = async (_, sender) => {
    for (;;) {
      const id = `wamid.${sent.length}`;
      const message = { from: String(447400200000 + sender), id, text: id };
      sent.push(message);
      const status = await postText(server.url, message).catch(() => null);
      if (status === null) return;
      assert.equal(status, 200);
      if (accepted.push(id) === ACCEPTED_BEFORE_KILL) server.stop("SIGKILL");
    }
  };
  await Promise.all(Array.from({ length: SENDERS }, stream));
  assert.ok(accepted.length >= ACCEPTED_BEFORE_KILL);
  await server.exited;

  server = await startProcess("serve", settings);
  const survivors = await storedTexts();
  assert.deepEqual(
    accepted.filter((id) => !survivors.includes(id)),
    [],
  );

  for (const message of sent) assert.equal(await postText(server.url, message), 200);
  assert.deepEqual((await storedTexts()).sort(), sent.map(({ id }) => id).sort());
});
