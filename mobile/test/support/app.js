import { fork } from "node:child_process";
import { configure, fireEvent, render, screen } from "@testing-library/react-native";
import { currentAccount } from "../../src/api/currentAccount";
import App from "../../src/App";
import { serverChosen } from "../../src/store/account";
import { deviceStore, deviceStoreReady } from "../../src/store/deviceStore";

configure({ asyncUtilTimeout: 60_000 });

// A real server answers when it likes, outside any act(); the tests wait for what shows.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

/** Starts the real server for a test file. `server.call(name, …)` runs one of server.mjs's calls. */
export const withServer = () => {
  const answers = new Map();
  let child;
  const server = {
    call: (name, ...args) =>
      new Promise((resolve, reject) => {
        const id = answers.size;
        answers.set(id, ({ result, error }) =>
          error ? reject(new Error(error)) : resolve(result),
        );
        child.send({ id, name, args });
      }),
  };
  beforeAll(async () => {
    child = fork(require.resolve("./server.mjs"), { execArgv: [], env: { ...process.env } });
    server.url = (await new Promise((resolve) => child.once("message", resolve))).url;
    child.on("message", (answer) => answers.get(answer.id)(answer));
  });
  afterAll(async () => {
    // An open account would go on redialling its socket, and so keep Jest's worker alive.
    await (await currentAccount())?.close();
    await new Promise((resolve) => child.once("exit", resolve).disconnect());
  });
  return server;
};

/** Waits until it is enabled, as a press on a disabled control is silently ignored. */
export const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Renders the whole app at its Sign-in screen. */
export const launch = async (server) => {
  await deviceStoreReady;
  deviceStore.dispatch(serverChosen(server.url));
  render(<App />);
};

export const launchAs = async (server, { email, password }) => {
  await launch(server);
  await type("Email", email);
  await type("Password", password);
  await press("Sign in");
};
