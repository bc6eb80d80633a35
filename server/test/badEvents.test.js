import assert from "node:assert/strict";
import { once } from "node:events";
import { after, before, it } from "node:test";
import { io } from "socket.io-client";
import { COMMANDS } from "#core/events";
import { MINUTE } from "#core/time";
import { describeOdd, ODD_VALUES, pathsIn, takeErrors, withPart } from "./support/oddValues.js";
import { newVisitor, SITE } from "./support/visitor.js";
import { startWorld } from "./support/world.js";

const ODD_PAYLOADS = [...ODD_VALUES, Buffer.from("bytes")];
// Socket.IO packets that its client would not send. `@` stands for the namespace.
const ODD_PACKETS = [
  ...['2@["error",{}]', '2@["disconnect"]', '2@["__proto__"]', '2@[{"toString":1}]', "2@[]", "2@{"],
  ...["3@99[]", "4@{}", '51-@["page",{"_placeholder":true,"num":9}]', "0/nowhere,", "0@[]", "9"],
];

let world, sides;

before(async () => {
  world = await startWorld();
  const { business, ana } = await world.addTeam();
  const visitor = await newVisitor(world, business);
  await visitor.say("Hello");
  const [chat] = await ana.view("unassigned");
  const businessId = business.id;
  sides = {
    "/": {
      auth: async () => ({ businessId, token: await ana.token() }),
      events: {
        [COMMANDS.joinBusiness]: businessId,
        [COMMANDS.setPresence]: { conversationId: chat.id, typing: true },
      },
    },
    "/widget": {
      auth: async () => ({ businessId, token: visitor.token }),
      events: {
        history: { before: 5 },
        page: { url: `${SITE}/bikes`, title: "Bikes" },
        receipt: { seq: 1, status: "read" },
      },
    },
  };
  assert.deepEqual(Object.keys(sides["/"].events), Object.values(COMMANDS));
});
after(() => world.close());

/** A socket once it is let in, or with the `refusal` that it got. */
const connect = async (t, namespace, auth) => {
  const socket = io(world.url + namespace, {
    auth: auth ?? (await sides[namespace].auth()),
    extraHeaders: { origin: SITE },
    transports: ["websocket"],
    reconnection: false,
    forceNew: true,
  });
  t.after(() => socket.close());
  const refusal = await new Promise((done) => socket.on("connect", done).on("connect_error", done));
  return Object.assign(socket, { refusal: refusal?.message });
};

const assertStillServes = async (t, namespace) => {
  const socket = await connect(t, namespace);
  for (const [event, payload] of Object.entries(sides[namespace].events)) {
    assert.equal((await socket.emitWithAck(event, payload)).error, undefined);
  }
  assert.deepEqual(takeErrors(world), []);
};

for (const namespace of ["/", "/widget"]) {
  it(`answers odd values in every event of ${namespace}`, async (t) => {
    for (const [event, payload] of Object.entries(sides[namespace].events)) {
      for (const path of pathsIn(payload)) {
        // A new socket and a new minute, so that no rate limit answers for the event.
        world.clock.advance(MINUTE);
        const socket = await connect(t, namespace);
        for (const odd of ODD_PAYLOADS) {
          const { error } = await socket.emitWithAck(event, withPart(payload, path, odd));
          const isExpected = [undefined, "bad_input", "not_found"].includes(error?.code);
          assert.ok(isExpected, `${event} ${path} ${describeOdd(odd)}: ${error?.code}`);
        }
      }
    }
    await assertStillServes(t, namespace);
  });

  it(`refuses an odd token, and survives an odd business, on ${namespace}`, async (t) => {
    const auth = await sides[namespace].auth();
    for (const odd of ODD_VALUES) {
      assert.equal((await connect(t, namespace, { ...auth, token: odd })).refusal, "unauthorized");
      const { refusal } = await connect(t, namespace, { ...auth, businessId: odd });
      assert.notEqual(refusal, "unavailable");
    }
    await assertStillServes(t, namespace);
  });

  it(`survives broken packets, and drops one past the limit, on ${namespace}`, async (t) => {
    const [[event, payload]] = Object.entries(sides[namespace].events);
    for (const packet of ODD_PACKETS) {
      const socket = await connect(t, namespace);
      socket.io.engine.write(packet.replace("@", namespace === "/" ? "" : `${namespace},`));
      // Either the answer or the end of the link shows that the packet has been dealt with.
      await socket.emitWithAck(event, payload).catch(() => {});
    }
    const socket = await connect(t, namespace);
    await once(socket.emit(event, "x".repeat(65 * 1024)), "disconnect");
    await assertStillServes(t, namespace);
  });
}
