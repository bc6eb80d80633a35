import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "expo-crypto";
import { AppState } from "react-native";
import { currentAccount, signOut } from "../src/api/currentAccount";
import { LIVE } from "../src/api/live";
import { openPlace } from "../src/hooks/places";
import { draftChanged, selectDraft } from "../src/store/drafts";
import { selectSends } from "../src/store/outbox";
import { launchAs, press, type, withServer } from "./support/app";

const server = withServer();
const behindItsBack = (...call) =>
  server.call("run", require.resolve("./support/gaps.mjs"), ...call);

let account;
afterEach(() => signOut(account));

const setOnline = (online) => {
  onlineManager.setOnline(online);
  if (online) account.live.open();
  else account.live.close();
};

const untilSettled = () => waitFor(() => expect(account.queryClient.isFetching()).toBe(0));

/** Ana is in Lena's chat, and the app has joined the business and loaded everything. */
const openChat = async () => {
  const { business, ana } = await server.call("addTeam");
  const lena = await server.call("newCustomer", "Lena Fischer");
  const chat = await server.call("receive", business, lena, "My bell broke");
  await launchAs(server, ana);
  await screen.findByRole("tab", { name: /Unassigned/ });
  account = await currentAccount();
  act(() => openPlace({ businessId: business.id, conversationId: chat.id }));
  await screen.findByLabelText("Message");
  await screen.findAllByText("My bell broke");
  setOnline(false);
  await new Promise((resolve) => {
    account.live.on(LIVE.joined, resolve);
    setOnline(true);
  });
  const api = (...call) => server.call("api", business, "ana", ...call);
  await waitFor(async () =>
    expect((await api("get", `/conversations/${chat.id}`)).unreadCount).toBe(0),
  );
  await untilSettled();
  return { business, lena, chat, api };
};

const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

it("fetches what it missed after a resync, and on returning to the foreground", async () => {
  const { business, lena } = await openChat();
  const setAppState = (state) =>
    AppState.addEventListener.mock.calls.forEach(
      ([type, hear]) => type === "change" && hear(state),
    );
  for (const [words, catchUp] of [
    ["Lost on the bus", () => behindItsBack("announceGap")],
    ["Lost in a pocket", () => act(() => ["background", "active"].forEach(setAppState))],
  ]) {
    await behindItsBack("receiveUnheard", business, lena, words);
    await catchUp();
    await screen.findAllByText(words);
    await untilSettled();
  }
});

it("forgets a person who was erased while it was offline, with all that was written to them", async () => {
  const { business, chat } = await openChat();
  setOnline(false);
  await type("Message", "A new bell is on its way");
  await press("Send");
  await press("Write a note");
  await type("Team note", "Third bell this year");
  await press("Back");
  for (const words of ["My bell broke", "A new bell", "Third bell"])
    await waitFor(async () => expect(await stored()).toContain(words));

  await server.call("run", require.resolve("./support/erase.mjs"), "erase", chat);
  setOnline(true);
  await waitFor(async () => expect(await stored()).not.toMatch(/ bell |Lena/));
  expect(selectSends(account.store.getState())).toEqual([]);
  expect(await stored()).toContain(business.id);
});

it("moves drafts and a queued reply to the chat that theirs was merged into meanwhile", async () => {
  const { business, chat, api } = await openChat();
  const businessId = business.id;
  setOnline(false);
  await type("Message", "A new bell is on its way");
  await press("Send");
  account.store.dispatch(
    draftChanged({ businessId, conversationId: `${chat.id}:note`, text: "Brass" }),
  );

  const newNumber = await server.call("newCustomer", "Lena F.");
  const kept = await server.call("receive", business, newNumber, "New number");
  await behindItsBack("merge", chat, kept);
  setOnline(true);
  await waitFor(async () => {
    const { lastMessage } = await api("get", `/conversations/${kept.id}`);
    expect(lastMessage.body).toBe("A new bell is on its way");
  });
  expect(selectDraft(account.store.getState(), businessId, `${kept.id}:note`)).toBe("Brass");
});

it("tells of a queued reply that is held after its author has left the chat", async () => {
  const { business, chat } = await openChat();
  setOnline(false);
  await type("Message", "A new bell is on its way");
  await press("Send");
  await press("Back");
  const reply = { clientId: randomUUID(), body: "Bring it in" };
  await server.call("api", business, "ben", "post", `/conversations/${chat.id}/messages`, reply);
  setOnline(true);
  await screen.findByText("Your message to Lena Fischer was not sent.");
  await press("Open chat");
  expect(await screen.findByRole("button", { name: "Send anyway" })).toBeTruthy();
});
