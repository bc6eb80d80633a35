import { fireEvent, screen } from "@testing-library/react-native";
import { launchAs, press, type, withServer } from "./support/app";

const server = withServer();

it("adds a contact, edits it, sends it a campaign and reports the message", async () => {
  const { business, ana } = await server.call("addTeam");
  const fields = { name: "winter_sale" };
  await server.call("run", require.resolve("./support/manage.mjs"), "approve", business, fields);
  await launchAs(server, ana);

  await press("Contacts", "tab");
  await press("Add contact");
  await type("Name", "Zoë Hart");
  await type("Phone", "0044 7400 654321");
  await press("Save");
  await screen.findByRole("button", { name: "Start chat" });
  await type("Tags", "VIP");
  await press("Save");
  await screen.findByText("Contact saved");
  const { items } = await server.call("api", business, "ana", "get", "/contacts");
  expect(items).toMatchObject([{ name: "Zoë Hart", phone: "+447400654321", tags: ["vip"] }]);
  await press("Back");

  await press("Manage", "tab");
  await press("New campaign");
  await press(/winter_sale/);
  await press(/Contact's name/, "checkbox");
  await press("At a set time", "radio");
  await screen.findByText(/The time in London/);
  await press("Now", "radio");
  await screen.findByLabelText("Estimated total: €0.05");
  await press("Confirm");
  await screen.findByLabelText("Read: 1");

  await press("Reports", "tab");
  await screen.findByLabelText("Sent: 1");
  const chart = screen.getByLabelText(/^Line chart/);
  const plot = chart.find(({ props }) => props.onLayout);
  fireEvent(plot, "layout", { nativeEvent: { layout: { width: 340 } } });
  // The top of the chart's axis.
  expect(await screen.findByText("4")).toBeTruthy();
});
