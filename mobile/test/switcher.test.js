import { fireEvent, screen } from "@testing-library/react-native";
import { Appearance } from "react-native";
import { launch, launchAs, press, type, withServer } from "./support/app";

const server = withServer();

it("asks for a password link, and says so when the server sends no mail", async () => {
  await launch(server);
  await type("Email", "ana@example.com");
  await press("Forgot password?");
  await press("Send the link");
  expect(await screen.findByText(/This server does not send email/)).toBeTruthy();
});

it("switches business, changes its settings and signs out", async () => {
  const { ana } = await server.call("addTeam");
  const { business: luna } = await server.call("addTeam", { name: "Luna Dental" });
  await server.call("join", luna, "Ana Martins", "agent", ana.email);
  const asLuna = (...call) => server.call("api", luna, "ana", ...call);
  await server.call("receive", luna, await server.call("newCustomer", "Inês"), "Thursday?");

  await launchAs(server, ana);
  expect(await screen.findByLabelText("1 unread")).toBeTruthy();
  await press(/^Others/);
  expect(await screen.findByText(/^1 waiting · longest/)).toBeTruthy();
  await press(/Luna Dental/);
  expect(await screen.findByRole("heading", { name: "Luna Dental" })).toBeTruthy();

  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await press("Settings", "tab");
  await press("Dark", "radio");
  await screen.findByRole("radio", { name: "Dark", checked: true });
  expect(setColorScheme).toHaveBeenLastCalledWith("dark");

  await press(/^Quick replies/);
  await press("Write the first one");
  await type("Shortcut", "hours");
  await type("Reply", "Nine to five.");
  await press("Save");
  expect(await screen.findByText("/hours")).toBeTruthy();
  expect((await asLuna("get", "/quick-replies")).items).toHaveLength(1);

  await press("Back");
  await press("Sign out");
  await screen.findByText("Sign out?");
  fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));
  expect(await screen.findByLabelText("Password")).toBeTruthy();
});
