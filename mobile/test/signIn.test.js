import { screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { launch, press, type, withServer } from "./support/app";

const server = withServer();

it("refuses a wrong password, then signs in and lists the waiting chat", async () => {
  const { business, ana } = await server.call("addTeam");
  const chat = await server.call(
    "receive",
    business,
    await server.call("newCustomer", "Lena Fischer"),
    "Hello",
  );
  await server.call("api", business, "ana", "post", `/conversations/${chat.id}/take-over`, {});

  await launch(server);
  await type("Email", ana.email);
  await type("Password", "not the password");
  await press("Sign in");
  expect(await screen.findByText("Wrong email or password.")).toBeTruthy();

  await type("Password", ana.password);
  await press("Sign in");
  expect(await screen.findByText("Lena Fischer")).toBeTruthy();
  expect(await SecureStore.getItemAsync(`refresh-token.${ana.userId}`)).toEqual(expect.any(String));
});
