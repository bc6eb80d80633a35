import { randomUUID } from "node:crypto";
import { ingest } from "../../server/test/support/ingest.js";
import { newCustomer } from "../../server/test/support/world.js";

export const button = (within, name) => within.getByRole("button", { name, exact: true });

export const messageBox = (page) => page.getByLabel("Message", { exact: true });

export const threadOf = (page) => page.getByRole("log", { name: "Thread" });

export const write = async (page, words) => {
  await messageBox(page).fill(words);
  await button(page, "Send").click();
};

/** A team to which Yuki has written. `open(person)` gives a page with her chat loaded. */
export const startChat = async (stage, channel = "web", message) => {
  const team = await stage.world.addTeam();
  const customer = newCustomer("Yuki Mori", channel);
  const chat = await team.receive(customer, "Do you ship to Ireland?", message);
  const path = `/b/${team.business.id}/chat/${chat.id}`;
  return {
    ...team,
    customer,
    chat,
    open: async (person, { query = "", ...options } = {}) => {
      const page = await stage.open(person, { path: path + query, ...options });
      await threadOf(page).waitFor();
      return page;
    },
    /** Yuki writes "Line 1" to "Line <count>". */
    receiveLines: (count) => {
      const { channel: _, ...sender } = customer;
      const arrivals = Array.from({ length: count }, (_, index) => ({
        channel,
        sender,
        message: { externalId: randomUUID(), body: `Line ${index + 1}` },
      }));
      return ingest(stage.world.app, team.business.id, arrivals);
    },
  };
};
