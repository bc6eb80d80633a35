import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, it } from "node:test";
import { DAY, MINUTE } from "#core/time";
import { createPasswordLink } from "../src/services/passwords.js";
import { addMember } from "../src/services/team.js";
import { apiAt } from "./support/client.js";
import { until } from "./support/until.js";
import { PASSWORD, startWorld } from "./support/world.js";

let world, business, open;
before(async () => {
  world = await startWorld();
  ({ business } = await world.addTeam());
  open = apiAt(`${world.url}/api/v1`);
});
after(() => world.close());

const newAgent = () => world.join(business, "Cleo Park");
const refresh = (refreshToken) => open.call("POST", "/auth/refresh", { refreshToken });
const signIn = (email, password) => open.call("POST", "/auth/sign-in", { email, password });
const statusWith = async (token) =>
  (await apiAt(`${world.url}/api/v1`, () => token).call("GET", "/memberships")).status;

describe("a sign-in", () => {
  it("retires a refresh token once its successor has been used", async () => {
    const first = (await newAgent()).refreshToken();
    const { body: second } = await refresh(first);
    assert.notEqual(second.refreshToken, first);
    const { body: third } = await refresh(second.refreshToken);
    assert.equal((await refresh(first)).status, 401);
    assert.equal(await statusWith(third.accessToken), 200);
  });

  it("survives a refresh whose response was lost", async () => {
    const token = (await newAgent()).refreshToken();
    const lost = await refresh(token);
    const retried = await refresh(token);
    assert.equal(retried.body.refreshToken, lost.body.refreshToken);
    assert.equal((await refresh(retried.body.refreshToken)).status, 200);
  });

  it("loses its access token after 15 minutes, and ends after 90 idle days", async () => {
    const agent = await newAgent();
    const accessToken = await agent.token();
    world.clock.advance(16 * MINUTE);
    assert.equal(await statusWith(accessToken), 401);
    world.clock.advance(90 * DAY);
    assert.equal((await refresh(agent.refreshToken())).status, 401);
  });

  it("ends with its socket at sign-out, and leaves other devices signed in", async () => {
    const agent = await newAgent();
    const { body: otherDevice } = await signIn(agent.email, PASSWORD);
    const socket = await agent.connect();
    await open.post("/auth/sign-out", { refreshToken: agent.refreshToken() });
    await until(() => socket.disconnected);
    assert.equal((await agent.api.call("GET", "/conversations")).status, 401);
    assert.equal((await refresh(agent.refreshToken())).status, 401);
    assert.equal(await statusWith(otherDevice.accessToken), 200);
  });
});

describe("a password link", () => {
  const submit = async (link, password) =>
    (await fetch(link, { method: "POST", body: new URLSearchParams({ password }) })).status;

  const invite = () =>
    addMember(world.app, {
      businessId: business.id,
      email: `${randomUUID()}@example.com`,
      name: "Dev Rao",
      role: "agent",
    });

  it("works once, and is not spent by opening it or by a short password", async () => {
    const { email, passwordLink } = await invite();
    assert.equal((await fetch(passwordLink)).status, 200);
    assert.equal(await submit(passwordLink, "short"), 400);
    assert.equal(await submit(passwordLink, PASSWORD), 200);
    assert.equal(await submit(passwordLink, "another password"), 404);
    assert.equal((await signIn(email, "another password")).status, 401);
    assert.equal((await signIn(email, PASSWORD)).status, 200);
  });

  it("expires after a week", async () => {
    const { passwordLink } = await invite();
    world.clock.advance(7 * DAY + MINUTE);
    assert.equal(await submit(passwordLink, PASSWORD), 404);
  });

  it("ends the sign-ins made with the old password", async () => {
    const agent = await newAgent();
    assert.equal(
      await submit(await createPasswordLink(world.app, agent.userId), "brand new one"),
      200,
    );
    assert.equal(await statusWith(await agent.token()), 401);
  });
});
