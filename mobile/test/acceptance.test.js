// The acceptance checks that no other file here walks through. docs/acceptance.md lists the rest.
import { fireEvent, screen } from "@testing-library/react-native";
import { HOUR, toIso } from "#core/time";
import { currentAccount, signOut } from "../src/api/currentAccount";
import { launchAs, press, type, withServer } from "./support/app";

const server = withServer();
const run = (...args) => server.call("run", require.resolve("./support/manage.mjs"), ...args);

afterEach(async () => signOut(await currentAccount()));

const teamWithChat = async (message = {}) => {
  const team = await server.call("addTeam");
  const customer = await server.call("newCustomer", "Yuki Mori");
  const receive = (...args) => server.call("receive", team.business, customer, ...args);
  const api = (who, ...call) => server.call("api", team.business, who, ...call);
  const view = async (who, name) => (await api(who, "get", `/conversations?view=${name}`)).items;
  return { ...team, receive, view, chat: await receive("Is it ready?", message) };
};

const openUnassignedChat = async (person) => {
  await launchAs(server, person);
  await press("See Unassigned");
  await press(/^Yuki Mori/);
};

// A sheet's own button comes after the one that opened it.
const pressInSheet = (name) => fireEvent.press(screen.getAllByRole("button", { name }).at(-1));

it("check 1: Reply window closes", async () => {
  const { business, ben } = await teamWithChat({ sentAt: toIso(Date.now() - 25 * HOUR) });
  await run("approve", business, { name: "order_ready" });
  await openUnassignedChat(ben);
  await press("Choose a template");
  expect(await screen.findByRole("button", { name: /^order_ready/ })).toBeTruthy();
  expect(screen.getAllByText("Window closed", { includeHiddenElements: true })).not.toEqual([]);
  expect(screen.queryByLabelText("Message", { includeHiddenElements: true })).toBeNull();
});

it("check 2: Taking an unassigned chat", async () => {
  await openUnassignedChat((await teamWithChat()).ana);
  await press("Take over");
  expect(await screen.findByText(/^Ana.* took over$/)).toBeTruthy();
  await press("Back");
  expect(await screen.findByText("Nothing unassigned")).toBeTruthy();
  await press("Mine", "tab");
  expect(await screen.findByRole("button", { name: /^Yuki Mori/ })).toBeTruthy();
});

it("check 3: Hand over needs a note", async () => {
  const { ana, chat, view } = await teamWithChat();
  await openUnassignedChat(ana);
  await press("Take over");
  await press("Hand over");
  await screen.findByLabelText("Note");
  pressInSheet("Hand over");
  await screen.findByText("Add a note for your teammate.");
  expect(await view("ben", "mine")).toEqual([]);

  await type("Note", "Needs refund");
  pressInSheet("Hand over");
  await screen.findByText("Note from Ana · team only");
  expect(screen.getByText("Needs refund")).toBeTruthy();
  expect(await view("ben", "mine")).toMatchObject([{ id: chat.id }]);
});

it("check 4: Snooze wakes on reply", async () => {
  const { ana, chat, receive, view } = await teamWithChat();
  await openUnassignedChat(ana);
  await press("Snooze");
  await press(/^Tomorrow 9:00/);
  await screen.findByText(/snoozed this chat until/);
  await press("Back");
  await screen.findByText("Nothing unassigned");

  await receive("Any news?");
  await press("Mine", "tab");
  expect(await screen.findByLabelText("1 unread")).toBeTruthy();
  expect(await view("ana", "mine")).toMatchObject([{ id: chat.id, status: "open" }]);
});

it("check 6: Campaign cost preview", async () => {
  const { business, ana } = await server.call("addTeam");
  await run("addTagged", business, { tag: "vip", count: 10, optedOut: 2 });
  await launchAs(server, ana);
  await press("Manage", "tab");
  await press("New campaign");
  await press("A tag", "radio");
  await press("vip", "radio");
  expect(await screen.findByLabelText("Recipients: 8")).toBeTruthy();
  expect(screen.getByLabelText("Estimated total: €0.40")).toBeTruthy();
});

it("check 7: Template rejection", async () => {
  const { business, ana } = await server.call("addTeam");
  await launchAs(server, ana);
  await press("Manage", "tab");
  await press("Templates", "tab");
  await press("New template");
  await type("Name", "spring_sale");
  await type("Body", "All bells are half price.");
  await press("Submit for approval");
  await screen.findByText("Pending");

  await run("reject", business, "spring_sale", "An offer is marketing.");
  expect(await screen.findByText("Rejected")).toBeTruthy();
  expect(screen.getByText(/An offer is marketing\./)).toBeTruthy();
});

it("check 11: Agent role limits", async () => {
  await launchAs(server, (await server.call("addTeam")).ben);
  await screen.findByRole("tab", { name: "Contacts" });
  await screen.findByRole("tab", { name: /Unassigned/ });
  expect(screen.queryAllByRole("tab", { name: /Manage|Campaigns|Templates|Reports/ })).toEqual([]);
});
