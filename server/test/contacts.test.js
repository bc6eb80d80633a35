import assert from "node:assert/strict";
import { after, before, it } from "node:test";
import { newCustomer, startWorld } from "./support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

for (const [way, phone] of [
  ["cleared", null],
  ["changed", "+447400999999"],
]) {
  it(`frees a ${way} number for another contact`, async () => {
    const { ana, receive } = await world.addTeam();
    const lena = newCustomer("Lena");
    const { contactId } = await receive(lena, "Hello");
    const other = await ana.api.post("/contacts", { name: "Lena F", email: "lena@example.com" });
    const giveNumber = () => ana.api.call("PATCH", `/contacts/${other.id}`, { phone: lena.phone });
    assert.equal((await giveNumber()).body.error.code, "duplicate_contact");

    await ana.api.patch(`/contacts/${contactId}`, { phone });
    assert.equal((await giveNumber()).status, 200);
    assert.equal((await receive(lena, "Me again")).contactId, other.id);
  });
}
