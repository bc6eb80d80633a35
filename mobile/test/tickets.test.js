import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchAs, press, type, withServer } from "./support/app";

const server = withServer();

// Without real animations, the menu and its row of the same name never finish sliding away.
const submitTicket = () =>
  fireEvent.press(screen.getAllByRole("button", { name: "Open ticket" }).at(-1));

it("opens a ticket from a chat, resolves and reopens it, and drops an erased person", async () => {
  const { business, ben } = await server.call("addTeam");
  const customer = await server.call("newCustomer", "Lena Fischer");
  const chat = await server.call("receive", business, customer, "My bell broke");
  const api = (...call) => server.call("api", business, "ben", ...call);
  await api("post", `/conversations/${chat.id}/take-over`, {});

  await launchAs(server, ben);
  await press(/Tickets/, "tab");
  expect(await screen.findByText("No open tickets")).toBeTruthy();
  await api("post", "/tickets", { conversationId: chat.id, subject: "Broken bell", body: "Brass" });
  await press(/Broken bell/);
  expect(await screen.findByText("Brass")).toBeTruthy();

  await press("Resolve");
  await screen.findByRole("button", { name: "Reopen" });
  expect((await api("get", "/tickets?status=resolved")).items).toHaveLength(1);
  await press("Reopen");
  await screen.findByRole("button", { name: "Resolve" });

  await press("View conversation");
  await press("More");
  await press(/Open ticket/);
  await type("Details", "Send a new one");
  submitTicket();
  expect(await screen.findByText("Give the ticket a subject.")).toBeTruthy();
  await type("Subject", "Replacement");
  submitTicket();
  expect(await screen.findByText(/opened a ticket: Replacement/)).toBeTruthy();
  expect((await api("get", "/tickets")).items[0].body).toBe("Send a new one");

  await server.call("run", require.resolve("./support/erase.mjs"), "erase", chat);
  await waitFor(() =>
    expect(
      screen.queryAllByText(/bell|Brass|Replacement/, { includeHiddenElements: true }),
    ).toHaveLength(0),
  );
});
