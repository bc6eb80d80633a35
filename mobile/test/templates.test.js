import { screen, waitFor } from "@testing-library/react-native";
import { launchAs, press, type, withServer } from "./support/app";

const server = withServer();
const run = (...args) => server.call("run", require.resolve("./support/manage.mjs"), ...args);

it("submits a template from the editor, and sends an approved one outside the window", async () => {
  const { business, ana } = await server.call("addTeam");
  await run("approve", business, { name: "sale" });
  const customer = await server.call("newCustomer", "Lena Fischer");
  const chat = await server.call("receive", business, customer, "Hello", {
    sentAt: "2020-01-01T10:00:00.000Z",
  });
  await server.call("api", business, "ana", "post", `/conversations/${chat.id}/take-over`, {});
  await launchAs(server, ana);

  await press("Manage", "tab");
  await press("Templates", "tab");
  await press("New template");
  await type("Name", "sign_in");
  await press("Authentication", "radio");
  await type("Minutes until the code expires (optional)", "5");
  expect(await screen.findByText("This code expires in 5 minutes.")).toBeTruthy();
  await press("Submit for approval");
  expect(await screen.findByText("Pending")).toBeTruthy();
  expect(screen.getByText("sign_in")).toBeTruthy();

  await press(/Inbox/, "tab");
  await press(/^Lena Fischer/);
  await press("Choose a template");
  await press(/^sale/);
  await type("Message {{1}}", "Lena");
  await press("Send template");
  await waitFor(async () =>
    expect(await run("sentTo", business, customer)).toEqual(["Hello Lena, our sale starts today."]),
  );
});
