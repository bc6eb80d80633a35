import { findConnection } from "../../src/services/connections.js";
import { until } from "./until.js";
import { newCustomer } from "./world.js";

/** A team to which one customer has written on WhatsApp. */
export const whatsappChat = async (world, customer = newCustomer("Inês")) => {
  const team = await world.addTeam();
  const firstId = await team.whatsapp.write(customer, "Olá 🚲");
  const [chat] = await team.ana.view("unassigned");
  const thread = () => team.ana.thread(chat);
  return {
    ...team,
    customer,
    chat,
    firstId,
    thread,
    newest: async () => (await thread())[0],
    /** The customer sends a message of WhatsApp's `type`. Gives its id there. */
    sends: (type, fields, more) => team.whatsapp.write(customer, { type, [type]: fields, ...more }),
    /** What the customer's phone holds, oldest first. */
    handset: () => team.whatsapp.chatWith(customer.phone),
    problem: async () => (await findConnection(world.app, team.business.id, "whatsapp")).problem,
    replyBecomes: async (text, status, more) => {
      const { id } = await team.ana.send(chat, text, more);
      return until(async () => (await thread()).find((m) => m.id === id && m.status === status));
    },
  };
};
