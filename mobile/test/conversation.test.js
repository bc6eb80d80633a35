import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { openPlace } from "../src/hooks/places";
import { launchAs, press, type, withServer } from "./support/app";

const server = withServer();

it("replies, notes, keeps its place, and hands over a chat", async () => {
  const { business, ana, ben } = await server.call("addTeam");
  const yuki = await server.call("newCustomer", "Yuki Mori", "web");
  const chat = await server.call(
    "receive",
    business,
    yuki,
    "Is https://harbor.example/bikes yours?",
  );
  const api = (...args) => server.call("api", business, "ana", ...args);
  await api("post", "/quick-replies", { shortcut: "hours", body: "We are open 9 to 6." });
  await launchAs(server, ana);
  act(() => openPlace({ businessId: business.id, conversationId: chat.id }));
  expect(await screen.findByRole("link", { name: "https://harbor.example/bikes" })).toBeTruthy();

  const thread = () =>
    screen.UNSAFE_getAllByType(FlatList).find(({ props }) => props.inverted).props;
  await screen.findByLabelText("Message");
  // The chat's own loading can redraw the list during an early try. Typing would do so in all.
  await waitFor(() => {
    const beforeTyping = thread();
    for (const text of ["/h", "/ho"]) fireEvent.changeText(screen.getByLabelText("Message"), text);
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("/ho");
    expect(thread() === beforeTyping).toBe(true);
  });

  await press(/^\/hours/);
  await press("Send");
  expect(await screen.findByRole("img", { name: "Sent" })).toBeTruthy();

  await press("Write a note");
  await type("Team note", "Wants two bikes");
  await press("Add note");
  await waitFor(() =>
    expect(thread().data[0]).toMatchObject({ direction: "note", status: "sent" }),
  );

  act(() => thread().onScroll({ nativeEvent: { contentOffset: { y: 400 } } }));
  await server.call("receive", business, yuki, "And on Sunday?");
  await screen.findByRole("button", { name: "1 new message" });
  expect(thread().data[0].body).toBe("Wants two bikes");
  await press("1 new message");
  expect(thread().data[0].body).toBe("And on Sunday?");

  await press("Hand over");
  await type("Note", "Needs refund");
  fireEvent.press(screen.getAllByRole("button", { name: "Hand over" }).at(-1));
  expect(await screen.findByText("Ana Martins handed this chat to Ben Okafor")).toBeTruthy();
  expect(await api("get", `/conversations/${chat.id}`)).toMatchObject({ assigneeId: ben.id });
});

it("carries a draft into the chat that its own was merged with", async () => {
  const { business, ana } = await server.call("addTeam");
  const before = await server.call("newCustomer", "Inês");
  const moved = await server.call("newCustomer", "Inês");
  const kept = await server.call("receive", business, before, "From the old number");
  const gone = await server.call("receive", business, moved, "From the new number");
  const open = ({ id }) => act(() => openPlace({ businessId: business.id, conversationId: id }));
  await launchAs(server, ana);
  open(gone);
  await screen.findByLabelText("Message");
  await type("Message", "Half written");

  const script = require.resolve("./support/changeNumber.mjs");
  await server.call("run", script, "changeNumber", business.id, before, moved);
  await waitFor(() => expect(screen.queryByLabelText("Message")).toBeNull());
  open(kept);
  expect(await screen.findByText(/Joined with the contact/)).toBeTruthy();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half written");
});
