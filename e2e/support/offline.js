import { until } from "../../server/test/support/until.js";
import { newCustomer } from "../../server/test/support/world.js";
import { messageBox } from "./chat.js";

/** Everything in the app's async-storage, keys included, as one text. */
export const savedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

export const untilSaved = (page, ...texts) =>
  until(async () => {
    const saved = await savedText(page);
    return texts.every((text) => saved.includes(text));
  });

export const untilInstalled = (page) =>
  until(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller)));

/** The words of a chat's replies, oldest first. */
export const repliesIn = async (person, chat) =>
  (await person.thread(chat))
    .filter(({ direction }) => direction === "out")
    .map(({ body }) => body)
    .reverse();

/** Ana has a customer's chat open, in an app that could start offline. */
export const openChat = async (stage, channel = "web", options) => {
  const team = await stage.world.addTeam();
  const customer = newCustomer("Yuki Mori", channel);
  const chat = await team.receive(customer, "Do you ship to Ireland?");
  const path = `/b/${team.business.id}/chat/${chat.id}`;
  const page = await stage.open(team.ana, { path, ...options });
  await messageBox(page).waitFor();
  await until(async () => (await team.ana.chat(chat)).unreadCount === 0);
  await untilInstalled(page);
  await untilSaved(page, "Do you ship to Ireland?", "thread");
  return { ...team, customer, chat, page, path, context: page.context() };
};
